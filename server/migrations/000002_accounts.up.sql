CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    member_id uuid NOT NULL REFERENCES members,
    device_id text NOT NULL DEFAULT '',
    device_name text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL,
    renewed_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX sessions_member_idx ON sessions (member_id);
CREATE INDEX sessions_expiry_idx ON sessions (expires_at);

CREATE TABLE invitations (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    member_id uuid NOT NULL REFERENCES members,
    role text NOT NULL CHECK (role IN ('staff', 'manager')),
    invited_by uuid REFERENCES members,
    -- A pending invitation is valid until expires_at, and only while its member's status is 'invited'.
    status text NOT NULL CHECK (status IN ('pending', 'accepted', 'revoked')),
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX invitations_member_idx ON invitations (member_id);
CREATE UNIQUE INDEX invitations_pending_idx ON invitations (member_id) WHERE status = 'pending';

-- The newest code of each email. A row is deleted when its code is used.
CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    code_hash bytea NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

-- Fixed-window request counters, shared by all replicas.
CREATE TABLE rate_limit_counters (
    limit_name text NOT NULL,
    -- SHA-256 of the email or IP address.
    subject_digest bytea NOT NULL,
    request_count integer NOT NULL,
    resets_at timestamptz NOT NULL,
    PRIMARY KEY (subject_digest, limit_name)
);
