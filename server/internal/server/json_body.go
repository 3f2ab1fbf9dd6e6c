package server

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"slices"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"

	"arrivo/internal/problem"
)

const (
	maxJSONDepth = 16
	// maxJSONProperties bounds the search for duplicates in one object.
	maxJSONProperties    = 100
	replacementCharacter = string(utf8.RuneError)
)

// jsonChecker walks the tokens of one body.
type jsonChecker struct {
	body    []byte
	decoder *json.Decoder
	// path holds the property names and array indexes that lead to the current value.
	path []string
}

// checkJSONBody refuses what the schema validator cannot see. That validator matches property names exactly and keeps the
// last duplicate, whereas encoding/json binds names without case and merges duplicates, so an unvalidated value could
// reach a handler. Both also replace invalid Unicode silently and accept NUL, which PostgreSQL cannot store in text.
func checkJSONBody(body []byte, schema *openapi3.SchemaRef) error {
	checker := jsonChecker{body: body, decoder: json.NewDecoder(bytes.NewReader(body))}
	checker.decoder.UseNumber()
	if err := checker.checkValue(schema); err != nil {
		return err
	}
	if _, err := checker.decoder.Token(); !errors.Is(err, io.EOF) {
		return problem.New(http.StatusBadRequest, "malformed_json", "the request body must hold exactly one JSON value")
	}
	return nil
}

// checkValue consumes one value. schema is nil for a value that the contract does not declare.
func (c *jsonChecker) checkValue(schema *openapi3.SchemaRef) error {
	if len(c.path) > maxJSONDepth {
		return problem.New(http.StatusBadRequest, "body_too_deep", "the request body must nest at most %d levels", maxJSONDepth)
	}
	token, err := c.readToken()
	if err != nil {
		return err
	}
	var (
		properties openapi3.Schemas
		items      *openapi3.SchemaRef
	)
	if schema != nil {
		properties, items = schema.Value.Properties, schema.Value.Items
	}
	switch token {
	case json.Delim('{'):
		return c.checkObject(properties)
	case json.Delim('['):
		return c.checkArray(items)
	default:
		return nil
	}
}

func (c *jsonChecker) checkObject(properties openapi3.Schemas) error {
	var names []string
	for c.decoder.More() {
		token, err := c.readToken()
		if err != nil {
			return err
		}
		name, _ := token.(string) // The decoder returns a syntax error for any other token in this position.
		if err := checkPropertyName(name, names, properties); err != nil {
			return err
		}
		names = append(names, name)
		if err := c.checkChild(name, properties[name]); err != nil {
			return err
		}
	}
	_, err := c.readToken()
	return err
}

func (c *jsonChecker) checkArray(items *openapi3.SchemaRef) error {
	for index := 0; c.decoder.More(); index++ {
		if err := c.checkChild(strconv.Itoa(index), items); err != nil {
			return err
		}
	}
	_, err := c.readToken()
	return err
}

func (c *jsonChecker) checkChild(segment string, schema *openapi3.SchemaRef) error {
	c.path = append(c.path, segment)
	err := c.checkValue(schema)
	c.path = c.path[:len(c.path)-1]
	return err
}

func (c *jsonChecker) readToken() (json.Token, error) {
	startOffset := c.decoder.InputOffset()
	token, err := c.decoder.Token()
	if err != nil {
		return nil, problem.New(http.StatusBadRequest, "malformed_json", "the request body is not valid JSON after byte %d: %v", startOffset, err)
	}
	if text, isString := token.(string); isString && !isStorableText(text, c.body[startOffset:c.decoder.InputOffset()]) {
		failure := problem.New(http.StatusBadRequest, "invalid_character", "text must be UTF-8 without NUL or unpaired surrogates")
		if len(c.path) > 0 {
			failure = failure.WithField(strings.Join(c.path, "."))
		}
		return nil, failure
	}
	return token, nil
}

// checkPropertyName accepts an undeclared name, so that a newer app can talk to an older server.
func checkPropertyName(name string, previousNames []string, properties openapi3.Schemas) error {
	if len(previousNames) == maxJSONProperties {
		return problem.New(http.StatusBadRequest, "too_many_properties", "an object must have at most %d properties", maxJSONProperties)
	}
	if slices.Contains(previousNames, name) {
		return problem.New(http.StatusBadRequest, "ambiguous_property", "property %.100q must occur once", name)
	}
	if properties[name] != nil {
		return nil
	}
	for declaredName := range properties {
		if strings.EqualFold(name, declaredName) {
			return problem.New(http.StatusBadRequest, "ambiguous_property", "property %q must be spelled %q", name, declaredName)
		}
	}
	return nil
}

// isStorableText reports whether decoded has no NUL, and no more replacement characters than its JSON source spells out.
func isStorableText(decoded string, source []byte) bool {
	if strings.ContainsRune(decoded, 0) {
		return false
	}
	replacementCount := strings.Count(decoded, replacementCharacter)
	return replacementCount == 0 ||
		replacementCount <= bytes.Count(source, []byte(replacementCharacter))+bytes.Count(bytes.ToLower(source), []byte(`\ufffd`))
}
