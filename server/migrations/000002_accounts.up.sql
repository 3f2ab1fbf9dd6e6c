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

CREATE TABLE invitations (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    member_id uuid NOT NULL REFERENCES members,
    role text NOT NULL CHECK (role IN ('staff', 'manager')),
    invited_by uuid REFERENCES members,
    -- A pending invitation reads as expired once expires_at has passed.
    status text NOT NULL CHECK (status IN ('pending', 'accepted', 'revoked')),
    created_at timestamptz NOT NULL,
    expires_at timestamptz NOT NULL
);
CREATE INDEX invitations_member_idx ON invitations (member_id);
CREATE UNIQUE INDEX invitations_pending_idx ON invitations (member_id) WHERE status = 'pending';
