package schedule

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/member"
	"arrivo/internal/organization"
	"arrivo/internal/problem"
)

const maxListedDayCount = 92

func listShifts(ctx context.Context, env *app.Environment, actor identity.Actor, params api.ListShiftsParams) ([]api.Shift, error) {
	dates := calendar.Range{Start: params.From, End: params.To}
	if dayCount := dates.CountDays(); dayCount < 1 || dayCount > maxListedDayCount {
		return nil, problem.NewInvalid("to", "invalid_range", "from and to must span 1 to %d dates, got %d", maxListedDayCount, dayCount)
	}
	memberID, err := actor.ResolveMemberID(params.MemberID)
	if err != nil {
		return nil, err
	}
	if _, err := member.Get(ctx, env.Pool, actor.OrgID, memberID); err != nil {
		return nil, err
	}
	org, err := organization.Get(ctx, env.Pool, actor.OrgID)
	if err != nil {
		return nil, err
	}
	shifts, err := ListMemberShifts(ctx, env.Pool, org, memberID, dates)
	if err != nil {
		return nil, err
	}
	return convertShifts(ctx, env.Pool, shifts)
}

func convertShifts(ctx context.Context, tx db.DBTX, shifts []Shift) ([]api.Shift, error) {
	var siteIDs []uuid.UUID
	for _, shift := range shifts {
		if shift.SiteID != nil {
			siteIDs = append(siteIDs, *shift.SiteID)
		}
	}
	sites, err := db.New(tx).ListScheduledSiteNames(ctx, siteIDs)
	if err != nil {
		return nil, fmt.Errorf("read site names: %w", err)
	}
	siteNames := map[uuid.UUID]*string{}
	for _, site := range sites {
		siteNames[site.ID] = &site.Name
	}

	items := make([]api.Shift, len(shifts))
	for index, shift := range shifts {
		items[index] = api.Shift{WorkDate: shift.WorkDate, Start: shift.Start, End: shift.End, SiteID: shift.SiteID, IsTimeOff: shift.TimeOffType != ""}
		if shift.SiteID != nil {
			items[index].SiteName = siteNames[*shift.SiteID]
		}
	}
	return items, nil
}
