import type { LocalNotification, NotificationCategory } from '@/lib/adapters';
import { getText } from '@/lib/i18n';
import type { Formatter } from '@/lib/time/formatter';

import type { NotificationSubject } from '../decisions/notificationResponses';

/** Each category has one button, with the same id. */
const CATEGORY_IDS = ['undo', 'clockIn', 'turnOn', 'review'] as const;

/** A notification that the OS should hold, pending or shown. A change of `deliverAt` or `data` schedules it again. */
export interface PlannedNotification {
  id: string;
  deliverAt?: number;
  categoryId?: (typeof CATEGORY_IDS)[number];
  data: { subject: NotificationSubject; id: string; siteId?: string };
  /** Called only to schedule, since a plan is made at every wake and formatting is slow. */
  createText(formatter: Formatter): Pick<LocalNotification, 'title' | 'body'>;
}

export const SIGNED_OUT_NOTIFICATION: PlannedNotification = {
  id: 'signedOut',
  data: { subject: 'today', id: '' },
  createText: () => ({ title: getText('clock.signedOut.title'), body: getText('clock.signedOut.body') }),
};

export function getFingerprint({ deliverAt, data }: PlannedNotification): string {
  return [...Object.values(data), deliverAt].join(' ');
}

export function listCategories(): NotificationCategory[] {
  return CATEGORY_IDS.map((id) => ({ id, actionId: id, actionTitle: getText(`clock.actions.${id}`) }));
}
