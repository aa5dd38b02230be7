import { canTransition, isRequestOpen, REQUEST_STATUSES } from '../../domain/requestStatus';

test.each([
  ['pending', ['accepted', 'declined', 'cancelled']],
  ['accepted', ['scheduled']],
  ['scheduled', ['completed']],
  ['completed', []],
  ['declined', []],
  ['cancelled', []],
])('a %s request can move only to %j', (fromStatus, expectedStatuses) => {
  const nextStatuses = REQUEST_STATUSES.filter((status) => canTransition(fromStatus, status));

  expect(nextStatuses).toEqual(expectedStatuses);
});

test('a request is open until it is completed, declined or cancelled', () => {
  const openStatuses = REQUEST_STATUSES.filter((status) => isRequestOpen({ status }));

  expect(openStatuses).toEqual(['pending', 'accepted', 'scheduled']);
});
