CREATE TABLE period_confirmations (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    member_id uuid NOT NULL REFERENCES members,
    period_start date NOT NULL,
    period_end date NOT NULL,
    total_minutes integer NOT NULL,
    confirmed_at timestamptz NOT NULL,
    UNIQUE (member_id, period_end)
);
CREATE INDEX period_confirmations_org_idx ON period_confirmations (org_id, period_start);
