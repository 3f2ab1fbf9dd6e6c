import { useState } from 'react';

import { getText } from '@/lib/i18n';
import { includesSearchText } from '@/lib/search';

import { ListCard } from './Card';
import { OptionRow } from './OptionRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';
import { Text } from './Text';

const MIN_SEARCHABLE_OPTIONS = 10;
/** A longer list is reached by searching. */
const MAX_VISIBLE_OPTIONS = 50;

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
  onDismiss: () => void;
}

/** A sheet that picks one option. */
export function OptionSheet<Value>({ title, options, value, onSelect, onDismiss }: OptionSheetProps<Value>) {
  const [searchText, setSearchText] = useState('');
  const matches = options.filter((option) => includesSearchText(option.label, searchText));

  return (
    <Sheet title={title} onDismiss={onDismiss}>
      {options.length >= MIN_SEARCHABLE_OPTIONS && (
        <SearchField label={getText('ui.search')} value={searchText} onChange={setSearchText} />
      )}
      {matches.length > 0 && (
        <ListCard>
          {matches.slice(0, MAX_VISIBLE_OPTIONS).map((option) => (
            <OptionRow
              key={String(option.value)}
              role="radio"
              label={option.label}
              description={option.description}
              isSelected={option.value === value}
              onPress={() => onSelect(option.value)}
            />
          ))}
        </ListCard>
      )}
      {(matches.length === 0 || matches.length > MAX_VISIBLE_OPTIONS) && (
        <Text color="secondary" className="py-4 text-center">
          {getText(matches.length === 0 ? 'ui.noMatches' : 'ui.moreMatches')}
        </Text>
      )}
    </Sheet>
  );
}
