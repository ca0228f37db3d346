import {
  deleteAccountEndpoint,
  getProfileEndpoint,
  updateProfileEndpoint,
} from '@baby-tracker/domain';
import { eq } from 'drizzle-orm';

import { withdrawFromOpenCall } from '../calls/advance-calls';
import type { Router } from '../http/router';
import type { ServerContext } from '../server-context';
import { deleteAccount } from './delete-account';
import { profiles } from './tables';

export function registerAccountRoutes(router: Router, context: ServerContext): void {
  router.addEndpoint(getProfileEndpoint, ({ session }) => Promise.resolve(session.profile));

  router.addEndpoint(
    updateProfileEndpoint,
    async ({ input: { displayName }, session: { profile } }) => {
      await context.database
        .update(profiles)
        .set({ displayName })
        .where(eq(profiles.id, profile.id));
      await context.socketHub.sendToAccounts([profile.id], { type: 'account_changed' });
      return { ...profile, displayName };
    },
  );

  router.addEndpoint(deleteAccountEndpoint, async ({ session }) => {
    await withdrawFromOpenCall(context, session.profile);
    await deleteAccount(context, session.profile);
    // After a restore, the operator repeats the deletion from this log line.
    context.logger.info({ accountId: session.profile.id }, 'account deleted');
    return {};
  });
}
