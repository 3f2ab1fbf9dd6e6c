package timeentry

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/calendar"
	"arrivo/internal/identity"
	"arrivo/internal/member"
	"arrivo/internal/problem"
)

const maxListDayCount = 366

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// ListEntries implements GET /entries.
func (h Handler) ListEntries(ctx context.Context, request api.ListEntriesRequestObject) (api.ListEntriesResponseObject, error) {
	actor := identity.GetActor(ctx)
	memberID, err := actor.ResolveMemberID(request.Params.MemberID)
	if err != nil {
		return nil, err
	}
	dates := calendar.Range{Start: request.Params.From, End: request.Params.To}
	if dates.End.Before(dates.Start) {
		return nil, problem.NewInvalid("to", "invalid_range", "to must not be before from (%s), got %s", dates.Start, dates.End)
	}
	if dates.CountDays() > maxListDayCount {
		return nil, problem.NewInvalid("to", "range_too_long", "from and to must span at most %d days, got %d", maxListDayCount, dates.CountDays())
	}
	if memberID != actor.MemberID {
		if _, err := member.Get(ctx, h.Env.Pool, actor.OrgID, memberID); err != nil {
			return nil, err
		}
	}
	entries, err := ListByWorkDates(ctx, h.Env.Pool, actor, memberID, dates, h.Env.Now())
	return api.ListEntries200JSONResponse{Items: entries}, err
}
