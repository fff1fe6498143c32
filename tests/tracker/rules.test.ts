import { listAllowedStatuses, STATUSES } from '@/utils/tracker/application';
import { buildReminders } from '@/utils/tracker/reminders';
import { findDuplicate, listUpcomingEvents } from '@/utils/tracker/selectors';

import transitions from '../../server/tests/applications/transitions.json';
import { buildApplication, buildRound } from '../support/applicationFixtures';

// jest.config.js sets the time zone to Europe/London, whose clocks go forward on 28 March 2027.
const NOW = new Date('2027-03-20T12:00:00Z');

test.each(STATUSES)('the statuses offered after %s match the server', (status) => {
  expect(listAllowedStatuses(status)).toEqual(transitions[status]);
});

test.each([
  ['2027-03-28T09:00:00Z', '2027-03-27T09:00:00Z'],
  ['2027-03-29T09:00:00Z', '2027-03-28T08:00:00Z'],
])('a round at %s, around the clock change, is announced at 09:00 local time', (date, expectedTime) => {
  const reminders = buildReminders([buildApplication({ rounds: [buildRound({ date })] })], NOW);

  expect(reminders).toMatchObject([
    { title: 'Video interview tomorrow at 10:00', time: new Date(expectedTime) },
  ]);
});

test('a closing date is announced the day before', () => {
  const reminders = buildReminders([buildApplication({ closingDate: '2027-04-10' })], NOW);

  expect(reminders).toMatchObject([{ time: new Date('2027-04-09T08:00:00Z') }]);
});

test('a closing date stays upcoming until its day ends', () => {
  expect(listUpcomingEvents([buildApplication({ closingDate: '2027-03-20' })], NOW)).toHaveLength(1);
});

test('a withdrawn application has no reminders', () => {
  const application = buildApplication({
    status: 'withdrawn',
    rounds: [buildRound({ date: '2027-04-01T09:00:00Z' })],
  });

  expect(buildReminders([application], NOW)).toEqual([]);
});

test('a duplicate is found despite case and a legal suffix', () => {
  const tracked = { ...buildApplication(), isPending: false };

  const duplicate = findDuplicate(
    [tracked],
    buildApplication({ company: 'ACME analytics Ltd.', title: 'insight analyst' }),
  );

  expect(duplicate).toBe(tracked);
});
