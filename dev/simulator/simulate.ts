import { containsInstant } from '@/features/geofence/windows';
import { HOUR_MS, MINUTE_MS, toEpochMs } from '@/lib/time/units';

import { createInMemoryBackend, type BackendFactory } from './backends';
import { checkCleanReads, listShiftEntries, listViolations, type Outcome } from './invariants';
import { CLEAN_PROFILE, type Profile } from './profiles';
import { Random } from './Random';
import { createScenario, type WorkedShift } from './scenario';
import { SimulatedMember } from './SimulatedMember';
import type { World } from './SimulatedOs';
import { SimulatedPhone } from './SimulatedPhone';
import { Timeline } from './Timeline';

/** How far an automatic punch may lie from the real arrival or departure for its shift to count as clocked. */
const MAX_PUNCH_ERROR_MS = 15 * MINUTE_MS;

export interface SimulationOptions {
  seed: number;
  profile: Profile;
  keepRegionsRegistered: boolean;
  createBackend?: BackendFactory;
  onTrace?(time: number, message: string): void;
}

export interface SimulationResult {
  shiftCount: number;
  noTapShiftCount: number;
  /** The shifts that left no entry. The member was prompted for each, or it is a violation. */
  unrecordedShiftCount: number;
  punchCount: number;
  violations: string[];
}

/** Runs one member's four weeks through the app's real services. With the in-memory backend it is deterministic. */
export async function simulateMember(options: SimulationOptions): Promise<SimulationResult> {
  const { seed, profile, keepRegionsRegistered, createBackend = createInMemoryBackend, onTrace } = options;
  const scenario = createScenario(new Random(`scenario ${seed}`), profile);
  const timeline = new Timeline(scenario.start);
  const world: World = {
    timeline,
    random: new Random(`faults ${seed}`),
    profile: CLEAN_PROFILE,
    outages: new Set(),
    trace: (message) => onTrace?.(timeline.now(), message),
  };
  const backend = await createBackend(scenario, timeline);
  const phone = new SimulatedPhone(world, backend);
  const member = new SimulatedMember(world, scenario, backend, phone, keepRegionsRegistered);

  /** The first sign-in and the last sync have no faults, so that there is a schedule to follow and a result to check. */
  async function openAppWithoutFaults(): Promise<void> {
    world.profile = CLEAN_PROFILE;
    phone.os.killProcess();
    timeline.scheduleAfter(0, () => member.openApp());
    await timeline.runUntil(timeline.now() + MINUTE_MS);
  }

  await openAppWithoutFaults();
  world.profile = profile;
  phone.scheduleFaults(scenario.end);
  member.scheduleScenario();
  for (const { date, approvedAt } of scenario.timeOff) {
    timeline.scheduleAt(approvedAt, () => void timeline.pauseFor(backend.approveTimeOff(date)));
  }
  await timeline.runUntil(scenario.end + HOUR_MS);
  await openAppWithoutFaults();
  phone.os.killProcess();

  const { recorder } = phone;
  const outcome = { scenario, recorder, serverEntries: await backend.listEntries(), now: timeline.now() };
  return {
    shiftCount: scenario.workedShifts.length,
    noTapShiftCount: scenario.workedShifts.filter((shift) => isClockedWithoutTap(outcome, shift)).length,
    unrecordedShiftCount: scenario.workedShifts.filter((shift) => listShiftEntries(outcome, shift).length === 0).length,
    punchCount: recorder.savedPunches.size,
    violations: [...listViolations(outcome), ...(profile === CLEAN_PROFILE ? checkCleanReads(outcome) : [])],
  };
}

/** Break taps do not count, since no geofence could replace them. */
function isClockedWithoutTap(outcome: Outcome, shift: WorkedShift): boolean {
  const entries = listShiftEntries(outcome, shift).filter(({ state }) => state !== 'voided');
  const isNear = (instant: string | undefined, actual: number) =>
    instant !== undefined && Math.abs(toEpochMs(instant) - actual) <= MAX_PUNCH_ERROR_MS;
  const span = { start: Math.min(shift.start, shift.window.start), end: Math.max(shift.end, shift.window.end) };
  const hasTap = outcome.recorder.taps.some(({ at, isBreak }) => !isBreak && containsInstant(span, at));
  return !hasTap && isNear(entries[0]?.start, shift.start) && isNear(entries.at(-1)?.end, shift.end);
}
