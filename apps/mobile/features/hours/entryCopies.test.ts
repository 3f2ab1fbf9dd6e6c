import { DAY_MS } from '@/lib/time/units';

import { createTestEntry } from '../../../../dev/mobile/standins/server/records';
import { mergeEntryCopies, selectCurrentCopy, selectNewestEntries } from './entryCopies';

const NOW = Date.parse('2027-02-01T18:00-05:00');
const WEEK = { from: '2027-02-01', to: '2027-02-07' };
const PERIOD = { from: '2027-02-01', to: '2027-02-14' };
const OPEN_ENTRY = createTestEntry({ state: 'open', end: undefined, workedMinutes: 0, version: 1 });
const CLOSED_ENTRY = createTestEntry({ version: 2 });

describe('selectCurrentCopy', () => {
  test('prefers a clock-out that was sent after the response was saved', () => {
    expect(selectCurrentCopy(OPEN_ENTRY, CLOSED_ENTRY, NOW)).toBe(CLOSED_ENTRY);
  });

  test('prefers a manager’s edit that the clock has not received', () => {
    const editedEntry = createTestEntry({ version: 3, source: 'corrected' });

    expect(selectCurrentCopy(editedEntry, CLOSED_ENTRY, NOW)).toBe(editedEntry);
  });

  test('closes a saved pending exit that has become final', () => {
    const pendingExit = { deviceEventId: 'exit', at: '2027-02-01T21:00:00Z' };

    expect(selectCurrentCopy({ ...OPEN_ENTRY, version: 2, pendingExit }, CLOSED_ENTRY, NOW).state).toBe('closed');
  });

  test('keeps the pending correction of a missing clock-out', () => {
    const serverEntry = { ...OPEN_ENTRY, pendingCorrectionId: 'correction-1' };

    expect(selectCurrentCopy(serverEntry, OPEN_ENTRY, NOW).pendingCorrectionId).toBe('correction-1');
  });

  test('stops a saved open entry after 24 hours', () => {
    expect(selectCurrentCopy(OPEN_ENTRY, undefined, NOW + 3 * DAY_MS).isMissingClockOut).toBe(true);
  });
});

describe('mergeEntryCopies', () => {
  test('adds an entry that only the clock has', () => {
    expect(mergeEntryCopies([], [CLOSED_ENTRY], NOW)).toEqual([CLOSED_ENTRY]);
  });

  test('counts a queued entry once when the server already has it', () => {
    const queuedEntry = createTestEntry({ id: 'in', deviceEventId: 'in', version: 0, syncState: 'pending' });

    expect(mergeEntryCopies([createTestEntry({ deviceEventId: 'in' })], [queuedEntry], NOW)).toEqual([queuedEntry]);
  });
});

describe('selectNewestEntries', () => {
  test('updates an old period with a newer week', () => {
    const nextWeekEntry = createTestEntry({ id: 'next-week', workDate: '2027-02-08' });
    const lists = [
      { ...PERIOD, updatedAt: 1, entries: [OPEN_ENTRY, nextWeekEntry] },
      { ...WEEK, updatedAt: 2, entries: [CLOSED_ENTRY] },
    ];

    expect(selectNewestEntries(lists, PERIOD)).toEqual([CLOSED_ENTRY, nextWeekEntry]);
  });

  test('counts an entry once when it moved to another week', () => {
    const movedEntry = createTestEntry({ version: 3 });
    const lists = [
      { ...PERIOD, updatedAt: 1, entries: [createTestEntry({ version: 2, workDate: '2027-02-08' })] },
      { ...WEEK, updatedAt: 2, entries: [movedEntry] },
    ];

    expect(selectNewestEntries(lists, PERIOD)).toEqual([movedEntry]);
  });
});
