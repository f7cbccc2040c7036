import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {createMailbox} from '../../../dev/mailbox.mjs';

/** A real SMTP server on loopback, which can be stopped and started again. */
export async function startSmtpServer() {
  const {send, mailFor} = createMailbox();
  let server;
  let port = 0;
  const stalls = [];

  async function onData(stream, _session, accept) {
    const {to, subject, text, attachments} = await simpleParser(stream);
    await send({to: to.text, subject, text, attachments});
    accept();
  }

  async function start() {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onData,
      onConnect: (_session, greet) => (stalls.shift() ?? greet)(),
    });
    // A sender that is killed mid-message resets its connection.
    server.on('error', () => {});
    await new Promise(resolve => server.listen(port, '127.0.0.1', resolve));
    port = server.server.address().port;
  }

  await start();
  return {
    url: `smtp://127.0.0.1:${port}`,
    mailFor,
    start,
    /** Resolves when a sender connects, and never greets it. */
    stallNextConnection: () => new Promise(resolve => stalls.push(resolve)),
    stop: () => new Promise(resolve => server.close(resolve)),
  };
}
