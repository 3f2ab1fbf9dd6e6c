/**
 * The names of a group have had the same offsets since 2026 or earlier. Hermes on iOS accepts only one name of a renamed
 * zone, and an old OS lacks the newest zones.
 */
const EQUIVALENT_NAME_GROUPS = [
  ['Africa/Asmara', 'Africa/Asmera'],
  ['America/Anchorage', 'US/Alaska'],
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Argentina/Catamarca', 'America/Catamarca'],
  ['America/Argentina/Cordoba', 'America/Cordoba'],
  ['America/Argentina/Jujuy', 'America/Jujuy'],
  ['America/Argentina/Mendoza', 'America/Mendoza'],
  ['America/Atikokan', 'America/Coral_Harbour'],
  ['America/Chicago', 'US/Central'],
  ['America/Denver', 'US/Mountain', 'America/Ciudad_Juarez'],
  ['America/Indiana/Indianapolis', 'America/Indianapolis'],
  ['America/Kentucky/Louisville', 'America/Louisville'],
  ['America/Los_Angeles', 'US/Pacific'],
  ['America/New_York', 'US/Eastern'],
  ['America/Nuuk', 'America/Godthab'],
  ['America/Phoenix', 'US/Arizona'],
  ['America/Punta_Arenas', 'America/Coyhaique'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Atlantic/Faroe', 'Atlantic/Faeroe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Chuuk', 'Pacific/Truk'],
  ['Pacific/Honolulu', 'US/Hawaii'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
  ['Pacific/Pohnpei', 'Pacific/Ponape'],
  ['UTC', 'Etc/UTC', 'GMT'],
];

const supportedNames = new Map<string, string | undefined>();

function isKnownToIntl(name: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone: name }));
  } catch {
    return false;
  }
}

/** Returns the name under which this phone knows `timeZone`, or undefined when its zone data lacks it. */
export function findSupportedName(timeZone: string): string | undefined {
  if (!supportedNames.has(timeZone)) {
    const equivalentNames = EQUIVALENT_NAME_GROUPS.find((names) => names.includes(timeZone)) ?? [];
    supportedNames.set(timeZone, [timeZone, ...equivalentNames].find(isKnownToIntl));
  }
  return supportedNames.get(timeZone);
}

export function isTimeZoneSupported(timeZone: string): boolean {
  return findSupportedName(timeZone) !== undefined;
}

/** Returns "New York" for America/New_York. */
export function getZoneCity(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replaceAll('_', ' ');
}
