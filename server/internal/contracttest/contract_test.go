package contracttest

import (
	"bytes"
	"cmp"
	"encoding/json"
	"fmt"
	"maps"
	"mime/multipart"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"

	"arrivo/internal/servertest"
)

const jsonContentType = "application/json"

type object = map[string]any

// operation is an operation of the contract with its row.
type operation struct {
	*openapi3.Operation
	row
	method, path string
}

// field is a parameter, or a value at any depth of a JSON body.
type field struct {
	// name is a dotted path for a body field, such as punches.0.at.
	name        string
	isParameter bool
	schema      *openapi3.Schema
}

// request is the input of one call. The contract decides whether a parameter belongs in the path or the query.
type request struct {
	parameters object
	body       object
	// csvFile is the upload of an import.
	csvFile string
}

// listOperations returns the contract's operations by id. It fails the test for an operation without a row.
func listOperations(t *testing.T) []operation {
	spec, err := openapi3.NewLoader().LoadFromFile("../../api/openapi.yaml")
	require.NoError(t, err)
	var operations []operation
	for path, pathItem := range spec.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operationRow, hasRow := rowsByOperationID[definition.OperationID]
			require.True(t, hasRow, "operation %s needs a row in rowsByOperationID", definition.OperationID)
			operations = append(operations, operation{Operation: definition, row: operationRow, method: method, path: path})
		}
	}
	require.Len(t, operations, len(rowsByOperationID), "rowsByOperationID has a row for an operation that does not exist")
	return slices.SortedFunc(slices.Values(operations), func(a, b operation) int { return cmp.Compare(a.OperationID, b.OperationID) })
}

// getBodySchema returns nil for an operation without a JSON body.
func (o operation) getBodySchema() *openapi3.Schema {
	if o.RequestBody == nil || o.RequestBody.Value.Content[jsonContentType] == nil {
		return nil
	}
	return o.RequestBody.Value.Content[jsonContentType].Schema.Value
}

func (o operation) listFields() []field {
	var fields []field
	for _, parameter := range o.Parameters {
		fields = append(fields, field{name: parameter.Value.Name, isParameter: true, schema: parameter.Value.Schema.Value})
	}
	if schema := o.getBodySchema(); schema != nil {
		fields = append(fields, listBodyFields("", schema)...)
	}
	return fields
}

// listBodyFields returns the descendants of schema. An array contributes its first item.
func listBodyFields(prefix string, schema *openapi3.Schema) []field {
	children := schema.Properties
	if schema.Items != nil {
		children = openapi3.Schemas{"0": schema.Items}
	}
	var fields []field
	for _, name := range slices.Sorted(maps.Keys(children)) {
		fields = append(fields, field{name: prefix + name, schema: children[name].Value})
		fields = append(fields, listBodyFields(prefix+name+".", children[name].Value)...)
	}
	return fields
}

func (o operation) buildURL(parameters object) string {
	path, query := o.path, url.Values{}
	for name, value := range parameters {
		if placeholder := "{" + name + "}"; strings.Contains(path, placeholder) {
			path = strings.Replace(path, placeholder, url.PathEscape(fmt.Sprint(value)), 1)
		} else {
			query.Set(name, fmt.Sprint(value))
		}
	}
	return path + "?" + query.Encode()
}

func (o operation) sendRequest(t *testing.T, client *servertest.Client, input request) servertest.Response {
	switch target := o.buildURL(input.parameters); {
	case input.csvFile != "":
		var body bytes.Buffer
		writer := multipart.NewWriter(&body)
		require.NoError(t, writer.WriteField("file", input.csvFile))
		require.NoError(t, writer.Close())
		return client.Send(o.method, target, writer.FormDataContentType(), body.Bytes())
	case input.body != nil:
		return client.SendJSON(o.method, target, input.body)
	default:
		return client.SendJSON(o.method, target, nil)
	}
}

// hasWritten reports whether the call may have changed its fixture, so that the next call needs a new one.
func (o operation) hasWritten(response servertest.Response) bool {
	return o.method != http.MethodGet && response.Status < http.StatusMultipleChoices
}

// getValue returns nil when the request leaves the field out.
func (r request) getValue(target field) any {
	if target.isParameter {
		return r.parameters[target.name]
	}
	var value any = r.body
	for segment := range strings.SplitSeq(target.name, ".") {
		value = getChild(value, segment)
	}
	return value
}

// replaceValue returns a copy of the request in which the field has value.
func (r request) replaceValue(target field, value any) request {
	if target.isParameter {
		r.parameters = replaceDescendant(r.parameters, []string{target.name}, value).(object)
	} else {
		r.body = replaceDescendant(r.body, strings.Split(target.name, "."), value).(object)
	}
	return r
}

func getChild(parent any, segment string) any {
	if items, isArray := parent.([]any); isArray {
		return items[0]
	}
	properties, _ := parent.(object)
	return properties[segment]
}

func replaceDescendant(parent any, path []string, value any) any {
	if len(path) == 0 {
		return value
	}
	child := replaceDescendant(getChild(parent, path[0]), path[1:], value)
	if _, err := strconv.Atoi(path[0]); err == nil {
		return []any{child}
	}
	properties, _ := parent.(object)
	replaced := object{}
	maps.Copy(replaced, properties)
	replaced[path[0]] = child
	return replaced
}

// describeValue returns value as JSON, cut to a length that fits a failure message.
func describeValue(value any) string {
	encoded, _ := json.Marshal(value) // Every value of these tests is also sent as JSON.
	return fmt.Sprintf("%.60s", encoded)
}
