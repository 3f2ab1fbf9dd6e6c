import type { SignInOrganization } from '@arrivo/api-client';
import { useState } from 'react';

import { showSnackbar } from '@/components/ui/snackbar';
import { getText } from '@/lib/i18n';

import { CODE_LENGTH } from './CodeInput';
import { useRequestCode, useVerifyCode } from './mutations';
import { findOrganizationChoices, getSignInErrorMessage, isCodeUnusable, isFieldRefused } from './signInErrors';

/** The state of entering a code, and of choosing an organization when the right code has several. */
export function useCodeEntry(email: string, onCancel: () => void) {
  const [code, setCode] = useState('');
  const [error, setError] = useState<unknown>();
  const [isIncomplete, setIsIncomplete] = useState(false);
  const [organizations, setOrganizations] = useState<SignInOrganization[]>();
  const [resendCount, setResendCount] = useState(0);
  const codeRequest = useRequestCode();
  const verification = useVerifyCode();

  function handleFailure(failure: unknown): void {
    const choices = findOrganizationChoices(failure);
    if (choices) return setOrganizations(choices);
    setError(failure);
    if (isFieldRefused(failure, 'code')) {
      setCode('');
      setOrganizations(undefined);
    }
  }

  function submitCode(enteredCode: string, organizationId?: string): void {
    setIsIncomplete(enteredCode.length < CODE_LENGTH);
    if (enteredCode.length < CODE_LENGTH || verification.isPending) return;
    setError(undefined);
    verification.mutate(
      { email, code: enteredCode, organizationId },
      { onError: handleFailure, onSuccess: (isSignedIn) => isSignedIn || onCancel() },
    );
  }

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setIsIncomplete(false);
    if (!isCodeUnusable(error)) setError(undefined);
    if (nextCode.length === CODE_LENGTH && nextCode !== code) submitCode(nextCode);
  }

  async function resendCode(): Promise<void> {
    try {
      await codeRequest.mutateAsync(email);
    } catch (failure) {
      return showSnackbar(getSignInErrorMessage(failure));
    }
    setCode('');
    setError(undefined);
    setResendCount(resendCount + 1);
    showSnackbar(getText('auth.code.resent'));
  }

  return { code, error, isIncomplete, organizations, resendCount, verification, submitCode, changeCode, resendCode };
}
