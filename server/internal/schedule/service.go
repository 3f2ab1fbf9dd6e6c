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
	rows, err := listEditableRows(ctx, env.Pool, orgID, memberID, env.Now())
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
		previousRows, err := listEditableRows(ctx, tx, actor.OrgID, memberID, now)
		if err != nil {
			return err
		}
		if err := preservePastTimeOff(ctx, tx, actor.OrgID, []uuid.UUID{memberID}, now); err != nil {
			return err
		}
		if err := replaceRows(ctx, tx, actor.OrgID, memberID, rows, now); err != nil {
			return err
		}
		currentRows, err := listEditableRows(ctx, tx, actor.OrgID, memberID, now)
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
		rows, err := listEditableRows(ctx, tx, actor.OrgID, sourceID, now)
		if err != nil {
			return err
		}
		if err := preservePastTimeOff(ctx, tx, actor.OrgID, targetIDs, now); err != nil {
			return err
		}
		if err := db.New(tx).DeleteWeeklyScheduleDays(ctx, targetIDs); err != nil {
			return fmt.Errorf("delete weekday rows: %w", err)
		}
		weekdayRows := slices.DeleteFunc(rows, func(r row) bool { return r.Date != nil })
		if err := insertRows(ctx, tx, actor.OrgID, targetIDs, weekdayRows); err != nil {
			return err
		}
		return notifyChange(ctx, tx, env, actor, targetIDs, now)
	})
}

// getFirstEditableDate returns yesterday, whose overnight shift may still be running.
// Earlier dated rows are history: payroll reads them to value time off.
func getFirstEditableDate(ctx context.Context, tx db.DBTX, orgID uuid.UUID, now time.Time) (calendar.Date, error) {
	org, err := organization.Get(ctx, tx, orgID)
	if err != nil {
		return calendar.Date{}, err
	}
	return org.GetDate(now).AddDays(-1), nil
}

func listEditableRows(ctx context.Context, tx db.DBTX, orgID, memberID uuid.UUID, now time.Time) ([]row, error) {
	startDate, err := getFirstEditableDate(ctx, tx, orgID, now)
	if err != nil {
		return nil, err
	}
	days, err := db.New(tx).ListMemberScheduleDays(ctx, db.ListMemberScheduleDaysParams{
		OrgID: orgID, MemberID: memberID, StartDate: startDate, EndDate: lastSupportedDate,
	})
	rows := make([]row, len(days))
	for index, day := range days {
		rows[index] = convertStoredDay(day)
	}
	return rows, err
}

func replaceRows(ctx context.Context, tx pgx.Tx, orgID, memberID uuid.UUID, rows []row, now time.Time) error {
	startDate, err := getFirstEditableDate(ctx, tx, orgID, now)
	if err != nil {
		return err
	}
	params := db.DeleteReplacedScheduleDaysParams{MemberID: memberID, StartDate: startDate}
	for _, r := range rows {
		if r.Date != nil {
			params.Dates = append(params.Dates, *r.Date)
		}
	}
	if err := db.New(tx).DeleteReplacedScheduleDays(ctx, params); err != nil {
		return fmt.Errorf("delete schedule of member %s: %w", memberID, err)
	}
	return insertRows(ctx, tx, orgID, []uuid.UUID{memberID}, rows)
}

// insertRows also assigns the members to the rows' sites, since a phone monitors only assigned sites.
func insertRows(ctx context.Context, tx pgx.Tx, orgID uuid.UUID, memberIDs []uuid.UUID, rows []row) error {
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
	return db.New(tx).InsertScheduleDays(ctx, db.InsertScheduleDaysParams{OrgID: orgID, MemberIds: memberIDs, Days: encodedRows})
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
