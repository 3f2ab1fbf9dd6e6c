package payroll

import (
	"encoding/csv"
	"fmt"
	"io"
	"strconv"
	"strings"
)

// byteOrderMark makes spreadsheets read a file as UTF-8.
const byteOrderMark = "\uFEFF"

// formulaPrefixes are the first characters that make a spreadsheet evaluate a cell.
const formulaPrefixes = "=+-@\t\r"

func newCSVWriter(output io.Writer) *csv.Writer {
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	return writer
}

// escapeText keeps a user's text from being evaluated as a formula. Every such cell must pass through it.
func escapeText(text string) string {
	if text != "" && strings.IndexByte(formulaPrefixes, text[0]) >= 0 {
		return "'" + text
	}
	return text
}

// formatHours rounds to two decimals. A whole number of minutes is never halfway between two of them.
func formatHours(minutes int) string { return strconv.FormatFloat(float64(minutes)/60, 'f', 2, 64) }

func (l ledger) formatFileName(format string) string {
	return fmt.Sprintf("arrivo-%s-%s-to-%s.csv", format, l.period.Start, l.period.End)
}
