package invitation

import (
	"reflect"
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
)

func TestEveryLanguageHasEveryText(t *testing.T) {
	t.Parallel()
	for _, language := range []api.Language{api.LanguageEn, api.LanguageEs} {
		for field, value := range reflect.ValueOf(textsByLanguage[language]).Fields() {
			require.NotEmpty(t, value.String(), "%s is missing in %s", field.Name, language)
		}
	}
}
