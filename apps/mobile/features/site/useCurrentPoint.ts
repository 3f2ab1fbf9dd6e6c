import { confirmAction } from '@/components/ui/confirmDialog';
import { showSnackbar } from '@/components/ui/snackbar';
import { useClockService } from '@/features/clock/hooks';
import { useAdapters } from '@/lib/adapters/context';
import type { Point } from '@/lib/geo';
import { getText } from '@/lib/i18n';

import { MIN_RADIUS_M } from './siteSchema';

/** Returns the action of "Use my location". It reads one position, which appears in the member's location log. */
export function useCurrentPoint(onPoint: (point: Point) => void): () => Promise<void> {
  const { device, location } = useAdapters();
  const { readPositionForSiteForm } = useClockService();

  async function offerSettings(reason: 'denied' | 'servicesDisabled') {
    const isConfirmed = await confirmAction({
      title: getText(`siteForm.location.${reason}`),
      message: getText('siteForm.location.settingsMessage'),
      confirmLabel: getText('siteForm.location.openSettings'),
    });
    if (isConfirmed) await (reason === 'denied' ? device.openAppSettings() : location.openLocationSettings());
  }

  return async () => {
    const result = await readPositionForSiteForm();
    if (result.status === 'unavailable') return showSnackbar(getText('siteForm.location.unavailable'));
    if (result.status !== 'found') return offerSettings(result.status);
    onPoint(result.position);
    const { accuracyM = 0 } = result.position;
    if (accuracyM > MIN_RADIUS_M)
      showSnackbar(getText('siteForm.location.imprecise', { accuracyM: Math.round(accuracyM) }));
  };
}
