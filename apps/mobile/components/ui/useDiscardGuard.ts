import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { getText } from '@/lib/i18n';
import { navigateBack } from '@/lib/navigation';

import { confirmAction } from './confirmDialog';

/** Asks before the member leaves a form with `hasChanges`. Returns the function that leaves it after a save. */
export function useDiscardGuard(hasChanges: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await confirmAction({
        title: getText('ui.discard.title'),
        message: getText('ui.discard.message'),
        confirmLabel: getText('ui.discard.confirm'),
        cancelLabel: getText('ui.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return (navigate = navigateBack) => {
    isSavedRef.current = true;
    navigate();
  };
}
