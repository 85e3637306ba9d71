import type { ParsedInput } from '@tuckloft/core/contract/endpoint';
import { TuckloftError } from '@tuckloft/core/contract/errors';
import type { HubRoutes } from '@tuckloft/core/contract/hub-routes';
import type { Transaction } from 'sequelize';
import { changeAccess } from '../access/access-changes';
import type { AnonymousCaller } from '../http/route-handlers';
import type { HubContext } from '../hub-context';
import { composeNewSignInMail } from '../mail/mail-templates';
import { acceptInvite, requireOpenInvite } from '../members/invites';
import { generateAccessToken, hashAccessToken } from './access-tokens';
import type { DeviceRecord, UserRecord } from './account-models';
import { checkSignInCode, consumeSignInCode, sendSignInCode } from './sign-in-codes';
import { includeUserNodes, toUser } from './users';

type CodeRequest = ParsedInput<HubRoutes['POST /auth/code']>;
type SignInRequest = ParsedInput<HubRoutes['POST /auth/verify']>;

const MAX_DEVICE_COUNT = 100;
const MAX_DEFAULT_NAME_LENGTH = 40;
const UNNAMED_DEVICE = { name: 'Unnamed device', platform: 'other' } as const;

async function checkInviteCode(
  context: HubContext,
  inviteCode: string | undefined,
  address: string,
): Promise<void> {
  if (!inviteCode) return;
  await context.rateLimiter.limitFailures('failedCodesPerAddress', address, () =>
    requireOpenInvite(context, inviteCode),
  );
}

/** The answer is the same whether or not the address has an account or may create one. */
export async function requestSignInCode(
  context: HubContext,
  request: CodeRequest,
  { address }: AnonymousCaller,
) {
  const { rateLimiter } = context;
  await checkInviteCode(context, request.inviteCode, address);
  await rateLimiter.consumePoint('unusedCodesPerEmail', request.email);
  try {
    await rateLimiter.consumePoint('unusedCodesPerAddress', address);
    await sendSignInCode(context, request.email);
  } catch (error) {
    // No email was sent, so retries during an outage must not lock the address out.
    await rateLimiter.refundPoint('unusedCodesPerEmail', request.email);
    throw error;
  }
}

function isSignUpAllowed(
  allowedEmails: string[] | null,
  { email, inviteCode }: SignInRequest,
): boolean {
  if (!allowedEmails || inviteCode) return true;
  return (
    allowedEmails.includes(email) || allowedEmails.includes(email.slice(email.lastIndexOf('@')))
  );
}

async function findOrCreateUser(
  { database, settings, clock }: HubContext,
  request: SignInRequest,
  transaction: Transaction,
): Promise<UserRecord> {
  const { email } = request;
  const existingUser = await database.users.findOne({ where: { email }, transaction });
  if (existingUser) return existingUser;
  if (!isSignUpAllowed(settings.allowedEmails, request)) {
    throw new TuckloftError(
      'forbidden',
      'This server is private. You need an invitation code to join',
    );
  }
  const displayName = email.slice(0, Math.min(email.lastIndexOf('@'), MAX_DEFAULT_NAME_LENGTH));
  return database.users.create(
    { email, displayName, createdAt: new Date(clock.now()) },
    { transaction },
  );
}

/** Replaces an earlier sign-in of the same installation, and the least used devices over the limit. */
async function registerDevice(
  { database, clock }: HubContext,
  device: Pick<DeviceRecord, 'userId' | 'tokenHash'> & NonNullable<SignInRequest['device']>,
  transaction: Transaction,
): Promise<DeviceRecord> {
  const knownDevices = await database.devices.findAll({
    where: { userId: device.userId },
    order: [['lastUsedAt', 'DESC']],
    transaction,
  });
  const replacedIds = knownDevices
    .filter(
      ({ publicKey }, index) => publicKey === device.publicKey || index >= MAX_DEVICE_COUNT - 1,
    )
    .map(({ id }) => id);
  await database.devices.destroy({ where: { id: replacedIds }, transaction });
  const now = new Date(clock.now());
  return database.devices.create({ ...device, createdAt: now, lastUsedAt: now }, { transaction });
}

/** A refused invitation or sign-up rolls everything back, so the emailed code can be used again. */
export async function signIn(
  context: HubContext,
  request: SignInRequest,
  { address }: AnonymousCaller,
) {
  const { rateLimiter, mailer, backgroundTasks } = context;
  const { email, code, inviteCode } = request;
  await rateLimiter.limitFailures('failedSignInsPerEmail', email, () =>
    checkSignInCode(context, email, code),
  );
  await checkInviteCode(context, inviteCode, address);

  const accessToken = generateAccessToken();
  const { user, device } = await changeAccess(context, async (change) => {
    await consumeSignInCode(context, email, code, change.transaction);
    const user = await findOrCreateUser(context, request, change.transaction);
    const device = await registerDevice(
      context,
      {
        ...(request.device ?? UNNAMED_DEVICE),
        userId: user.id,
        tokenHash: hashAccessToken(accessToken),
      },
      change.transaction,
    );
    if (inviteCode) await acceptInvite(context, change, inviteCode, user);
    if (device.publicKey) await includeUserNodes(context, change, user.id);
    return { user, device };
  });

  await rateLimiter.refundPoint('unusedCodesPerEmail', email);
  await rateLimiter.refundPoint('unusedCodesPerAddress', address);
  backgroundTasks.startTask('sending the sign-in notice', () =>
    mailer.sendMail(email, composeNewSignInMail(device.name, device.createdAt)),
  );
  return { accessToken, user: toUser(context, user) };
}
