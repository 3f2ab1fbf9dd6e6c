import type { Member, MemberOverview } from '@arrivo/api-client';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showSnackbar } from '@/components/ui/snackbar';
import { useMe } from '@/features/session/context';
import { getText } from '@/lib/i18n';
import { useFormatter } from '@/lib/time/context';
import { formatDate } from '@/lib/time/formatter';
import { useNow } from '@/lib/time/useNow';

import { isInvitationExpired } from './invitationState';
import { useInviteMember, useResendInvitation } from './queries';

function InvitationNotice({ member, invitationExpiresAt }: MemberOverview) {
  const formatter = useFormatter();
  const resendInvitation = useResendInvitation(member.id);
  const state = isInvitationExpired(invitationExpiresAt, useNow()) ? 'expired' : 'pending';
  const date = invitationExpiresAt ? formatDate(formatter.getDate(invitationExpiresAt), 'short') : '';

  async function sendInvitationAgain() {
    await resendInvitation.mutateAsync();
    showSnackbar(getText('members.invite.sent', { email: member.email ?? '' }));
  }

  return (
    <Notice
      tone={state === 'expired' ? 'warning' : 'info'}
      icon="mail"
      title={getText(`members.invitation.${state}.title`)}
      message={getText(`members.invitation.${state}.message`, { date })}
    >
      <Button variant="outline" isCompact label={getText('members.invitation.resend')} onPress={sendInvitationAgain} />
    </Notice>
  );
}

function RemovedNotice({ member }: { member: Member }) {
  const inviteMember = useInviteMember();
  const { isAdmin } = useMe().member;
  const { email } = member;
  if (email === undefined) return <Notice tone="neutral" message={getText('members.removal.deletedNotice')} />;

  const inviteAgain = async () => {
    await inviteMember.mutateAsync({ email, role: isAdmin ? member.role : 'staff' });
    showSnackbar(getText('members.invite.sent', { email }));
  };

  return (
    <Notice tone="neutral" message={getText('members.removal.removedNotice')}>
      <Button variant="outline" isCompact label={getText('members.removal.inviteAgain')} onPress={inviteAgain} />
    </Notice>
  );
}

/** Explains why an invited or removed member has no access, and offers an invitation. */
export function MembershipNotice({ overview }: { overview: MemberOverview }) {
  if (overview.member.status === 'invited') return <InvitationNotice {...overview} />;
  if (overview.member.status === 'removed') return <RemovedNotice member={overview.member} />;
  return null;
}
