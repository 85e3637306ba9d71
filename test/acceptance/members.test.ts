import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { RETENTION_MS } from '@tuckloft/core/rules/limits';
import { expect, test } from 'vitest';
import { openApp, type AppDriver } from '../support/browser/app-driver';
import { setUpBrowserSuite } from '../support/browser/browser-suite';
import { uploadText } from '../support/system/device-actions';
import { storeFiles } from '../support/browser/files-driver';
import { generateEmail } from '../support/system/hub-fixture';
import {
  expectAccessible,
  expectHidden,
  expectVisible,
} from '../support/browser/screen-assertions';
import { startTestSystem } from '../support/system/system-fixture';

const { stack, cleanup, fileCleanup } = await setUpBrowserSuite();
const system = await startTestSystem(fileCleanup, stack.hub);
const { name: nodeName } = system.node;
await storeFiles(system, { 'Holiday plan.txt': 'Sunday' }, { spaceId: system.sharedSpaceId });
const owner = await openApp(fileCleanup, stack);
await owner.signIn({ email: system.device.email });

async function openMembers(): Promise<void> {
  await owner.openDevice(nodeName);
  await owner.getButton(/^Members/).click();
}

/** A new account's display name is the first part of its email. */
async function openMember(email: string): Promise<void> {
  await openMembers();
  await owner.getButton(new RegExp(`^${email.split('@')[0]} `)).click();
}

async function createInvite(accessLabel: 'Read only' | 'Read and write'): Promise<string> {
  await openMembers();
  await owner.getButton('Invite someone').click();
  await owner.page.getByRole('radio', { name: accessLabel }).click();
  await owner.pressDialogButton('Create code');
  const code = await owner.page
    .getByRole('dialog')
    .getByText(/^[A-Z0-9]{8}$/)
    .innerText();
  await owner.pressDialogButton('Close');
  return code;
}

async function revokeMember(email: string): Promise<void> {
  await openMember(email);
  await owner.getButton('Remove access').click();
  await owner.getText('may be their only copies').waitFor();
  await owner.pressDialogButton('Remove');
  await owner.getText('Access removed').waitFor();
}

function listSpaceTabs(app: AppDriver): Promise<string[]> {
  return app.page.getByRole('tablist', { name: 'Space' }).getByText(/\w/).allTextContents();
}

test('a read-only member sees the shared files, without upload, delete or a private space', async () => {
  const member = await openApp(cleanup, stack);
  await member.signIn({ inviteCode: await createInvite('Read only') });

  await member.openDevice(nodeName);
  expect(await listSpaceTabs(member)).toEqual(['Shared']);
  await member.getButton(/^Files/).click();

  await expectVisible(member.getText('Holiday plan.txt'));
  await expectHidden(member.getButton('Add'));
  await member.getButton('Actions for Holiday plan.txt').click();
  await expectVisible(member.page.getByRole('menuitem', { name: 'Download' }));
  await expectHidden(member.page.getByRole('menuitem', { name: /Delete|Rename|Upload/ }));
});

test('a revoked member is told, and the node leaves their list', async () => {
  const email = generateEmail();
  const path = `/app/join?inviteCode=${await createInvite('Read and write')}`;
  const member = await openApp(cleanup, stack, { path });
  await member.getField('Email').fill(email);
  await member.completeSignIn(email);
  const nodeRow = member.getButton(new RegExp(`^${nodeName}`));
  await nodeRow.waitFor();

  await revokeMember(email);
  await member.page.reload();

  await expectVisible(member.getText('Access removed'));
  await expectHidden(nodeRow);
});

test('an invitation entered on Devices gives a read-write member both spaces', async () => {
  const member = await openApp(cleanup, stack);
  await member.signIn();

  await member.getButton('I have an invitation').click();
  await member.getField('Invitation code').fill(await createInvite('Read and write'));
  await member.getButton('Join').click();

  await expect.poll(() => listSpaceTabs(member)).toEqual(['Private', 'Shared']);
  await expectHidden(member.getButton(/^(Members|Remote apps|Quota|Device options)/));
});

test('a cancelled invitation stops working', async () => {
  const code = await createInvite('Read only');

  await owner.getButton(new RegExp(`^${code}`)).click();
  await owner.pressDialogButton('Cancel invitation');
  await owner.page.getByRole('dialog', { name: 'Cancel this invitation?' }).waitFor();
  await owner.pressDialogButton('Cancel invitation');

  await expectHidden(owner.getText(code));
  await expect(stack.hub.signIn({ inviteCode: code })).rejects.toMatchObject({
    code: 'unknown_code',
  });
});

test('the owner changes the access of a member', async () => {
  const member = await system.addMember('read');
  await openMember(member.email);

  await owner.page.getByRole('radio', { name: 'Read and write' }).click();

  await expect.poll(() => member.account.nodes.store.getState().nodes[0]?.role).toBe('readwrite');
  await expectAccessible(owner.page);
});

test('a storage limit refuses the member’s next upload', async () => {
  const member = await system.addMember('readwrite');
  await openMember(member.email);

  await owner.getButton(/^Storage limit/).click();
  await owner.getField('Size').fill('1 KB');
  await owner.pressDialogButton('Save');
  await owner.getButton('Storage limit 1 KB').waitFor();

  await expect(
    uploadText(member, system.sharedSpaceId, '/big.txt', 'x'.repeat(2_000)),
  ).rejects.toThrow('Quota reached');
});

test('turning off the shared space hides it', async () => {
  const { hub } = system.device.account;
  cleanup.add(() =>
    hub.call('PATCH /nodes/:id', { id: system.node.id, isSharedSpaceEnabled: true }),
  );
  await openMembers();

  await owner.page.getByRole('switch', { name: 'Shared space' }).click();
  await owner.getButton('Back').click();

  await expect.poll(() => listSpaceTabs(owner)).toEqual(['Private']);
});

test('a former member’s private files can be erased 30 days after the notice', async () => {
  const member = await system.addMember('readwrite');
  const spaces = member.account.nodes.store.getState().nodes.flatMap((node) => node.spaces);
  await uploadText(member, spaces.find(({ kind }) => kind === 'private')?.id ?? '', '/diary.txt');
  const diaryPath = join(system.agent.storageDirectory, 'Private', member.email, 'diary.txt');
  await revokeMember(member.email);
  await owner.getButton('Give 30 days’ notice').click();
  await owner.pressDialogButton('Send email');
  await owner.getText('They were told by email').waitFor();
  expect(existsSync(diaryPath)).toBe(true);

  stack.hub.clock.advanceTime(RETENTION_MS + 60_000);
  await system.agent.restart();
  await openMember(member.email);
  await owner.getButton('Erase private files').click();
  await owner.pressDialogButton('Erase');

  await expectVisible(owner.getText('Their private files were erased'));
  expect(existsSync(diaryPath)).toBe(false);
});
