// The long run of the device simulator. docs/contributors/simulator.md describes its options and its output.
import { parseArgs } from 'node:util';

import { HOUR_MS, toRfc3339 } from '@/lib/time/units';

import { buildDevServer, startTemporaryDevServer } from '../devServerProcess';
import { createRealBackendFactory } from './backends';
import { CLEAN_PROFILE, HOSTILE_PROFILE, TYPICAL_PROFILE, type Profile } from './profiles';
import { simulateMember, type SimulationOptions } from './simulate';

const PROFILES: Record<string, Profile> = {
  hostile: HOSTILE_PROFILE,
  clean: CLEAN_PROFILE,
  'typical-1h': { ...TYPICAL_PROFILE, backgroundTaskIntervalMs: HOUR_MS },
  'typical-6h': TYPICAL_PROFILE,
  'typical-never': { ...TYPICAL_PROFILE, backgroundTaskIntervalMs: Infinity },
};

const { values: flags } = parseArgs({
  options: {
    shifts: { type: 'string', default: '10000' },
    'server-shifts': { type: 'string', default: '200' },
    seed: { type: 'string', default: '1' },
    profile: { type: 'string' },
    'stay-ready': { type: 'string' },
    trace: { type: 'boolean', default: false },
  },
});

function parseCount(name: 'shifts' | 'server-shifts' | 'seed'): number {
  if (!/^\d+$/.test(flags[name])) throw new Error(`--${name} must be a whole number, got "${flags[name]}"`);
  return Number(flags[name]);
}

function getProfile(name: string): Profile {
  const profile = PROFILES[name];
  if (!profile) throw new Error(`--profile must be one of ${Object.keys(PROFILES).join(', ')}, got "${name}"`);
  return profile;
}

/** Simulates consecutive seeds until `minShiftCount` shifts are worked, and prints one line for them. */
async function runSeeds(
  profileName: string,
  minShiftCount: number,
  options: Omit<SimulationOptions, 'seed' | 'profile'>,
) {
  const profile = getProfile(profileName);
  const totals = { shiftCount: 0, noTapShiftCount: 0, unrecordedShiftCount: 0, punchCount: 0, violationCount: 0 };
  const command = `--profile ${profileName} --stay-ready ${options.keepRegionsRegistered ? 'on' : 'off'}`;
  for (let seed = parseCount('seed'); totals.shiftCount < minShiftCount; seed += 1) {
    const result = await simulateMember({ ...options, profile, seed });
    result.violations.forEach((violation) => console.error(`${command} --seed ${seed}: ${violation}`));
    totals.shiftCount += result.shiftCount;
    totals.noTapShiftCount += result.noTapShiftCount;
    totals.unrecordedShiftCount += result.unrecordedShiftCount;
    totals.punchCount += result.punchCount;
    totals.violationCount += result.violations.length;
  }
  const formatShare = (count: number) => `${((100 * count) / totals.shiftCount).toFixed(1)}%`;
  console.log(
    `${profileName}${options.createBackend ? ' on the real server' : ''}, Stay ready ${options.keepRegionsRegistered ? 'on' : 'off'}:`,
    `${totals.shiftCount} shifts, ${totals.punchCount} punches, ${formatShare(totals.noTapShiftCount)} with no tap,`,
    `${formatShare(totals.unrecordedShiftCount)} only prompted, ${totals.violationCount} violations`,
  );
  if (totals.violationCount > 0) process.exitCode = 1;
}

function listStayReadyModes(): boolean[] {
  const mode = flags['stay-ready'];
  if (mode === undefined) return [false, true];
  if (mode !== 'on' && mode !== 'off') throw new Error(`--stay-ready must be on or off, got "${mode}"`);
  return [mode === 'on'];
}

/** Splits the shifts evenly between the Stay ready modes. */
async function runProfile(profileName: string, shiftCount: number, createBackend?: SimulationOptions['createBackend']) {
  if (shiftCount === 0) return;
  const modes = listStayReadyModes();
  for (const keepRegionsRegistered of modes) {
    await runSeeds(profileName, shiftCount / modes.length, { keepRegionsRegistered, createBackend });
  }
}

async function runOnRealServer(shiftCount: number): Promise<void> {
  if (shiftCount === 0) return;
  buildDevServer();
  const devServer = await startTemporaryDevServer();
  try {
    await runProfile('hostile', shiftCount, createRealBackendFactory(devServer));
  } finally {
    await devServer.stop();
  }
}

async function runSimulator(): Promise<void> {
  const [shiftCount, serverShiftCount] = [parseCount('shifts'), parseCount('server-shifts')];
  if (flags.trace) {
    const onTrace = (time: number, message: string) => console.log(toRfc3339(time), message);
    return runSeeds(flags.profile ?? 'hostile', 1, {
      keepRegionsRegistered: listStayReadyModes()[0] === true,
      onTrace,
    });
  }
  if (flags.profile) return runProfile(flags.profile, shiftCount);
  await runOnRealServer(serverShiftCount);
  for (const name of Object.keys(PROFILES)) await runProfile(name, name === 'hostile' ? shiftCount : shiftCount / 10);
}

runSimulator().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
