CREATE EXTENSION IF NOT EXISTS unaccent;

-- The form in which names are sorted and searched: lower case, without accents.
CREATE FUNCTION fold_text(value text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE AS $$
    SELECT lower(public.unaccent('public.unaccent'::regdictionary, value))
$$;

CREATE TABLE organizations (
    id uuid PRIMARY KEY,
    name text NOT NULL,
    timezone text NOT NULL,
    -- Every pay period rule that has applied, oldest first, so that past periods never move.
    pay_period_calendar jsonb NOT NULL,
    week_start_day integer NOT NULL CHECK (week_start_day BETWEEN 0 AND 6),
    undo_window_min integer NOT NULL DEFAULT 10 CHECK (undo_window_min BETWEEN 1 AND 60),
    max_paid_break_minutes integer NOT NULL DEFAULT 0 CHECK (max_paid_break_minutes BETWEEN 0 AND 120),
    overtime_rule text NOT NULL DEFAULT 'none' CHECK (overtime_rule IN ('none', 'weekly', 'california')),
    weekly_overtime_threshold_minutes integer NOT NULL DEFAULT 2400 CHECK (weekly_overtime_threshold_minutes > 0),
    payroll_company_code text NOT NULL DEFAULT '',
    regular_earning_code text NOT NULL DEFAULT '',
    overtime_earning_code text NOT NULL DEFAULT '',
    double_time_earning_code text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL
);

-- One row per email that has signed in. A person has one member row in each of their organizations.
CREATE TABLE auth_users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE CHECK (email = lower(email))
);

CREATE TABLE members (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    auth_user_id uuid REFERENCES auth_users ON DELETE SET NULL,
    -- NULL after account deletion.
    email text CHECK (email = lower(email)),
    display_name text NOT NULL,
    -- Stored, because folding every name took longer than the rest of a query over all members.
    sort_name text NOT NULL GENERATED ALWAYS AS (fold_text(display_name)) STORED,
    first_name text NOT NULL DEFAULT '',
    last_name text NOT NULL DEFAULT '',
    payroll_id text NOT NULL DEFAULT '',
    role text NOT NULL CHECK (role IN ('staff', 'manager')),
    is_admin boolean NOT NULL DEFAULT false CHECK (NOT is_admin OR role = 'manager'),
    is_overtime_exempt boolean NOT NULL DEFAULT false,
    status text NOT NULL CHECK (status IN ('invited', 'active', 'removed')),
    -- Language of the member's emails and push notifications.
    language text NOT NULL DEFAULT 'en' CHECK (language IN ('en', 'es')),
    last_sync_at timestamptz,
    created_at timestamptz NOT NULL,
    UNIQUE (org_id, email)
);
CREATE INDEX members_email_idx ON members (email);
CREATE INDEX members_auth_user_idx ON members (auth_user_id);
CREATE INDEX members_org_sort_name_idx ON members (org_id, sort_name, id);
CREATE INDEX members_org_payroll_id_idx ON members (org_id, payroll_id);
CREATE INDEX members_org_manager_idx ON members (org_id) WHERE role = 'manager';
CREATE INDEX members_org_admin_idx ON members (org_id) WHERE is_admin;

CREATE TABLE sites (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    name text NOT NULL,
    address_text text NOT NULL DEFAULT '',
    lat double precision NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng double precision NOT NULL CHECK (lng BETWEEN -180 AND 180),
    radius_m integer NOT NULL CHECK (radius_m BETWEEN 50 AND 500),
    status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'archived')),
    created_from_request_id uuid,
    created_at timestamptz NOT NULL
);
CREATE INDEX sites_org_idx ON sites (org_id);

CREATE TABLE member_sites (
    member_id uuid NOT NULL REFERENCES members,
    site_id uuid NOT NULL REFERENCES sites,
    PRIMARY KEY (member_id, site_id)
);
CREATE INDEX member_sites_site_idx ON member_sites (site_id);

-- A row repeats on a weekday or applies to one date. A dated row without times is a day off.
CREATE TABLE schedule_days (
    id uuid PRIMARY KEY,
    org_id uuid NOT NULL REFERENCES organizations,
    member_id uuid NOT NULL REFERENCES members,
    weekday integer CHECK (weekday BETWEEN 0 AND 6),
    date date,
    start_minute integer CHECK (start_minute BETWEEN 0 AND 1439),
    end_minute integer CHECK (end_minute BETWEEN 0 AND 1439),
    site_id uuid REFERENCES sites,
    CHECK ((weekday IS NULL) <> (date IS NULL)),
    CHECK ((start_minute IS NULL) = (end_minute IS NULL)),
    CHECK (start_minute IS NOT NULL OR date IS NOT NULL)
);
CREATE INDEX schedule_days_member_idx ON schedule_days (member_id, date);
CREATE INDEX schedule_days_org_idx ON schedule_days (org_id, date);

-- Automatic clocking works only for a member for whom both of these are true.
CREATE FUNCTION has_active_site(target_member_id uuid) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT EXISTS (
        SELECT FROM public.member_sites JOIN public.sites ON sites.id = member_sites.site_id
        WHERE member_sites.member_id = target_member_id AND sites.status = 'active'
    )
$$;

CREATE FUNCTION has_upcoming_shift(target_member_id uuid, today date) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT EXISTS (SELECT FROM public.schedule_days WHERE member_id = target_member_id AND date IS NULL)
        OR EXISTS (SELECT FROM public.schedule_days WHERE member_id = target_member_id AND date >= today AND start_minute IS NOT NULL)
$$;

-- The members for whom both has_active_site and has_upcoming_shift are true. As one set, it avoids two calls per member.
CREATE FUNCTION list_ready_member_ids(target_org_id uuid, today date) RETURNS SETOF uuid
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT member_sites.member_id FROM public.member_sites JOIN public.sites ON sites.id = member_sites.site_id
    WHERE sites.org_id = target_org_id AND sites.status = 'active'
    INTERSECT
    SELECT member_id FROM public.schedule_days
    WHERE org_id = target_org_id AND (date IS NULL OR date >= today) AND start_minute IS NOT NULL
$$;
