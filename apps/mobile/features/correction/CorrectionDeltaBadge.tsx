import type { CorrectionRequest } from '@arrivo/api-client';

import { MinutesDeltaBadge } from '@/features/entry/MinutesDeltaBadge';

/** How many worked minutes an approval adds or removes. */
export function CorrectionDeltaBadge({ request }: { request: CorrectionRequest }) {
  return <MinutesDeltaBadge deltaMinutes={request.proposedWorkedMinutes - (request.recorded?.workedMinutes ?? 0)} />;
}
