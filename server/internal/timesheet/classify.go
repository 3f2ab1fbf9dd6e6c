package timesheet

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/overtime"
)

// ClassifiedEntry is the minutes of one counted entry by pay type.
type ClassifiedEntry struct {
	WorkDate calendar.Date
	overtime.Split
}

// EntriesByMember holds the counted entries of one period. A member without any has no key.
type EntriesByMember map[uuid.UUID][]ClassifiedEntry

// SumMember returns the totals of memberID.
func (e EntriesByMember) SumMember(memberID uuid.UUID) overtime.Split {
	var total overtime.Split
	for _, entry := range e[memberID] {
		total = total.Add(entry.Split)
	}
	return total
}

// ClassifyOrganization returns the period's counted entries for all members, as they stand at now.
func (p Period) ClassifyOrganization(ctx context.Context, tx db.DBTX, now time.Time) (EntriesByMember, error) {
	dates := p.getLookbackRange()
	var dayStarts []time.Time
	for date := range (calendar.Range{Start: dates.Start.AddDays(-1), End: dates.End.AddDays(2)}).Dates() {
		dayStarts = append(dayStarts, calendar.GetDayStart(date, p.Policy.Location))
	}
	rows, err := db.New(tx).ListCountedEntries(ctx, db.ListCountedEntriesParams{
		OrgID: p.OrgID, StartDate: dates.Start, EndDate: dates.End, DayStarts: dayStarts, Now: now,
	})
	if err != nil {
		return nil, fmt.Errorf("list entries of period %s: %w", p.Start, err)
	}
	return p.classifyRows(rows)
}

// ClassifyMembers is ClassifyOrganization for memberIDs only, which must belong to the period's organization.
func (p Period) ClassifyMembers(ctx context.Context, tx db.DBTX, memberIDs []uuid.UUID, now time.Time) (EntriesByMember, error) {
	dates := p.getLookbackRange()
	minStartAt, maxStartAt := getStartBounds(dates)
	memberRows, err := db.New(tx).ListCountedEntriesOfMembers(ctx, db.ListCountedEntriesOfMembersParams{
		MemberIds: memberIDs, StartDate: dates.Start, EndDate: dates.End, MinStartAt: minStartAt, MaxStartAt: maxStartAt, Now: now,
	})
	if err != nil {
		return nil, fmt.Errorf("list members' entries of period %s: %w", p.Start, err)
	}
	rows := make([]db.ListCountedEntriesRow, len(memberRows))
	for index, row := range memberRows {
		rows[index] = db.ListCountedEntriesRow(row)
	}
	return p.classifyRows(rows)
}

func (p Period) classifyRows(rows []db.ListCountedEntriesRow) (EntriesByMember, error) {
	exemptPolicy := p.Policy
	exemptPolicy.Rule = overtime.None
	defaultClassifier, exemptClassifier := overtime.NewClassifier(p.Policy), overtime.NewClassifier(exemptPolicy)

	entriesByMember := EntriesByMember{}
	for memberID, memberRows := range groupByMember(rows) {
		entries, err := decodeEntries(memberRows)
		if err != nil {
			return nil, err
		}
		classifier := defaultClassifier
		if slices.Contains(p.ExemptMemberIDs, memberID) {
			classifier = exemptClassifier
		}
		// The entries before the period count toward the thresholds, but are paid with their own period.
		classified := make([]ClassifiedEntry, 0, len(entries))
		for index, split := range classifier.ClassifyEntries(entries) {
			if workDate := memberRows[index].WorkDate; p.Contains(workDate) {
				classified = append(classified, ClassifiedEntry{WorkDate: workDate, Split: split})
			}
		}
		if len(classified) > 0 {
			entriesByMember[memberID] = classified
		}
	}
	return entriesByMember, nil
}

// groupByMember takes a fraction of the time that PostgreSQL needs to sort and group the same rows.
func groupByMember(rows []db.ListCountedEntriesRow) map[uuid.UUID][]*db.ListCountedEntriesRow {
	rowsByMember := map[uuid.UUID][]*db.ListCountedEntriesRow{}
	for index, row := range rows {
		rowsByMember[row.MemberID] = append(rowsByMember[row.MemberID], &rows[index])
	}
	return rowsByMember
}

func decodeEntries(rows []*db.ListCountedEntriesRow) ([]overtime.Entry, error) {
	entries := make([]overtime.Entry, len(rows))
	for index, row := range rows {
		entries[index] = overtime.Entry{Start: row.StartAt, WorkedMinutes: row.WorkedMinutes}
		if row.BreaksJson != nil {
			if err := json.Unmarshal(row.BreaksJson, &entries[index].Breaks); err != nil {
				return nil, fmt.Errorf("decode breaks of member %s at %s: %w", row.MemberID, row.StartAt, err)
			}
		}
	}
	return entries, nil
}
