import { expect, test } from 'vitest';
import { buildPartner } from '../../dev/factories.js';
import {
  describeContract,
  insertAccident,
  insertRequest,
  insertShare,
  insertUser,
  LATER,
  NOW,
} from '../support/repositoryFixtures.js';

describeContract((repositories) => {
  test('a link comes with its estimate and rate table', async () => {
    const accident = await insertAccident(repositories);
    const { id, token, estimateId } = await insertShare(repositories, accident);
    expect(await repositories.shares.findByToken(token)).toEqual({
      id,
      accidentId: accident.id,
      estimateId,
      token,
      message: '',
      status: 'active',
      viewedAt: null,
      createdAt: NOW,
      expiresAt: LATER,
      estimate: await repositories.estimates.findById(accident.id, estimateId),
      rateTable: await repositories.rateTables.findCurrent(),
    });
  });

  test('a link is found by id only for its owner', async () => {
    const accident = await insertAccident(repositories);
    const share = await insertShare(repositories, accident);
    const otherUser = await insertUser(repositories);
    expect(await repositories.shares.findById(accident.userId, share.id)).toEqual(share);
    expect(await repositories.shares.findById(otherUser.id, share.id)).toBeNull();
  });

  test('an accident without links has an empty list', async () => {
    const { userId, id } = await insertAccident(repositories);
    expect(await repositories.shares.listByAccident(userId, id)).toEqual([]);
  });

  test("another user's accident has no list", async () => {
    const { accidentId } = await insertShare(repositories, await insertAccident(repositories));
    const otherUser = await insertUser(repositories);
    expect(await repositories.shares.listByAccident(otherUser.id, accidentId)).toBeNull();
  });

  test('a link id is unique', async () => {
    const accident = await insertAccident(repositories);
    const { id } = await insertShare(repositories, accident);
    expect(await insertShare(repositories, accident, { id })).toBeNull();
  });

  test("revoking an accident's links skips the expired ones", async () => {
    const accident = await insertAccident(repositories);
    await insertShare(repositories, accident, { expiresAt: NOW });
    await insertShare(repositories, accident);
    await repositories.shares.revokeByAccident(accident.id, NOW);
    const shares = await repositories.shares.listByAccident(accident.userId, accident.id);
    expect(shares.map(({ status }) => status)).toEqual(['revoked', 'active']);
  });

  test('revoking by id leaves the other links', async () => {
    const accident = await insertAccident(repositories);
    const { id } = await insertShare(repositories, accident);
    await insertShare(repositories, accident);
    await repositories.shares.revokeById(id, NOW);
    const shares = await repositories.shares.listByAccident(accident.userId, accident.id);
    expect(shares.map(({ status }) => status)).toEqual(['active', 'revoked']);
  });

  test('a link keeps its first view', async () => {
    const { id, token } = await insertShare(repositories, await insertAccident(repositories));
    for (const viewedAt of [NOW, LATER]) await repositories.shares.markViewed(id, viewedAt);
    expect((await repositories.shares.findByToken(token)).viewedAt).toEqual(NOW);
  });

  test('a request comes with a summary of its partner', async () => {
    const [{ id, name, phone, address }] = await repositories.partners.insertMany([buildPartner()]);
    const accident = await insertAccident(repositories);
    const request = await insertRequest(repositories, accident, { partnerId: id });
    expect(request.partner).toEqual({ id, name, phone, address });
  });

  test('requests are listed newest first, even within a millisecond', async () => {
    const accident = await insertAccident(repositories);
    const older = await insertRequest(repositories, accident);
    const newer = await insertRequest(repositories, accident, { type: 'rental' });
    expect(await repositories.serviceRequests.listByUser(accident.userId)).toEqual([newer, older]);
  });

  test('a request is a duplicate only while the earlier one is pending', async () => {
    const accident = await insertAccident(repositories);
    const { id } = await insertRequest(repositories, accident);
    expect(await insertRequest(repositories, accident)).toBeNull();
    await repositories.serviceRequests.update(id, { status: 'accepted' });
    expect(await insertRequest(repositories, accident)).not.toBeNull();
  });

  test("an update keeps the request's other fields", async () => {
    const request = await insertRequest(repositories, await insertAccident(repositories));
    const changes = { status: 'scheduled', scheduledAt: LATER };
    await repositories.serviceRequests.update(request.id, changes);
    expect(await repositories.serviceRequests.lockById(request.id)).toEqual({
      ...request,
      ...changes,
    });
  });
});
