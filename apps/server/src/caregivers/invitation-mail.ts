import { APP_NAME, type Profile } from '@baby-tracker/domain';

import { renderMail } from '../mail/mail-layout';
import type { MailMessage } from '../mail/mailer';

export function buildInvitationMail(email: string, owner: Profile): MailMessage {
  const inviter = owner.displayName === '' ? owner.email : `${owner.displayName} (${owner.email})`;
  return renderMail({
    to: email,
    subject: 'You’re invited to share a baby’s log',
    heading: 'Log the day together',
    paragraphs: [
      `${inviter} has invited you to see and add their baby’s feeds, diapers and sleep.`,
      `To accept, open ${APP_NAME} on your phone and sign in with this e-mail address.`,
    ],
    footnote: 'Not expecting this? You can ignore it. Nothing is shared unless you accept.',
  });
}
