import { fileURLToPath } from 'node:url';
import { systemClock } from '@tuckloft/core/ports/clock';
import { pino } from 'pino';
import { collectDefaultMetrics, Registry } from 'prom-client';
import { createHub } from './create-hub';
import { parseHubSettings } from './settings/hub-settings';

function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.once('SIGINT', resolve).once('SIGTERM', resolve));
}

async function runHub(): Promise<void> {
  const settings = parseHubSettings(process.env);
  const logger = pino({ name: 'hub', level: settings.logLevel });
  const metrics = new Registry();
  if (settings.metricsToken) collectDefaultMetrics({ register: metrics });
  const publicDirectory = fileURLToPath(new URL('public', import.meta.url));

  const hub = await createHub({ settings, clock: systemClock, logger, metrics, publicDirectory });
  logger.info(
    { host: settings.host, port: hub.port, publicUrl: settings.publicUrl },
    'hub started',
  );
  logger.info({ signal: await waitForStopSignal() }, 'hub stopping');
  await hub.close();
}

try {
  await runHub();
} catch (error) {
  console.error(`tuckloft hub: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
