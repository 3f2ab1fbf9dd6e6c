import type { InvitationInput, MemberUpdate, Operation, Resource } from '@arrivo/api-client';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useApi } from '@/lib/api/context';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

const SEARCH_DELAY_MS = 250;
const MEMBER_RESOURCES: Resource[] = ['members', 'sites', 'me', 'shiftState', 'onsite', 'payroll'];

export type MemberListParameters = Omit<NonNullable<Operation<'get', '/members'>['parameters']['query']>, 'cursor'>;
export type MemberListQuery = ReturnType<typeof useMembers>;

/** Pages through members. While a new search or filter loads, the previous result stays visible. */
export function useMembers({ filter = 'current', search = '', ...siteParameters }: MemberListParameters = {}) {
  const api = useApi();
  const query = { ...siteParameters, filter, search: useDebouncedValue(search.trim(), SEARCH_DELAY_MS) || undefined };
  return useInfiniteQuery({
    queryKey: ['members', 'list', query],
    queryFn: ({ pageParam, signal }) => api.get('/members', { query: { ...query, cursor: pageParam }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    select: ({ pages }) => ({ items: pages.flatMap((page) => page.items), counts: pages[0]?.counts }),
  });
}

export function useMemberOverview(memberId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['members', 'overview', memberId],
    queryFn: () => api.get('/members/{id}/overview', { path: { id: memberId } }),
  });
}

export function useUpdateMember(memberId: string) {
  return useApiMutation(MEMBER_RESOURCES, (api, body: MemberUpdate) =>
    api.patch('/members/{id}', { path: { id: memberId }, body }),
  );
}

export function useRemoveMember(memberId: string) {
  return useApiMutation(MEMBER_RESOURCES, (api) => api.delete('/members/{id}', { path: { id: memberId } }));
}

export function useInviteMember() {
  return useApiMutation(['members', 'sites'], (api, body: InvitationInput) => api.post('/invitations', { body }));
}

export function useResendInvitation(memberId: string) {
  return useApiMutation(['members'], (api) => api.post('/members/{id}/invitation', { path: { id: memberId } }));
}

export function useRevokeInvitation(memberId: string) {
  return useApiMutation(['members', 'sites'], (api) =>
    api.delete('/members/{id}/invitation', { path: { id: memberId } }),
  );
}
