import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '../fakeApi/FakeState';

interface SmtpSink {
  url: string;
  stop: () => Promise<void>;
}

/** Accepts any mail on the loopback interface, and passes it to `onMail` instead of sending it. */
export async function startSmtpSink(port: number, onMail: (mail: Mail) => void): Promise<SmtpSink> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        envelope.rcptTo.forEach(({ address }) => onMail({ to: address, subject, text }));
        callback();
      }, callback);
    },
  });
  // A client that exits resets its connection, and an unhandled 'error' event ends the process.
  server.on('error', () => {});
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `smtp://127.0.0.1:${port}`,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
