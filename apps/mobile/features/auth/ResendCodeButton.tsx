import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { getText } from '@/lib/i18n';
import { SECOND_MS } from '@/lib/time/units';
import { useNow } from '@/lib/time/useNow';

const RESEND_DELAY_SECONDS = 30;

interface ResendCodeButtonProps {
  /** Skips the countdown. */
  isCodeUnusable: boolean;
  onResend: () => Promise<void>;
}

/** Counts down from its mount, because a new code would invalidate one that is still on its way. */
export function ResendCodeButton({ isCodeUnusable, onResend }: ResendCodeButtonProps) {
  const now = useNow(SECOND_MS);
  const [mountedAt] = useState(now);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.max(0, (now - mountedAt) / SECOND_MS);

  if (isCodeUnusable || remainingSeconds <= 0) {
    return <Button label={getText('auth.code.resend')} variant="text" isCompact onPress={onResend} />;
  }
  return (
    <Text color="secondary" isTabular className="px-3.5 py-3">
      {getText('auth.code.resendIn', { time: `0:${String(remainingSeconds).padStart(2, '0')}` })}
    </Text>
  );
}
