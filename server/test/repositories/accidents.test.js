import { expect, test } from 'vitest';
import { buildInjury } from '../support/factories.js';
import {
  describeContract,
  insertAccident,
  insertEstimate,
  insertRequest,
  insertShare,
  insertUser,
  LATER,
} from '../support/repositoryFixtures.js';

describeContract((repositories) => {
  const reload = ({ userId, id }) => repositories.accidents.findById(userId, id);

  test('a new accident has no injury, estimate or link', async () => {
    const accident = await insertAccident(repositories);
    expect(accident).toMatchObject({ injury: null, latestEstimate: null, sharedAt: null });
  });

  test('an accident id is unique across users', async () => {
    const { id } = await insertAccident(repositories);
    expect(await insertAccident(repositories, { id })).toBeNull();
  });

  test('another user can neither find, count nor update an accident', async () => {
    const accident = await insertAccident(repositories);
    const { id: userId } = await insertUser(repositories);
    expect(await repositories.accidents.update(userId, accident.id, { faultPct: 1 })).toBeNull();
    expect(await repositories.accidents.countByUser(userId)).toBe(0);
    expect(await reload(accident)).toEqual(accident);
  });

  test('an update returns the changed accident', async () => {
    const accident = await insertAccident(repositories);
    const changes = { offerAmount: 5_000_000_000, excludedDeductions: ['dailyAllowance'] };
    const updatedAccident = await repositories.accidents.update(
      accident.userId,
      accident.id,
      changes,
    );
    expect(updatedAccident).toEqual({ ...accident, ...changes });
  });

  test('accidents are listed by date, then by creation, latest first', async () => {
    const middle = await insertAccident(repositories);
    const { userId } = middle;
    const last = await insertAccident(repositories, {
      userId,
      date: '2026-01-01',
      createdAt: LATER,
    });
    const first = await insertAccident(repositories, { userId, createdAt: LATER });
    expect(await repositories.accidents.listByUser(userId)).toEqual([first, middle, last]);
  });

  test('saving an injury replaces the earlier one', async () => {
    const accident = await insertAccident(repositories);
    const injury = buildInjury({ accidentId: accident.id, grade: null });
    await repositories.accidents.saveInjury({ ...injury, grade: 3 });
    await repositories.accidents.saveInjury(injury);
    expect((await reload(accident)).injury).toEqual(injury);
  });

  test('the latest estimate is the last inserted, even within a millisecond', async () => {
    const accident = await insertAccident(repositories);
    await insertEstimate(repositories, accident);
    const estimate = await insertEstimate(repositories, accident);
    expect((await reload(accident)).latestEstimate).toEqual(estimate);
  });

  test('an estimate is found only under its own accident', async () => {
    const estimate = await insertEstimate(repositories, await insertAccident(repositories));
    const otherAccident = await insertAccident(repositories);
    expect(await repositories.estimates.findById(estimate.accidentId, estimate.id)).toEqual(
      estimate,
    );
    expect(await repositories.estimates.findById(otherAccident.id, estimate.id)).toBeNull();
  });

  test('sharedAt ignores a revoked link', async () => {
    const accident = await insertAccident(repositories);
    const { createdAt } = await insertShare(repositories, accident);
    await insertShare(repositories, accident, { status: 'revoked', createdAt: LATER });
    expect((await reload(accident)).sharedAt).toEqual(createdAt);
  });

  test('an accident is marked as sampled once', async () => {
    const { id } = await insertAccident(repositories);
    const mark = () => repositories.accidents.markSampled(id);
    expect([await mark(), await mark()]).toEqual([true, false]);
  });

  test('deleting an accident deletes its links and requests', async () => {
    const accident = await insertAccident(repositories);
    const { token } = await insertShare(repositories, accident);
    await insertRequest(repositories, accident);
    await repositories.accidents.delete(accident.userId, accident.id);
    expect(await reload(accident)).toBeNull();
    expect(await repositories.shares.findByToken(token)).toBeNull();
    expect(await repositories.serviceRequests.listByUser(accident.userId)).toEqual([]);
  });

  test('a deleted accident is remembered', async () => {
    const { userId, id } = await insertAccident(repositories);
    expect(await repositories.accidents.isDeleted(userId, id)).toBe(false);
    await repositories.accidents.delete(userId, id);
    expect(await repositories.accidents.isDeleted(userId, id)).toBe(true);
  });
});
