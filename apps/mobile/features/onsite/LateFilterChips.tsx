import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { getText } from '@/lib/i18n';

interface LateFilterChipsProps {
  lateCount: number;
  isLateOnly: boolean;
  onChange: (isLateOnly: boolean) => void;
}

/** Narrows the list to the late members, who are otherwise listed below every site. */
export function LateFilterChips({ lateCount, isLateOnly, onChange }: LateFilterChipsProps) {
  return (
    <View role="radiogroup" aria-label={getText('members.list.filterLabel')} className="flex-row flex-wrap gap-2">
      <Chip role="radio" label={getText('onsite.everyone')} isSelected={!isLateOnly} onPress={() => onChange(false)} />
      <Chip
        role="radio"
        label={`${getText('onsite.counts.late')} ${lateCount}`}
        isSelected={isLateOnly}
        onPress={() => onChange(true)}
      />
    </View>
  );
}
