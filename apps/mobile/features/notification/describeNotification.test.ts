import type { NotificationKind, NotificationSubject } from '@arrivo/api-client';

import { describeNotification } from './describeNotification';

const PERIOD = { periodStart: '2027-01-18', periodEnd: '2027-01-31' };

function describeNotice(kind: NotificationKind, subject: NotificationSubject) {
  return describeNotification({ id: 'notice-1', kind, subject, createdAt: '2027-02-01T12:00:00Z' });
}

test.each<[NotificationKind, NotificationSubject, string]>([
  ['reconfirm', PERIOD, '/hours?range=period&date=2027-01-18'],
  ['confirmReminder', PERIOD, '/hours?range=period&date=2027-01-18'],
  ['requestSubmitted', { requestKind: 'site' }, '/approvals?kind=site'],
  ['requestDecided', { requestKind: 'correction', decision: 'approve', timeEntryId: 'entry-1' }, '/entries/entry-1'],
  ['requestDecided', { requestKind: 'correction', decision: 'reject', timeEntryId: 'entry-1' }, '/requests'],
  ['entryChanged', { timeEntryId: 'entry-1' }, '/entries/entry-1'],
  ['timeOffChanged', PERIOD, '/requests'],
  ['timeOffWithdrawn', PERIOD, '/upcoming-time-off'],
  ['scheduleChanged', {}, '/my-shifts'],
])('links %s with %j to %s', (kind, subject, expectedPath) => {
  expect(describeNotice(kind, subject).path).toBe(expectedPath);
});

test('names the actor and the dates', () => {
  const { body } = describeNotice('timeOffChanged', { ...PERIOD, isCancelled: true, actorName: 'Dana Ortiz' });

  expect(body).toBe('Dana Ortiz cancelled your time off for Jan 18 – 31.');
});

test('describes a kind from a newer server', () => {
  expect(describeNotice('shiftSwapped' as NotificationKind, {}).title).toBe('New notice');
});
