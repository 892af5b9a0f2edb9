import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { sql } from '../../../server/core/sql.js';

/** An SMTP server on loopback that stores what it receives in the dev schema. */
export async function startMailCatcher({ db, state, log, onMail }) {
  async function storeMail(stream, { envelope }) {
    const { subject, text } = await simpleParser(stream, { skipTextToHtml: true });
    if (state.get().failMail) throw new Error('Mail rejected: failMail is on');
    const to = envelope.rcptTo[0].address;
    await db.execute(
      sql`insert into dev.mail (recipient, subject, text) values (${to}, ${subject}, ${text})`,
    );
    onMail?.({ to, subject, text });
  }

  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) =>
      storeMail(stream, session).then(() => callback(), callback),
  });
  smtpServer.on('error', (error) => log.warn(`Mail catcher error: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    smtpUrl: `smtp://127.0.0.1:${listener.address().port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
