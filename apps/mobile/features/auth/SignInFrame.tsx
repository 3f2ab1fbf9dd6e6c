import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/ui/Logo';
import { ScreenBody } from '@/components/ui/ScreenBody';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ColoredHeader } from '@/components/ui/TabScreen';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { useColors, useIsLargeText } from '@/lib/theme/useTheme';

/** Below this window height, the full header would push the form off the screen. */
const FULL_HEADER_MIN_WINDOW_HEIGHT = 700;

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

function BrandHeader({ isCompact }: { isCompact: boolean }) {
  return (
    <ColoredHeader>
      {isCompact ? (
        <View className="flex-row items-center justify-center gap-2.5 pt-2">
          <Logo size={40} color="onHeader" />
          <Text variant="title">{getText('auth.appName')}</Text>
        </View>
      ) : (
        <View className="items-center gap-1 pb-7 pt-12">
          <Logo size={88} color="onHeader" />
          <Text variant="hero">{getText('auth.appName')}</Text>
          <Text className="text-center">{getText('auth.tagline')}</Text>
        </View>
      )}
    </ColoredHeader>
  );
}

/** The brand header above a sign-in step. The header shrinks whenever the step needs the room. */
export function SignInFrame({ hasLongContent, children }: { hasLongContent: boolean; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const backgroundColor = useColors().header;
  const isShortWindow = useWindowDimensions().height < FULL_HEADER_MIN_WINDOW_HEIGHT;
  const isKeyboardVisible = useIsKeyboardVisible();
  const isLargeText = useIsLargeText();
  const isCompact = hasLongContent || isShortWindow || isKeyboardVisible || isLargeText;

  return (
    <ScreenFrame statusBarStyle="light" bottomInset={insets.bottom}>
      <View style={{ height: insets.top, backgroundColor }} />
      <ScreenBody top={<BrandHeader isCompact={isCompact} />} bottomInset={insets.bottom}>
        <View className="gap-4 px-2 pt-2.5">{children}</View>
      </ScreenBody>
    </ScreenFrame>
  );
}

export function StepHeading({ title, message, email }: { title: string; message: string; email?: string }) {
  return (
    <View>
      <Text role="heading" variant="figure" className="pb-1">
        {title}
      </Text>
      <Text color="secondary">{message}</Text>
      {email ? <Text weight="bold">{email}</Text> : null}
    </View>
  );
}
