import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { getText } from '@/lib/i18n';
import { navigateBack } from '@/lib/navigation';

import { confirmAction } from './confirmDialog';

/** Resolves with whether the member agrees to lose what they entered. */
export function confirmDiscard(): Promise<boolean> {
  return confirmAction({
    title: getText('ui.discard.title'),
    message: getText('ui.discard.message'),
    confirmLabel: getText('ui.discard.confirm'),
    cancelLabel: getText('ui.discard.cancel'),
    isDestructive: true,
  });
}

/** Asks before the member leaves a form with `hasChanges`. Returns the function that leaves it after a save. */
export function useDiscardGuard(hasChanges: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSavedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (navigate = navigateBack) => {
    isSavedRef.current = true;
    navigate();
  };
}
