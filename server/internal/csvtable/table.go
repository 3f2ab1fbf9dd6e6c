// Package csvtable reads a table from a CSV file in the forms that spreadsheets save it.
package csvtable

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"net/http"
	"slices"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"arrivo/internal/problem"
)

// The limits of one file.
const (
	MaxFileBytes = 5 << 20
	MaxRows      = 20_000
)

// Table is the data below a file's header row.
type Table[Name comparable] struct {
	Rows []Row[Name]
	// IgnoredHeaders are the non-empty headers that match no column.
	IgnoredHeaders []string
}

// Row is a data row with at least one non-empty cell.
type Row[Name comparable] struct {
	// Number counts from 1 as a spreadsheet does: empty rows count, and line breaks inside a cell do not.
	Number int
	// Cells holds trimmed text. A column that the file lacks reads as "".
	Cells map[Name]string
	// HasExtraCells means text to the right of the last header, so an unquoted separator has shifted the cells.
	HasExtraCells bool
}

var lineBreakNormalizer = strings.NewReplacer("\r\n", "\n", "\r", "\n")

// Read returns the rows of file. Its errors are problems that name the cause and, where there is one, the rowNumber.
func Read[Name comparable](file io.Reader, columns []Column[Name]) (Table[Name], error) {
	text, err := readText(file)
	if err != nil {
		return Table[Name]{}, err
	}
	header, body, err := findHeader(text, columns)
	if err != nil {
		return Table[Name]{}, err
	}
	rows, err := readRows(body, header)
	if err == nil && len(rows) == 0 {
		err = newRowProblem("no_rows", header.rowNumber, "is the header, and no data row follows it")
	}
	return Table[Name]{Rows: rows, IgnoredHeaders: header.ignored}, err
}

// readText decodes UTF-8, or the encoding that a byte-order mark names.
func readText(file io.Reader) (string, error) {
	data, err := io.ReadAll(io.LimitReader(file, MaxFileBytes+1))
	if err != nil {
		return "", err
	}
	if len(data) > MaxFileBytes {
		return "", problem.New(http.StatusRequestEntityTooLarge, "file_too_large", "file must be at most %d bytes", MaxFileBytes)
	}
	data, _, err = transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), data)
	if err != nil || bytes.ContainsRune(data, 0) {
		return "", problem.New(http.StatusBadRequest, "not_csv", "file is not text; save the spreadsheet as CSV UTF-8")
	}
	text := lineBreakNormalizer.Replace(string(data))
	if index := strings.IndexRune(text, utf8.RuneError); index >= 0 {
		return "", newRowProblem("invalid_encoding", strings.Count(text[:index], "\n")+1, "is not UTF-8; save the file as CSV UTF-8")
	}
	return text, nil
}

func readRows[Name comparable](body string, header headerRow[Name]) ([]Row[Name], error) {
	reader := newReader(body, header.separator)
	var rows []Row[Name]
	// rowOffset converts a line number of body into a row number.
	rowOffset := header.rowNumber
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if parseError, ok := errors.AsType[*csv.ParseError](err); ok {
			return nil, newRowProblem("invalid_quotes", parseError.StartLine+rowOffset, "has a misplaced or unclosed quotation mark")
		}
		line, _ := reader.FieldPos(0)
		rowNumber := line + rowOffset
		for index, cell := range cells {
			rowOffset -= strings.Count(cell, "\n")
			cells[index] = trimCell(cell)
		}
		if !hasText(cells) || header.isRepeatedBy(cells) {
			continue
		}
		if len(rows) == MaxRows {
			return nil, problem.New(http.StatusRequestEntityTooLarge, "too_many_rows", "file must have at most %d data rows", MaxRows)
		}
		rows = append(rows, header.createRow(rowNumber, cells))
	}
}

func newReader(text string, separator rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = separator
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	// With tabs this would swallow empty cells.
	reader.TrimLeadingSpace = separator != '\t'
	return reader
}

func hasText(cells []string) bool {
	return slices.ContainsFunc(cells, func(cell string) bool { return cell != "" })
}

func newRowProblem(code string, rowNumber int, cause string) *problem.Error {
	return problem.New(http.StatusBadRequest, code, "row %d %s", rowNumber, cause).WithExtension("rowNumber", rowNumber)
}
