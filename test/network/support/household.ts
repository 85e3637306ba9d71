import { join } from 'node:path';
import { hashLocalFile } from '@tuckloft/agent/cli/local/file-source';
import type { CleanupStack } from '../../support/cleanup-stack';
import { signInToHub } from '../../support/system/hub-fixture';
import { createCommandLine, startBuiltAgent } from '../../support/programs/program-fixture';
import { writeRandomFile } from '../../support/data/random-file';
import { startProgram } from '../../support/programs/running-program';
import { createTemporaryDirectory } from '../../support/temporary-directory';
import { getScriptCommand, HUB_URL, type Internet } from './internet';
import type { NetworkNamespace } from './namespace';
import { createSite, type NatKind } from './site';

export type Household = Awaited<ReturnType<typeof startHousehold>>;

/** A new account whose built agent, named `attic`, runs behind an ordinary NAT at `home`. */
export async function startHousehold(cleanup: CleanupStack, internet: Internet) {
  const { mail, programs } = internet;
  const home = await createSite(cleanup, internet);
  const nodeHost = await home.addHost();
  const owner = await signInToHub({ url: internet.loopbackHubUrl, mail });

  async function startNode({ launcher }: NetworkNamespace, name: string) {
    const options = { hubUrl: HUB_URL, owner: owner.client, name, host: '::' };
    const agent = await startBuiltAgent(cleanup, { ...programs, launcher }, options);
    const privateSpaceId = agent.node.spaces.find(({ kind }) => kind === 'private')?.id ?? '';
    return {
      node: agent.node,
      privateSpaceId,
      privateDirectory: join(agent.storageDirectory, 'Private', owner.email),
    };
  }

  const { node, privateSpaceId, privateDirectory } = await startNode(nodeHost, 'attic');

  async function signInCommandLine(host: NetworkNamespace) {
    const { launcher } = host;
    const commandLine = await createCommandLine(cleanup, { ...programs, launcher });
    await commandLine.signIn({ url: HUB_URL, mail }, owner.email);

    /** Runs `tuckloft put`, and rejects unless the node then holds the same bytes. */
    async function uploadRandomFile(sizeBytes: number): Promise<void> {
      const localPath = join(await createTemporaryDirectory(cleanup), 'video.bin');
      await writeRandomFile(localPath, sizeBytes);
      await commandLine.start('put', localPath, 'attic:private').waitForSuccess();
      const storedPath = join(privateDirectory, 'video.bin');
      if ((await hashLocalFile(storedPath)) !== (await hashLocalFile(localPath))) {
        throw new Error(`${storedPath} differs from ${localPath}`);
      }
    }

    /** Runs a script of this directory as the signed-in user, and returns its output. */
    async function runAsUser(fileName: string, ...scriptArguments: string[]): Promise<string> {
      const script = startProgram(
        cleanup,
        [...getScriptCommand(host, fileName), ...scriptArguments],
        { TUCKLOFT_HOME: commandLine.homeDirectory },
      );
      return (await script.waitForSuccess()).stdout;
    }
    return { ...commandLine, uploadRandomFile, runAsUser };
  }

  return {
    cleanup,
    internet,
    home,
    nodeHost,
    node,
    email: owner.email,
    privateSpaceId,
    privateDirectory,
    startNode,
    signInCommandLine,
    addSite: (natKind?: NatKind) => createSite(cleanup, internet, natKind),
  };
}
