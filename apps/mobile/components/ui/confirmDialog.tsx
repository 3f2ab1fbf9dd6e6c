import { useEffect } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { create } from 'zustand';

import { getText } from '@/lib/i18n';
import { RADII, type AccentName } from '@/lib/theme/tokens';
import { AccentContext, useColors } from '@/lib/theme/useTheme';

import { Button } from './Button';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  accent?: AccentName;
}

const useConfirmationStore = create<{ request?: Confirmation & { resolve: (isConfirmed: boolean) => void } }>(
  () => ({}),
);

function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: undefined });
}

/** Asks the member, and resolves with whether they confirmed. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  resolveConfirmation(false);
  Keyboard.dismiss();
  return new Promise((resolve) => useConfirmationStore.setState({ request: { ...confirmation, resolve } }));
}

export function ConfirmDialogHost() {
  const { request } = useConfirmationStore();
  const colors = useColors();
  useEffect(() => () => resolveConfirmation(false), []);
  if (!request) return null;

  return (
    <AccentContext value={request.accent ?? 'brand'}>
      <Dialog
        visible
        onDismiss={() => resolveConfirmation(false)}
        style={{ borderRadius: RADII.header, backgroundColor: colors.card, maxHeight: '90%' }}
      >
        <ScrollView role="alertdialog" aria-label={request.title} style={{ marginTop: 0 }}>
          <View className="gap-2.5 p-5">
            <Text role="heading" variant="heading">
              {request.title}
            </Text>
            <Text color="secondary" className="pb-2">
              {request.message}
            </Text>
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'danger' : 'primary'}
              onPress={() => resolveConfirmation(true)}
            />
            <Button
              label={request.cancelLabel ?? getText('ui.actions.cancel')}
              variant="outline"
              onPress={() => resolveConfirmation(false)}
            />
          </View>
        </ScrollView>
      </Dialog>
    </AccentContext>
  );
}
