CREATE TABLE time_off_requests (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    member_id uuid NOT NULL REFERENCES members,
    start_date date NOT NULL,
    end_date date NOT NULL CHECK (end_date >= start_date),
    type text NOT NULL CHECK (type IN ('vacation', 'sick', 'unpaid', 'other')),
    note text,
    state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'approved', 'rejected', 'withdrawn')),
    decider_id uuid REFERENCES members,
    decision_note text,
    decided_at timestamptz,
    created_at timestamptz NOT NULL,
    -- The latest shortening or cancellation by a manager, and the dates that were first approved.
    changed_by uuid REFERENCES members,
    changed_at timestamptz,
    change_note text,
    is_cancelled boolean NOT NULL DEFAULT false,
    original_start_date date,
    original_end_date date,
    CHECK (num_nulls(changed_by, changed_at, original_start_date, original_end_date) IN (0, 4)),
    CONSTRAINT time_off_requests_no_overlap
        EXCLUDE USING gist (member_id WITH =, daterange(start_date, end_date, '[]') WITH &&)
        WHERE (state IN ('pending', 'approved'))
);
CREATE INDEX time_off_requests_member_idx ON time_off_requests (member_id, end_date);
CREATE INDEX time_off_requests_org_idx ON time_off_requests (org_id, state, end_date);
CREATE INDEX time_off_requests_created_idx ON time_off_requests (member_id, created_at);
CREATE INDEX time_off_requests_decided_idx ON time_off_requests (org_id, decided_at);

CREATE TABLE site_requests (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    member_id uuid NOT NULL REFERENCES members,
    name text NOT NULL,
    address_text text NOT NULL,
    lat double precision NOT NULL,
    lng double precision NOT NULL,
    radius_m integer NOT NULL CHECK (radius_m BETWEEN 50 AND 500),
    state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'approved', 'rejected', 'withdrawn')),
    decider_id uuid REFERENCES members,
    decision_note text,
    decided_at timestamptz,
    site_id uuid REFERENCES sites,
    created_at timestamptz NOT NULL
);
CREATE INDEX site_requests_member_idx ON site_requests (member_id, created_at);
CREATE INDEX site_requests_org_idx ON site_requests (org_id, state);
CREATE INDEX site_requests_decided_idx ON site_requests (org_id, decided_at);

-- The columns that all kinds of request share. PostgreSQL pushes filters and ordering down to each table's indexes.
CREATE VIEW request_summaries AS
SELECT 'correction'::text AS kind, id, org_id, member_id, state, created_at, decided_at FROM correction_requests
UNION ALL
SELECT 'timeOff'::text, id, org_id, member_id, state, created_at, decided_at FROM time_off_requests
UNION ALL
SELECT 'site'::text, id, org_id, member_id, state, created_at, decided_at FROM site_requests;
