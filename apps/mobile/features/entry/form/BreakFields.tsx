import { useController, useFieldArray, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useMe } from '@/features/session/context';
import { getText } from '@/lib/i18n';
import { formatDuration } from '@/lib/time/formatter';

import { MAX_BREAK_COUNT } from './entrySchema';
import type { EntryFormValues } from './formValues';
import type { ResolvedTimes } from './proposal';
import { EMPTY_WALL_TIME } from './wallTime';
import { WallTimeField } from './WallTimeField';

interface BreakFieldsProps {
  control: Control<EntryFormValues>;
  startDate: string;
  resolvedBreaks: ResolvedTimes['breaks'];
}

export function BreakFields({ control, startDate, resolvedBreaks }: BreakFieldsProps) {
  const { maxPaidBreakMinutes } = useMe().organization;
  const { fields, append, remove } = useFieldArray({ control, name: 'breaks' });

  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} className="flex-row gap-1">
          <View className="flex-1">
            <EqualColumns>
              {(['start', 'end'] as const).map((boundary) => (
                <WallTimeField
                  key={boundary}
                  control={control}
                  name={`breaks.${index}.${boundary}`}
                  label={getText(boundary === 'start' ? 'entry.form.breakStart' : 'entry.form.breakEnd', {
                    number: index + 1,
                  })}
                  startDate={startDate}
                  instant={resolvedBreaks[index]?.[boundary]}
                />
              ))}
            </EqualColumns>
          </View>
          <View className="pt-7">
            <IconButton
              icon="close"
              label={getText('entry.form.removeBreak', { number: index + 1 })}
              onPress={() => remove(index)}
            />
          </View>
        </View>
      ))}
      <UntimedBreakField control={control} />
      {fields.length > 0 && maxPaidBreakMinutes > 0 && (
        <Text variant="secondary">{getText('entry.form.paidBreakHint', { minutes: maxPaidBreakMinutes })}</Text>
      )}
      {fields.length < MAX_BREAK_COUNT && (
        <Button
          variant="outline"
          isCompact
          icon="cafe-outline"
          label={getText('entry.form.addBreak')}
          onPress={() => append({ start: EMPTY_WALL_TIME, end: EMPTY_WALL_TIME }, { shouldFocus: false })}
        />
      )}
    </>
  );
}

function UntimedBreakField({ control }: Pick<BreakFieldsProps, 'control'>) {
  const { field } = useController({ control, name: 'untimedBreakMinutes' });
  if (field.value === 0) return null;
  return (
    <View className="flex-row items-center gap-1">
      <Text className="flex-1">{getText('entry.form.untimedBreak', { duration: formatDuration(field.value) })}</Text>
      <IconButton icon="close" label={getText('entry.form.removeUntimedBreak')} onPress={() => field.onChange(0)} />
    </View>
  );
}
