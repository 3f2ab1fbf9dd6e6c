package organization

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/identity"
)

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// UpdateOrganization implements PATCH /organization.
func (h Handler) UpdateOrganization(ctx context.Context, request api.UpdateOrganizationRequestObject) (api.UpdateOrganizationResponseObject, error) {
	org, err := updateSettings(ctx, h.Env, identity.GetActor(ctx).OrgID, *request.Body)
	return api.UpdateOrganization200JSONResponse(org), err
}

// PreviewPayPeriods implements GET /organization/pay-period-preview.
func (h Handler) PreviewPayPeriods(ctx context.Context, request api.PreviewPayPeriodsRequestObject) (api.PreviewPayPeriodsResponseObject, error) {
	preview, err := previewPayPeriods(ctx, h.Env, identity.GetActor(ctx).OrgID, request.Params)
	return api.PreviewPayPeriods200JSONResponse(preview), err
}

// GetChecklist implements GET /organization/checklist.
func (h Handler) GetChecklist(ctx context.Context, _ api.GetChecklistRequestObject) (api.GetChecklistResponseObject, error) {
	row, err := db.New(h.Env.Pool).GetChecklist(ctx, identity.GetActor(ctx).OrgID)
	return api.GetChecklist200JSONResponse{
		HasSite: row.HasSite, HasInvitedMember: row.HasInvitedMember, HasScheduledMember: row.HasScheduledMember, HasEntry: row.HasEntry,
	}, err
}
