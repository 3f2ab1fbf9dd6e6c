import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useIsLargeText, type ColorName } from '@/lib/theme/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

export interface RowProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  /** An IconTile or Avatar. */
  leading?: ReactNode;
  /** A Badge or value, or a control when the row has no `onPress`. It moves below the text when the text is large. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
  /** Shown below, across the row's width. */
  children?: ReactNode;
}

const ROW_CLASSES = 'min-h-14 justify-center gap-2.5 px-4 py-3';

/** A row of a ListCard. */
export function Row({ title, subtitle, titleColor, leading, trailing, onPress, hasChevron, children }: RowProps) {
  const isStacked = useIsLargeText();
  const content = (
    <>
      <View className="flex-row items-center gap-3">
        {leading}
        <View className="flex-1">
          <Text weight="semibold" color={titleColor}>
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          {isStacked && trailing ? <View className="items-start pt-1.5">{trailing}</View> : null}
        </View>
        {!isStacked && trailing ? <View className="max-w-[50%] items-end">{trailing}</View> : null}
        {(hasChevron ?? onPress !== undefined) && <Icon name="chevron-forward" size={18} />}
      </View>
      {children}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${ROW_CLASSES} active:opacity-60`}>
      {content}
    </Pressable>
  );
}
