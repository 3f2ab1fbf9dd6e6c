import type { Option } from '@/components/ui/OptionSheet';

// The zones of the IANA database's zone.tab. Hermes has no Intl.supportedValuesOf.
import TIME_ZONE_NAMES from './timeZoneNames.json';

/** Returns every zone, labelled like "New York, America", with `preferredNames` first. */
export function listTimeZoneOptions(preferredNames: string[]): Option<string>[] {
  return [...new Set([...preferredNames, ...TIME_ZONE_NAMES])].map((name) => ({
    value: name,
    label: name.replaceAll('_', ' ').split('/').reverse().join(', '),
  }));
}
