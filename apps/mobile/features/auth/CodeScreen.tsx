import { Redirect, router, useLocalSearchParams } from 'expo-router';

import { CodeStep } from './CodeStep';
import { SignInFrame } from './SignInFrame';

function returnToEmailStep(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/sign-in');
}

export function CodeScreen() {
  const { email } = useLocalSearchParams();
  if (typeof email !== 'string') return <Redirect href="/sign-in" />;
  return (
    <SignInFrame hasLongContent={false}>
      <CodeStep email={email} onCancel={returnToEmailStep} />
    </SignInFrame>
  );
}
