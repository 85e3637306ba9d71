import { createInterface } from 'node:readline';
import type { Account } from '@tuckloft/core/client/account';
import type { Client } from '@tuckloft/core/client/client';
import { normalizeHubUrl } from '@tuckloft/core/client/hub-url';
import { hasErrorCode, TuckloftError } from '@tuckloft/core/contract/errors';
import { describeError } from '../../disk/system-errors';
import { withAccount, withClient } from '../with-account';

export interface LoginOptions {
  hub: string;
  email: string;
  invite?: string;
}

/** On a terminal a mistyped code is asked for again. A script gets one try. */
async function verifyTypedCode(
  client: Client,
  request: { email: string; inviteCode?: string },
): Promise<Account> {
  const { isTTY } = process.stdin;
  const prompt = `Enter the code sent to ${request.email.trim()}:${isTTY ? ' ' : '\n'}`;
  const lines = createInterface({ input: process.stdin });
  try {
    process.stderr.write(prompt);
    for await (const code of lines) {
      try {
        return await client.verifyCode({ ...request, code });
      } catch (error) {
        if (!isTTY || !hasErrorCode(error, 'wrong_code', 'invalid_request')) throw error;
        process.stderr.write(`${describeError(error)}\n${prompt}`);
      }
    }
    throw new TuckloftError('invalid_request', 'No code was entered');
  } finally {
    // An open pipe would keep the process alive.
    process.stdin.destroy();
  }
}

export async function runLogin({ hub, email, invite: inviteCode }: LoginOptions): Promise<void> {
  const hubUrl = normalizeHubUrl(hub);
  await withClient(hubUrl, async (client) => {
    await client.setServerAddress(hubUrl);
    try {
      await client.requestCode({ email, inviteCode });
    } catch (cause) {
      if (!hasErrorCode(cause, 'hub_unreachable')) throw cause;
      throw new TuckloftError('hub_unreachable', `The server at ${hubUrl} cannot be reached`, {
        cause,
      });
    }
    const account = await verifyTypedCode(client, { email, inviteCode });
    await account.nodes.refreshNodes();
    console.log(`Signed in as ${account.userStore.getState().user.email}`);
  });
}

export async function runLogout(): Promise<void> {
  await withAccount((_account, client) => client.signOut());
  console.log('Signed out');
}
