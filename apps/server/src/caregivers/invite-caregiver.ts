import { DAY_MS, MAX_CAREGIVER_COUNT, type Profile } from '@baby-tracker/domain';
import { eq } from 'drizzle-orm';

import { profiles } from '../accounts/tables';
import { consumeUsage, type UsageLimit } from '../database/usage-counters';
import { HttpError } from '../http/http-error';
import type { ServerContext } from '../server-context';
import { buildInvitationMail } from './invitation-mail';
import { caregivers } from './tables';

export const INVITATION_LIMIT: UsageLimit = {
  name: 'invitations-by-address',
  maxCount: 10,
  windowMs: DAY_MS,
};

async function insertInvitation(
  { clock, database }: ServerContext,
  ownerId: string,
  email: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    // Locking the owner keeps concurrent invitations within MAX_CAREGIVER_COUNT.
    await transaction.select().from(profiles).where(eq(profiles.id, ownerId)).for('no key update');
    const invitations = await transaction
      .select()
      .from(caregivers)
      .where(eq(caregivers.ownerId, ownerId));
    if (invitations.some((invitation) => invitation.email === email)) {
      throw new HttpError(409, 'already_invited', 'You’ve already invited this address.');
    }
    if (invitations.length >= MAX_CAREGIVER_COUNT) {
      throw new HttpError(
        409,
        'too_many_caregivers',
        `You can share with up to ${MAX_CAREGIVER_COUNT} people.`,
      );
    }
    await transaction
      .insert(caregivers)
      .values({ ownerId, email, invitedAt: new Date(clock.getNow()) });
  });
}

export async function inviteCaregiver(
  context: ServerContext,
  owner: Profile,
  email: string,
): Promise<void> {
  if (email === owner.email) {
    throw new HttpError(400, 'own_address', 'That’s your own address. Enter theirs instead.');
  }
  if (!(await consumeUsage(context, INVITATION_LIMIT, owner.email))) {
    throw new HttpError(
      429,
      'rate_limited',
      'That’s a lot of invitations. Please try again tomorrow.',
    );
  }
  await insertInvitation(context, owner.id, email);
  try {
    await context.mailer.sendMail(buildInvitationMail(email, owner));
  } catch (error) {
    // The invitation is valid without its mail: the invitee sees it on signing in.
    context.logger.error({ err: error }, 'sending the invitation mail failed');
  }
}
