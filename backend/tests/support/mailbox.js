import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { eventually } from './eventually.js';

/** A real SMTP server on loopback. Set `down` to have it turn mail away. */
export async function openMailbox() {
  const mailbox = { letters: [], down: false };
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (session, done) => done(mailbox.down ? new Error('Try later') : null),
    onData: (stream, { envelope }, done) =>
      simpleParser(stream).then(({ subject, text }) => {
        mailbox.letters.push({ to: envelope.rcptTo[0].address, subject, text });
        done();
      }, done),
  });
  smtp.on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(mailbox, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    lettersTo: (email) => mailbox.letters.filter(({ to }) => to === email),
    /** Takes the newest sign-in code for `email` out of the mailbox, waiting for one if need be. */
    async takeCode(email) {
      const letter = await eventually(() =>
        mailbox.lettersTo(email).findLast(({ text }) => /^\d{6}$/m.test(text)),
      );
      mailbox.letters.splice(mailbox.letters.indexOf(letter), 1);
      return /^\d{6}$/m.exec(letter.text)[0];
    },
    close: () => new Promise((resolve) => smtp.close(resolve)),
  });
}
