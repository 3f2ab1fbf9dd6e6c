import { use } from 'react';

import { getText } from '@/lib/i18n';
import { FormatterContext } from '@/lib/time/context';
import { getZoneCity, isTimeZoneSupported } from '@/lib/time/zoneNames';

import { Notice } from './Notice';

/** Says that times are in the phone's zone while its zone data lacks the organization's. */
export function UnknownZoneNotice() {
  // There is no formatter before sign-in.
  const timeZone = use(FormatterContext)?.timeZone;
  if (timeZone === undefined || isTimeZoneSupported(timeZone)) return null;
  return (
    <Notice tone="warning" icon="globe" message={getText('ui.time.unknownZone', { city: getZoneCity(timeZone) })} />
  );
}
