package member

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/organization"
	"arrivo/internal/problem"
	"arrivo/internal/textinput"
)

const (
	pageSize            = 50
	overviewPeriodCount = 3
)

var statusesByFilter = map[api.MemberFilter][]string{
	api.MemberFilterCurrent:    {"invited", "active"},
	api.MemberFilterNeedsSetup: {"invited", "active"},
	api.MemberFilterInvited:    {"invited"},
	api.MemberFilterRemoved:    {"removed"},
}

// listMembers returns one page. The counts read every member, so only the first page of a list without a search has them.
func listMembers(ctx context.Context, env *app.Environment, orgID uuid.UUID, params api.ListMembersParams) (api.MemberList, error) {
	org, err := organization.Get(ctx, env.Pool, orgID)
	if err != nil {
		return api.MemberList{}, err
	}
	query, err := buildListQuery(org, params, env.Now())
	if err != nil {
		return api.MemberList{}, err
	}
	queries := db.New(env.Pool)
	rows, err := queries.ListMemberSummaries(ctx, query)
	if err != nil {
		return api.MemberList{}, fmt.Errorf("list members: %w", err)
	}

	list := api.MemberList{Items: []api.MemberSummary{}}
	if len(rows) > pageSize {
		rows = rows[:pageSize]
		list.NextCursor = new(rows[pageSize-1].ID.String())
	}
	for _, row := range rows {
		list.Items = append(list.Items, convertSummary(row))
	}
	if query.AfterID != nil || query.Search != "" {
		return list, nil
	}
	counts, err := queries.CountMembersByFilter(ctx, db.CountMembersByFilterParams{OrgID: orgID, Today: query.Today})
	list.Counts = &api.MemberCounts{Current: counts.Current, Invited: counts.Invited, NeedsSetup: counts.NeedsSetup, Removed: counts.Removed}
	return list, err
}

func buildListQuery(org organization.Organization, params api.ListMembersParams, now time.Time) (db.ListMemberSummariesParams, error) {
	filter, today := api.MemberFilterCurrent, org.GetDate(now)
	if params.Filter != nil {
		filter = *params.Filter
	}
	query := db.ListMemberSummariesParams{
		OrgID:         org.ID,
		Today:         today,
		LastPeriodEnd: org.FindPeriod(today).Start.AddDays(-1),
		Statuses:      statusesByFilter[filter],
		NeedsSetup:    filter == api.MemberFilterNeedsSetup,
		SiteID:        params.SiteID,
		ExcludeSiteID: params.ExcludeSiteID,
		RowLimit:      pageSize + 1,
	}
	if search := textinput.TrimOptional(params.Search); search != nil {
		query.Search = *search
	}
	if params.Cursor != nil {
		afterID, err := uuid.Parse(*params.Cursor)
		if err != nil {
			return query, problem.NewInvalid("cursor", "invalid_cursor", "cursor must be the nextCursor of a previous page")
		}
		query.AfterID = &afterID
	}
	return query, nil
}

func convertSummary(row db.ListMemberSummariesRow) api.MemberSummary {
	return api.MemberSummary{
		ID:                     row.ID,
		DisplayName:            row.DisplayName,
		Email:                  row.Email,
		Role:                   api.Role(row.Role),
		IsAdmin:                row.IsAdmin,
		Status:                 api.MemberStatus(row.Status),
		InvitationExpiresAt:    row.InvitationExpiresAt,
		HasSite:                row.HasSite,
		HasSchedule:            row.HasSchedule,
		HasConfirmedLastPeriod: row.HasConfirmedLastPeriod,
	}
}

func getOverview(ctx context.Context, env *app.Environment, orgID, memberID uuid.UUID) (api.MemberOverview, error) {
	member, err := Get(ctx, env.Pool, orgID, memberID)
	if err != nil {
		return api.MemberOverview{}, err
	}
	org, err := organization.Get(ctx, env.Pool, orgID)
	if err != nil {
		return api.MemberOverview{}, err
	}
	now := env.Now()
	state, err := db.New(env.Pool).GetMemberSetupState(ctx, db.GetMemberSetupStateParams{ID: memberID, Today: org.GetDate(now)})
	if err != nil {
		return api.MemberOverview{}, fmt.Errorf("read setup state of member %s: %w", memberID, err)
	}
	periods, err := listRecentPeriods(ctx, env.Pool, org, member, now)
	return api.MemberOverview{
		Member:              member,
		HasSite:             state.HasSite,
		HasSchedule:         state.HasSchedule,
		InvitationExpiresAt: state.InvitationExpiresAt,
		OpenEntryStart:      state.OpenEntryStart,
		Periods:             periods,
	}, err
}

// listRecentPeriods returns the latest pay periods, newest first. It omits empty ones that ended before the member was created.
func listRecentPeriods(ctx context.Context, tx db.DBTX, org organization.Organization, member api.Member, now time.Time) ([]api.MemberPeriod, error) {
	periods := []api.MemberPeriod{}
	date := org.GetDate(now)
	for range overviewPeriodCount {
		period := org.FindPeriod(date)
		state, err := db.New(tx).GetMemberPeriodState(ctx, db.GetMemberPeriodStateParams{
			ID: member.ID, StartDate: period.Start, EndDate: period.End, Now: now,
		})
		if err != nil {
			return nil, fmt.Errorf("read period %s of member %s: %w", period.Start, member.ID, err)
		}
		if state.TotalMinutes > 0 || !period.End.Before(org.GetDate(member.CreatedAt)) {
			periods = append(periods, api.MemberPeriod{
				StartDate: period.Start, EndDate: period.End, TotalMinutes: state.TotalMinutes, ConfirmedAt: state.ConfirmedAt,
			})
		}
		date = period.Start.AddDays(-1)
	}
	return periods, nil
}
