import { router, useLocalSearchParams } from 'expo-router';

import { Notice } from '@/components/ui/Notice';
import { useUnsentPunches } from '@/features/clock/hooks';
import { useSessionState } from '@/features/session/context';
import { getText } from '@/lib/i18n';

import { EmailStep } from './EmailStep';
import { SignInFrame } from './SignInFrame';
import { UnsentPunchesCard } from './UnsentPunchesCard';

function openCodeStep(email: string): void {
  router.push({ pathname: '/sign-in/code', params: { email } });
}

export function SignInScreen() {
  const { email } = useLocalSearchParams();
  const linkedEmail = typeof email === 'string' ? email : undefined;
  const session = useSessionState();
  const { punches, owner } = useUnsentPunches();
  const hasSessionExpired = session.status === 'signedOut' && session.reason === 'expired';

  return (
    <SignInFrame hasLongContent={punches.length > 0}>
      {hasSessionExpired && <Notice message={getText('auth.sessionEnded')} />}
      {/* An invitation link that arrives while the screen is open replaces what was typed. */}
      <EmailStep key={linkedEmail} defaultEmail={linkedEmail ?? owner?.email ?? ''} onContinue={openCodeStep} />
      {owner && punches.length > 0 && <UnsentPunchesCard punches={punches} owner={owner} />}
    </SignInFrame>
  );
}
