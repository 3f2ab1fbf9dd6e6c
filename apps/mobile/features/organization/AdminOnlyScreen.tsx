import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { getText } from '@/lib/i18n';

/** Replaces a settings form for a manager who is not an admin. */
export function AdminOnlyScreen({ title }: { title: string }) {
  return (
    <DetailScreen accent="manager" title={title}>
      <EmptyState
        icon="lock-closed-outline"
        title={getText('settings.adminOnly.title')}
        message={getText('settings.adminOnly.message')}
      />
    </DetailScreen>
  );
}
