import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormError, FormTextField } from '@/components/ui/FormFields';
import { Sheet } from '@/components/ui/Sheet';
import { showSnackbar } from '@/components/ui/snackbar';
import { confirmDiscard } from '@/components/ui/useDiscardGuard';
import { useMe, useSessionService } from '@/features/session/context';
import { useApiMutation } from '@/lib/api/useApiMutation';
import { showSubmitError } from '@/lib/form/showSubmitError';
import { getText } from '@/lib/i18n';

const MAX_NAME_LENGTH = 100;

const nameFormSchema = z.object({
  displayName: z
    .string()
    .trim()
    .min(1, { error: () => getText('me.name.required') }),
});

export function EditNameSheet({ onDismiss }: { onDismiss: () => void }) {
  const { displayName } = useMe().member;
  const session = useSessionService();
  const form = useForm({ resolver: zodResolver(nameFormSchema), defaultValues: { displayName } });
  const { isDirty } = form.formState;
  const [isConfirming, setIsConfirming] = useState(false);
  const nameUpdate = useApiMutation(['members', 'onsite'], async (api, body: z.infer<typeof nameFormSchema>) =>
    session.updateSession(await api.patch('/me', { body })),
  );

  const submitForm = form.handleSubmit((values) =>
    nameUpdate.mutate(values, {
      onSuccess() {
        onDismiss();
        showSnackbar(getText('me.name.saved'));
      },
      onError: (error) => showSubmitError(form, error),
    }),
  );

  async function requestDismissal(): Promise<void> {
    if (!isDirty) return onDismiss();
    setIsConfirming(true);
    if (await confirmDiscard()) onDismiss();
    else setIsConfirming(false);
  }

  // The sheet would cover the dialog. The form keeps its value while the sheet is unmounted.
  if (isConfirming) return null;
  return (
    <Sheet
      title={getText('me.name.edit')}
      onDismiss={requestDismissal}
      footer={
        <>
          <FormError control={form.control} />
          <Button label={getText('ui.actions.save')} isLoading={nameUpdate.isPending} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="displayName"
        label={getText('me.name.label')}
        hint={getText('me.name.hint')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}
