-- When the member was last removed. Payroll reports no time off after it while the member stays removed.
ALTER TABLE members ADD COLUMN removed_at timestamptz;
