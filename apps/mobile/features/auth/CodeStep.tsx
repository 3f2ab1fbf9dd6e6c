import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { isConnectionError } from '@/lib/api/errorMessage';
import { getText } from '@/lib/i18n';

import { CodeInput } from './CodeInput';
import { OrganizationChoice } from './OrganizationChoice';
import { ResendCodeButton } from './ResendCodeButton';
import { getSignInErrorMessage, isCodeUnusable, isFieldRefused } from './signInErrors';
import { StepHeading } from './SignInFrame';
import { useCodeEntry } from './useCodeEntry';

export function CodeStep({ email, onCancel }: { email: string; onCancel: () => void }) {
  const { code, error, isIncomplete, organizations, resendCount, verification, ...actions } = useCodeEntry(
    email,
    onCancel,
  );
  const errorMessage = error ? getSignInErrorMessage(error) : undefined;
  const isCodeError = isFieldRefused(error, 'code');
  const codeErrorMessage = isCodeError ? errorMessage : undefined;
  const notice = errorMessage && !isCodeError ? <Notice tone="danger" message={errorMessage} /> : null;
  const cancelButton = <Button label={getText('auth.code.changeEmail')} variant="text" isCompact onPress={onCancel} />;

  if (organizations) {
    return (
      <>
        <OrganizationChoice
          organizations={organizations}
          pendingId={verification.isPending ? verification.variables.organizationId : undefined}
          onChoose={(organizationId) => actions.submitCode(code, organizationId)}
        />
        {notice}
        {cancelButton}
      </>
    );
  }
  return (
    <>
      <StepHeading title={getText('auth.code.title')} message={getText('auth.code.message')} email={email} />
      <CodeInput
        value={code}
        onChange={actions.changeCode}
        error={isIncomplete ? getText('auth.code.incomplete') : codeErrorMessage}
      />
      {notice}
      <Button
        label={getText(isConnectionError(error) ? 'ui.actions.retry' : 'auth.code.submit')}
        isLoading={verification.isPending}
        onPress={() => actions.submitCode(code)}
      />
      <View className="-mx-3.5 -mt-2 flex-row flex-wrap items-center justify-between">
        {cancelButton}
        <ResendCodeButton key={resendCount} isCodeUnusable={isCodeUnusable(error)} onResend={actions.resendCode} />
      </View>
    </>
  );
}
