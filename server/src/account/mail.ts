import nodemailer from 'nodemailer';

import type { SendMail } from '../context';
import type { Output } from '../http/logging';
import type { Settings } from '../settings';
import { SECOND_MS } from '../time';

// Below the app's own 10 s, so that the user hears that it was the mail that failed.
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

/** Sends through SMTP. With none set, which production forbids, the mail is printed. */
export function createMailer({ smtpUrl, mailFrom }: Settings, terminal: Output): SendMail {
  if (!smtpUrl) {
    return async ({ to, subject, text }) => void terminal.write(`\nMail to ${to}: ${subject}\n${text}\n`);
  }
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return async ({ to, subject, text }) => {
    await transport.sendMail({ from: mailFrom, to: { name: '', address: to }, subject, text });
  };
}
