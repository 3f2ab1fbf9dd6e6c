package punch

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/live"
	"arrivo/internal/timeentry"
	"arrivo/internal/timesheet"
)

// decidedBatch is a batch whose member is locked, with what was read and decided for it.
type decidedBatch struct {
	batch
	decision
	// index is the position of the batch in its group.
	index int
	rows  *storedRows
	state *snapshot
}

// appliedBatch is the outcome of a batch.
type appliedBatch struct {
	response api.PunchBatchResult
	// changes are the live changes of cleared confirmations, for the batch's own request to publish.
	changes []live.Change
}

// applyGroup returns an outcome for each of requests, in order. The outcome is nil for a batch that it skipped: one whose
// member is not active, is locked by another transaction, or has an earlier batch in the group.
func applyGroup(ctx context.Context, tx pgx.Tx, env *app.Environment, requests []batch) ([]*appliedBatch, error) {
	decidedBatches, err := decideGroup(ctx, tx, requests)
	if err != nil {
		return nil, err
	}
	confirmedMemberIDs, err := storeDecisions(ctx, tx, decidedBatches)
	if err != nil {
		return nil, err
	}
	applied := make([]*appliedBatch, len(requests))
	for _, decided := range decidedBatches {
		var changes []live.Change
		if slices.Contains(confirmedMemberIDs, decided.memberID) {
			changes = live.CollectChanges(ctx, func(ctx context.Context) {
				err = timesheet.ClearConfirmations(ctx, tx, env, decided.orgID, decided.memberID, decided.changedWorkDates, decided.now)
			})
		}
		if err != nil {
			return nil, err
		}
		response := api.PunchBatchResult{Results: decided.results, Entries: decided.listAffectedEntries()}
		applied[decided.index] = &appliedBatch{response: response, changes: changes}
	}
	return applied, nil
}

func decideGroup(ctx context.Context, tx pgx.Tx, requests []batch) ([]decidedBatch, error) {
	var candidates []decidedBatch
	rowsByMemberID := make(groupRows, len(requests))
	for index, request := range requests {
		if rowsByMemberID[request.memberID] == nil {
			rowsByMemberID[request.memberID] = &storedRows{scope: newScope(request)}
			candidates = append(candidates, decidedBatch{batch: request, index: index, rows: rowsByMemberID[request.memberID]})
		}
	}
	err := loadRows(ctx, tx, rowsByMemberID)
	if err != nil {
		return nil, err
	}
	decidedBatches := slices.DeleteFunc(candidates, func(candidate decidedBatch) bool { return candidate.rows.member == nil })
	for index := range decidedBatches {
		decided := &decidedBatches[index]
		if decided.state, err = newSnapshot(decided.rows); err != nil {
			return nil, err
		}
		decided.decision = decideBatch(decided.batch, decided.state)
	}
	return decidedBatches, nil
}

// listAffectedEntries returns, by start, the entries that a result names or that the batch changed.
func (d decidedBatch) listAffectedEntries() []api.TimeEntry {
	isAffected := map[uuid.UUID]bool{}
	for _, result := range d.results {
		if result.TimeEntryID != nil {
			isAffected[*result.TimeEntryID] = true
		}
	}
	for _, write := range d.entryWrites {
		isAffected[write.ID] = true
	}

	entries := make([]api.TimeEntry, 0, len(isAffected))
	for _, entry := range slices.SortedStableFunc(slices.Values(d.state.entries), compareEntries) {
		if !isAffected[entry.ID] {
			continue
		}
		details := timeentry.Details{TimeEntry: *entry, IsMissingClockOut: d.state.entries.isMissingClockOut(entry, d.now)}
		if row := d.rows.findEntry(entry.ID); row != nil {
			details.SiteName, details.PendingCorrectionID = row.SiteName, row.PendingCorrectionID
		} else if entry.SiteID != nil {
			details.SiteName = new(d.state.sitesByID[*entry.SiteID].Name)
		}
		entries = append(entries, timeentry.ToAPI(details, d.memberID, d.now))
	}
	return entries
}
