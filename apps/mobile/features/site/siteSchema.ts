import type { Site } from '@arrivo/api-client';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { Point } from '@/lib/geo';
import { getText } from '@/lib/i18n';

export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 500;
export const DEFAULT_RADIUS_M = 150;
/** Phones often miss the arrival at a smaller geofence. */
export const MIN_RELIABLE_RADIUS_M = 100;
export const MAX_NAME_LENGTH = 100;
export const MAX_ADDRESS_LENGTH = 300;

/** The form's names of the API's fields, for showSubmitError. */
export const SITE_FIELD_NAMES = { lat: 'coordinates', lng: 'coordinates' } as const;

const COORDINATES_PATTERN = /^\s*(-?\d+(?:\.\d+)?)\s*(?:,\s+|\s+|,(?=-?\d+\.))(-?\d+(?:\.\d+)?)\s*$/;

/** Parses "latitude, longitude" in decimal degrees. It refuses "40,7", which is one number with a decimal comma. */
export function parseCoordinates(text: string): Point | undefined {
  const match = COORDINATES_PATTERN.exec(text);
  if (!match) return undefined;
  const point = { lat: Number(match[1]), lng: Number(match[2]) };
  return Math.abs(point.lat) <= 90 && Math.abs(point.lng) <= 180 ? point : undefined;
}

/** Six decimals locate a point to about 10 cm. */
export function formatCoordinates({ lat, lng }: Point): string {
  return `${lat.toFixed(6)}, ${lng.toFixed(6)}`;
}

/** Returns the typed radius, limited to the valid range, so that the map and the slider can always draw it. */
export function clampRadiusM(text: string): number {
  return Math.min(Math.max(Number(text) || DEFAULT_RADIUS_M, MIN_RADIUS_M), MAX_RADIUS_M);
}

function createSiteSchema() {
  return z
    .object({
      name: z.string().trim().min(1, getText('siteForm.errors.nameRequired')),
      addressText: z.string().trim(),
      coordinates: z.string().transform((text, context) => {
        const point = parseCoordinates(text);
        if (point) return point;
        const message = getText(text.trim() ? 'siteForm.errors.coordinatesInvalid' : 'siteForm.errors.pinRequired');
        context.addIssue({ code: 'custom', message });
        return z.NEVER;
      }),
      radiusM: z
        .string()
        .transform(Number)
        .refine(
          (radiusM) => Number.isInteger(radiusM) && radiusM >= MIN_RADIUS_M && radiusM <= MAX_RADIUS_M,
          getText('siteForm.errors.radiusRange', { min: MIN_RADIUS_M, max: MAX_RADIUS_M }),
        ),
    })
    .transform(({ coordinates, ...fields }) => ({ ...fields, ...coordinates }));
}

type EditableSite = Pick<Site, 'name' | 'addressText' | 'lat' | 'lng' | 'radiusM'>;

function getSiteFormValues(site?: EditableSite) {
  return {
    name: site?.name ?? '',
    addressText: site?.addressText ?? '',
    coordinates: site ? formatCoordinates(site) : '',
    radiusM: String(site?.radiusM ?? DEFAULT_RADIUS_M),
  };
}

/** Returns the form behind SiteMapField and SiteFormFields. It submits the API's site fields. */
export function useSiteForm(site?: EditableSite) {
  return useForm({ resolver: zodResolver(createSiteSchema()), defaultValues: getSiteFormValues(site) });
}

export type SiteForm = ReturnType<typeof useSiteForm>;

export interface SiteFormProps {
  form: SiteForm;
  /** The site being edited, which cannot overlap itself. */
  siteId?: string;
}
