import nodemailer from 'nodemailer';
import * as v from 'valibot';

import type { Context, SendMail } from '../context';
import { Refusal } from '../failures';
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

// A permanent SMTP rejection of the recipient. Status 5.7.x is left out: it means that our own server may not send.
const badRecipientSchema = v.object({
  command: v.literal('RCPT TO'),
  response: v.pipe(v.string(), v.regex(/^(501|55[0-3])(?![ -]5\.7\.)/)),
});

type CodeMail = { to: string; purpose: 'sign-in' | 'moderation'; code: string; lifeMinutes: number };

/** Mails a code, or refuses with words that say whether the address or our mail is at fault. */
export async function sendCodeMail(
  { sendMail, log }: Context,
  { to, purpose, code, lifeMinutes }: CodeMail,
): Promise<void> {
  try {
    await sendMail({
      to,
      subject: `Your Paddling Conditions ${purpose} code`,
      text: `Your code is ${code}\n\nIt works once, for ${lifeMinutes} minutes.\nIf you did not ask for it, ignore this email.\n`,
    });
  } catch (error) {
    log.error({ err: error }, 'mail failed');
    const advice = v.is(badRecipientSchema, error)
      ? 'Check the address and try again.'
      : 'Our email is not working right now. Try again in a few minutes.';
    throw new Refusal('mail_failed', `The code could not be sent. ${advice}`);
  }
}
