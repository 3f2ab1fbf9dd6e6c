import { createInMemoryBackend, type BackendFactory } from './backends';
import { CLEAN_PROFILE, HOSTILE_PROFILE } from './profiles';
import { simulateMember } from './simulate';

test.each([
  { seed: 1, keepRegionsRegistered: false },
  { seed: 2, keepRegionsRegistered: true },
])('holds every invariant on a hostile phone: %o', async (options) => {
  const { violations, punchCount } = await simulateMember({ ...options, profile: HOSTILE_PROFILE });

  expect(violations).toEqual([]);
  expect(punchCount).toBeGreaterThan(0);
});

test('clocks every shift with no tap and one position read when nothing goes wrong', async () => {
  const result = await simulateMember({ seed: 1, profile: CLEAN_PROFILE, keepRegionsRegistered: true });

  expect(result).toMatchObject({ violations: [], noTapShiftCount: result.shiftCount });
});

test('reports a server that loses an entry', async () => {
  const createBackend: BackendFactory = async (scenario, timeline) => {
    const backend = await createInMemoryBackend(scenario, timeline);
    return { ...backend, listEntries: async () => (await backend.listEntries()).slice(1) };
  };

  const { violations } = await simulateMember({
    seed: 1,
    profile: CLEAN_PROFILE,
    keepRegionsRegistered: true,
    createBackend,
  });

  expect(violations).toEqual([
    expect.stringMatching(/^only in the projection/),
    expect.stringMatching(/^no entry and no prompt/),
  ]);
});
