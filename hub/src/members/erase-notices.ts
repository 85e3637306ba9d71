import { TuckloftError } from '@tuckloft/core/contract/errors';
import { DAY_MS } from '@tuckloft/core/rules/durations';
import { Op } from 'sequelize';
import { loadUser } from '../accounts/users';
import type { HubContext } from '../hub-context';
import { composeEraseNoticeMail } from '../mail/mail-templates';
import { changeGrant } from './grants';
import type { GrantRecord } from './member-models';

const NOTICE_PERIOD_MS = 30 * DAY_MS;

/** The notice period starts only once the mail server has accepted the email. */
export async function sendEraseNotice(context: HubContext, grant: GrantRecord): Promise<void> {
  const { database, clock, mailer, rateLimiter } = context;
  const { id, revokedAt } = grant;
  if (!revokedAt) throw new TuckloftError('conflict', "Remove this person's access first");
  if (grant.erasableAt) return;

  await rateLimiter.consumePoint('memberEmailsPerOwner', grant.accountId);
  const owner = await loadUser(context, grant.accountId);
  const node = await database.nodes.findByPk(grant.lastNodeId, { rejectOnEmpty: true });
  const erasableAt = new Date(clock.now() + NOTICE_PERIOD_MS);
  await mailer.sendMail(grant.email, composeEraseNoticeMail(owner.email, node.name, erasableAt));
  await database.grants.update({ erasableAt }, { where: { id, revokedAt } });
}

/** Tells nodes which private spaces their owners may now erase. */
export async function endNoticePeriods(context: HubContext): Promise<void> {
  const now = new Date(context.clock.now());
  const grants = await context.database.grants.findAll({
    where: { nodeId: { [Op.ne]: null }, isErasable: false, erasableAt: { [Op.lte]: now } },
  });
  for (const grant of grants) {
    await changeGrant(context, grant, async ({ transaction }) => {
      await grant.update(
        { isErasable: grant.erasableAt !== null && grant.erasableAt <= now },
        { transaction },
      );
    });
  }
}
