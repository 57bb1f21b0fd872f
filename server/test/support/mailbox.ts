import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

const CODE = /Your code is (\d+)/;

/** An SMTP server on loopback. It refuses any address at `refused.example`. */
export async function startMailbox() {
  const mails = [];
  let outage;
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('@refused.example') ? new Error(`No such mailbox: ${address}`) : outage),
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
    /** Refuses all mail with an SMTP reply, such as `451 4.3.0 Try later`, until it is called with none. */
    failMail(reply) {
      outage = reply && Object.assign(new Error(reply.slice(4)), { responseCode: Number.parseInt(reply) });
    },
    /** The newest code mailed to an address. It has arrived by the time the server answers the request for it. */
    codeFor(email) {
      const mail = mails.findLast(({ to, raw }) => to.includes(email.trim().toLowerCase()) && CODE.test(raw));
      if (!mail) throw new Error(`No mail for ${email}`);
      return CODE.exec(mail.raw)[1];
    },
    stop: () => new Promise((done) => smtp.close(done)),
  };
}
