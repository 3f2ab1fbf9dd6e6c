import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useColors } from '@/lib/theme/useTheme';
import { addDaysToDate, listDates } from '@/lib/time/dates';
import { formatDate } from '@/lib/time/formatter';

import { countDays, type TimeOffDates } from './timeOff';

const DAYS_PER_ROW = 7;
const MAX_DAY_COUNT = 21;

function DayCell({ date, isOff, hasShift }: { date: string; isOff: boolean; hasShift: boolean }) {
  const colors = useColors();
  const offColor = hasShift ? 'onAccent' : 'onAccentFill';
  const color = isOff ? offColor : 'secondary';
  return (
    <View
      className="flex-1 items-center rounded-field py-1.5"
      style={isOff && { backgroundColor: hasShift ? colors.accent : colors.accentFill }}
    >
      <Text variant="label" weight="medium" color={color} maxFontSizeMultiplier={1.3}>
        {formatDate(date, 'weekdayNarrow')}
      </Text>
      <Text weight={isOff ? 'bold' : 'regular'} color={color} isTabular maxFontSizeMultiplier={1.3}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}

/** Draws the days off, with those in `shiftDates` filled. The text beside it carries the same facts. Long ranges draw nothing. */
export function DayStrip({ dates, shiftDates }: { dates: TimeOffDates; shiftDates: string[] }) {
  const dayCount = countDays(dates);
  if (dayCount > MAX_DAY_COUNT) return null;
  const rowStarts = Array.from({ length: Math.ceil(dayCount / DAYS_PER_ROW) }, (_, rowIndex) =>
    addDaysToDate(dates.startDate, rowIndex * DAYS_PER_ROW),
  );

  return (
    <View aria-hidden className="gap-1">
      {rowStarts.map((rowStart) => (
        <View key={rowStart} className="flex-row gap-1">
          {listDates(rowStart, addDaysToDate(rowStart, DAYS_PER_ROW - 1)).map((date) => (
            <DayCell key={date} date={date} isOff={date <= dates.endDate} hasShift={shiftDates.includes(date)} />
          ))}
        </View>
      ))}
    </View>
  );
}
