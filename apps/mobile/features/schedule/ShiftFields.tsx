import { DateTimeField } from '@/components/ui/DateTimeField';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { SelectField } from '@/components/ui/SelectField';
import { Text } from '@/components/ui/Text';
import { moveSitesToStart } from '@/features/site/siteSearch';
import { useSites } from '@/features/site/useSites';
import { getText } from '@/lib/i18n';
import { formatDuration } from '@/lib/time/formatter';

import { countShiftMinutes, isOvernight, type ShiftValues } from './scheduleDays';

interface ShiftFieldsProps {
  value: ShiftValues;
  /** The member's sites, which are offered first. */
  assignedSiteIds: string[];
  onChange: (value: ShiftValues) => void;
}

/** The start, end and site of a weekly or dated shift. */
export function ShiftFields({ value, assignedSiteIds, onChange }: ShiftFieldsProps) {
  const sites = moveSitesToStart(useSites().data ?? [], assignedSiteIds).filter(
    (site) => site.status === 'active' || site.id === value.siteId,
  );
  const duration = formatDuration(countShiftMinutes(value));

  return (
    <>
      <EqualColumns>
        <DateTimeField
          mode="time"
          label={getText('schedule.fields.start')}
          value={value.start}
          onChange={(start) => onChange({ ...value, start })}
        />
        <DateTimeField
          mode="time"
          label={getText('schedule.fields.end')}
          value={value.end}
          onChange={(end) => onChange({ ...value, end })}
        />
      </EqualColumns>
      <Text variant="secondary">
        {isOvernight(value) ? getText('schedule.fields.overnight', { duration }) : duration}
      </Text>
      <SelectField
        label={getText('schedule.fields.site')}
        options={[
          { value: undefined, label: getText('schedule.anySite') },
          ...sites.map((site) => ({ value: site.id, label: site.name, description: site.addressText })),
        ]}
        value={value.siteId}
        onChange={(siteId) => onChange({ ...value, siteId })}
      />
    </>
  );
}
