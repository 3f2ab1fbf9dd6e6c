import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormError, FormTextField } from '@/components/ui/FormFields';
import { Sheet } from '@/components/ui/Sheet';
import { showSnackbar } from '@/components/ui/snackbar';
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
  const nameUpdate = useApiMutation(['members', 'onsite'], async (api, body: z.infer<typeof nameFormSchema>) =>
    session.updateSession(await api.patch('/me', { body })),
  );

  const submit = form.handleSubmit((values) =>
    nameUpdate.mutate(values, {
      onSuccess() {
        onDismiss();
        showSnackbar(getText('me.name.saved'));
      },
      onError: (error) => showSubmitError(form, error),
    }),
  );

  return (
    <Sheet
      title={getText('me.name.edit')}
      onDismiss={onDismiss}
      footer={
        <>
          <FormError control={form.control} />
          <Button label={getText('ui.actions.save')} isLoading={nameUpdate.isPending} onPress={submit} />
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
        onSubmitEditing={() => void submit()}
      />
    </Sheet>
  );
}
