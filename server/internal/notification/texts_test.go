package notification

import (
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"arrivo/internal/api"
)

func TestEveryKindAndVariantHasText(t *testing.T) {
	t.Parallel()
	spec, err := api.GetSpec()
	require.NoError(t, err)
	schemas := spec.Components.Schemas

	for _, kind := range schemas["NotificationKind"].Value.Enum {
		for _, requestKind := range schemas["RequestKind"].Value.Enum {
			for _, decision := range []api.Decision{api.DecisionApprove, api.DecisionReject} {
				key := getTextKey(api.NotificationKind(kind.(string)), api.NotificationSubject{
					RequestKind: new(api.RequestKind(requestKind.(string))), Decision: &decision, IsCancelled: new(decision == api.DecisionReject),
				})
				require.Contains(t, catalogs[api.LanguageEn].notices, key)
			}
		}
	}
}

func TestLanguagesHaveSameTextsAndPlaceholders(t *testing.T) {
	t.Parallel()
	placeholderPattern := regexp.MustCompile(`\{\w+\}`)
	english, spanish := catalogs[api.LanguageEn].notices, catalogs[api.LanguageEs].notices

	require.Len(t, spanish, len(english))
	for key, text := range english {
		require.NotEmpty(t, spanish[key].Title, key)
		require.ElementsMatch(t, placeholderPattern.FindAllString(text.Body, -1), placeholderPattern.FindAllString(spanish[key].Body, -1), key)
	}
}

func TestPushTextOmitsNote(t *testing.T) {
	t.Parallel()

	text := renderText(api.LanguageEn, api.NotificationKindRequestDecided, api.NotificationSubject{
		RequestKind: new(api.RequestKindSite), Decision: new(api.DecisionReject), ActorName: new("Dana"), SiteName: new("{actor}"), Note: new("Private"),
	})

	require.Equal(t, noticeText{Title: "Site rejected", Body: "Dana rejected your request to add {actor}."}, text)
}
