import type { InMemoryServer } from './InMemoryServer';

export function addProfileRoutes(server: InMemoryServer): void {
  const getMe = () => ({ member: server.member, organization: server.organization });

  server.route('get', '/me', getMe);
  server.route('patch', '/me', ({ body }) => {
    server.member = { ...server.member, ...body };
    return getMe();
  });
  server.route('get', '/sites', () => ({ items: server.sites }));
}
