import { formatNumber } from '@tuckloft/core/format/format-count';
import type { MailContent } from './mailer';

// Subjects hold no text that a user chose, and only the sign-in subject holds a number.

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });
const timeFormat = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeStyle: 'short',
  timeZone: 'UTC',
});

function composeMail(subject: string, ...paragraphs: string[]): MailContent {
  return { subject, text: `${paragraphs.join('\n\n')}\n` };
}

export function composeSignInCodeMail(code: string): MailContent {
  return composeMail(
    `${code} is your Tuckloft sign-in code`,
    `Enter this code in Tuckloft to sign in: ${code}`,
    'It works once, for 10 minutes.\nIf you did not ask for it, you can ignore this email.',
  );
}

export function composeNewSignInMail(deviceName: string, signedInAt: Date): MailContent {
  return composeMail(
    'New sign-in to your Tuckloft account',
    `"${deviceName}" signed in to your account on ${timeFormat.format(signedInAt)} UTC.`,
    'If this was not you, open Settings in Tuckloft, sign that device out, and change the password of this mailbox.',
  );
}

export function composeEraseNoticeMail(
  ownerEmail: string,
  nodeName: string,
  erasableAt: Date,
): MailContent {
  return composeMail(
    'Your files in Tuckloft may be erased',
    `You no longer have access to "${nodeName}", but your private files are still on it. From ${dateFormat.format(erasableAt)} its owner can erase them, without seeing them.`,
    `These may be your only copies. To get them back, ask ${ownerEmail} for a new invitation before then, and accept it with this email address.`,
  );
}

export function composeRecoveryInviteMail(invitation: {
  ownerEmail: string;
  nodeName: string;
  code: string;
  hubUrl: string;
}): MailContent {
  return composeMail(
    'Your invitation to rejoin a Tuckloft device',
    `${invitation.ownerEmail} has set up the storage device "${invitation.nodeName}" again, and its disk lists you as a member.`,
    `To get your files back, sign in at ${invitation.hubUrl} with this email address and enter the invitation code ${invitation.code}. It works once, for 7 days.`,
    'If you do not know this person, ignore this email.',
  );
}

export function composeDamageMail(nodeName: string, damagedFileCount: number): MailContent {
  const files =
    damagedFileCount === 1 ? 'a damaged file' : `${formatNumber(damagedFileCount)} damaged files`;
  return composeMail(
    'Tuckloft found damaged files',
    `"${nodeName}" has ${files} that it has not been able to repair. Its disk may be failing.`,
    'Open the device in Tuckloft for details. Keep the originals on your phones, and set up a second copy if you have none.',
  );
}

export function composeDiskMissingMail(nodeName: string): MailContent {
  return composeMail(
    'A Tuckloft disk is missing',
    `"${nodeName}" is running but cannot find its files. Nothing has been deleted, and backups are waiting.`,
    'Check that its disk is plugged in and mounted, then open the device in Tuckloft.',
  );
}

export function composeOfflineMail(nodeName: string, lastSeenAt: Date): MailContent {
  return composeMail(
    'A Tuckloft device has been offline for a day',
    `"${nodeName}" was last online on ${timeFormat.format(lastSeenAt)} UTC. Backups to it are waiting.`,
    'Check that it is switched on, connected to the network and running Tuckloft.',
  );
}
