import { readConfiguration } from './configuration.js';
import { createLogger } from './logger.js';
import { createMailSender } from './senders/mailSender.js';
import { createSmsSender } from './senders/smsSender.js';
import { closeOnShutdownSignal } from './shutdown.js';
import { startServer } from './startServer.js';

try {
  const configuration = readConfiguration(process.env);
  const logger = createLogger();
  const senders = {
    sendMail: createMailSender(configuration),
    sendSms: configuration.smsGatewayUrl ? createSmsSender(configuration) : null,
  };
  const server = await startServer({ configuration, senders, logger });
  closeOnShutdownSignal(server.close);
  logger.info('Listening', { url: server.url });
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
