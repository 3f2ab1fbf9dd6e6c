package csvtable_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"arrivo/internal/csvtable"
	"arrivo/internal/problem"
)

var columns = []csvtable.Column[string]{
	{Name: "email", Headers: []string{"email", "emailaddress"}, IsRequired: true},
	{Name: "name", Headers: []string{"name"}, IsRequired: true},
}

func readTable(text string) (csvtable.Table[string], error) {
	return csvtable.Read(strings.NewReader(text), columns)
}

func TestSavedFormsReadLikeTheCleanFile(t *testing.T) {
	t.Parallel()
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("email\tname\r\na@x.co\tJosé\r\n")
	require.NoError(t, err)
	forms := map[string]string{
		"clean":                 "email,name\na@x.co,José\n",
		"byte-order mark":       "\ufeffemail,name\na@x.co,José",
		"UTF-16 with tabs":      utf16,
		"semicolons":            "email;name\r\na@x.co;José\r\n",
		"separator declaration": "sep=;\nemail;name\na@x.co;José",
		"carriage returns":      "email,name\ra@x.co,José\r",
		"header case and order": " NAME ,E-mail Address\nJosé,a@x.co",
		"extra columns":         "id,email,phone,name,\n1,a@x.co,555,José,",
		"empty rows":            "\n\nemail,name\n,\n\na@x.co,José\n , \n",
		"title rows":            "Staff \"list\", January\n;;\nemail;name\na@x.co;José",
		"padding and quotes":    "email, name\n\u00a0a@x.co , \"José\"",
		"decomposed accent":     "email,name\na@x.co,Jose\u0301",
		"repeated header":       "email,name\na@x.co,José\nemail,name",
		"text formula":          "email,name\na@x.co,\"=\"\"José\"\"\"",
	}
	for name, text := range forms {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			table, err := readTable(text)

			require.NoError(t, err)
			require.Len(t, table.Rows, 1)
			require.Equal(t, map[string]string{"email": "a@x.co", "name": "José"}, table.Rows[0].Cells)
		})
	}
}

func TestUnreadableFilesNameTheCause(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct{ text, expectedError string }{
		"empty":            {"", "missing_column: no header row has the required columns [email name]"},
		"missing column":   {"email,phone\na@x.co,555", "missing_column: no header row has the required columns [name]"},
		"duplicate column": {"email,name,Name\na,b,c", `duplicate_column: row 1 has the column "name" twice`},
		"header only":      {"email,name\n", "no_rows: row 1"},
		"Windows-1252":     {"email,name\na@x.co,Jos\xe9", "invalid_encoding: row 2"},
		"workbook":         {"PK\x03\x04\x14\x00", "not_csv"},
		"unclosed quote":   {"email,name\na@x.co,A\nb@x.co,\"B\nc@x.co,C", "invalid_quotes: row 3"},
		"too many rows":    {"email,name\n" + strings.Repeat("a,b\n", csvtable.MaxRows+1), "too_many_rows"},
		"too large":        {strings.Repeat("a", csvtable.MaxFileBytes+1), "file_too_large"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			_, err := readTable(testCase.text)

			require.ErrorContains(t, err, testCase.expectedError)
		})
	}
}

func TestRowNumbersMatchTheSpreadsheet(t *testing.T) {
	t.Parallel()
	table, err := readTable("Title\nemail,name\na@x.co,\"two\nlines\"\n\nb@x.co,B")

	require.NoError(t, err)
	require.Equal(t, []int{3, 5}, []int{table.Rows[0].Number, table.Rows[1].Number})
}

func TestUnquotedSeparatorMarksTheRow(t *testing.T) {
	t.Parallel()
	table, err := readTable("email,name\na@x.co,Chen, Maya")

	require.NoError(t, err)
	require.True(t, table.Rows[0].HasExtraCells)
}

func TestParseNumberAcceptsDecimalPointsAndCommas(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{"-74.25", "-74,25", "\u221274.250", "-7.425E+01"} {
		value, ok := csvtable.ParseNumber(cell)

		require.True(t, ok, cell)
		require.InDelta(t, -74.25, value, 0, cell)
	}
}

func TestParseNumberRefusesOtherText(t *testing.T) {
	t.Parallel()
	for _, cell := range []string{"", "NaN", "Inf", "0x10", "1,234.5", "40.720.5"} {
		_, ok := csvtable.ParseNumber(cell)

		require.False(t, ok, cell)
	}
}

func FuzzRead(f *testing.F) {
	f.Add("email,name\na@x.co,A\n")
	f.Add("\ufeffTitle\r\nname;email\r\n\"A\nB\";a@x.co;extra")
	f.Fuzz(func(t *testing.T, text string) {
		table, err := readTable(text)
		if err != nil {
			require.IsType(t, &problem.Error{}, err)
			return
		}
		previousNumber := 1
		for _, row := range table.Rows {
			require.Greater(t, row.Number, previousNumber)
			previousNumber = row.Number
		}
	})
}
