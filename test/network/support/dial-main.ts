// Dials the signed-in user's node a few times, and prints the mode and the shortest duration.
import { withAccount } from '@tuckloft/agent/cli/with-account';

const DIAL_COUNT = 5;
const [nodeId = ''] = process.argv.slice(2);

await withAccount(async ({ connections }) => {
  const durationsMs: number[] = [];
  while (durationsMs.length < DIAL_COUNT) {
    connections.disconnect(nodeId);
    const startedAt = performance.now();
    await connections.connect(nodeId);
    durationsMs.push(performance.now() - startedAt);
  }
  const mode = connections.store.getState().statuses[nodeId]?.mode;
  console.log(JSON.stringify({ mode, durationMs: Math.min(...durationsMs) }));
});
