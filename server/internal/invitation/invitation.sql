-- name: RevokePendingInvitation :exec
UPDATE invitations SET status = 'revoked' WHERE member_id = @member_id AND status = 'pending';

-- name: InsertInvitation :one
INSERT INTO invitations (id, org_id, member_id, role, invited_by, status, created_at, expires_at)
VALUES (@id, @org_id, @member_id, @role, @invited_by, 'pending', @now, @expires_at)
RETURNING *;

-- name: AcceptPendingInvitation :execrows
UPDATE invitations SET status = 'accepted' WHERE member_id = @member_id AND status = 'pending' AND expires_at > @now;

-- name: GetInvitationDetails :one
SELECT members.email, members.language, organizations.name AS organization_name,
    coalesce(inviter.display_name, '')::text AS inviter_name,
    (members.status = 'invited' AND invitations.status = 'pending' AND invitations.expires_at > @now)::boolean AS is_pending,
    (members.status = 'active' AND invitations.status = 'accepted')::boolean AS is_accepted
FROM invitations
JOIN members ON members.id = invitations.member_id
JOIN organizations ON organizations.id = invitations.org_id
LEFT JOIN members inviter ON inviter.id = invitations.invited_by
WHERE invitations.id = @id;
