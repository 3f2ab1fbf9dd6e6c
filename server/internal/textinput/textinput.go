// Package textinput normalizes the free text of requests.
package textinput

import (
	"strings"

	"arrivo/internal/problem"
)

// TrimRequired trims value, and returns a 400 for field when nothing remains.
func TrimRequired(field, value string) (string, error) {
	trimmed := strings.TrimSpace(value)
	if trimmed == "" {
		return "", problem.NewInvalid(field, "required", "%s must not be blank", field)
	}
	return trimmed, nil
}

// TrimNonBlank is TrimRequired for a field that may be absent, as in a PATCH. It returns nil for nil.
func TrimNonBlank(field string, value *string) (*string, error) {
	if value == nil {
		return nil, nil
	}
	trimmed, err := TrimRequired(field, *value)
	return &trimmed, err
}

// TrimOptional trims a field that may be absent or blank. It returns nil for nil.
func TrimOptional(value *string) *string {
	if value == nil {
		return nil
	}
	return new(strings.TrimSpace(*value))
}
