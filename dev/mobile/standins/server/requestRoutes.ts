import type { AnyRequest, CorrectionRequest, Notification, SiteRequest, TimeOffRequest } from '@arrivo/api-client';

import { toRfc3339 } from '@/lib/time/units';

import { ProblemResponse, type InMemoryServer } from './InMemoryServer';

const PENDING_FIELDS = {
  memberId: 'member-2',
  memberName: 'Luis Romero',
  state: 'pending',
  createdAt: '2027-01-29T15:00:00Z',
} as const;

export function createTestTimeOff(overrides: Partial<TimeOffRequest> = {}): TimeOffRequest {
  const dates = { startDate: '2027-02-08', endDate: '2027-02-12' };
  return { ...PENDING_FIELDS, ...dates, kind: 'timeOff', id: 'time-off-1', type: 'vacation', ...overrides };
}

export function createTestSiteRequest(overrides: Partial<SiteRequest> = {}): SiteRequest {
  const site = { name: 'Harbor Warehouse', addressText: '14 Quay Street', lat: 40.6, lng: -74.1, radiusM: 200 };
  return { ...PENDING_FIELDS, ...site, kind: 'site', id: 'site-request-1', ...overrides };
}

/** Returns a request to add Friday 2027-01-29, 08:00 to 16:00. */
export function createTestMissingShift(overrides: Partial<CorrectionRequest> = {}): CorrectionRequest {
  return {
    ...PENDING_FIELDS,
    kind: 'correction',
    id: 'correction-1',
    isVoid: false,
    proposedStart: '2027-01-29T13:00:00Z',
    proposedEnd: '2027-01-29T21:00:00Z',
    proposedWorkDate: '2027-01-29',
    proposedBreaksMin: 0,
    proposedWorkedMinutes: 480,
    reason: 'Left my phone at home.',
    ...overrides,
  };
}

/** Serves and changes `requests`. The `mine` scope lists all of them. */
export function addRequestRoutes(server: InMemoryServer, requests: AnyRequest[] = []): void {
  const getRequester = () => ({ memberId: server.member.id, memberName: server.member.displayName });
  const countPending = (kind: AnyRequest['kind']) =>
    requests.filter((request) => request.kind === kind && request.state === 'pending').length;

  function addRequest<Request extends AnyRequest>(request: Request): Request {
    requests.push(request);
    return request;
  }

  function updateRequest<Changes extends Partial<AnyRequest>>(id: string, changes: Changes) {
    const request = requests.find((candidate) => candidate.id === id);
    if (!request) throw new ProblemResponse(404, 'not_found');
    return Object.assign(request, changes);
  }

  server.route('get', '/requests', ({ query: { scope = 'mine', kind } = {} }) => ({
    items: requests
      .filter((request) => !kind || request.kind === kind)
      .filter((request) => scope === 'mine' || (request.state === 'pending') === (scope === 'pending')),
  }));
  server.route('get', '/requests/pending-counts', () => ({
    correction: countPending('correction'),
    timeOff: countPending('timeOff'),
    site: countPending('site'),
  }));
  server.route('post', '/time-off', ({ body }) => addRequest(createTestTimeOff({ ...body, ...getRequester() })));
  server.route('post', '/site-requests', ({ body }) =>
    addRequest(createTestSiteRequest({ ...body, ...getRequester() })),
  );
  server.route('patch', '/time-off/{id}', ({ path, body }) => updateRequest(path.id, body) as TimeOffRequest);
  server.route(
    'post',
    '/time-off/{id}/cancellation',
    ({ path }) => updateRequest(path.id, { state: 'withdrawn' }) as TimeOffRequest,
  );
  server.route('post', '/requests/{id}/withdrawal', ({ path }) => updateRequest(path.id, { state: 'withdrawn' }));
  server.route('post', '/requests/{id}/decision', ({ path, body }) =>
    updateRequest(path.id, {
      state: body.decision === 'approve' ? 'approved' : 'rejected',
      deciderId: server.member.id,
      deciderName: server.member.displayName,
      decisionNote: body.note,
      decidedAt: toRfc3339(server.clock.now()),
    }),
  );
}

/** Serves `notifications` as the member's inbox. */
export function addInboxRoutes(server: InMemoryServer, notifications: Notification[] = []): void {
  server.route('get', '/notifications', () => ({
    items: notifications,
    unreadCount: notifications.filter((notification) => !notification.readAt).length,
  }));
  server.route('post', '/notifications/read', ({ body }) => {
    for (const notification of notifications.filter(({ id }) => body.ids?.includes(id) ?? true)) {
      notification.readAt = toRfc3339(server.clock.now());
    }
    return undefined;
  });
  server.route('put', '/me/device-token', () => undefined);
}
