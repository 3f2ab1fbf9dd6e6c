package timeentry

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/identity"
)

// GetEntry implements GET /entries/{id}.
func (h Handler) GetEntry(ctx context.Context, request api.GetEntryRequestObject) (api.GetEntryResponseObject, error) {
	detail, err := getEntryDetail(ctx, h.Env, identity.GetActor(ctx), request.ID)
	return api.GetEntry200JSONResponse(detail), err
}

// CreateEntry implements POST /entries.
func (h Handler) CreateEntry(ctx context.Context, request api.CreateEntryRequestObject) (api.CreateEntryResponseObject, error) {
	body := request.Body
	entry, err := addEntry(ctx, h.Env, identity.GetActor(ctx), body.MemberID, managerEdit{
		entryID: body.ID,
		reason:  body.Reason,
		times: &ProposalInput{
			SiteID: body.SiteID, Start: body.Start, End: body.End, Breaks: body.Breaks,
			Fields: FieldNames{Start: "start", End: "end", Breaks: "breaks", UnpaidBreakMinutes: "breaks"},
		},
	})
	return api.CreateEntry201JSONResponse(entry), err
}

// UpdateEntry implements PUT /entries/{id}.
func (h Handler) UpdateEntry(ctx context.Context, request api.UpdateEntryRequestObject) (api.UpdateEntryResponseObject, error) {
	body := request.Body
	entry, err := editEntry(ctx, h.Env, identity.GetActor(ctx), body.Version, managerEdit{
		entryID: request.ID,
		reason:  body.Reason,
		times: &ProposalInput{
			SiteID: body.SiteID, Start: body.Start, End: body.End, Breaks: &body.Breaks, UnpaidBreakMinutes: body.UnpaidBreakMinutes,
			Fields: FieldNames{Start: "start", End: "end", Breaks: "breaks", UnpaidBreakMinutes: "unpaidBreakMinutes"},
		},
	})
	return api.UpdateEntry200JSONResponse(entry), err
}

// VoidEntry implements POST /entries/{id}/void.
func (h Handler) VoidEntry(ctx context.Context, request api.VoidEntryRequestObject) (api.VoidEntryResponseObject, error) {
	entry, err := editEntry(ctx, h.Env, identity.GetActor(ctx), request.Body.Version, managerEdit{entryID: request.ID, reason: request.Body.Reason})
	return api.VoidEntry200JSONResponse(entry), err
}

// AcknowledgeEntry implements POST /entries/{id}/acknowledgement.
func (h Handler) AcknowledgeEntry(ctx context.Context, request api.AcknowledgeEntryRequestObject) (api.AcknowledgeEntryResponseObject, error) {
	entry, err := acknowledgeEntry(ctx, h.Env, identity.GetActor(ctx), request.ID)
	return api.AcknowledgeEntry200JSONResponse(entry), err
}
