import type { SignInResult, Site } from '@arrivo/api-client';

export interface DevLogin {
  email: string;
  description: string;
}

export interface DevMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** The seeders of server/dev/demo. */
export type OrganizationKind = 'empty' | 'basic' | 'demo' | 'large';

export type DevServer = ReturnType<typeof createDevServer>;

/** Returns a client for the routes that only the server's dev entry has. */
export function createDevServer(baseUrl: string) {
  async function sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(`${baseUrl}/dev${path}`, { method, body: JSON.stringify(body) });
    if (!response.ok) throw new Error(`${method} /dev${path} answered ${response.status}: ${await response.text()}`);
    return (await response.json()) as Result;
  }

  return {
    baseUrl,
    getTime: async () => Date.parse((await sendRequest<{ now: string }>('GET', '/clock')).now),
    setTime: (time: number) => sendRequest('PUT', '/clock', { now: new Date(time) }),
    /** Newest first. */
    listMessages: () => sendRequest<DevMessage[]>('GET', '/messages'),
    listLogins: () => sendRequest<DevLogin[]>('GET', '/logins'),
    /** Lists the active sites of an organization. */
    listSites: (orgId: string) => sendRequest<Site[]>('GET', `/organizations/${orgId}/sites`),
    createOrganization: (kind: OrganizationKind, emailDomain: string) =>
      sendRequest<{ id: string }>('POST', '/organizations', { kind, emailDomain }),
    /** Signs in without a code, and accepts the member's invitation. */
    createSession: (email: string) => sendRequest<SignInResult>('POST', '/sessions', { email }),
  };
}
