import type { MemberOverview } from '@arrivo/api-client';
import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import { ListCard } from '@/components/ui/Card';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { CardsSkeleton } from '@/components/ui/Skeleton';
import { AccessRow } from '@/features/member/AccessRow';
import { AssignedSitesRow } from '@/features/member/AssignedSitesRow';
import { HoursCard } from '@/features/member/HoursCard';
import { MembershipNotice } from '@/features/member/MembershipNotice';
import { ProfileCard } from '@/features/member/ProfileCard';
import { useMemberOverview } from '@/features/member/queries';
import { RemoveMemberButton } from '@/features/member/RemoveMemberButton';
import { RenameSheet } from '@/features/member/RenameSheet';
import { ScheduleRow } from '@/features/schedule/ScheduleRow';
import { invalidateResources } from '@/lib/api/queryCache';
import { getText } from '@/lib/i18n';

function SetupSection({ overview: { member, hasSite, hasSchedule } }: { overview: MemberOverview }) {
  return (
    <>
      <SectionHeader title={getText('members.setup.title')} />
      {!(hasSite && hasSchedule) && <Notice tone="warning" message={getText('members.setup.incomplete')} />}
      <ListCard>
        <AssignedSitesRow member={member} hasSite={hasSite} />
        <ScheduleRow memberId={member.id} hasSchedule={hasSchedule} />
      </ListCard>
    </>
  );
}

function MemberDetails({ overview }: { overview: MemberOverview }) {
  const { member } = overview;
  const isRemoved = member.status === 'removed';
  return (
    <>
      <ProfileCard overview={overview} />
      <MembershipNotice overview={overview} />
      {!isRemoved && <SetupSection overview={overview} />}
      <SectionHeader title={getText('members.hours.title')} />
      <HoursCard overview={overview} />
      {!isRemoved && (
        <>
          <SectionHeader title={getText('members.access.section')} />
          <ListCard>
            <AccessRow member={member} />
          </ListCard>
          <RemoveMemberButton member={member} />
        </>
      )}
    </>
  );
}

export function MemberScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useMemberOverview(id);
  const queryClient = useQueryClient();
  const [isRenaming, setIsRenaming] = useState(false);
  const member = query.data?.member;

  // An edit in the timesheet changes the period totals without invalidating `members`.
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return (
    <DetailScreen
      accent="manager"
      title={getText('members.profile.title')}
      actions={
        member && (
          <IconButton
            icon="create-outline"
            label={getText('members.rename.title')}
            onPress={() => setIsRenaming(true)}
          />
        )
      }
      onRefresh={() => invalidateResources(queryClient, ['members', 'schedule', 'sites'])}
    >
      <QueryView query={query} skeleton={<CardsSkeleton />}>
        {(overview) => <MemberDetails overview={overview} />}
      </QueryView>
      {isRenaming && member && <RenameSheet member={member} onDismiss={() => setIsRenaming(false)} />}
    </DetailScreen>
  );
}
