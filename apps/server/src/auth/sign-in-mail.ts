import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@baby-tracker/domain';

import { renderMail } from '../mail/mail-layout';
import type { MailMessage } from '../mail/mailer';

export function buildSignInMail(email: string, code: string): MailMessage {
  return renderMail({
    to: email,
    subject: `${code} is your sign-in code`,
    heading: 'Your sign-in code',
    highlight: code,
    paragraphs: [
      `Type this code in the app to sign in. It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`,
      'Keep it to yourself. We will never ask you for it.',
    ],
    footnote: 'Didn’t ask for a code? You can ignore this e-mail. No one can sign in without it.',
  });
}
