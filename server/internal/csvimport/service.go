package csvimport

import (
	"context"
	"errors"
	"fmt"
	"mime/multipart"
	"net/http"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/csvtable"
	"arrivo/internal/identity"
	"arrivo/internal/member"
	"arrivo/internal/problem"
)

type (
	tableColumn = csvtable.Column[api.ImportColumn]
	tableRow    = csvtable.Row[api.ImportColumn]
)

// importer is the part of an import that depends on the kind of record. Its methods are called in this order.
type importer interface {
	listColumns() []tableColumn
	// loadRecords reads the stored records that rows are compared with.
	loadRecords(ctx context.Context, tx pgx.Tx, rows []tableRow, isDryRun bool) error
	// planRow fills in result's name, action and changed columns, and keeps the row's write for applyPlan.
	planRow(row tableRow, result *api.ImportRow) *cellError
	applyPlan(ctx context.Context, tx pgx.Tx, now time.Time) error
}

// runImport plans every row, and applies the plan unless isDryRun is set or a row has an error.
func runImport(ctx context.Context, env *app.Environment, importer importer, upload *multipart.Reader, isDryRun bool) (api.ImportResult, error) {
	table, err := readUpload(upload, importer.listColumns())
	if err != nil {
		return api.ImportResult{}, err
	}
	result := api.ImportResult{IgnoredColumns: table.IgnoredHeaders}
	err = pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		// Without the lock, two uploads of one file would both plan to create its records.
		if err := member.LockRoster(ctx, tx, identity.GetActor(ctx).OrgID); err != nil {
			return err
		}
		if err := importer.loadRecords(ctx, tx, table.Rows, isDryRun); err != nil {
			return fmt.Errorf("load existing records: %w", err)
		}
		result.Rows = planRows(importer, table.Rows)
		if isDryRun {
			return nil
		}
		if index := slices.IndexFunc(result.Rows, func(row api.ImportRow) bool { return row.Error != nil }); index >= 0 {
			return problem.New(http.StatusBadRequest, "invalid_rows", "nothing was imported: %s", *result.Rows[index].Error).
				WithExtension("rows", result.Rows)
		}
		return importer.applyPlan(ctx, tx, env.Now())
	})
	return result, err
}

func readUpload(upload *multipart.Reader, columns []tableColumn) (csvtable.Table[api.ImportColumn], error) {
	part, err := upload.NextPart()
	for err == nil && part.FormName() != "file" {
		part, err = upload.NextPart()
	}
	var table csvtable.Table[api.ImportColumn]
	if err == nil {
		table, err = csvtable.Read(part, columns)
	}
	_, isProblem := errors.AsType[*problem.Error](err)
	_, isTooLarge := errors.AsType[*http.MaxBytesError](err)
	if err != nil && !isProblem && !isTooLarge {
		err = problem.NewInvalid("file", "invalid_upload", "the body must be multipart with a complete part named file: %.200v", err)
	}
	return table, err
}

func planRows(importer importer, rows []tableRow) []api.ImportRow {
	results := make([]api.ImportRow, len(rows))
	for index, row := range rows {
		result := &results[index]
		result.RowNumber = row.Number
		failure := importer.planRow(row, result)
		if row.HasExtraCells {
			failure = &cellError{code: api.ImportErrorCodeTooManyCells, cause: "has more cells than the header; quote text that holds the separator"}
		}
		if failure != nil {
			failure.writeTo(result)
		}
	}
	return results
}
