package payroll

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/db"
)

// issueKindsBySeverity puts a pending correction first, because deciding it often resolves the member's other issues.
var issueKindsBySeverity = []api.PayrollIssueKind{
	api.PayrollIssueKindPendingCorrection,
	api.PayrollIssueKindMissingClockOut,
	api.PayrollIssueKindConflict,
	api.PayrollIssueKindOpenEntry,
	api.PayrollIssueKindFlagged,
}

// issuesByMember holds at most one issue per member and kind.
type issuesByMember map[uuid.UUID][]api.PayrollIssue

// add counts one more issue of its kind, and keeps the date and entry of the first.
func (i issuesByMember) add(memberID uuid.UUID, issue api.PayrollIssue) {
	index := slices.IndexFunc(i[memberID], func(existing api.PayrollIssue) bool { return existing.Kind == issue.Kind })
	if index < 0 {
		index = len(i[memberID])
		i[memberID] = append(i[memberID], issue)
	}
	i[memberID][index].Count++
}

// listIssues returns what a manager should resolve before paying the period.
func (l ledger) listIssues(ctx context.Context) (issuesByMember, error) {
	queries, issues := db.New(l.tx), issuesByMember{}
	entries, err := queries.ListEntriesWithIssues(ctx, db.ListEntriesWithIssuesParams{
		OrgID: l.org.ID, StartDate: l.period.Start, EndDate: l.period.End, Now: l.now,
	})
	if err != nil {
		return nil, fmt.Errorf("list entries with issues: %w", err)
	}
	hasEnded := l.hasEnded()
	for _, entry := range entries {
		// Being on shift is normal while the period runs.
		if kind := api.PayrollIssueKind(entry.Kind); kind != api.PayrollIssueKindOpenEntry || hasEnded {
			issues.add(entry.MemberID, api.PayrollIssue{Kind: kind, WorkDate: entry.WorkDate, TimeEntryID: &entry.ID})
		}
	}
	corrections, err := queries.ListPendingCorrectionDates(ctx, db.ListPendingCorrectionDatesParams{
		OrgID: l.org.ID, StartDate: l.period.Start, EndDate: l.period.End,
	})
	if err != nil {
		return nil, fmt.Errorf("list pending corrections: %w", err)
	}
	for _, correction := range corrections {
		issues.add(correction.MemberID, api.PayrollIssue{Kind: api.PayrollIssueKindPendingCorrection, WorkDate: correction.WorkDate})
	}
	for _, memberIssues := range issues {
		slices.SortFunc(memberIssues, func(a, b api.PayrollIssue) int {
			return slices.Index(issueKindsBySeverity, a.Kind) - slices.Index(issueKindsBySeverity, b.Kind)
		})
	}
	return issues, nil
}
