import {
  INVALID_CODE_MESSAGE,
  requestCodeEndpoint,
  signOutEndpoint,
  verifyCodeEndpoint,
} from '@baby-tracker/domain';

import { findOrCreateProfile } from '../accounts/profiles';
import { withdrawFromOpenCall } from '../calls/advance-calls';
import { HttpError } from '../http/http-error';
import type { Router } from '../http/router';
import type { ServerContext } from '../server-context';
import { createSession, revokeSession } from './sessions';
import { issueSignInCode, redeemSignInCode } from './sign-in-codes';
import { buildSignInMail } from './sign-in-mail';

export function registerAuthRoutes(router: Router, context: ServerContext): void {
  // This route never reads `profiles`, so its response and timing are the same for every address.
  router.addEndpoint(requestCodeEndpoint, async ({ input, ipAddress }) => {
    const issuance = await issueSignInCode(context, input.email, ipAddress);
    if (issuance.status === 'rate_limited') {
      throw new HttpError(
        429,
        'rate_limited',
        'Too many codes were requested. Please try again in an hour.',
      );
    }
    try {
      await context.mailer.sendMail(buildSignInMail(input.email, issuance.code));
    } catch (error) {
      context.logger.error({ err: error }, 'sending the sign-in mail failed');
      throw new HttpError(
        503,
        'mail_unavailable',
        'We couldn’t send the e-mail. Check the address and try again.',
      );
    }
    return {};
  });

  router.addEndpoint(verifyCodeEndpoint, async ({ input }) => {
    const codeCheck = await redeemSignInCode(context, input.email, input.code);
    if (codeCheck === 'rate_limited') {
      throw new HttpError(
        429,
        'rate_limited',
        'Too many wrong codes were entered. Please try again tomorrow.',
      );
    }
    if (codeCheck === 'invalid') {
      throw new HttpError(400, 'invalid_code', INVALID_CODE_MESSAGE);
    }
    const profile = await findOrCreateProfile(context.database, {
      email: input.email,
    });
    const token = await createSession(context.database, profile.id, context.clock.getNow());
    return { token, profile };
  });

  router.addEndpoint(signOutEndpoint, async ({ session }) => {
    await withdrawFromOpenCall(context, session.profile);
    await revokeSession(context, session);
    return {};
  });
}
