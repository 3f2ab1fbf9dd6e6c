package server

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/go-json-experiment/json/jsontext"

	"arrivo/internal/problem"
)

const (
	maxJSONDepth      = 16
	maxJSONProperties = 100
)

// jsonParser reads the tokens of one body.
type jsonParser struct {
	decoder *jsontext.Decoder
	// path holds the property names and array indexes that lead to the current value.
	path []string
}

// parseJSONBody returns body in the form that the schema validator takes, and refuses what that validator cannot see.
// It matches property names exactly, whereas encoding/json binds names without case and merges duplicates, so an unvalidated
// value could reach a handler. encoding/json also replaces invalid Unicode silently and accepts NUL, which PostgreSQL cannot store.
func parseJSONBody(body []byte, schema *openapi3.SchemaRef) (any, error) {
	// The parser checks both itself, so that each has its own problem code.
	decoder := jsontext.NewDecoder(bytes.NewBuffer(body), jsontext.AllowDuplicateNames(true), jsontext.AllowInvalidUTF8(true))
	value, err := (&jsonParser{decoder: decoder}).parseValue(schema)
	if err != nil {
		return nil, err
	}
	if _, err := decoder.ReadToken(); !errors.Is(err, io.EOF) {
		return nil, problem.New(http.StatusBadRequest, "malformed_json", "the request body must hold exactly one JSON value")
	}
	return value, nil
}

// parseValue consumes one value. schema is nil for a value that the contract does not declare.
func (p *jsonParser) parseValue(schema *openapi3.SchemaRef) (any, error) {
	if len(p.path) > maxJSONDepth {
		return nil, problem.New(http.StatusBadRequest, "body_too_deep", "the request body must nest at most %d levels", maxJSONDepth)
	}
	if p.decoder.PeekKind() == jsontext.KindString {
		return p.parseString()
	}
	token, err := p.decoder.ReadToken()
	if err != nil {
		return nil, p.newSyntaxError(err)
	}
	var (
		properties openapi3.Schemas
		items      *openapi3.SchemaRef
	)
	if schema != nil {
		properties, items = schema.Value.Properties, schema.Value.Items
	}
	switch token.Kind() {
	case jsontext.KindBeginObject:
		return p.parseObject(properties)
	case jsontext.KindBeginArray:
		return p.parseArray(items)
	case jsontext.KindNumber:
		return json.Number(token.String()), nil
	case jsontext.KindTrue, jsontext.KindFalse:
		return token.Bool(), nil
	default:
		return nil, nil // The decoder returns a syntax error for any other token than null in this position.
	}
}

func (p *jsonParser) parseObject(properties openapi3.Schemas) (map[string]any, error) {
	object := map[string]any{}
	for p.decoder.PeekKind() == jsontext.KindString {
		name, err := p.parseString()
		if err != nil {
			return nil, err
		}
		if err := checkPropertyName(name, object, properties); err != nil {
			return nil, err
		}
		if object[name], err = p.parseChild(name, properties[name]); err != nil {
			return nil, err
		}
	}
	return object, p.readClosingDelimiter()
}

func (p *jsonParser) parseArray(items *openapi3.SchemaRef) ([]any, error) {
	array := []any{}
	for p.decoder.PeekKind() != jsontext.KindEndArray {
		item, err := p.parseChild(strconv.Itoa(len(array)), items)
		if err != nil {
			return nil, err
		}
		array = append(array, item)
	}
	return array, p.readClosingDelimiter()
}

func (p *jsonParser) parseChild(segment string, schema *openapi3.SchemaRef) (any, error) {
	p.path = append(p.path, segment)
	value, err := p.parseValue(schema)
	p.path = p.path[:len(p.path)-1]
	return value, err
}

func (p *jsonParser) parseString() (string, error) {
	quoted, err := p.decoder.ReadValue()
	if err != nil {
		return "", p.newSyntaxError(err)
	}
	text, err := jsontext.AppendUnquote(nil, quoted)
	if err != nil || bytes.ContainsRune(text, 0) {
		failure := problem.New(http.StatusBadRequest, "invalid_character", "text must be UTF-8 without NUL or unpaired surrogates")
		if len(p.path) > 0 {
			failure = failure.WithField(strings.Join(p.path, "."))
		}
		return "", failure
	}
	return string(text), nil
}

func (p *jsonParser) readClosingDelimiter() error {
	if _, err := p.decoder.ReadToken(); err != nil {
		return p.newSyntaxError(err)
	}
	return nil
}

func (p *jsonParser) newSyntaxError(cause error) error {
	// The outer error repeats the path, whose names can be as large as the body.
	if syntaxError, ok := errors.AsType[*jsontext.SyntacticError](cause); ok {
		cause = syntaxError.Err
	}
	return problem.New(http.StatusBadRequest, "malformed_json", "the request body is not valid JSON after byte %d: %v", p.decoder.InputOffset(), cause)
}

// checkPropertyName accepts an undeclared name, so that a newer app can talk to an older server.
func checkPropertyName(name string, previous map[string]any, properties openapi3.Schemas) error {
	if len(previous) == maxJSONProperties {
		return problem.New(http.StatusBadRequest, "too_many_properties", "an object must have at most %d properties", maxJSONProperties)
	}
	if _, isRepeated := previous[name]; isRepeated {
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
