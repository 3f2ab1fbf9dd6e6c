package privacy

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/member"
	"arrivo/internal/organization"
	"arrivo/internal/timeentry"
)

// section adds rows to one field of the export. Its query takes the member's id as $1.
type section struct {
	rows  *api.ExportedRows
	query string
}

// listSections selects whole rows, not sqlc's fixed columns, so that a column added later is exported too.
func listSections(export *api.DataExport) []section {
	return []section{
		{&export.Sites, `SELECT sites.* FROM sites JOIN member_sites ON site_id = sites.id WHERE member_id = $1 ORDER BY name`},
		{&export.Schedule, `SELECT * FROM schedule_days WHERE member_id = $1 ORDER BY weekday, date, start_minute`},
		{&export.Schedule, `SELECT * FROM membership_gaps WHERE member_id = $1 ORDER BY removed_at`},
		{&export.Invitations, `SELECT * FROM invitations WHERE member_id = $1 ORDER BY created_at`},
		{&export.EntryRevisions, `SELECT * FROM entry_revisions WHERE member_id = $1 ORDER BY sequence_number`},
		{&export.Punches, `SELECT * FROM punch_events WHERE member_id = $1 ORDER BY at`},
		{&export.Corrections, `SELECT * FROM correction_requests WHERE member_id = $1 ORDER BY created_at`},
		{&export.TimeOff, `SELECT * FROM time_off_requests WHERE member_id = $1 ORDER BY start_date`},
		{&export.SiteRequests, `SELECT * FROM site_requests WHERE member_id = $1 ORDER BY created_at`},
		{&export.Confirmations, `SELECT * FROM period_confirmations WHERE member_id = $1 ORDER BY period_start`},
		{&export.PayrollTotals, `SELECT period_start, period_end, payroll_members.*
			FROM payroll_members JOIN payroll_periods ON id = period_id WHERE member_id = $1 ORDER BY period_start`},
		{&export.PayrollEntries, `SELECT payroll_entries.*
			FROM payroll_members JOIN payroll_entries USING (period_id, member_id) WHERE member_id = $1 ORDER BY start_at`},
		{&export.PayrollAdjustments, `SELECT payroll_adjustments.*
			FROM payroll_adjustments JOIN payroll_periods ON id = period_id WHERE member_id = $1 ORDER BY period_start`},
		{&export.Notifications, `SELECT * FROM notifications WHERE member_id = $1 ORDER BY created_at`},
		{&export.Sessions, `SELECT * FROM sessions WHERE member_id = $1 ORDER BY created_at`},
		{&export.DeviceTokens, `SELECT * FROM device_tokens WHERE member_id = $1 ORDER BY updated_at`},
	}
}

// exportData reads all sections from one database snapshot, so that they agree with each other.
func exportData(ctx context.Context, env *app.Environment, actor identity.Actor) (api.DataExport, error) {
	export := api.DataExport{ExportedAt: env.Now()}
	err := pgx.BeginTxFunc(ctx, env.Pool, pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}, func(tx pgx.Tx) error {
		// PostgreSQL formats the instants of to_jsonb in the session's zone.
		if _, err := tx.Exec(ctx, `SET LOCAL timezone = 'UTC'`); err != nil {
			return err
		}
		org, err := organization.Get(ctx, tx, actor.OrgID)
		if err != nil {
			return err
		}
		export.OrganizationName, export.Timezone = org.Name, org.Timezone
		if export.Profile, err = readProfile(ctx, tx, actor); err != nil {
			return err
		}
		if export.Entries, err = timeentry.ListSince(ctx, tx, actor, time.Time{}, export.ExportedAt); err != nil {
			return err
		}
		for _, section := range listSections(&export) {
			rows, err := readRows(ctx, tx, section.query, actor.MemberID)
			if err != nil {
				return err
			}
			// The empty literal makes a field without rows encode as [], not null.
			*section.rows = append(api.ExportedRows{}, slices.Concat(*section.rows, rows)...)
		}
		return nil
	})
	return export, err
}

func readProfile(ctx context.Context, tx pgx.Tx, actor identity.Actor) (api.Member, error) {
	row, err := db.New(tx).GetMemberWithSites(ctx, db.GetMemberWithSitesParams{ID: actor.MemberID, OrgID: actor.OrgID})
	if err != nil {
		return api.Member{}, fmt.Errorf("read member %s: %w", actor.MemberID, err)
	}
	profile := member.ToAPI(row.Member, row.SiteIds)
	profile.AuthUserID = row.Member.AuthUserID
	return profile, nil
}

func readRows(ctx context.Context, tx pgx.Tx, query string, memberID uuid.UUID) (api.ExportedRows, error) {
	rows, err := tx.Query(ctx, `SELECT jsonb_strip_nulls(to_jsonb(exported)) FROM (`+query+`) exported`, memberID)
	if err != nil {
		return nil, fmt.Errorf("run %q: %w", query, err)
	}
	return pgx.CollectRows(rows, func(row pgx.CollectableRow) (map[string]any, error) {
		var columns map[string]any
		if err := row.Scan(&columns); err != nil {
			return nil, err
		}
		fields := make(map[string]any, len(columns))
		for name, value := range columns {
			fields[toCamelCase(name)] = value
		}
		return fields, nil
	})
}

func toCamelCase(columnName string) string {
	words := strings.Split(columnName, "_")
	for index := 1; index < len(words); index++ {
		words[index] = strings.ToUpper(words[index][:1]) + words[index][1:]
	}
	return strings.Join(words, "")
}
