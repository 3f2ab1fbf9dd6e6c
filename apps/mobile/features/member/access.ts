import type { Member } from '@arrivo/api-client';

import type { ErrorTexts } from '@/lib/api/errorMessage';

/** The role and the admin flag as one choice. */
export const ACCESS_LEVELS = ['staff', 'manager', 'admin'] as const;
export type AccessLevel = (typeof ACCESS_LEVELS)[number];

type Access = Pick<Member, 'role' | 'isAdmin'>;

export const ACCESS_ERROR_TEXTS: ErrorTexts = {
  last_admin: 'members.errors.lastAdmin',
  admin_required: 'members.errors.adminRequired',
};

export function getAccessLevel({ role, isAdmin }: Access): AccessLevel {
  return isAdmin ? 'admin' : role;
}

export function toAccess(level: AccessLevel): Access {
  return { role: level === 'staff' ? 'staff' : 'manager', isAdmin: level === 'admin' };
}
