import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IsOnHeaderContext, useColors } from '@/lib/theme/useTheme';

import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** IconButtons or a Badge, beside the title. */
  actions?: ReactNode;
  /** Below the title. Kit components in it draw in white. */
  headerContent?: ReactNode;
}

/** The colored block with rounded bottom corners that opens a screen. */
export function ColoredHeader({ children }: { children: ReactNode }) {
  const backgroundColor = useColors().header;
  return (
    <IsOnHeaderContext value>
      {/* Fills the space that pulling down reveals on iOS. */}
      <View className="absolute -top-[600px] h-[601px] w-full" style={{ backgroundColor }} />
      <View className="gap-3.5 rounded-b-header px-5 pb-5 pt-3" style={{ backgroundColor }}>
        {children}
      </View>
    </IsOnHeaderContext>
  );
}

function TabHeader({ title, subtitle, actions, headerContent }: HeaderProps) {
  return (
    <ColoredHeader>
      <View className="flex-row flex-wrap items-center gap-2.5">
        <View className="max-w-full grow basis-auto">
          <Text role="heading" variant="title">
            {title}
          </Text>
          {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        </View>
        <View className="flex-row items-center gap-2.5">{actions}</View>
      </View>
      {headerContent}
    </ColoredHeader>
  );
}

/** A tab's screen. Its colored header scrolls away with the content. */
export function TabScreen<Item>(props: HeaderProps & ScreenFrameProps & ScreenBodyProps<Item>) {
  const { accent = 'brand', footer, footerNote, list, onRefresh, children, ...headerProps } = props;
  const backgroundColor = useColors(accent).header;
  const insets = useSafeAreaInsets();

  return (
    <ScreenFrame accent={accent} footer={footer} footerNote={footerNote} statusBarStyle="light" bottomInset={0}>
      <View style={{ height: insets.top, backgroundColor }} />
      <ScreenBody
        top={<TabHeader {...headerProps} />}
        list={list}
        onRefresh={onRefresh}
        bottomInset={0}
        isRefreshOnHeader
      >
        {children}
      </ScreenBody>
    </ScreenFrame>
  );
}
