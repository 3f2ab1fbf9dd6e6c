package csvtable

import (
	"fmt"
	"net/http"
	"slices"
	"strings"

	"arrivo/internal/problem"
)

const (
	// maxHeaderRowNumber bounds the title and empty rows above the header.
	maxHeaderRowNumber = 50
	maxHeaderBytes     = 32 << 10
)

var separators = []rune{',', ';', '\t', '|'}

// Column describes one column that the caller reads.
type Column[Name comparable] struct {
	Name Name
	// Headers are the accepted spellings, in the form that FoldText returns. When a file has several, the earliest here wins.
	Headers    []string
	IsRequired bool
	// SubstituteHeaders spell another column whose presence makes this one optional.
	SubstituteHeaders []string
}

type headerRow[Name comparable] struct {
	rowNumber      int
	separator      rune
	cells          []string
	indexesByName  map[Name]int
	ignored        []string
	missing        []Name
	duplicateTitle string
}

// findHeader returns the first row that has every required column under some separator, and the text below it.
func findHeader[Name comparable](text string, columns []Column[Name]) (header headerRow[Name], body string, err error) {
	closest := matchHeader(nil, columns)
	body = text
	for rowNumber := 1; rowNumber <= maxHeaderRowNumber && body != ""; rowNumber++ {
		var line string
		line, body, _ = strings.Cut(body, "\n")
		for _, separator := range separators {
			// A title row need not be valid CSV, and then it has no cells.
			cells, _ := newReader(line[:min(len(line), maxHeaderBytes)], separator).Read()
			header = matchHeader(cells, columns)
			header.rowNumber, header.separator = rowNumber, separator
			switch {
			case len(header.missing) == 0 && header.duplicateTitle != "":
				cause := fmt.Sprintf("has the column %q twice", header.duplicateTitle)
				return header, "", newRowProblem("duplicate_column", rowNumber, cause).WithExtension("column", header.duplicateTitle)
			case len(header.missing) == 0:
				return header, body, nil
			case len(header.missing) < len(closest.missing):
				closest = header
			}
		}
	}
	return closest, "", problem.New(http.StatusBadRequest, "missing_column", "no header row has the required columns %v", closest.missing).
		WithExtension("columns", closest.missing)
}

func matchHeader[Name comparable](cells []string, columns []Column[Name]) headerRow[Name] {
	header := headerRow[Name]{indexesByName: map[Name]int{}, ignored: []string{}}
	titles := make([]string, len(cells))
	for index, cell := range cells {
		header.cells = append(header.cells, trimCell(cell))
		titles[index] = FoldText(cell)
	}
	isUsed := make([]bool, len(cells))
	for _, column := range columns {
		index := findTitleIndex(titles, column.Headers)
		if index < 0 {
			if column.IsRequired && findTitleIndex(titles, column.SubstituteHeaders) < 0 {
				header.missing = append(header.missing, column.Name)
			}
			continue
		}
		header.indexesByName[column.Name], isUsed[index] = index, true
		if slices.Contains(titles[index+1:], titles[index]) {
			header.duplicateTitle = header.cells[index]
		}
	}
	for index, cell := range header.cells {
		if !isUsed[index] && cell != "" {
			header.ignored = append(header.ignored, cell)
		}
	}
	return header
}

func findTitleIndex(titles, spellings []string) int {
	for _, spelling := range spellings {
		if index := slices.Index(titles, spelling); index >= 0 {
			return index
		}
	}
	return -1
}

// isRepeatedBy reports whether cells is the header again, as in two exports pasted together.
func (h headerRow[Name]) isRepeatedBy(cells []string) bool { return slices.Equal(cells, h.cells) }

func (h headerRow[Name]) createRow(rowNumber int, cells []string) Row[Name] {
	row := Row[Name]{Number: rowNumber, Cells: make(map[Name]string, len(h.indexesByName))}
	for name, index := range h.indexesByName {
		if index < len(cells) {
			row.Cells[name] = cells[index]
		}
	}
	row.HasExtraCells = hasText(cells[min(len(cells), len(h.cells)):])
	return row
}
