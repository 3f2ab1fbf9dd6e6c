import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getText } from '@/lib/i18n';
import { navigateBack } from '@/lib/navigation';

import { IconButton } from './IconButton';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { Text } from './Text';

interface DetailScreenProps {
  title: string;
  /** IconButtons, beside the title. */
  actions?: ReactNode;
  /** Full-width content above the children, such as a map. */
  top?: ReactNode;
}

/** A detail screen or form: a plain header with a back arrow, and the main action fixed at the bottom. */
export function DetailScreen<Item>(props: DetailScreenProps & ScreenFrameProps & ScreenBodyProps<Item>) {
  const { title, actions, top, accent, footer, footerNote, ...bodyProps } = props;
  const insets = useSafeAreaInsets();

  return (
    <ScreenFrame
      accent={accent}
      footer={footer}
      footerNote={footerNote}
      statusBarStyle="auto"
      bottomInset={insets.bottom}
    >
      <View className="border-b border-border bg-card" style={{ paddingTop: insets.top }}>
        <View className="min-h-14 flex-row items-center gap-1 px-2 py-1">
          <IconButton icon="chevron-back" label={getText('ui.actions.back')} onPress={navigateBack} />
          <Text role="heading" variant="heading" className="flex-1">
            {title}
          </Text>
          {actions}
        </View>
      </View>
      <ScreenBody {...bodyProps} top={top} bottomInset={footer ? 0 : insets.bottom} />
    </ScreenFrame>
  );
}
