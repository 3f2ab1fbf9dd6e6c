import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { RADII } from '@/lib/theme/tokens';

import { Text } from './Text';

/** Clears a tab bar or a screen's footer. */
const BOTTOM_OFFSET = 76;

const useSnackbarStore = create(() => ({ message: '', isVisible: false, sequenceNumber: 0 }));

/** Shows a short message, replacing the current one. */
export function showSnackbar(message: string): void {
  useSnackbarStore.setState(({ sequenceNumber }) => ({ message, isVisible: true, sequenceNumber: sequenceNumber + 1 }));
  AccessibilityInfo.announceForAccessibility(message);
}

function hideSnackbar(): void {
  useSnackbarStore.setState({ isVisible: false });
}

export function SnackbarHost() {
  const { message, isVisible, sequenceNumber } = useSnackbarStore();
  const insets = useSafeAreaInsets();
  useEffect(() => hideSnackbar, []);

  return (
    <Snackbar
      key={sequenceNumber}
      visible={isVisible}
      onDismiss={hideSnackbar}
      duration={Math.max(3500, message.length * 70)}
      wrapperStyle={{ paddingBottom: insets.bottom + BOTTOM_OFFSET, paddingHorizontal: 8, pointerEvents: 'none' }}
      pointerEvents="none"
      style={{ borderRadius: RADII.button }}
    >
      <Text weight="medium" color="background">
        {message}
      </Text>
    </Snackbar>
  );
}
