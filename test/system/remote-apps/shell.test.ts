import {
  createTerminalController,
  MAX_PENDING_WRITE_COUNT,
} from '@tuckloft/app/src/features/remote-apps/terminal/terminal-controller';
import { openRemoteShell } from '@tuckloft/core/remote-apps/remote-shell';
import { IDLE_TIMEOUT_MS } from '@tuckloft/vault/remotes/remote-sessions';
import { expect, it } from 'vitest';
import { openRemoteApp, startSshServer } from '../../support/remote-servers/remote-app-fixture';
import { createTarget } from '../../support/remote-servers/remote-target';
import { startTestSystem } from '../../support/system/system-fixture';
import { setUpSystemSuite } from '../../support/system/system-suite';

const { hub, cleanup, fileCleanup } = await setUpSystemSuite();
const system = await startTestSystem(fileCleanup, hub);
const server = await startSshServer(fileCleanup);
const session = await openRemoteApp(system, createTarget({ type: 'ssh', port: server.port }));

async function openShell() {
  const request = new AbortController();
  cleanup.add(() => request.abort());
  const shell = await openRemoteShell(session, { columnCount: 80, rowCount: 24 }, request.signal);
  let output = '';
  async function readOutput() {
    for await (const text of shell.output) output += text;
  }
  const outcome = readOutput().then(
    () => 'exited',
    (error: unknown) => error,
  );
  return { ...shell, request, outcome, getOutput: () => output };
}

it('carries text outside ASCII both ways', async () => {
  const shell = await openShell();

  shell.sendInput('echo größe 写真 🌻\r');

  await expect.poll(shell.getOutput).toContain('\ngröße 写真 🌻\r\n');
});

it('tells the server each new size', async () => {
  const shell = await openShell();
  shell.sendInput('size\r');
  await expect.poll(shell.getOutput).toContain('80 columns, 24 rows');

  shell.resize({ columnCount: 132, rowCount: 50 });
  shell.sendInput('size\r');

  await expect.poll(shell.getOutput).toContain('132 columns, 50 rows');
});

it('ends without an error when the shell exits', async () => {
  const shell = await openShell();

  shell.sendInput('exit\r');

  expect(await shell.outcome).toBe('exited');
});

it('reports a dropped connection, and reconnects for the next shell', async () => {
  const firstShell = await openShell();

  server.dropConnections();

  expect(await firstShell.outcome).toMatchObject({ code: 'connection_lost' });
  await expect.poll((await openShell()).getOutput).toContain('A sample shell');
});

it('starts the idle timeout only after the terminal is closed', async () => {
  const shell = await openShell();
  expect(system.agent.clock.listPendingDelays()).not.toContain(IDLE_TIMEOUT_MS);

  shell.request.abort();

  await expect.poll(system.agent.clock.listPendingDelays).toContain(IDLE_TIMEOUT_MS);
});

it('stays open while idle', async () => {
  const shell = await openShell();

  system.agent.clock.advanceTime(4 * IDLE_TIMEOUT_MS);
  shell.sendInput('echo still here\r');

  await expect.poll(shell.getOutput).toContain('\nstill here');
});

it('holds output back until the terminal page has processed earlier writes', async () => {
  const writes: string[] = [];
  const controller = createTerminalController({
    session,
    sendCommand: (command) => command.type === 'write' && writes.push(command.text),
  });
  cleanup.add(controller.disconnect);
  controller.handleEvent({ type: 'resize', size: { columnCount: 80, rowCount: 24 } });
  await expect
    .poll(() => {
      controller.handleEvent({ type: 'input', text: '\r' });
      return writes.length;
    })
    .toBe(MAX_PENDING_WRITE_COUNT);

  controller.handleEvent({ type: 'input', text: 'echo last\r' });
  // A second shell on the same connection answers only after the first one has.
  await expect.poll((await openShell()).getOutput).toContain('A sample shell');
  expect(writes).toHaveLength(MAX_PENDING_WRITE_COUNT);

  await expect
    .poll(() => {
      controller.handleEvent({ type: 'written' });
      return writes.join('');
    })
    .toContain('\nlast');
});
