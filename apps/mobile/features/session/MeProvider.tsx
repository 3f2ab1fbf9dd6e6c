import type { Me } from '@arrivo/api-client';
import { useQuery } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';

import { useAdapters } from '@/lib/adapters/context';
import { useApi } from '@/lib/api/context';
import { getLanguage } from '@/lib/i18n';
import { FormatterContext } from '@/lib/time/context';
import { createFormatter } from '@/lib/time/formatter';

import { MeContext, useSessionService } from './context';

/** Provides the stored profile and the organization's formatter, and keeps the profile current. */
export function MeProvider({ me, children }: { me: Me; children: ReactNode }) {
  const { device } = useAdapters();
  const { timezone } = me.organization;
  const formatter = useMemo(() => createFormatter(timezone, device), [timezone, device]);
  useProfileRefresh();

  return (
    <MeContext value={me}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </MeContext>
  );
}

function useProfileRefresh(): void {
  const api = useApi();
  const session = useSessionService();
  useQuery({
    queryKey: ['me', 'profile'],
    queryFn: async () => {
      const language = getLanguage();
      const fetched = await api.get('/me');
      // The server writes emails in the language of the member's phone.
      const me = fetched.member.language === language ? fetched : await api.patch('/me', { body: { language } });
      await session.updateSession(me);
      return me;
    },
  });
}
