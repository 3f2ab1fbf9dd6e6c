import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useUnsentPunches } from '@/features/clock/hooks';
import { useSessionState } from '@/features/session/context';
import { getText } from '@/lib/i18n';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SignInFrame } from './SignInFrame';
import { UnsentPunchesCard } from './UnsentPunchesCard';

function SignInFlow({ linkedEmail }: { linkedEmail?: string }) {
  const session = useSessionState();
  const { punches, owner } = useUnsentPunches();
  const [enteredEmail, setEnteredEmail] = useState<string>();
  const [step, setStep] = useState<'email' | 'code'>('email');
  const email = enteredEmail ?? linkedEmail ?? owner?.email ?? '';
  const hasSessionExpired = session.status === 'signedOut' && session.reason === 'expired';

  // Android's back button returns to the email step instead of closing the app.
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setStep('email');
        return step === 'code';
      });
      return () => subscription.remove();
    }, [step]),
  );

  function showCodeStep(codeEmail: string): void {
    setEnteredEmail(codeEmail);
    setStep('code');
  }

  if (step === 'code') {
    return (
      <SignInFrame hasLongContent={false}>
        <CodeStep email={email} onCancel={() => setStep('email')} />
      </SignInFrame>
    );
  }
  return (
    <SignInFrame hasLongContent={punches.length > 0}>
      {hasSessionExpired && <Notice message={getText('auth.sessionEnded')} />}
      <EmailStep defaultEmail={email} onContinue={showCodeStep} />
      {owner && punches.length > 0 && <UnsentPunchesCard punches={punches} owner={owner} />}
    </SignInFrame>
  );
}

export function SignInScreen() {
  const { email } = useLocalSearchParams();
  const linkedEmail = typeof email === 'string' ? email : undefined;
  // An invitation link that arrives while the screen is open restarts the flow.
  return <SignInFlow key={linkedEmail} linkedEmail={linkedEmail} />;
}
