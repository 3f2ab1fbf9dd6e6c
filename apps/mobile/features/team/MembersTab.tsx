import type { MemberFilter } from '@arrivo/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { TabScreen } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { MEMBER_FILTERS, MemberFilterChips } from '@/features/member/MemberFilterChips';
import { createMemberList } from '@/features/member/memberList';
import { MemberRow } from '@/features/member/MemberRow';
import { useMembers } from '@/features/member/queries';
import { FirstRunChecklist } from '@/features/organization/FirstRunChecklist';
import { useMe } from '@/features/session/context';
import { invalidateResources } from '@/lib/api/queryCache';
import { getText } from '@/lib/i18n';
import { useNow } from '@/lib/time/useNow';

import { TeamActions } from './TeamActions';

function NoMembers({ filter, isSearching }: { filter: MemberFilter; isSearching: boolean }) {
  const reason = isSearching ? 'search' : filter;
  return (
    <EmptyState
      icon={isSearching ? 'search' : 'people-outline'}
      title={getText(`members.empty.${reason}.title`)}
      message={getText(`members.empty.${reason}.message`)}
    />
  );
}

export function MembersTab({ sectionControl }: { sectionControl: ReactNode }) {
  const parameters = useLocalSearchParams<{ filter?: string }>();
  const filter = MEMBER_FILTERS.find((name) => name === parameters.filter) ?? 'current';
  const [search, setSearch] = useState('');
  const query = useMembers({ filter, search });
  const queryClient = useQueryClient();
  const now = useNow();
  const { organization } = useMe();

  return (
    <TabScreen
      accent="manager"
      title={getText('ui.tabs.team')}
      subtitle={organization.name}
      actions={<TeamActions importKind="members" />}
      headerContent={
        <>
          {sectionControl}
          <SearchField label={getText('members.list.search')} value={search} onChange={setSearch} />
        </>
      }
      list={createMemberList(query, (member) => (
        <MemberRow member={member} now={now} />
      ))}
      onRefresh={() => invalidateResources(queryClient, ['members'])}
      // The footer stays above the keyboard, where it would cover the search results.
      footer={
        search === '' && (
          <Button
            icon="person-add-outline"
            label={getText('members.invite.title')}
            onPress={() => router.push('/invite')}
          />
        )
      }
    >
      {search === '' && filter === 'current' && <FirstRunChecklist />}
      <MemberFilterChips value={filter} onChange={(value) => router.setParams({ filter: value })} />
      <QueryView query={query} skeleton={<RowsSkeleton />}>
        {({ items }) => {
          if (items.length === 0) return <NoMembers filter={filter} isSearching={search !== ''} />;
          return filter === 'needsSetup' && <Text variant="secondary">{getText('members.list.needsSetupHint')}</Text>;
        }}
      </QueryView>
    </TabScreen>
  );
}
