package timesheet

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/member"
	"arrivo/internal/organization"
	"arrivo/internal/overtime"
	"arrivo/internal/schedule"
)

// timesheet reads one member's hours as they stand at now.
type timesheet struct {
	tx       pgx.Tx
	org      organization.Organization
	memberID uuid.UUID
	now      time.Time
}

func getHours(ctx context.Context, env *app.Environment, actor identity.Actor, params api.GetHoursParams) (api.Hours, error) {
	memberID, err := actor.ResolveMemberID(params.MemberID)
	if err != nil {
		return api.Hours{}, err
	}
	now := env.Now()
	var hours api.Hours
	err = pgx.BeginTxFunc(ctx, env.Pool, SnapshotOptions, func(tx pgx.Tx) error {
		if _, err := member.Get(ctx, tx, actor.OrgID, memberID); err != nil {
			return err
		}
		org, err := organization.Get(ctx, tx, actor.OrgID)
		if err != nil {
			return err
		}
		sheet := timesheet{tx: tx, org: org, memberID: memberID, now: now}
		if params.Range == api.HoursRangeWeek {
			hours, err = sheet.sumRange(ctx, org.FindWeek(params.Date))
		} else {
			hours, err = sheet.sumPeriod(ctx, org.FindPeriod(params.Date))
		}
		return err
	})
	return hours, err
}

// sumPeriod is sumRange with the state of the period's confirmation.
func (t timesheet) sumPeriod(ctx context.Context, dates calendar.Range) (api.Hours, error) {
	hours, err := t.sumRange(ctx, dates)
	if err != nil {
		return api.Hours{}, err
	}
	confirmation, err := db.New(t.tx).FindPeriodConfirmation(ctx, db.FindPeriodConfirmationParams{
		MemberID: t.memberID, PeriodStart: dates.Start, PeriodEnd: dates.End,
	})
	if err == nil {
		hours.Confirmation = new(ConfirmationToAPI(confirmation))
	} else if !errors.Is(err, pgx.ErrNoRows) {
		return api.Hours{}, fmt.Errorf("read confirmation of period %s: %w", dates.Start, err)
	}
	block, err := t.findConfirmBlock(ctx, dates)
	if block != nil {
		hours.ConfirmBlockReason, hours.ConfirmBlockDate = &block.reason, block.workDate
	}
	return hours, err
}

func (t timesheet) sumRange(ctx context.Context, dates calendar.Range) (api.Hours, error) {
	splitsByDate, isClosed, err := t.classifyDates(ctx, dates)
	if err != nil {
		return api.Hours{}, err
	}
	hours := api.Hours{StartDate: dates.Start, EndDate: dates.End, IsClosed: &isClosed}
	var total overtime.Split
	for date := range dates.Dates() {
		split := splitsByDate[date]
		total = total.Add(split)
		hours.Days = append(hours.Days, api.HoursDay{
			Date:              date,
			WorkedMinutes:     split.SumMinutes(),
			RegularMinutes:    split.RegularMinutes,
			OvertimeMinutes:   split.OvertimeMinutes,
			DoubleTimeMinutes: split.DoubleTimeMinutes,
		})
	}
	hours.TotalMinutes = total.SumMinutes()
	hours.RegularMinutes, hours.OvertimeMinutes, hours.DoubleTimeMinutes = total.RegularMinutes, total.OvertimeMinutes, total.DoubleTimeMinutes

	shifts, err := schedule.ListMemberShifts(ctx, t.tx, t.org, t.memberID, dates)
	if err != nil {
		return api.Hours{}, err
	}
	addShifts(&hours, shifts)
	return hours, nil
}

// classifyDates classifies each date with the settings of its own period, so that a week that straddles two periods
// agrees with both. isClosed is true when all of those periods are closed.
func (t timesheet) classifyDates(
	ctx context.Context, dates calendar.Range,
) (splitsByDate map[calendar.Date]overtime.Split, isClosed bool, err error) {
	splitsByDate, isClosed = map[calendar.Date]overtime.Split{}, true
	for date := dates.Start; !date.After(dates.End); {
		period, err := LoadPeriod(ctx, t.tx, t.org, t.org.FindPeriod(date))
		if err != nil {
			return nil, false, err
		}
		entries, err := period.ClassifyMembers(ctx, t.tx, []uuid.UUID{t.memberID}, t.now)
		if err != nil {
			return nil, false, err
		}
		for _, entry := range entries[t.memberID] {
			splitsByDate[entry.WorkDate] = splitsByDate[entry.WorkDate].Add(entry.Split)
		}
		isClosed = isClosed && period.Closed != nil
		date = period.End.AddDays(1)
	}
	return splitsByDate, isClosed, nil
}

// addShifts sets the scheduled minutes and time off of the days in hours. Every shift's work date must be among them.
func addShifts(hours *api.Hours, shifts []schedule.Shift) {
	for shift, minutes := range schedule.IterateShiftMinutes(shifts) {
		day := &hours.Days[shift.WorkDate.Sub(hours.StartDate)]
		if shift.TimeOffType != "" {
			day.TimeOffType = new(api.TimeOffType(shift.TimeOffType))
			continue
		}
		day.ScheduledMinutes += minutes
		hours.ScheduledMinutes += minutes
	}
}
