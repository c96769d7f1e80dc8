import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface MailMessage {
  recipient: string;
  text: string;
}

/** Mail to this domain is refused, as a real server refuses an unknown one. */
const UNDELIVERABLE_DOMAIN = '@undeliverable.example';

/** Listens on a free loopback port, relays nothing, and resolves to the server's URL. */
export async function startMailServer(onMessage: (message: MailMessage) => void): Promise<string> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(address.endsWith(UNDELIVERABLE_DOMAIN) ? new Error('Unknown domain') : undefined),
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ text = '' }) => {
        onMessage({ recipient: envelope.rcptTo[0].address, text });
        callback();
      }, callback);
    },
  });
  const server = smtpServer.listen(0, '127.0.0.1');
  await once(server, 'listening');
  return `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
