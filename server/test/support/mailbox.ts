import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** An SMTP server on loopback. It refuses any address at `refused.example`. */
export async function startMailbox() {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('@refused.example') ? new Error(`No such mailbox: ${address}`) : undefined),
    onData: async (stream, session, done) => {
      mails.push({ to: session.envelope.rcptTo.map(({ address }) => address), raw: await text(stream) });
      done();
    },
  });
  // A killed server resets its connections.
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    mails,
    /** The newest code mailed to an address. It has arrived by the time the server answers the request for it. */
    codeFor(email) {
      const mail = mails.findLast(({ to }) => to.includes(email.trim().toLowerCase()));
      if (!mail) throw new Error(`No mail for ${email}`);
      return /Your code is (\d+)/.exec(mail.raw)[1];
    },
    stop: () => new Promise((done) => smtp.close(done)),
  };
}
