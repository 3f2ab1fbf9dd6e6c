import { randomUUID } from 'node:crypto';

import { createApiClient, type ApiClient, type Punch, type Site } from '@arrivo/api-client';
import { expect } from '@playwright/test';

import { resolveWallClock } from '@/lib/time/zonedTime';

import type { DevServer, OrganizationKind } from '../../dev/devServer';

/** Returns the instant of "YYYY-MM-DD HH:MM" in the seeded organizations' zone, as RFC 3339. */
export function parseLocalTime(localTime: string): string {
  const [date = '', time = ''] = localTime.split(' ');
  return new Date(resolveWallClock({ date, time }, 'America/New_York')).toISOString();
}

/** One test's organization. People are named by the part of their email before the @, such as "maya". */
export class Company {
  private constructor(
    readonly server: DevServer,
    readonly id: string,
    private readonly emailDomain: string,
  ) {}

  static async create(server: DevServer, kind: OrganizationKind, emailDomain: string): Promise<Company> {
    return new Company(server, (await server.createOrganization(kind, emailDomain)).id, emailDomain);
  }

  getEmail(person: string): string {
    return `${person}@${this.emailDomain}`;
  }

  /** Returns a client of the real API with a new session of that person. */
  async connectAs(person: string): Promise<ApiClient & { memberId: string }> {
    const { token, member } = await this.server.createSession(this.getEmail(person));
    const api = createApiClient({ baseUrl: this.server.baseUrl, getToken: async () => token, onUnauthenticated() {} });
    return { ...api, memberId: member.id };
  }

  async findSite(name: string): Promise<Site> {
    const site = (await this.server.listSites(this.id)).find((candidate) => candidate.name === name);
    if (!site) throw new Error(`no active site is named ${name}`);
    return site;
  }

  /** Moves the server's clock. An open phone follows after `phone.control('syncClock')`. */
  async setTime(localTime: string): Promise<void> {
    await this.server.setTime(Date.parse(parseLocalTime(localTime)));
  }

  /** Sends one entry's manual punches as the person's phone would. It stays open without `end`. */
  async punchShift(person: string, shift: { start: string; end?: string; breaks?: string[][]; siteName?: string }) {
    const { id: siteId, lat, lng } = await this.findSite(shift.siteName ?? 'Riverside Depot');
    const targetEventId = randomUUID();
    const createPunch = (kind: Punch['kind'], localTime?: string): Punch[] =>
      localTime
        ? [{ deviceEventId: randomUUID(), kind, at: parseLocalTime(localTime), trigger: 'manual', targetEventId }]
        : [];
    const punches: Punch[] = [
      {
        deviceEventId: targetEventId,
        kind: 'in',
        at: parseLocalTime(shift.start),
        trigger: 'manual',
        siteId,
        lat,
        lng,
        accuracyM: 12,
      },
      ...(shift.breaks ?? []).flatMap(([start, end]) => [
        ...createPunch('breakStart', start),
        ...createPunch('breakEnd', end),
      ]),
      ...createPunch('out', shift.end),
    ];
    const sentAt = new Date(await this.server.getTime()).toISOString();
    const api = await this.connectAs(person);
    const [entry] = (await api.post('/punches', { body: { deviceId: 'test', sentAt, punches } })).entries;
    if (!entry) throw new Error(`the punches from ${shift.start} produced no entry`);
    return entry;
  }

  /** Waits for an email to that person whose text matches `pattern`, and returns the newest match. */
  async readEmail(person: string, pattern: RegExp): Promise<string> {
    const findMatch = async () =>
      (await this.server.listMessages())
        .filter((message) => message.to === this.getEmail(person))
        .map((message) => pattern.exec(message.text)?.[0])
        .find(Boolean);
    await expect.poll(findMatch).toBeDefined();
    return (await findMatch()) ?? '';
  }
}
