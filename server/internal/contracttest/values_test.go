package contracttest

import (
	"encoding/json"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
)

var invalidValuesByFormat = map[string][]any{
	"uuid":      {"7", "' OR 1=1 --", "00000000-0000-0000-0000-00000000000g"},
	"date":      {"0000-01-01", "1969-12-31", "2200-01-01", "9999-12-31", "2027-02-30", "2027-02-01T00:00:00Z", "infinity"},
	"date-time": {"2027-02-01", "2027-02-30T00:00:00Z", "2027-02-01T00:00:00", "2027-02-01T00:00:00+99:00", "10000-01-01T00:00:00Z", "infinity"},
}

var extremeValuesByFormat = map[string][]any{
	"uuid": {"00000000-0000-0000-0000-000000000000"},
	"date": {"1970-01-01", "2199-12-31"},
	"date-time": {
		"0000-01-01T00:00:00+23:59", "0001-01-01T00:00:00Z", "1970-01-01T00:00:00Z", "1971-01-01T00:00:00.999999999-23:59", "9999-12-31T23:59:59-23:59",
	},
}

var junkCursors = []any{
	"junk", "-1", "9223372036854775808", "00000000-0000-0000-0000-000000000000",
	"0000-01-01T00:00:00+23:59_00000000-0000-0000-0000-000000000000", "9999-12-31T23:59:59-23:59_00000000-0000-0000-0000-000000000000",
}

// listInvalidValues returns values that the contract forbids in target.
func listInvalidValues(target field) []any {
	schema := target.schema
	values := slices.Clone(invalidValuesByFormat[schema.Format])
	if target.isParameter {
		values = append(values, "a\x00b", "a\xffb")
	} else {
		values = append(values, nil, getWrongTypeValue(schema), "a\x00b", json.RawMessage(`"a\ud800b"`), json.RawMessage("\"a\xffb\""))
	}
	if len(schema.Enum) > 0 || schema.Pattern != "" {
		values = append(values, "not a valid value")
	}
	if schema.MaxLength != nil {
		values = append(values, strings.Repeat("a", int(*schema.MaxLength)+1))
	}
	if schema.MaxItems != nil {
		values = append(values, make([]int, *schema.MaxItems+1))
	}
	if schema.Min != nil {
		values = append(values, *schema.Min-1, -1e308)
	}
	if schema.Max != nil {
		values = append(values, *schema.Max+1, json.Number("9223372036854775808"))
	}
	if schema.Type.Is("integer") {
		values = append(values, 1.5)
	}
	if schema.Type.Is("integer") || schema.Type.Is("number") {
		values = append(values, json.Number("1e999"))
	}
	return values
}

func getWrongTypeValue(schema *openapi3.Schema) any {
	if schema.Type.Is("object") {
		return []any{}
	}
	return object{}
}

// listExtremeValues returns values at the edge of what the contract allows in target.
func listExtremeValues(target field) []any {
	schema := target.schema
	values := slices.Clone(extremeValuesByFormat[schema.Format])
	switch {
	case target.name == "cursor":
		return junkCursors
	case schema.MaxLength != nil:
		values = append(values, "", " \t\n", `%_\'"<b>;--`, strings.Repeat("😀", int(*schema.MaxLength)))
	case schema.Items != nil:
		values = append(values, []any{})
	case schema.Type.Is("boolean"):
		values = append(values, true, false)
	case schema.Min != nil && schema.Max != nil:
		values = append(values, *schema.Min, *schema.Max)
	case schema.Type.Is("number"):
		values = append(values, 5e-324, 1e308)
	}
	return append(values, schema.Enum...)
}
