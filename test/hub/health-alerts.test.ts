import type { NodeHealth } from '@tuckloft/core/contract/models/node-status';
import { DAY_MS, MINUTE_MS } from '@tuckloft/core/rules/durations';
import { findFreePort } from '@tuckloft/dev/server/free-port';
import { expect, it } from 'vitest';
import { buildNodeReport } from '../support/system/scripted-node';
import { setUpHubSuite } from './hub-suite';

// A restart waits for the emails in progress.
const { hub, createHousehold, connectNode, findMails } = await setUpHubSuite();

async function reportHealth(...reports: Partial<NodeHealth>[]) {
  const { owner, node } = await createHousehold();
  for (const health of reports)
    await node.channel.call('reportStatus', buildNodeReport({}, health));
  return owner.email;
}

it('emails the owner about damaged files', async () => {
  const email = await reportHealth({ damagedFileCount: 3 });
  await expect
    .poll(() => findMails(email, /damaged/)[0]?.text)
    .toContain('"Attic PC" has 3 damaged files');
});

it('emails once about a disk that comes and goes', async () => {
  const email = await reportHealth({ disk: 'missing' }, { disk: 'ok' }, { disk: 'missing' });
  await hub.restart();
  expect(findMails(email, /disk is missing/)).toHaveLength(1);
});

it('emails once about a node that has been offline for days', async () => {
  const { owner } = await createHousehold();
  await hub.restart();
  expect(findMails(owner.email, /offline/)).toEqual([]);
  hub.clock.advanceTime(DAY_MS);
  await expect.poll(() => findMails(owner.email, /offline/)).toHaveLength(1);

  const { owner: laterOwner } = await createHousehold();
  await hub.restart();
  hub.clock.advanceTime(2 * DAY_MS);
  await expect.poll(() => findMails(laterOwner.email, /offline/)).toHaveLength(1);
  await hub.restart();
  expect(findMails(owner.email, /offline/)).toHaveLength(1);
});

it('sends an alert later when the mail server was down', async () => {
  const { owner, node } = await createHousehold();
  await hub.restart({ SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}` });
  await connectNode({
    identity: node.identity,
    registration: { report: buildNodeReport({}, { disk: 'missing' }) },
  });
  await hub.restart();
  hub.clock.advanceTime(5 * MINUTE_MS);
  await expect.poll(() => findMails(owner.email, /disk is missing/)).toHaveLength(1);
});
