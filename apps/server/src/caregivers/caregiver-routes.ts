import {
  acceptInvitationEndpoint,
  endSharingEndpoint,
  getFamilyEndpoint,
  inviteCaregiverEndpoint,
} from '@baby-tracker/domain';
import { and, eq, or } from 'drizzle-orm';

import { profiles } from '../accounts/tables';
import { HttpError } from '../http/http-error';
import type { Router } from '../http/router';
import type { ServerContext } from '../server-context';
import { getFamily } from './family';
import { inviteCaregiver } from './invite-caregiver';
import { caregivers } from './tables';

export function registerCaregiverRoutes(router: Router, context: ServerContext): void {
  const { database, socketHub } = context;

  async function announceSharingChange(sharing: { ownerId: string; email: string }): Promise<void> {
    const invitees = await database
      .select()
      .from(profiles)
      .where(eq(profiles.email, sharing.email));
    await socketHub.sendToAccounts([sharing.ownerId, ...invitees.map(({ id }) => id)], {
      type: 'account_changed',
    });
  }

  router.addEndpoint(getFamilyEndpoint, ({ session }) => getFamily(database, session.profile));

  router.addEndpoint(
    inviteCaregiverEndpoint,
    async ({ input: { email }, session: { profile } }) => {
      await inviteCaregiver(context, profile, email);
      await announceSharingChange({ ownerId: profile.id, email });
      return {};
    },
  );

  router.addEndpoint(acceptInvitationEndpoint, async ({ input, session: { profile } }) => {
    const [sharing] = await database
      .update(caregivers)
      .set({ caregiverId: profile.id })
      .where(and(eq(caregivers.id, input.sharingId), eq(caregivers.email, profile.email)))
      .returning();
    if (sharing === undefined) {
      throw new HttpError(404, 'not_found', 'This invitation is no longer open.');
    }
    await announceSharingChange(sharing);
    return {};
  });

  // Ending a sharing that has already ended succeeds, so a retry after a lost response is safe.
  router.addEndpoint(endSharingEndpoint, async ({ input, session: { profile } }) => {
    const isParticipant = or(
      eq(caregivers.ownerId, profile.id),
      eq(caregivers.email, profile.email),
    );
    const [sharing] = await database
      .delete(caregivers)
      .where(and(eq(caregivers.id, input.sharingId), isParticipant))
      .returning();
    if (sharing !== undefined) {
      // After a restore, the operator ends the sharing again from this log line.
      context.logger.info({ sharingId: sharing.id }, 'sharing ended');
      await announceSharingChange(sharing);
    }
    return {};
  });
}
