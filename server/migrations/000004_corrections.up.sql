CREATE TABLE correction_requests (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    member_id uuid NOT NULL REFERENCES members,
    -- NULL for a missing shift until it is approved.
    time_entry_id uuid REFERENCES time_entries,
    -- The entry's version at submission. Approval is refused when it differs.
    time_entry_version integer,
    -- The entry at submission, as the API's EntrySnapshot. NULL for a missing shift.
    recorded jsonb,
    site_id uuid REFERENCES sites,
    is_void boolean NOT NULL DEFAULT false,
    proposed_start timestamptz NOT NULL,
    proposed_end timestamptz NOT NULL,
    proposed_work_date date NOT NULL,
    -- The timed breaks that approval stores, in the format of time_entries.breaks.
    proposed_breaks jsonb NOT NULL DEFAULT '[]',
    proposed_breaks_min integer NOT NULL,
    -- The shift that was scheduled for the proposed times, as of submission.
    scheduled_start timestamptz,
    scheduled_end timestamptz,
    reason text NOT NULL,
    state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'approved', 'rejected', 'withdrawn')),
    decider_id uuid REFERENCES members,
    decision_note text,
    decided_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX correction_requests_pending_entry_idx ON correction_requests (time_entry_id) WHERE state = 'pending';
CREATE INDEX correction_requests_member_idx ON correction_requests (member_id, created_at);
CREATE INDEX correction_requests_pending_idx ON correction_requests (org_id, member_id) WHERE state = 'pending';
CREATE INDEX correction_requests_decided_idx ON correction_requests (org_id, decided_at);

-- The append-only record of every change that a person made to an entry.
CREATE TABLE entry_revisions (
    id uuid PRIMARY KEY,
    sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
    member_id uuid NOT NULL REFERENCES members,
    time_entry_id uuid NOT NULL REFERENCES time_entries,
    kind text NOT NULL CHECK (kind IN ('added', 'edited', 'voided', 'acknowledged')),
    actor_id uuid NOT NULL REFERENCES members,
    correction_id uuid REFERENCES correction_requests,
    reason text,
    -- Both are the API's EntrySnapshot. An added entry has no before_snapshot.
    before_snapshot jsonb,
    after_snapshot jsonb NOT NULL,
    created_at timestamptz NOT NULL
);
CREATE INDEX entry_revisions_member_entry_idx ON entry_revisions (member_id, time_entry_id);

-- An entry's history lists its punches beside its revisions.
CREATE INDEX punch_events_time_entry_idx ON punch_events (time_entry_id);
