import { APP_NAME, escapeHtml } from '@baby-tracker/domain';

import type { MailMessage } from './mailer';

interface MailContent {
  to: string;
  subject: string;
  heading: string;
  /** Shown large, between the heading and the paragraphs. */
  highlight?: string;
  paragraphs: string[];
  footnote: string;
}

/** Renders plain-text `content` as a message with a text part and an HTML part. */
export function renderMail({
  to,
  subject,
  heading,
  highlight,
  paragraphs,
  footnote,
}: MailContent): MailMessage {
  const highlightHtml =
    highlight === undefined
      ? ''
      : `<p style="margin:24px 0;padding:20px;border-radius:16px;background:#FCE2D6;color:#A63D24;font-size:36px;font-weight:600;letter-spacing:8px;text-align:center">${escapeHtml(highlight)}</p>`;
  const paragraphsHtml = paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('');
  return {
    to,
    subject,
    text: [heading, highlight, ...paragraphs, footnote, APP_NAME].filter(Boolean).join('\n\n'),
    html: `<!doctype html>
<html lang="en">
<body style="margin:0;padding:24px;background:#FBF6F0;color:#2B1F2E;font:16px/1.5 system-ui,sans-serif">
<div style="max-width:420px;margin:0 auto;padding:32px;border-radius:24px;background:#FFFFFF">
<p style="margin:0;color:#A63D24;font-size:13px;font-weight:600">${APP_NAME}</p>
<h1 style="margin:8px 0 0;font:500 28px/1.2 Georgia,serif">${escapeHtml(heading)}</h1>
${highlightHtml}${paragraphsHtml}
<p style="margin:24px 0 0;color:#675A68;font-size:13px">${escapeHtml(footnote)}</p>
</div>
</body>
</html>`,
  };
}
