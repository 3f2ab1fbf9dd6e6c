import type { EntryFlag } from '@arrivo/api-client';

import { ListCard } from '@/components/ui/Card';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { getText } from '@/lib/i18n';

const FLAG_ICONS: Record<EntryFlag, IconName> = {
  offSite: 'navigate-outline',
  noLocation: 'location-outline',
  mockLocation: 'construct-outline',
  clockSkew: 'time-outline',
  shortEntry: 'timer-outline',
  lateExit: 'moon-outline',
  duringTimeOff: 'sunny-outline',
  selfApproved: 'person-outline',
};

export function EntryFlags({ flags }: { flags: EntryFlag[] }) {
  if (flags.length === 0) return null;
  return (
    <>
      <SectionHeader title={getText('entry.detail.flagsTitle')} />
      <ListCard>
        {flags.map((flag) => (
          <Row
            key={flag}
            leading={<IconTile name={FLAG_ICONS[flag]} tone="warning" />}
            title={getText(`entry.flags.${flag}.title`)}
            subtitle={getText(`entry.flags.${flag}.detail`)}
          />
        ))}
      </ListCard>
    </>
  );
}
