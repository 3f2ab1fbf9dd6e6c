import { z } from 'zod';

import { clockStateSchema, type ClockState } from './clockState';

const recordSchema = z.record(z.string(), z.unknown()).catch({});

function parseRecord(text: string): Record<string, unknown> {
  try {
    return recordSchema.parse(JSON.parse(text));
  } catch {
    return {};
  }
}

function listValidItems<Item>(itemSchema: z.ZodType<Item>, list: unknown): { items: Item[]; isComplete: boolean } {
  if (!Array.isArray(list)) return { items: [], isComplete: false };
  const items = list.map((item) => itemSchema.safeParse(item).data).filter((item) => item !== undefined);
  return { items, isComplete: items.length === list.length };
}

/**
 * Returns `emptyState` with each field and each punch of a malformed stored value that is still valid.
 * Returns undefined for the value of a later app version, which must not be overwritten.
 */
export function recoverState(text: string, emptyState: ClockState): ClockState | undefined {
  const stored = parseRecord(text);
  if (typeof stored.version === 'number' && stored.version > emptyState.version) return undefined;

  const { shape } = clockStateSchema;
  const validFields = Object.entries(shape)
    .filter(([name, schema]) => schema.safeParse(stored[name]).success)
    .map(([name]) => [name, stored[name]]);
  const queue = listValidItems(shape.queue.element, stored.queue);
  const failedPunches = listValidItems(shape.failedPunches.element, stored.failedPunches);
  const state = clockStateSchema.parse({ ...emptyState, ...Object.fromEntries(validFields) });

  // Punches without an owner are never sent, since they could be another member's.
  const hasOwnerlessPunches = !state.owner && queue.items.length + failedPunches.items.length > 0;
  const hasLostPunches = state.hasLostPunches || hasOwnerlessPunches || !queue.isComplete || !failedPunches.isComplete;
  if (!state.owner) return { ...emptyState, deviceId: state.deviceId, hasLostPunches };
  return { ...state, queue: queue.items, failedPunches: failedPunches.items, hasLostPunches };
}
