import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** Starts a loopback SMTP server. `listMessages(address)` returns the raw messages to it. */
export async function startSmtpServer(serverOptions) {
  const messagesByAddress = new Map();
  const listMessages = (address) => messagesByAddress.get(address) ?? [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      const [{ address }] = envelope.rcptTo;
      text(stream).then((message) => {
        messagesByAddress.set(address, [...listMessages(address), message]);
        callback();
      }, callback);
    },
    ...serverOptions,
  });
  // A server that is killed resets its connections.
  smtpServer.on('error', (error) => {
    if (!['ECONNRESET', 'EPIPE'].includes(error.code)) throw error;
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    listMessages,
    environment: {
      SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
      MAIL_FROM: 'Perron <tickets@example.org>',
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
