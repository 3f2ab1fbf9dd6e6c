package approval

import (
	"strings"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/problem"
)

const cursorSeparator = "_"

// requestKey identifies a request and its position in a list. The key queries' row types convert to it.
type requestKey struct {
	Kind   string
	ID     uuid.UUID
	SortAt time.Time
}

func formatCursor(key requestKey) string {
	return key.SortAt.UTC().Format(time.RFC3339Nano) + cursorSeparator + key.ID.String()
}

// parseCursor returns the position after which a page starts. Without a cursor it precedes every request of scope.
func parseCursor(cursor *string, scope api.RequestScope) (requestKey, error) {
	if cursor == nil {
		if scope == api.RequestScopeMine || scope == api.RequestScopeDecided {
			return requestKey{SortAt: calendar.NewDate(calendar.MaxYear+1, time.January, 1).UTC()}, nil
		}
		return requestKey{}, nil
	}
	sortAtText, idText, _ := strings.Cut(*cursor, cursorSeparator)
	sortAt, sortAtErr := time.Parse(time.RFC3339Nano, sortAtText)
	id, idErr := uuid.Parse(idText)
	if sortAtErr != nil || idErr != nil {
		return requestKey{}, problem.NewInvalid("cursor", "invalid_cursor", "cursor must be the nextCursor of a previous page")
	}
	return requestKey{ID: id, SortAt: sortAt}, nil
}
