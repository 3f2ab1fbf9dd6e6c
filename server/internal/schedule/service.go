package schedule

import (
	"context"
	"encoding/json"
	"fmt"
	"reflect"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/live"
	"arrivo/internal/member"
	"arrivo/internal/notification"
	"arrivo/internal/organization"
)

var lastSupportedDate = calendar.NewDate(calendar.MaxYear, time.December, 31)

func getSchedule(ctx context.Context, env *app.Environment, orgID, memberID uuid.UUID) (api.Schedule, error) {
	if _, err := member.Get(ctx, env.Pool, orgID, memberID); err != nil {
		return api.Schedule{}, err
	}
	today, err := getToday(ctx, env.Pool, orgID, env.Now())
	if err != nil {
		return api.Schedule{}, err
	}
	rows, err := listEditableRows(ctx, env.Pool, orgID, memberID, today)
	return convertToAPI(rows), err
}

func replaceSchedule(ctx context.Context, env *app.Environment, actor identity.Actor, memberID uuid.UUID, days []api.ScheduleDay) (api.Schedule, error) {
	rows, err := parseRows(days)
	if err != nil {
		return api.Schedule{}, err
	}
	now := env.Now()
	err = pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		if _, err := member.Lock(ctx, tx, actor.OrgID, memberID); err != nil {
			return err
		}
		today, err := getToday(ctx, tx, actor.OrgID, now)
		if err != nil {
			return err
		}
		previousRows, err := listEditableRows(ctx, tx, actor.OrgID, memberID, today)
		if err != nil {
			return err
		}
		if err := replaceRows(ctx, tx, actor.OrgID, memberID, rows, today); err != nil {
			return err
		}
		currentRows, err := listEditableRows(ctx, tx, actor.OrgID, memberID, today)
		if err != nil || reflect.DeepEqual(previousRows, currentRows) {
			return err
		}
		return notifyChange(ctx, tx, env, actor, []uuid.UUID{memberID}, now)
	})
	return convertToAPI(rows), err
}

func copySchedule(ctx context.Context, env *app.Environment, actor identity.Actor, sourceID uuid.UUID, memberIDs []uuid.UUID) error {
	now := env.Now()
	return pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		members, err := member.LockAll(ctx, tx, actor.OrgID, append(slices.Clone(memberIDs), sourceID))
		if err != nil {
			return err
		}
		var targetIDs []uuid.UUID
		for _, target := range members {
			if target.ID != sourceID {
				targetIDs = append(targetIDs, target.ID)
			}
		}
		today, err := getToday(ctx, tx, actor.OrgID, now)
		if err != nil {
			return err
		}
		rows, err := listEditableRows(ctx, tx, actor.OrgID, sourceID, today)
		if err != nil {
			return err
		}
		weekdayRows := slices.DeleteFunc(rows, func(r row) bool { return r.Date != nil })
		if err := storeRows(ctx, tx, actor.OrgID, targetIDs, weekdayRows, today); err != nil {
			return err
		}
		return notifyChange(ctx, tx, env, actor, targetIDs, now)
	})
}

func getToday(ctx context.Context, tx db.DBTX, orgID uuid.UUID, now time.Time) (calendar.Date, error) {
	org, err := organization.Get(ctx, tx, orgID)
	if err != nil {
		return calendar.Date{}, err
	}
	return org.GetDate(now), nil
}

// getFirstEditableDate returns yesterday, whose overnight shift may still be running.
// Earlier dated rows are history: payroll reads them to value time off.
func getFirstEditableDate(today calendar.Date) calendar.Date { return today.AddDays(-1) }

// listEditableRows returns the current weekday rows, and the dated rows from the first editable date.
func listEditableRows(ctx context.Context, tx db.DBTX, orgID, memberID uuid.UUID, today calendar.Date) ([]row, error) {
	days, err := db.New(tx).ListMemberScheduleDays(ctx, db.ListMemberScheduleDaysParams{
		OrgID: orgID, MemberID: memberID, StartDate: getFirstEditableDate(today), EndDate: lastSupportedDate,
	})
	rows := make([]row, 0, len(days))
	for _, day := range days {
		if day.ValidThrough == nil {
			rows = append(rows, convertStoredDay(day))
		}
	}
	return rows, err
}

func replaceRows(ctx context.Context, tx pgx.Tx, orgID, memberID uuid.UUID, rows []row, today calendar.Date) error {
	params := db.DeleteReplacedDatedScheduleDaysParams{MemberID: memberID, StartDate: getFirstEditableDate(today)}
	for _, r := range rows {
		if r.Date != nil {
			params.Dates = append(params.Dates, *r.Date)
		}
	}
	if err := db.New(tx).DeleteReplacedDatedScheduleDays(ctx, params); err != nil {
		return fmt.Errorf("delete dated rows of member %s: %w", memberID, err)
	}
	return storeRows(ctx, tx, orgID, []uuid.UUID{memberID}, rows, today)
}

// storeRows inserts rows for each member. Their weekday rows replace the current ones from today on, so past dates keep their shifts.
// It also assigns the members to the rows' sites, since a phone monitors only assigned sites.
func storeRows(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, memberIDs []uuid.UUID, rows []row, today calendar.Date) error {
	var siteIDs []uuid.UUID
	for _, r := range rows {
		if r.SiteID != nil && !slices.Contains(siteIDs, *r.SiteID) {
			siteIDs = append(siteIDs, *r.SiteID)
		}
	}
	if err := member.AssignSites(ctx, tx, orgID, memberIDs, siteIDs); err != nil {
		return err
	}
	encodedRows, err := json.Marshal(rows)
	if err != nil {
		return fmt.Errorf("encode schedule rows: %w", err)
	}
	queries := db.New(tx)
	if err := queries.EndWeeklyScheduleDays(ctx, db.EndWeeklyScheduleDaysParams{MemberIds: memberIDs, Today: today}); err != nil {
		return fmt.Errorf("end weekday rows: %w", err)
	}
	return queries.InsertScheduleDays(ctx, db.InsertScheduleDaysParams{OrgID: orgID, MemberIds: memberIDs, Days: encodedRows, Today: today})
}

func notifyChange(ctx context.Context, tx pgx.Tx, env *app.Environment, actor identity.Actor, memberIDs []uuid.UUID, now time.Time) error {
	live.RecordManagerChange(ctx, actor.OrgID, api.ResourceSchedule, api.ResourceMembers, api.ResourceOnsite, api.ResourcePayroll)
	for _, memberID := range memberIDs {
		live.RecordPrivateChange(ctx, actor.OrgID, memberID, api.ResourceSchedule, api.ResourceShiftState)
	}
	manager, err := member.Get(ctx, tx, actor.OrgID, actor.MemberID)
	if err != nil {
		return err
	}
	recipientIDs := slices.DeleteFunc(slices.Clone(memberIDs), func(id uuid.UUID) bool { return id == actor.MemberID })
	subject := api.NotificationSubject{ActorName: &manager.DisplayName}
	return notification.NotifyMembers(ctx, tx, env, actor.OrgID, recipientIDs, api.NotificationKindScheduleChanged, subject, now)
}
