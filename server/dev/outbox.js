/** Returns senders that record each message in `messages` instead of delivering it. */
export function createOutbox(onMessage = () => {}) {
  const messages = [];
  const createSender = (channel) => async (content) => {
    const message = { channel, ...content };
    messages.push(message);
    onMessage(message);
  };
  return { messages, senders: { sendMail: createSender('mail'), sendSms: createSender('sms') } };
}

export function printMessage({ channel, to, text }) {
  console.log(`[${channel} to ${to}] ${text.split('\n')[0]}`);
}
