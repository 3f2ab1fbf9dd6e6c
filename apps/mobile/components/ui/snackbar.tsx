import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { create } from 'zustand';

import { RADII } from '@/lib/theme/tokens';

import { Text } from './Text';

const useSnackbarStore = create(() => ({ message: '', isVisible: false, sequenceNumber: 0 }));

/** Shows a short message, replacing the current one. */
export function showSnackbar(message: string): void {
  useSnackbarStore.setState(({ sequenceNumber }) => ({ message, isVisible: true, sequenceNumber: sequenceNumber + 1 }));
  AccessibilityInfo.announceForAccessibility(message);
}

const useContentHeightStore = create<{ height?: number }>(() => ({}));

/** The screen in front reports where its content ends, so that a snackbar clears its footer, the tabs and the keyboard. */
export function setSnackbarAreaHeight(height: number): void {
  useContentHeightStore.setState({ height });
}

function hideSnackbar(): void {
  useSnackbarStore.setState({ isVisible: false });
}

export function SnackbarHost() {
  const { message, isVisible, sequenceNumber } = useSnackbarStore();
  const { height } = useContentHeightStore();
  useEffect(() => hideSnackbar, []);

  return (
    <Snackbar
      key={sequenceNumber}
      visible={isVisible}
      onDismiss={hideSnackbar}
      duration={Math.max(3500, message.length * 70)}
      wrapperStyle={{
        top: 0,
        height,
        justifyContent: 'flex-end',
        paddingBottom: 4,
        paddingHorizontal: 8,
        pointerEvents: 'none',
      }}
      pointerEvents="none"
      style={{ borderRadius: RADII.button }}
    >
      <Text weight="medium" color="background">
        {message}
      </Text>
    </Snackbar>
  );
}
