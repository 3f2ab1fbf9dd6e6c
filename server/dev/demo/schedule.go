package demo

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/organization"
	"arrivo/internal/schedule"
)

const (
	minutesPerDay = 24 * 60
	// shiftStartInterval keeps the start of a shift that covers the present moment at a believable time.
	shiftStartInterval = 15 * time.Minute
)

func (c *company) createSchedule(ctx context.Context, tx pgx.Tx, e *employee) error {
	for _, weekday := range e.weekdays {
		_, err := tx.Exec(ctx, `INSERT INTO schedule_days (id, org_id, member_id, weekday, start_minute, end_minute, site_id)
			VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, $6)`,
			c.org.ID, e.actor.MemberID, int(weekday), int(e.startTime.Minutes()), int((e.startTime + e.shiftLength).Minutes()), e.site.ID)
		if err != nil {
			return err
		}
	}
	if e.currentShiftAge == nil {
		return nil
	}
	return scheduleDatedShift(ctx, tx, c.org, []uuid.UUID{e.actor.MemberID}, c.now.Add(-*e.currentShiftAge), e.shiftLength)
}

// scheduleDatedShift replaces the members' shifts on the date of start with one at the site of their weekly schedule.
// A shift that crosses midnight makes the next date a day off, so that no two shifts overlap.
func scheduleDatedShift(
	ctx context.Context, tx db.DBTX, org organization.Organization, memberIDs []uuid.UUID, start time.Time, length time.Duration,
) error {
	localStart := start.Truncate(shiftStartInterval).In(org.Location)
	startMinute := localStart.Hour()*60 + localStart.Minute()
	endMinute := startMinute + int(length.Minutes())
	date := org.GetDate(localStart)
	lastDate := date.AddDays(endMinute / minutesPerDay)
	_, err := tx.Exec(ctx, `
		WITH replaced AS (
			DELETE FROM schedule_days WHERE member_id = ANY(@memberIDs) AND date BETWEEN @date AND @lastDate
		), weekly AS (
			SELECT DISTINCT ON (member_id) org_id, member_id, site_id FROM schedule_days
			WHERE member_id = ANY(@memberIDs) AND date IS NULL AND valid_through IS NULL
		)
		INSERT INTO schedule_days (id, org_id, member_id, date, start_minute, end_minute, site_id)
		SELECT gen_random_uuid(), org_id, member_id, @date, @startMinute::integer, @endMinute::integer, site_id FROM weekly
		UNION ALL
		SELECT gen_random_uuid(), org_id, member_id, @lastDate, NULL, NULL, NULL FROM weekly WHERE @lastDate > @date`,
		pgx.NamedArgs{"memberIDs": memberIDs, "date": date, "lastDate": lastDate, "startMinute": startMinute, "endMinute": endMinute % minutesPerDay})
	return err
}

// KeepLoginsDue schedules a shift from now for each member who was seeded as due at work and has no running shift.
// A demo organization that was seeded on an earlier run is then ready for an automatic clock-in again.
func KeepLoginsDue(ctx context.Context, env *app.Environment, emailDomain string) error {
	for _, person := range demoProfiles {
		if person.currentShiftAge != nil && *person.currentShiftAge == 0 {
			if err := keepMemberDue(ctx, env, formatEmail(person.firstName, emailDomain), person.shiftLength); err != nil {
				return err
			}
		}
	}
	return nil
}

func keepMemberDue(ctx context.Context, env *app.Environment, email string, shiftLength time.Duration) error {
	var orgID, memberID uuid.UUID
	err := env.Pool.QueryRow(ctx, `SELECT org_id, id FROM members WHERE email = $1 ORDER BY created_at LIMIT 1`, email).Scan(&orgID, &memberID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil // The account was deleted while someone tried the app.
	}
	if err != nil {
		return err
	}
	org, err := organization.Get(ctx, env.Pool, orgID)
	if err != nil {
		return err
	}
	now := env.Now()
	today := org.GetDate(now)
	shifts, err := schedule.ListMemberShifts(ctx, env.Pool, org, memberID, calendar.Range{Start: today.AddDays(-1), End: today})
	if err != nil || slices.ContainsFunc(shifts, func(shift schedule.Shift) bool { return isRunning(shift, now) }) {
		return err
	}
	return scheduleDatedShift(ctx, env.Pool, org, []uuid.UUID{memberID}, now, shiftLength)
}

func isRunning(shift schedule.Shift, now time.Time) bool {
	return !now.Before(shift.Start) && now.Before(shift.End)
}
