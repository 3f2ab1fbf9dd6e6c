package timeentry

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"arrivo/internal/api"
	"arrivo/internal/calendar"
	"arrivo/internal/db"
	"arrivo/internal/problem"
	"arrivo/internal/worktime"
)

// FieldNames are the request fields to which errors about a proposal are attributed.
type FieldNames struct{ Start, End, Breaks, UnpaidBreakMinutes string }

// ProposalInput holds the times that a person entered for an entry.
type ProposalInput struct {
	// SiteID is nil to keep the entry's site.
	SiteID     *uuid.UUID
	Start, End time.Time
	// Breaks is nil when only UnpaidBreakMinutes is known.
	Breaks *[]api.BreakInput
	// UnpaidBreakMinutes is nil to use the unpaid total of Breaks.
	UnpaidBreakMinutes *int
	Fields             FieldNames
}

// Proposal is a consistent set of whole-minute times for a closed entry.
type Proposal struct {
	SiteID             *uuid.UUID
	Start, End         time.Time
	Breaks             []worktime.Break
	UnpaidBreakMinutes int
}

// NewProposal validates input against the entry that it replaces, which is nil for a new entry.
// CheckProposal applies the rules that need the database.
func NewProposal(input ProposalInput, current *db.TimeEntry, maxPaidBreakMinutes int, now time.Time) (Proposal, error) {
	if current == nil {
		current = &db.TimeEntry{}
	}
	proposal := Proposal{SiteID: input.SiteID, Start: worktime.TruncateToMinute(input.Start), End: worktime.TruncateToMinute(input.End)}
	if proposal.SiteID == nil {
		proposal.SiteID = current.SiteID
	}
	if err := proposal.validateBounds(input.Fields, now); err != nil {
		return Proposal{}, err
	}
	if input.Breaks == nil && input.UnpaidBreakMinutes != nil {
		proposal.replaceUnpaidTotal(*input.UnpaidBreakMinutes, current.Breaks)
	} else if err := proposal.replaceBreaks(input, current, maxPaidBreakMinutes); err != nil {
		return Proposal{}, err
	}
	if durationMinutes := worktime.CountMinutes(proposal.Start, proposal.End); proposal.UnpaidBreakMinutes >= durationMinutes {
		return Proposal{}, problem.NewInvalid(input.Fields.UnpaidBreakMinutes, "breaks_too_long",
			"unpaid breaks must total less than the entry's %d minutes, got %d", durationMinutes, proposal.UnpaidBreakMinutes)
	}
	return proposal, nil
}

func (p *Proposal) validateBounds(fields FieldNames, now time.Time) error {
	switch duration := p.End.Sub(p.Start); {
	case p.Start.Year() <= calendar.MinYear:
		return problem.NewInvalid(fields.Start, "start_too_early", "%s must be after the year %d", fields.Start, calendar.MinYear)
	case duration <= 0:
		return problem.NewInvalid(fields.End, "end_before_start", "%s must be at least one minute after %s", fields.End, fields.Start)
	case duration > MaxDuration:
		return problem.NewInvalid(fields.End, "entry_too_long", "an entry must last at most %s, got %s", MaxDuration, duration)
	case p.End.After(now):
		return problem.NewInvalid(fields.End, "end_in_future", "%s must not be after %s", fields.End, now.UTC().Format(time.RFC3339))
	}
	return nil
}

// replaceUnpaidTotal invents no break time. It keeps the recorded breaks that still lie inside the entry,
// and drops the unpaid ones when they exceed totalMinutes.
func (p *Proposal) replaceUnpaidTotal(totalMinutes int, recordedBreaks []worktime.Break) {
	p.Breaks = slices.DeleteFunc(append([]worktime.Break{}, recordedBreaks...), func(recorded worktime.Break) bool {
		return recorded.End == nil || recorded.Start.Before(p.Start) || recorded.End.After(p.End)
	})
	if worktime.SumUnpaidMinutes(p.Breaks) > totalMinutes {
		p.Breaks = slices.DeleteFunc(p.Breaks, func(recorded worktime.Break) bool { return !recorded.Paid })
	}
	p.UnpaidBreakMinutes = totalMinutes
}

func (p *Proposal) replaceBreaks(input ProposalInput, current *db.TimeEntry, maxPaidBreakMinutes int) error {
	p.Breaks = []worktime.Break{}
	if input.Breaks != nil {
		for index, breakInput := range *input.Breaks {
			proposed := resolveProposedBreak(breakInput, current.Breaks, maxPaidBreakMinutes)
			if err := p.validateBreak(proposed, fmt.Sprintf("%s.%d", input.Fields.Breaks, index)); err != nil {
				return err
			}
			p.Breaks = append(p.Breaks, proposed)
		}
	}
	slices.SortFunc(p.Breaks, func(a, b worktime.Break) int { return a.Start.Compare(b.Start) })

	timedMinutes := worktime.SumUnpaidMinutes(p.Breaks)
	p.UnpaidBreakMinutes = timedMinutes
	if input.UnpaidBreakMinutes != nil {
		p.UnpaidBreakMinutes = *input.UnpaidBreakMinutes
	}
	// The total may keep the untimed minutes that the entry already has.
	maxUntimedMinutes := current.UnpaidBreakMinutes - worktime.SumUnpaidMinutes(current.Breaks)
	if p.UnpaidBreakMinutes < timedMinutes || p.UnpaidBreakMinutes > timedMinutes+maxUntimedMinutes {
		return problem.NewInvalid(input.Fields.UnpaidBreakMinutes, "break_total_mismatch", "%s must equal the %d unpaid minutes of %s, got %d",
			input.Fields.UnpaidBreakMinutes, timedMinutes, input.Fields.Breaks, p.UnpaidBreakMinutes)
	}
	return nil
}

// validateBreak checks proposed against the entry's bounds and the breaks accepted so far.
func (p *Proposal) validateBreak(proposed worktime.Break, field string) error {
	overlapsProposed := func(other worktime.Break) bool {
		return other.Start.Before(*proposed.End) && proposed.Start.Before(*other.End)
	}
	switch {
	case proposed.End.Before(proposed.Start):
		return problem.NewInvalid(field, "break_end_before_start", "%s.end must not be before its start", field)
	case proposed.Start.Before(p.Start) || proposed.End.After(p.End):
		return problem.NewInvalid(field, "break_outside_entry", "%s must lie inside the entry", field)
	case slices.ContainsFunc(p.Breaks, overlapsProposed):
		return problem.NewInvalid(field, "break_overlap", "%s must not overlap another break", field)
	}
	return nil
}

// resolveProposedBreak returns the recorded break when its times are unchanged,
// so that a later change of maxPaidBreakMinutes does not alter its pay.
func resolveProposedBreak(input api.BreakInput, recordedBreaks []worktime.Break, maxPaidBreakMinutes int) worktime.Break {
	start, end := worktime.TruncateToMinute(input.Start), worktime.TruncateToMinute(input.End)
	for _, recorded := range recordedBreaks {
		if recorded.End != nil && recorded.Start.Equal(start) && recorded.End.Equal(end) {
			return recorded
		}
	}
	return worktime.Break{ID: uuid.New(), Start: start, End: &end, Paid: worktime.IsBreakPaid(start, end, maxPaidBreakMinutes)}
}
