package timeentry

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/member"
	"arrivo/internal/notification"
	"arrivo/internal/organization"
)

// managerEdit is a manager's request to add, edit or void an entry.
type managerEdit struct {
	entryID uuid.UUID
	reason  string
	// times is nil to void the entry.
	times *ProposalInput
}

// addEntry returns the stored entry when a retry repeats its id.
func addEntry(ctx context.Context, env *app.Environment, actor identity.Actor, memberID uuid.UUID, edit managerEdit) (entry api.TimeEntry, err error) {
	now := env.Now()
	err = pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		if err := lockForEdit(ctx, tx, actor, memberID); err != nil {
			return err
		}
		existing, err := db.New(tx).GetStoredEntry(ctx, db.GetStoredEntryParams{ID: edit.entryID, OrgID: actor.OrgID})
		if errors.Is(err, pgx.ErrNoRows) {
			err = applyManagerEdit(ctx, tx, env, actor, memberID, nil, edit, now)
		} else if err == nil && existing.MemberID != memberID {
			err = newEntryIDInUse(edit.entryID)
		}
		if err != nil {
			return err
		}
		entry, err = Get(ctx, tx, actor, edit.entryID, now)
		return err
	})
	return entry, err
}

// editEntry replaces or voids the entry if it still has expectedVersion.
func editEntry(ctx context.Context, env *app.Environment, actor identity.Actor, expectedVersion int, edit managerEdit) (entry api.TimeEntry, err error) {
	now := env.Now()
	err = pgx.BeginFunc(ctx, env.Pool, func(tx pgx.Tx) error {
		unlocked, err := GetStored(ctx, tx, actor.OrgID, edit.entryID)
		if err != nil {
			return err
		}
		if err := lockForEdit(ctx, tx, actor, unlocked.MemberID); err != nil {
			return err
		}
		// A punch may have changed the entry before the lock was granted.
		current, err := GetStored(ctx, tx, actor.OrgID, edit.entryID)
		if err != nil {
			return err
		}
		if err := CheckChangeable(current, expectedVersion); err != nil {
			return err
		}
		if err := applyManagerEdit(ctx, tx, env, actor, current.MemberID, &current, edit, now); err != nil {
			return err
		}
		entry, err = Get(ctx, tx, actor, edit.entryID, now)
		return err
	})
	return entry, err
}

func lockForEdit(ctx context.Context, tx pgx.Tx, actor identity.Actor, memberID uuid.UUID) error {
	if _, err := member.Lock(ctx, tx, actor.OrgID, memberID); err != nil {
		return err
	}
	_, err := member.CheckSelfApproval(ctx, tx, actor, memberID)
	return err
}

func applyManagerEdit(
	ctx context.Context, tx pgx.Tx, env *app.Environment, actor identity.Actor,
	memberID uuid.UUID, current *db.TimeEntry, edit managerEdit, now time.Time,
) error {
	reason, err := ParseReason(edit.reason)
	if err != nil {
		return err
	}
	org, err := organization.Get(ctx, tx, actor.OrgID)
	if err != nil {
		return err
	}
	change := Change{MemberID: memberID, EntryID: edit.entryID, Current: current, ActorID: actor.MemberID, Reason: reason}
	if edit.times != nil {
		proposal, err := NewProposal(*edit.times, current, org.MaxPaidBreakMinutes, now)
		if err != nil {
			return err
		}
		change.Proposal = &proposal
	}
	changed, err := ApplyChange(ctx, tx, env, org, change, now)
	if err != nil {
		return err
	}
	return notifyEntryChanged(ctx, tx, env, actor, changed, reason, now)
}

func notifyEntryChanged(
	ctx context.Context, tx pgx.Tx, env *app.Environment, actor identity.Actor, entry db.TimeEntry, reason string, now time.Time,
) error {
	if actor.MemberID == entry.MemberID {
		return nil
	}
	manager, err := member.Get(ctx, tx, actor.OrgID, actor.MemberID)
	if err != nil {
		return err
	}
	return notification.Create(ctx, tx, env, notification.Notice{
		OrgID:    actor.OrgID,
		MemberID: entry.MemberID,
		Kind:     api.NotificationKindEntryChanged,
		Subject:  api.NotificationSubject{TimeEntryID: &entry.ID, Date: &entry.WorkDate, ActorName: &manager.DisplayName, Note: &reason},
	}, now)
}
