import { extractSignInCode, type MailCatcher } from '../stand-ins/mail-catcher';
import type { DevState } from './dev-api-contract';

export function findLatestSignInCode(mail: MailCatcher): DevState['latestSignInCode'] {
  const message = mail.messages.findLast(extractSignInCode);
  const code = message && extractSignInCode(message);
  return message && code ? { email: message.to, code } : null;
}
