import { useState } from 'react';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { OptionRow } from '@/components/ui/OptionRow';
import { QueryView } from '@/components/ui/QueryView';
import { SearchField } from '@/components/ui/SearchField';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { SubmitSheet } from '@/components/ui/SubmitSheet';
import { Text } from '@/components/ui/Text';
import { getText, type TextKey } from '@/lib/i18n';
import { toggleValue } from '@/lib/selection';

import { NextPageButton } from './memberList';
import { describeMember } from './MemberRow';
import { useMembers } from './queries';

/** The API's limit for one request. */
const MAX_SELECTED_COUNT = 500;

interface MemberPickerSheetProps {
  title: string;
  hint?: string;
  /** A plural text that takes `count`. */
  submitTextKey: TextKey;
  excludeMemberId?: string;
  excludeSiteId?: string;
  onSubmit: (memberIds: string[]) => Promise<unknown>;
  onDismiss: () => void;
}

function getSubmitLabel(submitTextKey: TextKey, count: number): string {
  if (count === 0) return getText('members.picker.chooseFirst');
  if (count > MAX_SELECTED_COUNT) return getText('members.picker.tooMany', { limit: MAX_SELECTED_COUNT });
  return getText(submitTextKey, { count });
}

/** Picks several members. The selection is kept across searches. */
export function MemberPickerSheet({ excludeMemberId, excludeSiteId, onSubmit, ...props }: MemberPickerSheetProps) {
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const query = useMembers({ search, excludeSiteId });
  const members = query.data?.items.filter((member) => member.id !== excludeMemberId) ?? [];

  function selectVisibleMembers() {
    setSelectedIds([...new Set([...selectedIds, ...members.map((member) => member.id)])]);
  }

  return (
    <SubmitSheet
      title={props.title}
      submitLabel={getSubmitLabel(props.submitTextKey, selectedIds.length)}
      isDisabled={selectedIds.length === 0 || selectedIds.length > MAX_SELECTED_COUNT}
      onSubmit={() => onSubmit(selectedIds)}
      onDismiss={props.onDismiss}
    >
      {props.hint ? <Text variant="secondary">{props.hint}</Text> : null}
      <SearchField label={getText('members.list.search')} value={search} onChange={setSearch} />
      {members.length > 2 && (
        <Button
          variant="secondary"
          isCompact
          label={getText('members.picker.selectVisible', { total: members.length })}
          onPress={selectVisibleMembers}
        />
      )}
      <QueryView query={query} skeleton={<RowsSkeleton rowCount={3} />}>
        {() =>
          members.length === 0 ? (
            <Text color="secondary" className="py-4 text-center">
              {getText(search ? 'ui.noMatches' : 'members.picker.empty')}
            </Text>
          ) : (
            <ListCard>
              {members.map((member) => (
                <OptionRow
                  key={member.id}
                  role="checkbox"
                  label={member.displayName}
                  description={describeMember(member)}
                  leading={<Avatar name={member.displayName} />}
                  isSelected={selectedIds.includes(member.id)}
                  onPress={() => setSelectedIds(toggleValue(selectedIds, member.id))}
                />
              ))}
            </ListCard>
          )
        }
      </QueryView>
      <NextPageButton query={query} />
    </SubmitSheet>
  );
}
