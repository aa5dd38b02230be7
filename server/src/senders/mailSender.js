import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;

export function createMailSender({ smtpUrl, mailFrom }) {
  const transport = nodemailer.createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return async function sendMail({ to, subject, text }) {
    await transport.sendMail({ from: mailFrom, to, subject, text });
  };
}
