import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getText } from '@/lib/i18n';
import { IsOnHeaderContext } from '@/lib/theme/useTheme';

import { ColorVariables } from './ColorVariables';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

/** A bottom sheet, open while it is mounted. It covers dialogs and snackbars, so show its errors with a Notice. */
export function Sheet({ title, onDismiss, children, footer }: SheetProps) {
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <IsOnHeaderContext value={false}>
        <ColorVariables>
          <Pressable aria-hidden tabIndex={-1} className="absolute inset-0 bg-scrim" onPress={onDismiss} />
          <KeyboardAvoidingView
            behavior="padding"
            style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 24 }}
            pointerEvents="box-none"
          >
            <View className="shrink rounded-t-header bg-background" style={{ paddingBottom: insets.bottom + 16 }}>
              <View className="flex-row items-center py-2 pl-5 pr-2">
                <Text role="heading" variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label={getText('ui.actions.close')} onPress={onDismiss} />
              </View>
              <FormScrollView keyboardShouldPersistTaps="handled">
                <View className="gap-3 px-4">{children}</View>
              </FormScrollView>
              {footer ? <View className="gap-2 px-4 pt-3">{footer}</View> : null}
            </View>
          </KeyboardAvoidingView>
        </ColorVariables>
      </IsOnHeaderContext>
    </Modal>
  );
}
