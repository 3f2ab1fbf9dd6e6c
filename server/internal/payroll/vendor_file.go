package payroll

import (
	"bytes"
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/db"
)

// vendorFile is a payroll system's import file. content is usable only when check has no defects.
type vendorFile struct {
	check   api.PayrollExportCheck
	content []byte
}

func newCompleteCheck(fileName string) api.PayrollExportCheck {
	return api.PayrollExportCheck{FileName: fileName, Members: []api.PayrollMemberDefect{}, Settings: []api.PayrollSettingDefect{}}
}

// getVendorFile returns the stored file of a closed period, and otherwise builds one from the present ids and codes.
func (l ledger) getVendorFile(ctx context.Context, format api.PayrollExportFormat) (file vendorFile, isStored bool, err error) {
	if l.period.Closed != nil {
		stored, err := db.New(l.tx).FindVendorFile(ctx, db.FindVendorFileParams{PeriodID: l.period.Closed.ID, Format: string(format)})
		if err == nil {
			return vendorFile{check: newCompleteCheck(stored.FileName), content: stored.Content}, true, nil
		}
		if !errors.Is(err, pgx.ErrNoRows) {
			return vendorFile{}, false, fmt.Errorf("read %s file of period %s: %w", format, l.period.Start, err)
		}
	}
	file, err = l.buildVendorFile(ctx, format)
	return file, false, err
}

func (l ledger) buildVendorFile(ctx context.Context, format api.PayrollExportFormat) (vendorFile, error) {
	lines, err := l.listLines(ctx)
	if err != nil {
		return vendorFile{}, err
	}
	layout := vendorLayouts[format]
	batch := vendorBatch{
		periodEnd:    l.period.End,
		companyCode:  l.org.PayrollCompanyCode,
		earningCodes: [payTypeCount]string{l.org.RegularEarningCode, l.org.OvertimeEarningCode, l.org.DoubleTimeEarningCode},
	}
	validLines, memberDefects := layout.checkWorkers(lines)
	check := api.PayrollExportCheck{FileName: l.formatFileName(string(format)), Members: memberDefects, Settings: layout.checkSettings(batch, lines)}
	if layout.formatFileName != nil {
		check.FileName = layout.formatFileName(batch)
	}
	records := [][]string{layout.header}
	for _, line := range validLines {
		records = append(records, layout.formatRecords(batch, line)...)
	}
	var content bytes.Buffer
	err = newCSVWriter(&content).WriteAll(records)
	return vendorFile{check: check, content: content.Bytes()}, err
}

// exportVendorFile refuses a file with defects. It stores a closed period's first file, so that later exports repeat it.
func (l ledger) exportVendorFile(ctx context.Context, format api.PayrollExportFormat) (vendorFile, error) {
	file, isStored, err := l.getVendorFile(ctx, format)
	if err != nil {
		return vendorFile{}, err
	}
	if err := getCheckError(format, file.check); err != nil {
		return vendorFile{}, err
	}
	if l.period.Closed == nil || isStored {
		return file, nil
	}
	err = db.New(l.tx).InsertVendorFile(ctx, db.InsertVendorFileParams{
		PeriodID: l.period.Closed.ID, Format: string(format), FileName: file.check.FileName, Content: file.content,
	})
	if err != nil {
		return vendorFile{}, fmt.Errorf("store %s file of period %s: %w", format, l.period.Start, err)
	}
	return file, nil
}
