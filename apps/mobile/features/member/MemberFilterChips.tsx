import type { MemberFilter } from '@arrivo/api-client';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { getText } from '@/lib/i18n';

import { useMembers } from './queries';

export const MEMBER_FILTERS: MemberFilter[] = ['current', 'needsSetup', 'invited', 'removed'];

interface MemberFilterChipsProps {
  value: MemberFilter;
  onChange: (filter: MemberFilter) => void;
}

/** Offers the filters that match someone. */
export function MemberFilterChips({ value, onChange }: MemberFilterChipsProps) {
  const counts = useMembers().data?.counts;
  const filters = MEMBER_FILTERS.filter((filter) => filter === 'current' || filter === value || counts?.[filter]);
  if (filters.length === 1) return null;

  return (
    <View role="radiogroup" aria-label={getText('members.list.filterLabel')} className="flex-row flex-wrap gap-2">
      {filters.map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={`${getText(`members.filters.${filter}`)} ${counts?.[filter] ?? ''}`.trim()}
          isSelected={filter === value}
          onPress={() => onChange(filter)}
        />
      ))}
    </View>
  );
}
