import type { EntryDetail } from '@arrivo/api-client';

import { ListCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';

import { listHistoryItems } from './historyItems';

export function EntryHistory({ detail }: { detail: EntryDetail }) {
  const items = listHistoryItems(detail, useFormatter());
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={getText('entry.history.title')} />
      <ListCard>
        {items.map(({ id, icon, tone, title, subtitle }) => (
          <Row key={id} leading={<IconTile name={icon} tone={tone} />} title={title} subtitle={subtitle} />
        ))}
      </ListCard>
    </>
  );
}
