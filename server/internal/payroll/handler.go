package payroll

import (
	"context"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/identity"
)

// Handler implements the package's API operations.
type Handler struct{ Env *app.Environment }

// GetDuePayrollPeriod implements GET /payroll.
func (h Handler) GetDuePayrollPeriod(ctx context.Context, _ api.GetDuePayrollPeriodRequestObject) (api.GetDuePayrollPeriodResponseObject, error) {
	dates, err := findDuePeriod(ctx, h.Env, identity.GetActor(ctx).OrgID)
	return api.GetDuePayrollPeriod200JSONResponse{StartDate: dates.Start, EndDate: dates.End}, err
}

// GetPayrollReport implements GET /payroll/{periodStart}.
func (h Handler) GetPayrollReport(ctx context.Context, request api.GetPayrollReportRequestObject) (api.GetPayrollReportResponseObject, error) {
	report, err := runWithLedger(ctx, h.Env, identity.GetActor(ctx).OrgID, request.PeriodStart, func(l ledger) (api.PayrollReport, error) {
		return l.getReport(ctx)
	})
	return api.GetPayrollReport200JSONResponse(report), err
}

// ClosePayrollPeriod implements POST /payroll/{periodStart}/close.
func (h Handler) ClosePayrollPeriod(ctx context.Context, request api.ClosePayrollPeriodRequestObject) (api.ClosePayrollPeriodResponseObject, error) {
	actor := identity.GetActor(ctx)
	report, err := runWithLedger(ctx, h.Env, actor.OrgID, request.PeriodStart, func(l ledger) (api.PayrollReport, error) {
		return l.closePeriod(ctx, actor.MemberID)
	})
	return api.ClosePayrollPeriod200JSONResponse(report), err
}

// SendPayrollReminder implements POST /payroll/{periodStart}/reminders.
func (h Handler) SendPayrollReminder(ctx context.Context, request api.SendPayrollReminderRequestObject) (api.SendPayrollReminderResponseObject, error) {
	memberCount, err := runWithLedger(ctx, h.Env, identity.GetActor(ctx).OrgID, request.PeriodStart, func(l ledger) (int, error) {
		return l.sendReminder(ctx, h.Env)
	})
	return api.SendPayrollReminder200JSONResponse{MemberCount: memberCount}, err
}

// CheckPayrollExport implements GET /payroll/{periodStart}/export-check.
func (h Handler) CheckPayrollExport(ctx context.Context, request api.CheckPayrollExportRequestObject) (api.CheckPayrollExportResponseObject, error) {
	check, err := runWithLedger(ctx, h.Env, identity.GetActor(ctx).OrgID, request.PeriodStart, func(l ledger) (api.PayrollExportCheck, error) {
		return l.checkExport(ctx, request.Params.Format)
	})
	return api.CheckPayrollExport200JSONResponse(check), err
}

// ExportPayroll implements GET /payroll/{periodStart}/export.
func (h Handler) ExportPayroll(ctx context.Context, request api.ExportPayrollRequestObject) (api.ExportPayrollResponseObject, error) {
	return exportResponse{
		ctx: ctx, env: h.Env, orgID: identity.GetActor(ctx).OrgID, periodStart: request.PeriodStart, format: request.Params.Format,
	}, nil
}
