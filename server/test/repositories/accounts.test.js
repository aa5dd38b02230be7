import { expect, test } from 'vitest';
import {
  describeContract,
  insertAccident,
  insertUser,
  LATER,
  NOW,
} from '../support/repositoryFixtures.js';

const hashes = { identifierHash: 'identifier', codeHash: 'code' };

describeContract((repositories) => {
  test('a user is found by id and by authId', async () => {
    const user = await insertUser(repositories);
    expect(await repositories.users.findById(user.id)).toEqual(user);
    expect(await repositories.users.lockById(user.id)).toEqual(user);
    expect(await repositories.users.lockByAuthId(user.authId)).toEqual(user);
  });

  test('an authId is unique', async () => {
    const { authId } = await insertUser(repositories);
    expect(await insertUser(repositories, authId)).toBeNull();
  });

  test("an update keeps the user's other fields", async () => {
    const user = await insertUser(repositories);
    const updatedUser = await repositories.users.update(user.id, { name: '김하늘' });
    expect(updatedUser).toEqual({ ...user, name: '김하늘' });
  });

  test('samples are reserved up to the maximum', async () => {
    const { id } = await insertUser(repositories);
    const reserve = () => repositories.users.reserveSample(id, 2);
    expect([await reserve(), await reserve(), await reserve()]).toEqual([true, true, false]);
  });

  test('deleting a user deletes their accidents and sessions', async () => {
    const { userId } = await insertAccident(repositories);
    await repositories.sessions.insert({ tokenHash: 'hash', userId, expiresAt: LATER });
    await repositories.users.delete(userId);
    expect(await repositories.users.findById(userId)).toBeNull();
    expect(await repositories.accidents.listByUser(userId)).toEqual([]);
    expect(await repositories.sessions.findByTokenHash('hash')).toBeNull();
  });

  test('a renewed session outlasts the cleanup, and an expired one does not', async () => {
    const { sessions } = repositories;
    const { id: userId } = await insertUser(repositories);
    for (const tokenHash of ['a', 'b'])
      await sessions.insert({ tokenHash, userId, expiresAt: NOW });
    await sessions.setExpiry('a', LATER);
    await sessions.deleteExpired(NOW);
    expect(await sessions.findByTokenHash('a')).toEqual({
      tokenHash: 'a',
      userId,
      expiresAt: LATER,
    });
    expect(await sessions.findByTokenHash('b')).toBeNull();
  });

  test('a deleted session is not found', async () => {
    const { id: userId } = await insertUser(repositories);
    await repositories.sessions.insert({ tokenHash: 'hash', userId, expiresAt: LATER });
    await repositories.sessions.delete('hash');
    expect(await repositories.sessions.findByTokenHash('hash')).toBeNull();
  });

  test('a code is consumed once', async () => {
    await repositories.signInCodes.save({ ...hashes, expiresAt: LATER });
    const consume = () => repositories.signInCodes.consume(hashes, NOW);
    expect([await consume(), await consume()]).toEqual([true, false]);
  });

  test.each([
    ['replaced', (codes) => codes.save({ ...hashes, codeHash: 'new', expiresAt: LATER })],
    ['expired', (codes) => codes.save({ ...hashes, expiresAt: NOW })],
    ['deleted', (codes) => codes.delete(hashes.identifierHash)],
    ['cleaned up', (codes) => codes.deleteExpired(LATER)],
  ])('a code that is %s cannot be consumed', async (name, invalidateCode) => {
    await repositories.signInCodes.save({ ...hashes, expiresAt: LATER });
    await invalidateCode(repositories.signInCodes);
    expect(await repositories.signInCodes.consume(hashes, NOW)).toBe(false);
  });

  test('a limiter counts each key up and down', async () => {
    const limiter = repositories.rateLimits.createLimiter({
      name: 'a',
      maxCount: 1,
      windowSeconds: 60,
    });
    for (const key of ['key', 'key', 'other']) await limiter.penalty(key);
    await limiter.reward('key');
    expect((await limiter.penalty('key')).consumedPoints).toBe(2);
  });

  test('a transaction that throws undoes its writes, nested ones included', async () => {
    const result = repositories.runTransaction(async (transaction) => {
      await transaction.runTransaction((nested) => insertUser(nested, 'haneul@example.com'));
      throw new Error('Rolled back');
    });
    await expect(result).rejects.toThrow('Rolled back');
    expect(await repositories.users.lockByAuthId('haneul@example.com')).toBeNull();
  });
});
