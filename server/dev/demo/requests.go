package demo

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/approval"
	"arrivo/internal/calendar"
	"arrivo/internal/correction"
	"arrivo/internal/invitation"
	"arrivo/internal/siterequest"
	"arrivo/internal/timeentry"
	"arrivo/internal/timeoff"
)

// The times of day at which members submit requests, and at which the admin decides on the next day.
const (
	submissionTime = 18*time.Hour + 20*time.Minute
	decisionTime   = 9*time.Hour + 40*time.Minute
)

// timeOffPlan is a time-off request. Its days are offsets from this week's Monday. Without a decision it stays pending.
type timeOffPlan struct {
	firstName                       string
	submissionDay, startDay, endDay int
	timeOffType                     api.TimeOffType
	note                            string
	decision                        api.DecisionInput
}

var (
	plainApproval = api.DecisionInput{Decision: api.DecisionApprove}

	timeOffPlans = []timeOffPlan{
		{"Maya", -33, -18, -17, api.TimeOffTypeVacation, "Long weekend with my sister.", plainApproval},
		{"Tom", -27, -27, -26, api.TimeOffTypeSick, "", plainApproval},
		{"Grace", -20, 0, 6, api.TimeOffTypeVacation, "Family visit.", plainApproval},
		{"Priya", -10, 16, 19, api.TimeOffTypeVacation, "", plainApproval},
		{"Sam", -7, 4, 4, api.TimeOffTypeUnpaid, "Concert out of town.", api.DecisionInput{
			Decision: api.DecisionReject, Note: new("The yard is short that Friday. Could you swap with Tom?"),
		}},
		{"Amara", -3, 14, 18, api.TimeOffTypeVacation, "Flying home for my brother's wedding.", api.DecisionInput{}},
	}
)

func (c *company) hasApprovedTimeOff(day memberDay) bool {
	return slices.ContainsFunc(timeOffPlans, func(plan timeOffPlan) bool {
		return plan.firstName == day.firstName && plan.decision.Decision == api.DecisionApprove &&
			plan.startDay <= day.dayOffset && day.dayOffset <= plan.endDay
	})
}

func (c *company) planRequests() {
	for _, plan := range timeOffPlans {
		c.planTimeOff(plan)
	}
	approvedID := c.planCorrection(correctedDay, "My battery was flat when I arrived, so I clocked in late.")
	c.planDecision(approvedID, correctedDay.dayOffset+1, api.DecisionInput{Decision: api.DecisionApprove, Note: new("Thanks, I saw you at the gate.")})
	c.planCorrection(pendingEarlyEndDay, "Drove the last delivery to the customer after leaving.")
	c.planCorrection(missingShiftDay, "Left my phone at home.")

	c.addStep(c.getTime(-3, submissionTime), c.employees["Luis"].actor, func(ctx context.Context) error {
		input := api.SiteRequestInput{ID: uuid.New(), Name: "Canal Street Lockup", AddressText: "410 Canal Street", Lat: 40.7226, Lng: -74.0063, RadiusM: 100}
		_, err := siterequest.Handler{Env: c.env}.CreateSiteRequest(ctx, api.CreateSiteRequestRequestObject{Body: &input})
		return err
	})
	c.addStep(c.now, c.getAdmin().actor, c.inviteNewMember)
}

func (c *company) planTimeOff(plan timeOffPlan) {
	input := api.TimeOffInput{
		ID: uuid.New(), StartDate: c.monday.AddDays(plan.startDay), EndDate: c.monday.AddDays(plan.endDay), Type: plan.timeOffType, Note: &plan.note,
	}
	c.addStep(c.getTime(plan.submissionDay, submissionTime), c.employees[plan.firstName].actor, func(ctx context.Context) error {
		_, err := timeoff.Handler{Env: c.env}.CreateTimeOff(ctx, api.CreateTimeOffRequestObject{Body: &input})
		return err
	})
	if plan.decision.Decision != "" {
		c.planDecision(input.ID, plan.submissionDay+1, plan.decision)
	}
}

// planCorrection asks for the scheduled time in place of the one that the day's fault lost, and returns the request's id.
func (c *company) planCorrection(day memberDay, reason string) uuid.UUID {
	e := c.employees[day.firstName]
	input := api.CorrectionInput{
		ID:                uuid.New(),
		SiteID:            &e.site.ID,
		ProposedStart:     c.getTime(day.dayOffset, e.startTime),
		ProposedEnd:       c.getTime(day.dayOffset, e.startTime+e.shiftLength),
		ProposedBreaksMin: int(breakLength.Minutes()),
		Reason:            reason,
	}
	c.addStep(c.getTime(day.dayOffset, submissionTime), e.actor, func(ctx context.Context) error {
		if shiftFaults[day] != faultNoPunches {
			if err := c.copyRecordedTimes(ctx, day, &input); err != nil {
				return err
			}
		}
		_, err := correction.Handler{Env: c.env}.CreateCorrection(ctx, api.CreateCorrectionRequestObject{Body: &input})
		return err
	})
	return input.ID
}

// copyRecordedTimes points input at the day's entry, and keeps the times that the day's fault did not affect.
func (c *company) copyRecordedTimes(ctx context.Context, day memberDay, input *api.CorrectionInput) error {
	actor, date := c.employees[day.firstName].actor, c.monday.AddDays(day.dayOffset)
	entries, err := timeentry.ListByWorkDates(ctx, c.env.Pool, actor, actor.MemberID, calendar.Range{Start: date, End: date}, c.env.Now())
	if err != nil {
		return err
	}
	if len(entries) != 1 {
		return fmt.Errorf("expected 1 entry on %s, got %d", date, len(entries))
	}
	entry := entries[0]
	input.TimeEntryID, input.ProposedBreaksMin = &entry.ID, entry.UnpaidBreakMinutes
	input.ProposedBreaks = &[]api.BreakInput{{Start: entry.Breaks[0].Start, End: *entry.Breaks[0].End}}
	if shiftFaults[day] == faultLateClockIn {
		input.ProposedEnd = *entry.End
	} else {
		input.ProposedStart = entry.Start
	}
	return nil
}

func (c *company) planDecision(requestID uuid.UUID, dayOffset int, decision api.DecisionInput) {
	c.addStep(c.getTime(dayOffset, decisionTime), c.getAdmin().actor, func(ctx context.Context) error {
		_, err := approval.Handler{Env: c.env}.DecideRequest(ctx, api.DecideRequestRequestObject{ID: requestID, Body: &decision})
		return err
	})
}

func (c *company) inviteNewMember(ctx context.Context) error {
	return pgx.BeginFunc(ctx, c.env.Pool, func(tx pgx.Tx) error {
		_, err := invitation.Invite(ctx, tx, c.env, invitation.Input{
			OrgID:       c.org.ID,
			Inviter:     &c.getAdmin().actor,
			Email:       formatEmail("Noah", c.emailDomain),
			Role:        api.RoleStaff,
			DisplayName: "Noah Haddad",
			SiteIDs:     []uuid.UUID{c.sitesByName[depotName].ID},
		}, c.env.Now())
		return err
	})
}

func (c *company) getAdmin() *employee { return c.employees["Dana"] }
