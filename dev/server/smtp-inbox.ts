import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  recipient: string;
  subject: string;
  text: string;
  html: string;
  signInCode: string | null;
}

export interface SmtpInbox {
  url: string;
  /** Oldest first. A mail is listed before its sender receives the acknowledgement. */
  mails: ReceivedMail[];
  findSignInCode: (email: string) => string | null;
  closeInbox: () => Promise<void>;
}

/** Starts an SMTP server on a free loopback port that keeps every mail in memory. */
export async function startSmtpInbox(onMail?: (mail: ReceivedMail) => void): Promise<SmtpInbox> {
  const mails: ReceivedMail[] = [];

  async function receiveMail(stream: NodeJS.ReadableStream, recipient: string): Promise<void> {
    const { subject = '', text = '', html = '' } = await PostalMime.parse(await buffer(stream));
    const mail = { recipient, subject, text, html, signInCode: /^\d{6}$/m.exec(text)?.[0] ?? null };
    mails.push(mail);
    onMail?.(mail);
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      const recipient = session.envelope.rcptTo.map(({ address }) => address).join(',');
      receiveMail(stream, recipient).then(() => callback(), callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mails,
    findSignInCode: (email) =>
      mails.findLast((mail) => mail.recipient === email && mail.signInCode !== null)?.signInCode ??
      null,
    closeInbox: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
