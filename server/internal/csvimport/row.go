package csvimport

import (
	"fmt"
	"strconv"
	"strings"
	"unicode/utf8"

	"arrivo/internal/api"
)

const maxQuotedCharacters = 100

// cellError is the first fault of one row.
type cellError struct {
	code   api.ImportErrorCode
	column api.ImportColumn
	value  string
	cause  string
}

func newCellError(code api.ImportErrorCode, column api.ImportColumn, value, requirement string) *cellError {
	value = truncateText(value)
	return &cellError{code: code, column: column, value: value, cause: fmt.Sprintf("column %s %s, got %q", column, requirement, value)}
}

func (e *cellError) writeTo(result *api.ImportRow) {
	result.Action, result.ChangedColumns = api.ImportActionError, nil
	result.Error, result.ErrorCode = new(fmt.Sprintf("row %d %s", result.RowNumber, e.cause)), &e.code
	if e.column != "" {
		result.ErrorColumn, result.ErrorValue = &e.column, &e.value
	}
}

// truncateText bounds the text that a response repeats from the file.
func truncateText(text string) string { return fmt.Sprintf("%.*s", maxQuotedCharacters, text) }

// collapseSpaces turns each run of white space, line breaks included, into one space.
func collapseSpaces(text string) string { return strings.Join(strings.Fields(text), " ") }

func requireText(column api.ImportColumn, value string) *cellError {
	if value == "" {
		return newCellError(api.ImportErrorCodeRequired, column, value, "must not be empty")
	}
	return nil
}

func checkLength(column api.ImportColumn, value string, maxLength int) *cellError {
	if utf8.RuneCountInString(value) > maxLength {
		return newCellError(api.ImportErrorCodeTooLong, column, value, fmt.Sprintf("must have at most %d characters", maxLength))
	}
	return nil
}

// uniqueColumn maps each value of a column to the first row that has it.
type uniqueColumn map[string]int

func (rowNumbers uniqueColumn) addValue(column api.ImportColumn, value string, rowNumber int) *cellError {
	if firstRowNumber, isDuplicate := rowNumbers[value]; isDuplicate {
		cause := fmt.Sprintf("column %s repeats %q from row %d", column, truncateText(value), firstRowNumber)
		return &cellError{code: api.ImportErrorCodeDuplicate, column: column, value: strconv.Itoa(firstRowNumber), cause: cause}
	}
	rowNumbers[value] = rowNumber
	return nil
}

// changeSet lists the columns in which a row differs from its stored record.
type changeSet []api.ImportColumn

func setField[Value comparable](changes *changeSet, column api.ImportColumn, field *Value, value Value) {
	if *field != value {
		*field, *changes = value, append(*changes, column)
	}
}

// writeAction reports whether the row needs a write.
func (changes changeSet) writeAction(result *api.ImportRow, isNew bool) bool {
	switch {
	case isNew:
		result.Action = api.ImportActionCreate
	case len(changes) > 0:
		result.Action, result.ChangedColumns = api.ImportActionUpdate, new([]api.ImportColumn(changes))
	default:
		result.Action = api.ImportActionUnchanged
	}
	return result.Action != api.ImportActionUnchanged
}
