import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

async function listenUntilTestEnds(server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
  });
  return `127.0.0.1:${server.address().port}`;
}

/** Starts an SMTP server that accepts one login. Set `isRefusing` to refuse every recipient. */
export async function startSmtpServer() {
  const smtp = { messages: [], isRefusing: false };
  const { server } = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth({ username, password }, session, callback) {
      const isValid = username === 'jemok' && password === 'p@ss';
      callback(isValid ? null : new Error('Invalid login'), { user: username });
    },
    onRcptTo({ address }, session, callback) {
      callback(smtp.isRefusing ? new Error(`No such mailbox: ${address}`) : null);
    },
    async onData(stream, { envelope }, callback) {
      const [from, to] = [envelope.mailFrom.address, envelope.rcptTo[0].address];
      smtp.messages.push({ from, to, source: await text(stream) });
      callback();
    },
  });
  return Object.assign(smtp, { url: `smtp://jemok:p%40ss@${await listenUntilTestEnds(server)}` });
}

/** Starts an SMS gateway that answers with its `status`. */
export async function startSmsGateway() {
  const gateway = { messages: [], status: 202 };
  const server = createServer(async (request, response) => {
    const { authorization } = request.headers;
    gateway.messages.push({ path: request.url, authorization, body: await json(request) });
    response.writeHead(gateway.status, { Location: '/elsewhere', Connection: 'close' }).end();
  });
  return Object.assign(gateway, { url: `http://${await listenUntilTestEnds(server)}/messages` });
}
