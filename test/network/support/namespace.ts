import type { CleanupStack } from '../../support/cleanup-stack';
import { startProgram } from '../../support/programs/running-program';

export interface NetworkNamespace {
  /** A process inside the namespace, by which `ip` and `nsenter` refer to it. */
  pid: number;
  /** The prefix that runs a command inside the namespace. */
  launcher: [string, ...string[]];
  /** Runs shell commands inside the namespace, and returns their output. */
  runScript(script: string): Promise<string>;
}

/** The namespace has no name and no link to the host, so it is destroyed when its processes exit. Needs root. */
export async function createNamespace(cleanup: CleanupStack): Promise<NetworkNamespace> {
  const holderScript = 'ip link set lo up && echo ready && exec cat';
  const holder = startProgram(cleanup, ['unshare', '--net', 'sh', '-c', holderScript]);
  await holder.waitForOutput(/ready/);
  const launcher: NetworkNamespace['launcher'] = [
    'nsenter',
    '--net',
    '--target',
    String(holder.pid),
  ];
  return {
    pid: holder.pid,
    launcher,
    async runScript(script) {
      const shell = startProgram(cleanup, [...launcher, 'sh', '-ec', script]);
      return (await shell.waitForSuccess()).stdout;
    },
  };
}
