-- Time off that is approved, shortened or cancelled after its period has closed is reported with the next close.
ALTER TABLE payroll_adjustments
    ADD COLUMN vacation_minutes integer NOT NULL DEFAULT 0,
    ADD COLUMN sick_minutes integer NOT NULL DEFAULT 0,
    ADD COLUMN unpaid_time_off_minutes integer NOT NULL DEFAULT 0,
    ADD COLUMN other_time_off_minutes integer NOT NULL DEFAULT 0;

CREATE FUNCTION record_time_off_change() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    first_date date := least(OLD.start_date, NEW.start_date);
BEGIN
    IF 'approved' IN (OLD.state, NEW.state) THEN
        INSERT INTO public.work_date_changes (org_id, member_id, work_date)
        SELECT NEW.org_id, NEW.member_id, first_date + day_index
        FROM generate_series(0, greatest(OLD.end_date, NEW.end_date) - first_date) AS day_index;
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER time_off_requests_change AFTER INSERT OR UPDATE OF state, start_date, end_date ON time_off_requests
FOR EACH ROW EXECUTE FUNCTION record_time_off_change();
