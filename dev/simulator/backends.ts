import { createApiClient, type SignInResult, type Site, type TimeEntry } from '@arrivo/api-client';
import { getAdapter, type AxiosAdapter } from 'axios';

import { addDaysToDate } from '@/lib/time/dates';
import { getWallClock } from '@/lib/time/zonedTime';

import type { DevServer } from '../devServer';
import { FakeNetwork } from '../mobile/standins/fakeSystem';
import { FakeClock } from '../mobile/standins/FakeClock';
import { InMemoryServer } from '../mobile/standins/server/InMemoryServer';
import { addPunchRoutes, createTestWindow } from '../mobile/standins/server/punchRoutes';
import { DEPOT, TEST_ORGANIZATION } from '../mobile/standins/server/records';
import type { Scenario } from './scenario';
import type { Timeline } from './Timeline';

const MAX_PAID_BREAK_MINUTES = 20;
const WINDOW_DAYS_AHEAD = 14;

/** The server of one scenario, set up with its member, sites and schedule. */
export interface Backend {
  baseUrl: string;
  transport: AxiosAdapter;
  session: SignInResult;
  sites: Site[];
  approveTimeOff(date: string): Promise<void>;
  /** Returns every entry of the scenario, voided ones included. */
  listEntries(): Promise<TimeEntry[]>;
}

export type BackendFactory = (scenario: Scenario, timeline: Timeline) => Promise<Backend>;

function getDate(instant: number): string {
  return getWallClock(instant, TEST_ORGANIZATION.timezone).date;
}

export const createInMemoryBackend: BackendFactory = async (scenario, timeline) => {
  const clock = new FakeClock(timeline.now());
  const server = new InMemoryServer(clock, new FakeNetwork());
  const records = addPunchRoutes(server);
  server.organization = { ...server.organization, maxPaidBreakMinutes: MAX_PAID_BREAK_MINUTES };
  server.sites = scenario.sitePoints.map((point, index) => ({
    ...DEPOT,
    ...point,
    id: `site-${index}`,
    name: `Site ${index}`,
  }));
  server.member.siteIds = server.sites.map(({ id }) => id);
  let windows = scenario.schedule.map(({ date, start, end, siteIndex }) =>
    createTestWindow(date, start, end, `site-${siteIndex}`),
  );

  return {
    baseUrl: 'https://arrivo.example',
    session: { token: 'token', member: server.member, organization: server.organization },
    sites: server.sites,
    transport(config) {
      clock.setTime(timeline.now());
      const today = getDate(timeline.now());
      const [firstDate, lastDate] = [addDaysToDate(today, -1), addDaysToDate(today, WINDOW_DAYS_AHEAD)];
      records.windows = windows.filter(({ workDate }) => firstDate <= workDate && workDate <= lastDate);
      return server.transport(config);
    },
    async approveTimeOff(date) {
      windows = windows.filter(({ workDate }) => workDate !== date);
    },
    async listEntries() {
      clock.setTime(timeline.now());
      return records.listEntries();
    },
  };
};

/** Returns a factory that gives each scenario a new organization on the real server, whose clock it then controls. */
export function createRealBackendFactory(devServer: DevServer): BackendFactory {
  return async (scenario, timeline) => {
    const { baseUrl } = devServer;
    const httpTransport = getAdapter('http');
    const transport: AxiosAdapter = (config) =>
      timeline.pauseFor(devServer.setTime(timeline.now()).then(() => httpTransport(config)));
    const connect = ({ token }: SignInResult) =>
      createApiClient({ baseUrl, transport, getToken: async () => token, onUnauthenticated() {} });

    const emailDomain = `${crypto.randomUUID()}.example`;
    await devServer.setTime(timeline.now());
    await devServer.createOrganization('basic', emailDomain);
    const session = await devServer.createSession(`maya@${emailDomain}`);
    const [staff, admin] = [connect(session), connect(await devServer.createSession(`dana@${emailDomain}`))];

    const sites: Site[] = [];
    for (const [index, point] of scenario.sitePoints.entries()) {
      sites.push(await admin.post('/sites', { body: { ...point, name: `Site ${index}`, radiusM: DEPOT.radiusM } }));
    }
    const path = { id: session.member.id };
    const days = scenario.schedule.map(({ date, start, end, siteIndex }) => ({
      date,
      start,
      end,
      siteId: sites[siteIndex]?.id,
    }));
    await admin.patch('/members/{id}', { path, body: { siteIds: sites.map(({ id }) => id) } });
    await admin.put('/members/{id}/schedule', { path, body: { days } });
    const organization = await admin.patch('/organization', { body: { maxPaidBreakMinutes: MAX_PAID_BREAK_MINUTES } });

    return {
      baseUrl,
      transport,
      session: { ...session, organization },
      sites,
      async approveTimeOff(date) {
        const id = crypto.randomUUID();
        await staff.post('/time-off', { body: { id, startDate: date, endDate: date, type: 'sick' } });
        await admin.post('/requests/{id}/decision', { path: { id }, body: { decision: 'approve' } });
      },
      async listEntries() {
        return (await staff.get('/entries', { query: { from: getDate(scenario.start), to: getDate(scenario.end) } }))
          .items;
      },
    };
  };
}
