-- Each removal that an invitation has ended. The gap of a member who is still removed starts at members.removed_at.
CREATE TABLE membership_gaps (
    id uuid PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members,
    removed_at timestamptz NOT NULL,
    returned_at timestamptz NOT NULL
);
CREATE INDEX membership_gaps_member_idx ON membership_gaps (member_id);

-- Version 10 stores only a member's latest removal. The first invitation after it is their return.
INSERT INTO membership_gaps (id, member_id, removed_at, returned_at)
SELECT gen_random_uuid(), members.id, members.removed_at, min(invitations.created_at)
FROM members
JOIN invitations ON invitations.member_id = members.id AND invitations.created_at >= members.removed_at
WHERE members.status <> 'removed'
GROUP BY members.id;

-- A closed period may have reported time off in such a gap. The next close recomputes it and reports any difference.
-- The margin of one day covers the offset between the period's time zone and UTC.
INSERT INTO work_date_changes (org_id, member_id, work_date)
SELECT members.org_id, members.id, closed.period_start
FROM membership_gaps gap
JOIN members ON members.id = gap.member_id
JOIN payroll_periods closed ON closed.org_id = members.org_id
    AND closed.period_end >= (gap.removed_at AT TIME ZONE 'UTC')::date - 1
    AND closed.period_start <= (gap.returned_at AT TIME ZONE 'UTC')::date + 1;
