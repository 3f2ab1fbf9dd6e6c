package contracttest

import (
	"fmt"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"arrivo/internal/servertest"
)

// fieldsThatIgnoreForeignIDs treat another organization's id like an id that matches nothing. All other fields refuse it.
var fieldsThatIgnoreForeignIDs = []string{
	"getInvitationPage id", // The page is public.
	"listMembers siteId", "listMembers excludeSiteId", "markNotificationsRead ids.0",
	// A batch succeeds as a whole, with a result for each punch.
	"submitPunches punches.0.siteId", "submitPunches punches.0.targetEventId",
}

func TestEveryIDFieldKeepsOutOfAnotherOrganization(t *testing.T) {
	t.Parallel()
	server := servertest.New(t)
	rowsQuery := buildRowsQuery(t, server)
	for _, target := range listOperations(t) {
		for _, idField := range target.listFields() {
			// An event id is unique only within one member, so it can name no foreign record.
			if idField.schema.Format != "uuid" || idField.name == "punches.0.deviceEventId" {
				continue
			}
			label, own, foreign := target.OperationID+" "+idField.name, newFixture(t, server), newFixture(t, server)
			foreignID := createForeignID(t, target, idField, foreign)
			input := target.buildRequest(own).replaceValue(idField, foreignID)
			rowsBefore := queryStrings(t, server, rowsQuery, foreignID)

			response := target.sendRequest(t, own.getPermittedClient(target), input)

			if slices.Contains(fieldsThatIgnoreForeignIDs, label) {
				assert.Less(t, response.Status, http.StatusMultipleChoices, "%s: %s", label, response.Body)
				assert.NotContains(t, string(response.Body), foreign.owner.ID.String(), label)
			} else {
				assertClientError(t, response, label)
			}
			assert.ElementsMatch(t, rowsBefore, queryStrings(t, server, rowsQuery, foreignID), "%s changed or referenced a foreign record", label)
		}
	}
}

// createForeignID returns the id that foreign's own request has in idField.
func createForeignID(t *testing.T, target operation, idField field, foreign *fixture) string {
	input := target.buildRequest(foreign)
	id := input.getValue(idField)
	require.NotNil(t, id, "the request of %s must set %s", target.OperationID, idField.name)
	if isChosenByClient := idField.name == "id" && !idField.isParameter; isChosenByClient {
		require.Less(t, target.sendRequest(t, foreign.getPermittedClient(target), input).Status, http.StatusMultipleChoices)
	}
	return fmt.Sprint(id)
}

// buildRowsQuery returns a query for the text of each stored row that holds $1 in any column.
// It leaves out punch_events, which keeps every punch as the phone sent it, also a rejected one.
func buildRowsQuery(t *testing.T, server *servertest.Server) string {
	return strings.Join(queryStrings(t, server, `
		SELECT format('SELECT stored::text FROM %I AS stored WHERE strpos(stored::text, $1) > 0', tablename)
		FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'punch_events'`), " UNION ALL ")
}

func queryStrings(t *testing.T, server *servertest.Server, query string, args ...any) []string {
	rows, err := server.Pool.Query(t.Context(), query, args...)
	require.NoError(t, err)
	values, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return values
}
