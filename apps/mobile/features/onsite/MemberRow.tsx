import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { formatDuration } from '@/lib/time/formatter';
import { countMinutes } from '@/lib/time/units';
import { useNow } from '@/lib/time/useNow';

interface MemberRowProps {
  member: { memberId: string; displayName: string };
  subtitle: string;
  trailing?: ReactNode;
  /** A line across the row's width. */
  details?: string;
}

export function MemberRow({ member: { memberId, displayName }, subtitle, trailing, details }: MemberRowProps) {
  return (
    <Row
      title={displayName}
      subtitle={subtitle}
      leading={<Avatar name={displayName} />}
      trailing={trailing}
      hasChevron={false}
      onPress={() => router.push(`/members/${memberId}`)}
    >
      {details ? <Text variant="secondary">{details}</Text> : null}
    </Row>
  );
}

/** The time since `startedAt`. A phone whose clock is behind the server's shows 0 rather than a negative time. */
export function ElapsedBadge({ startedAt, ...style }: { startedAt: string } & Omit<BadgeProps, 'label'>) {
  return <Badge {...style} label={formatDuration(Math.max(0, countMinutes(startedAt, useNow())))} />;
}
