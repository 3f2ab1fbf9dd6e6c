import type { Site } from '@arrivo/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { createMemberList } from '@/features/member/memberList';
import { useMembers } from '@/features/member/queries';
import { SiteCard } from '@/features/site/SiteCard';
import { SiteQueryView, useSite } from '@/features/site/SiteQueryView';
import { useSiteArchiving } from '@/features/site/useSiteArchiving';
import { invalidateResources } from '@/lib/api/queryCache';
import { getText } from '@/lib/i18n';

import { AssignedMemberRow, AssignMembersButton } from './SiteMembers';

function SiteActions({ site }: { site: Site }) {
  const { archiveSite } = useSiteArchiving(site);
  return (
    <>
      {site.status === 'active' && (
        <IconButton icon="archive-outline" label={getText('sites.archive.button')} onPress={archiveSite} />
      )}
      <IconButton
        icon="create-outline"
        label={getText('sites.form.editTitle')}
        onPress={() => router.push(`/sites/${site.id}/edit`)}
      />
    </>
  );
}

function SiteFooter({ site }: { site: Site }) {
  const { restoreSite } = useSiteArchiving(site);
  if (site.status === 'active') return <AssignMembersButton site={site} />;
  return <Button icon="refresh" label={getText('sites.restore.button')} onPress={restoreSite} />;
}

export function SiteScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const site = useSite(id);
  const membersQuery = useMembers({ siteId: id });
  const queryClient = useQueryClient();
  const memberList = createMemberList(
    membersQuery,
    (member) => site && <AssignedMemberRow site={site} member={member} />,
  );

  return (
    <DetailScreen
      accent="manager"
      title={getText('sites.detail.title')}
      actions={site && <SiteActions site={site} />}
      list={site ? memberList : { ...memberList, items: [] }}
      onRefresh={() => invalidateResources(queryClient, ['sites', 'members'])}
      footer={site && <SiteFooter site={site} />}
    >
      <SiteQueryView siteId={id}>
        {(loadedSite) => (
          <>
            <SiteCard site={loadedSite} />
            <SectionHeader title={getText('sites.members.title', { total: loadedSite.memberCount ?? 0 })} />
            {membersQuery.data === undefined && (
              <QueryView query={membersQuery} skeleton={<RowsSkeleton rowCount={3} />} />
            )}
            {membersQuery.data?.items.length === 0 && (
              <EmptyState
                icon="people-outline"
                title={getText('sites.members.empty.title')}
                message={getText('sites.members.empty.message')}
              />
            )}
          </>
        )}
      </SiteQueryView>
    </DetailScreen>
  );
}
