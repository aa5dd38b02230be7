import { expect, test, vi } from 'vitest';
import { useServer } from '../support/useServer.js';

const sendSms = vi.fn();
const server = useServer({ configuration: { smsDailyLimit: 1 }, senders: { sendSms } });

test('a failed SMS does not use up the daily cap', async () => {
  sendSms.mockRejectedValueOnce(new Error('Gateway unavailable'));
  const failedSend = await server.anonymous.post('/auth/request', { phone: '01012345678' });
  const nextSend = await server.anonymous.post('/auth/request', { phone: '01098765432' });
  expect([failedSend.status, nextSend.status]).toEqual([503, 204]);
});
