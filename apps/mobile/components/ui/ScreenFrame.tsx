import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';

import type { AccentName } from '@/lib/theme/tokens';
import { AccentContext } from '@/lib/theme/useTheme';

import { setSnackbarAreaHeight } from './snackbar';
import { Text } from './Text';

export interface ScreenFrameProps {
  accent?: AccentName;
  /** The main action, fixed at the bottom and kept above the keyboard. */
  footer?: ReactNode;
  /** A sentence above the footer, such as why its button is disabled. */
  footerNote?: string;
}

interface LayoutProps {
  statusBarStyle: 'light' | 'auto';
  bottomInset: number;
  children: ReactNode;
}

/** What every screen shares: its accent, the status bar, keyboard avoidance and the footer. */
export function ScreenFrame({ accent = 'brand', footer, footerNote, ...layout }: ScreenFrameProps & LayoutProps) {
  const isFocused = useIsFocused();
  const [contentHeight, setContentHeight] = useState(0);

  useEffect(() => {
    if (isFocused && contentHeight > 0) setSnackbarAreaHeight(contentHeight);
  }, [contentHeight, isFocused]);

  // Android draws edge to edge and no longer resizes the window, so both platforms need the padding.
  return (
    <AccentContext value={accent}>
      {isFocused && <StatusBar style={layout.statusBarStyle} />}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 bg-background" onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}>
          {layout.children}
        </View>
        {footer ? (
          <View
            className="gap-2 border-t border-border bg-card px-4 pt-3"
            style={{ paddingBottom: 12 + layout.bottomInset }}
          >
            {footerNote ? (
              <Text variant="secondary" className="text-center">
                {footerNote}
              </Text>
            ) : null}
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </AccentContext>
  );
}
