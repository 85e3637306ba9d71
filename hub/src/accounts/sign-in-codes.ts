import { TuckloftError } from '@tuckloft/core/contract/errors';
import { CODE_LIFETIME_MS } from '@tuckloft/core/rules/limits';
import { literal, type Transaction } from 'sequelize';
import { generateCode, hashCode } from '../access/secret-codes';
import type { HubContext } from '../hub-context';
import { composeSignInCodeMail } from '../mail/mail-templates';

const CODE_DIGIT_COUNT = 6;
const MAX_ATTEMPT_COUNT = 5;

/** Emails a new code, which replaces any earlier one. */
export async function sendSignInCode(context: HubContext, email: string): Promise<void> {
  const code = generateCode('0123456789', CODE_DIGIT_COUNT);
  await context.database.signInCodes.upsert({
    email,
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: new Date(context.clock.now() + CODE_LIFETIME_MS),
  });
  await context.mailer.sendMail(email, composeSignInCodeMail(code));
}

/** Throws unless `code` is valid. A wrong one is counted in the same statement that checks it. */
export async function checkSignInCode(
  context: HubContext,
  email: string,
  code: string,
): Promise<void> {
  const { sequelize, signInCodes } = context.database;
  const codeHash = hashCode(context, email, code);
  const [, [record]] = await signInCodes.update(
    { attemptCount: literal(`attempt_count + (code_hash <> ${sequelize.escape(codeHash)})::int`) },
    { where: { email }, returning: true },
  );
  if (!record) throw new TuckloftError('wrong_code');
  if (record.expiresAt.getTime() <= context.clock.now()) throw new TuckloftError('code_expired');
  const isCorrect = record.codeHash === codeHash;
  const earlierAttemptCount = isCorrect ? record.attemptCount : record.attemptCount - 1;
  if (earlierAttemptCount >= MAX_ATTEMPT_COUNT) {
    throw new TuckloftError('code_expired', 'Too many wrong tries. Ask for a new code');
  }
  if (!isCorrect) throw new TuckloftError('wrong_code');
}

/** Of several requests with one valid code, only the first gets past this. */
export async function consumeSignInCode(
  context: HubContext,
  email: string,
  code: string,
  transaction: Transaction,
): Promise<void> {
  const where = { email, codeHash: hashCode(context, email, code) };
  const deletedCount = await context.database.signInCodes.destroy({ where, transaction });
  if (deletedCount === 0) throw new TuckloftError('wrong_code');
}
