-- A weekday row applies from valid_from through valid_through, and NULL is unbounded. A save ends the rows that it replaces,
-- so past dates keep their shifts. The current weekly pattern is the rows without valid_through.
ALTER TABLE schedule_days
    ADD COLUMN valid_from date,
    ADD COLUMN valid_through date CHECK (valid_through >= valid_from),
    ADD CHECK (date IS NULL OR (valid_from IS NULL AND valid_through IS NULL));

DROP INDEX schedule_days_member_idx, schedule_days_org_idx;
CREATE INDEX schedule_days_member_idx ON schedule_days (member_id, date, valid_through);
CREATE INDEX schedule_days_org_idx ON schedule_days (org_id, date, valid_through);

-- Whether a schedule row is in force on any date from start_date through end_date. PostgreSQL inlines it into index conditions.
CREATE FUNCTION is_in_force(row_date date, valid_from date, valid_through date, start_date date, end_date date) RETURNS boolean
LANGUAGE sql IMMUTABLE PARALLEL SAFE AS $$
    SELECT row_date BETWEEN start_date AND end_date
        OR (row_date IS NULL AND (valid_through IS NULL OR valid_through >= start_date) AND (valid_from IS NULL OR valid_from <= end_date))
$$;

CREATE OR REPLACE FUNCTION has_upcoming_shift(target_member_id uuid, today date) RETURNS boolean
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT EXISTS (SELECT FROM public.schedule_days WHERE member_id = target_member_id AND date IS NULL AND valid_through IS NULL)
        OR EXISTS (SELECT FROM public.schedule_days WHERE member_id = target_member_id AND date >= today AND start_minute IS NOT NULL)
$$;

CREATE OR REPLACE FUNCTION list_ready_member_ids(target_org_id uuid, today date) RETURNS SETOF uuid
LANGUAGE sql STABLE PARALLEL SAFE AS $$
    SELECT member_sites.member_id FROM public.member_sites JOIN public.sites ON sites.id = member_sites.site_id
    WHERE sites.org_id = target_org_id AND sites.status = 'active'
    INTERSECT
    SELECT member_id FROM public.schedule_days
    WHERE org_id = target_org_id AND (date IS NULL OR date >= today) AND valid_through IS NULL AND start_minute IS NOT NULL
$$;

-- Dated rows and a member's first weekly pattern can change the value of time off in a closed period, which is an adjustment.
CREATE FUNCTION record_schedule_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changed public.schedule_days := coalesce(NEW, OLD);
BEGIN
    INSERT INTO public.work_date_changes (org_id, member_id, work_date)
    SELECT org_id, member_id, start_date + day_index
    FROM public.time_off_requests, generate_series(0, end_date - start_date) AS day_index
    WHERE member_id = changed.member_id AND state = 'approved' AND end_date >= coalesce(changed.date, '-infinity')
        AND (start_date + day_index = changed.date OR extract(dow FROM start_date + day_index) = changed.weekday);
    RETURN NULL;
END
$$;

CREATE TRIGGER schedule_days_insert_change AFTER INSERT ON schedule_days
FOR EACH ROW WHEN (NEW.valid_from IS NULL) EXECUTE FUNCTION record_schedule_change();

CREATE TRIGGER schedule_days_delete_change AFTER DELETE ON schedule_days
FOR EACH ROW WHEN (OLD.valid_from IS NULL) EXECUTE FUNCTION record_schedule_change();
