import type { PermissionStatus } from '@/features/clock/state/clockStore';

export type ConditionName =
  | 'locationPermission'
  | 'preciseLocation'
  | 'locationServices'
  | 'site'
  | 'schedule'
  | 'backgroundRefresh'
  | 'notifications';

export type ConditionFix =
  | 'requestLocation'
  | 'requestNotifications'
  | 'openAppSettings'
  | 'openLocationSettings'
  | 'requestSite'
  | 'viewShifts'
  | 'editOwnProfile';

export interface Condition {
  name: ConditionName;
  isMet: boolean;
  /** False when automatic clocking works without it. */
  isRequired: boolean;
  fix: ConditionFix;
}

interface MemberSetup {
  hasSite: boolean;
  hasShift: boolean;
  isManager: boolean;
}

/** Returns what automatic clocking depends on, in the order in which to fix it. The OS prompts only once. */
export function listConditions(
  permissions: PermissionStatus,
  { hasSite, hasShift, isManager }: MemberSetup,
): Condition[] {
  const { location, notifications, isBackgroundRefreshAvailable } = permissions;
  const locationFix = location.permission === 'undetermined' ? 'requestLocation' : 'openAppSettings';
  const notificationFix = notifications === 'undetermined' ? 'requestNotifications' : 'openAppSettings';
  const hasLocationAccess = location.permission === 'always' || location.permission === 'whileUsing';

  return [
    { name: 'locationServices', isMet: location.areServicesEnabled, isRequired: true, fix: 'openLocationSettings' },
    { name: 'locationPermission', isMet: location.permission === 'always', isRequired: true, fix: locationFix },
    { name: 'preciseLocation', isMet: hasLocationAccess && location.isPrecise, isRequired: true, fix: locationFix },
    { name: 'site', isMet: hasSite, isRequired: true, fix: isManager ? 'editOwnProfile' : 'requestSite' },
    { name: 'schedule', isMet: hasShift, isRequired: true, fix: isManager ? 'editOwnProfile' : 'viewShifts' },
    { name: 'backgroundRefresh', isMet: isBackgroundRefreshAvailable, isRequired: true, fix: 'openAppSettings' },
    { name: 'notifications', isMet: notifications === 'granted', isRequired: false, fix: notificationFix },
  ];
}
