import type { TimeEntry } from '@arrivo/api-client';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { formatDuration } from '@/lib/time/formatter';

import { findStatusBadge } from './entryBadges';
import { formatEntryTimes } from './entryTimes';
import { openEntry } from './navigation';

/** A row of a ListCard that opens the entry. `children`, such as an EntryTimeline, go below the text. */
export function EntryRow({ entry, children }: { entry: TimeEntry; children?: ReactNode }) {
  const formatter = useFormatter();
  const status = findStatusBadge(entry);
  const statusBadge = status && <Badge {...status} />;

  return (
    <Row
      title={entry.siteName ?? getText('entry.noSite')}
      subtitle={`${formatEntryTimes(entry, formatter)} · ${getText(`entry.sources.${entry.source}`)}`}
      trailing={
        entry.state === 'closed' ? (
          <Text weight="semibold" isTabular>
            {formatDuration(entry.workedMinutes)}
          </Text>
        ) : (
          statusBadge
        )
      }
      onPress={() => openEntry(entry.id)}
    >
      {entry.state === 'closed' && statusBadge && <View className="-mt-1 items-start">{statusBadge}</View>}
      {children}
    </Row>
  );
}
