package payroll

import (
	"context"
	"mime"
	"net/http"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/calendar"
)

func (l ledger) checkExport(ctx context.Context, format api.PayrollExportFormat) (api.PayrollExportCheck, error) {
	if _, isVendorFormat := vendorLayouts[format]; !isVendorFormat {
		return newCompleteCheck(l.formatFileName(string(format))), nil
	}
	file, _, err := l.getVendorFile(ctx, format)
	return file.check, err
}

// exportResponse runs the export when the response is written, so that rows go to the client as they are read.
type exportResponse struct {
	ctx         context.Context
	env         *app.Environment
	orgID       uuid.UUID
	periodStart calendar.Date
	format      api.PayrollExportFormat
}

// VisitExportPayrollResponse implements api.ExportPayrollResponseObject.
func (r exportResponse) VisitExportPayrollResponse(w http.ResponseWriter) error {
	output := &attachmentWriter{response: w}
	err := r.writeFile(output)
	if err != nil && output.isStarted {
		// The status has been sent. Only a broken connection keeps the client from taking a partial file as complete.
		r.env.Logger.WarnContext(r.ctx, "payroll export aborted", "format", r.format, "error", err)
		panic(http.ErrAbortHandler)
	}
	return err
}

func (r exportResponse) writeFile(output *attachmentWriter) error {
	if _, isVendorFormat := vendorLayouts[r.format]; isVendorFormat {
		file, err := runWithLedger(r.ctx, r.env, r.orgID, r.periodStart, func(l ledger) (vendorFile, error) {
			return l.exportVendorFile(r.ctx, r.format)
		})
		if err != nil {
			return err
		}
		output.fileName = file.check.FileName
		_, err = output.Write(file.content)
		return err
	}
	_, err := runWithLedger(r.ctx, r.env, r.orgID, r.periodStart, func(l ledger) (struct{}, error) {
		output.fileName = l.formatFileName(string(r.format))
		if r.format == api.PayrollExportFormatSummary {
			return struct{}{}, l.writeSummary(r.ctx, output)
		}
		return struct{}{}, l.writeEntries(r.ctx, output)
	})
	return err
}

// attachmentWriter sends the headers with the first bytes, so that an earlier error can still be a problem response.
type attachmentWriter struct {
	response  http.ResponseWriter
	fileName  string
	isStarted bool
}

func (a *attachmentWriter) Write(content []byte) (int, error) {
	if !a.isStarted {
		a.isStarted = true
		a.response.Header().Set("Content-Type", "text/csv; charset=utf-8")
		a.response.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": a.fileName}))
	}
	return a.response.Write(content)
}
