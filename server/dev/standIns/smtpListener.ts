import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Mailbox } from './mailbox.js';

interface SmtpListener {
  url: string;
  stopListening(): Promise<void>;
}

/** A loopback SMTP server that delivers to `mailbox`, so the production mailer runs in development. */
export async function startSmtpListener(mailbox: Mailbox): Promise<SmtpListener> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream)
        .then(({ subject = '', text = '' }) =>
          Promise.all(
            session.envelope.rcptTo.map(({ address }) =>
              mailbox.sendMail({ to: address, subject, text }),
            ),
          ),
        )
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', error => console.warn(`SMTP listener: ${error.message}`));
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    stopListening: () => new Promise(resolve => smtpServer.close(() => resolve())),
  };
}
