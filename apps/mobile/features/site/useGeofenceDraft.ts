import { useWatch } from 'react-hook-form';

import type { Point } from '@/lib/geo';

import { filterOverlappingSites } from './siteOverlap';
import { clampRadiusM, formatCoordinates, parseCoordinates, type SiteFormProps } from './siteSchema';
import { useSites } from './useSites';

/** Returns the circle that the form currently describes, and how it relates to the sites that the member can see. */
export function useGeofenceDraft({ form, siteId }: SiteFormProps) {
  const [coordinatesText, radiusText] = useWatch({ control: form.control, name: ['coordinates', 'radiusM'] });
  const center = parseCoordinates(coordinatesText);
  const radiusM = clampRadiusM(radiusText);
  const otherSites = (useSites().data ?? []).filter((site) => site.status === 'active' && site.id !== siteId);

  return {
    center,
    radiusM,
    otherSites,
    overlappingSites: center ? filterOverlappingSites(otherSites, center, radiusM) : [],
    setCenter: (point: Point) =>
      form.setValue('coordinates', formatCoordinates(point), { shouldDirty: true, shouldValidate: true }),
  };
}
