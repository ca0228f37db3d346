import nodemailer from 'nodemailer';

import type { Config } from '../config';

const SMTP_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendMail: (message: MailMessage) => Promise<void>;
}

export function createMailer(config: Config): Mailer {
  const transport = nodemailer.createTransport({
    url: config.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, ...message }) {
      // An address object is not parsed as an address list, so it yields exactly one recipient.
      await transport.sendMail({
        ...message,
        from: config.MAIL_FROM,
        to: { name: '', address: to },
      });
    },
  };
}
