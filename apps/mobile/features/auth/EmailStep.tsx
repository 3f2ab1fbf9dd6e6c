import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { FormError, FormTextField } from '@/components/ui/FormFields';
import { Text } from '@/components/ui/Text';
import { isConnectionError } from '@/lib/api/errorMessage';
import { getText } from '@/lib/i18n';

import { useRequestCode } from './mutations';
import { getSignInErrorMessage, isFieldRefused, mayHaveCode } from './signInErrors';
import { StepHeading } from './SignInFrame';

/** The server decides which addresses are valid. This check only catches a typing slip without a request. */
const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .regex(/^\S+@\S+\.\S+$/, { error: () => getText('auth.email.invalid') }),
});

interface EmailStepProps {
  defaultEmail: string;
  onContinue: (email: string) => void;
}

export function EmailStep({ defaultEmail, onContinue }: EmailStepProps) {
  // defaultEmail can arrive from storage after the first render.
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    values: { email: defaultEmail },
    resetOptions: { keepDirtyValues: true },
  });
  const codeRequest = useRequestCode();

  const submitForm = form.handleSubmit(({ email }) => {
    if (codeRequest.isPending) return;
    codeRequest.mutate(email, {
      onSuccess: () => onContinue(email),
      onError: (error) =>
        form.setError(isFieldRefused(error, 'email') ? 'email' : 'root.submit', {
          message: getSignInErrorMessage(error),
        }),
    });
  });

  return (
    <>
      <StepHeading title={getText('auth.email.title')} message={getText('auth.email.message')} />
      <FormTextField
        control={form.control}
        name="email"
        label={getText('auth.email.label')}
        placeholder={getText('auth.email.placeholder')}
        keyboardType="email-address"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      <FormError control={form.control} />
      <Button
        label={getText(isConnectionError(codeRequest.error) ? 'ui.actions.retry' : 'auth.email.submit')}
        isLoading={codeRequest.isPending}
        onPress={submitForm}
      />
      {mayHaveCode(codeRequest.error) ? (
        <Button
          label={getText('auth.email.haveCode')}
          variant="text"
          onPress={form.handleSubmit(({ email }) => onContinue(email))}
        />
      ) : (
        <Text variant="secondary" className="text-center">
          {getText('auth.email.noInvitationHint')}
        </Text>
      )}
    </>
  );
}
