package server

import (
	"bytes"
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/require"
)

// The validator checks the value of parseJSONBody, and the handler binds that of encoding/json.
func FuzzParseJSONBodyAgreesWithEncodingJSON(f *testing.F) {
	for _, seed := range []string{
		`{"a": [1, -0.5e3, 1e999, true, false, null, {}, []], "\u00e9": "\ud83d\ude00 \ufffd"}`,
		`{"a": 1,}`, `{"a" 1}`, `{"a": }`, `{1: 2}`, `{"a": 1]`, `[1}`, `[1,]`, `[`, `]`, `01`, `nul`, `"\x"`, `1 2`,
	} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		actual, err := parseJSONBody(body, nil)
		if err != nil {
			return
		}

		require.True(t, json.Valid(body))
		var expected any
		decoder := json.NewDecoder(bytes.NewReader(body))
		decoder.UseNumber()
		require.NoError(t, decoder.Decode(&expected))
		require.Equal(t, expected, actual)
	})
}
