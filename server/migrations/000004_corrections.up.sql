CREATE TABLE correction_requests (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    member_id uuid NOT NULL REFERENCES members,
    -- NULL for a missing shift.
    time_entry_id uuid REFERENCES time_entries,
    -- The entry's version at submission. Approval is refused when it differs.
    time_entry_version integer,
    site_id uuid REFERENCES sites,
    is_void boolean NOT NULL DEFAULT false,
    proposed_start timestamptz NOT NULL,
    proposed_end timestamptz NOT NULL,
    proposed_work_date date NOT NULL,
    proposed_breaks_min integer NOT NULL,
    reason text NOT NULL,
    state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'approved', 'rejected', 'withdrawn')),
    decider_id uuid REFERENCES members,
    decision_note text,
    decided_at timestamptz,
    created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX correction_requests_pending_entry_idx ON correction_requests (time_entry_id) WHERE state = 'pending';
CREATE INDEX correction_requests_member_idx ON correction_requests (member_id, created_at);
CREATE INDEX correction_requests_pending_idx ON correction_requests (org_id) WHERE state = 'pending';
CREATE INDEX correction_requests_decided_idx ON correction_requests (org_id, decided_at);
