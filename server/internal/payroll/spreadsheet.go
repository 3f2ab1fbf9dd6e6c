package payroll

import (
	"context"
	"fmt"
	"io"
	"strconv"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"arrivo/internal/db"
)

var summaryHeader = []string{
	byteOrderMark + "payroll_id", "name", "email", "regular_hours", "overtime_hours", "double_time_hours", "total_hours",
	"regular_adjustment_hours", "overtime_adjustment_hours", "double_time_adjustment_hours",
	"vacation_hours", "sick_hours", "unpaid_time_off_hours", "other_time_off_hours", "confirmed_at",
}

var entriesHeader = []string{
	byteOrderMark + "member", "work_date", "site", "start", "end", "unpaid_break_minutes", "worked_minutes", "hours", "source", "flags",
	"payroll_id",
}

func (l ledger) writeSummary(ctx context.Context, output io.Writer) error {
	lines, err := l.listLines(ctx)
	if err != nil {
		return err
	}
	records := [][]string{summaryHeader}
	for _, line := range lines {
		email, confirmedAt := "", ""
		if line.email != nil {
			email = *line.email
		}
		if line.confirmedAt != nil {
			confirmedAt = l.formatInstant(*line.confirmedAt)
		}
		record := []string{escapeText(line.payrollID), escapeText(line.displayName), escapeText(email)}
		worked, adjusted, timeOff := line.worked, line.sumAdjustments(), line.sumTimeOff()
		for _, minutes := range []int{
			worked.RegularMinutes, worked.OvertimeMinutes, worked.DoubleTimeMinutes, worked.SumMinutes(),
			adjusted.RegularMinutes, adjusted.OvertimeMinutes, adjusted.DoubleTimeMinutes,
			timeOff.VacationMinutes, timeOff.SickMinutes, timeOff.UnpaidMinutes, timeOff.OtherMinutes,
		} {
			record = append(record, formatHours(minutes))
		}
		records = append(records, append(record, confirmedAt))
	}
	return newCSVWriter(output).WriteAll(records)
}

// writeEntries writes each row as PostgreSQL sends it, so its memory does not depend on the number of entries.
func (l ledger) writeEntries(ctx context.Context, output io.Writer) error {
	rows, err := l.queryEntries(ctx)
	if err != nil {
		return fmt.Errorf("list entries of period %s: %w", l.period.Start, err)
	}
	writer := newCSVWriter(output)
	var entry db.ListExportEntriesRow
	columns := []any{
		&entry.DisplayName, &entry.PayrollID, &entry.WorkDate, &entry.SiteName, &entry.StartAt, &entry.EndAt,
		&entry.UnpaidBreakMinutes, &entry.WorkedMinutes, &entry.Source, &entry.Flags,
	}
	defer rows.Close()
	if err := writer.Write(entriesHeader); err != nil {
		return err
	}
	_, err = pgx.ForEachRow(rows, columns, func() error {
		return writer.Write([]string{
			escapeText(entry.DisplayName), entry.WorkDate.String(), escapeText(entry.SiteName),
			l.formatInstant(entry.StartAt), l.formatInstant(entry.EndAt),
			strconv.Itoa(entry.UnpaidBreakMinutes), strconv.Itoa(entry.WorkedMinutes), formatHours(entry.WorkedMinutes),
			entry.Source, strings.Join(entry.Flags, " "), escapeText(entry.PayrollID),
		})
	})
	if err != nil {
		return fmt.Errorf("write entries of period %s: %w", l.period.Start, err)
	}
	writer.Flush()
	return writer.Error()
}

// queryEntries uses the SQL of the generated queries, whose own functions would collect all rows first.
func (l ledger) queryEntries(ctx context.Context) (pgx.Rows, error) {
	if l.period.Closed != nil {
		return l.tx.Query(ctx, db.ListClosedExportEntries, l.period.Closed.ID)
	}
	return l.tx.Query(ctx, db.ListExportEntries, l.org.ID, l.period.Start, l.period.End, l.now)
}

func (l ledger) formatInstant(instant time.Time) string {
	return instant.In(l.period.Policy.Location).Format(time.RFC3339)
}
