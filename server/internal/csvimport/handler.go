// Package csvimport brings members and sites in from CSV files.
package csvimport

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/identity"
)

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// ImportMembers implements POST /imports/members.
func (h Handler) ImportMembers(ctx context.Context, request api.ImportMembersRequestObject) (api.ImportMembersResponseObject, error) {
	importer := &memberImporter{env: h.Env, actor: identity.GetActor(ctx)}
	result, err := runImport(ctx, h.Env, importer, request.Body, request.Params.DryRun != nil && *request.Params.DryRun)
	return api.ImportMembers200JSONResponse(result), err
}

// ImportSites implements POST /imports/sites.
func (h Handler) ImportSites(ctx context.Context, request api.ImportSitesRequestObject) (api.ImportSitesResponseObject, error) {
	importer := &siteImporter{orgID: identity.GetActor(ctx).OrgID}
	result, err := runImport(ctx, h.Env, importer, request.Body, request.Params.DryRun != nil && *request.Params.DryRun)
	return api.ImportSites200JSONResponse(result), err
}
