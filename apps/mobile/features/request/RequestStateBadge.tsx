import type { AnyRequest, RequestState } from '@arrivo/api-client';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { getText } from '@/lib/i18n';

const STYLES: Record<RequestState, Omit<BadgeProps, 'label'>> = {
  pending: { tone: 'warning', icon: 'hourglass' },
  approved: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo' },
};

export function RequestStateBadge({ request }: { request: AnyRequest }) {
  if (request.kind === 'timeOff' && request.change?.isCancelled) {
    return <Badge label={getText('requests.states.cancelled')} {...STYLES.rejected} />;
  }
  return <Badge label={getText(`requests.states.${request.state}`)} {...STYLES[request.state]} />;
}
