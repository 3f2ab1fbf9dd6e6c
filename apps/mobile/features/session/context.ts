import type { Me } from '@arrivo/api-client';
import { useStore } from 'zustand';

import { createRequiredContext } from '@/lib/createRequiredContext';

import type { SessionService, SessionState } from './sessionService';

export const [SessionServiceContext, useSessionService] =
  createRequiredContext<SessionService>('SessionServiceContext');

/** The signed-in member and their organization, on every screen behind sign-in. */
export const [MeContext, useMe] = createRequiredContext<Me>('MeContext');

export function useSessionState(): SessionState {
  return useStore(useSessionService().store);
}

export function useIsManager(): boolean {
  return useMe().member.role === 'manager';
}
