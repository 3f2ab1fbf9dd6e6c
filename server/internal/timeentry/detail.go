package timeentry

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"arrivo/internal/api"
	"arrivo/internal/app"
	"arrivo/internal/db"
	"arrivo/internal/identity"
	"arrivo/internal/member"
)

func getEntryDetail(ctx context.Context, env *app.Environment, actor identity.Actor, entryID uuid.UUID) (detail api.EntryDetail, err error) {
	now := env.Now()
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err = pgx.BeginTxFunc(ctx, env.Pool, options, func(tx pgx.Tx) error {
		detail, err = readEntryDetail(ctx, tx, actor, entryID, now)
		return err
	})
	return detail, err
}

func readEntryDetail(ctx context.Context, tx pgx.Tx, actor identity.Actor, entryID uuid.UUID, now time.Time) (api.EntryDetail, error) {
	entry, err := Get(ctx, tx, actor, entryID, now)
	if err != nil {
		return api.EntryDetail{}, err
	}
	owner, err := member.Get(ctx, tx, actor.OrgID, entry.MemberID)
	if err != nil {
		return api.EntryDetail{}, err
	}
	site, err := findEntrySite(ctx, tx, actor.OrgID, entry.SiteID)
	if err != nil {
		return api.EntryDetail{}, err
	}
	revisions, err := ListRevisions(ctx, tx, entry.MemberID, &entryID)
	if err != nil {
		return api.EntryDetail{}, err
	}
	punches, err := db.New(tx).ListEntryHistoryPunches(ctx, db.ListEntryHistoryPunchesParams{
		OrgID: actor.OrgID, MemberID: entry.MemberID, TimeEntryID: entryID,
	})
	if err != nil {
		return api.EntryDetail{}, fmt.Errorf("list punches of entry %s: %w", entryID, err)
	}
	detail := api.EntryDetail{Entry: entry, MemberName: owner.DisplayName, Revisions: revisions, Punches: selectHistoryPunches(punches, now)}
	if site != nil {
		detail.Site = &api.EntrySite{Lat: site.Lat, Lng: site.Lng, RadiusM: site.RadiusM}
	}
	return detail, nil
}

// selectHistoryPunches omits pending exits, cancelled exits and their cancellations, which would show when a member stepped out.
func selectHistoryPunches(rows []db.ListEntryHistoryPunchesRow, now time.Time) []api.EntryPunch {
	punches := []api.EntryPunch{}
	for _, row := range rows {
		isPartOfCancellation := slices.ContainsFunc(rows, func(other db.ListEntryHistoryPunchesRow) bool {
			return isExitCancelledBy(row, other) || isExitCancelledBy(other, row)
		})
		isPending := isGeofencePunch(row, api.PunchKindOut) && now.Before(row.At.Add(ExitGracePeriod))
		if isPartOfCancellation || isPending || isGeofencePunch(row, api.PunchKindUndo) {
			continue
		}
		punches = append(punches, api.EntryPunch{
			DeviceEventID: row.DeviceEventID,
			Kind:          api.PunchKind(row.Kind),
			At:            row.At,
			Trigger:       api.PunchTrigger(row.Trigger),
			Status:        api.PunchStatus(row.Status),
			SiteName:      row.SiteName,
		})
	}
	return punches
}

// isExitCancelledBy is false for an exit that closed the entry when its undo failed, because that exit stands.
func isExitCancelledBy(exit, undo db.ListEntryHistoryPunchesRow) bool {
	isTarget := isGeofencePunch(exit, api.PunchKindOut) && api.PunchKind(undo.Kind) == api.PunchKindUndo &&
		undo.TargetEventID != nil && *undo.TargetEventID == exit.DeviceEventID
	return isTarget && (api.PunchStatus(undo.Status) == api.PunchStatusApplied || api.PunchStatus(exit.Status) != api.PunchStatusApplied)
}

func isGeofencePunch(row db.ListEntryHistoryPunchesRow, kind api.PunchKind) bool {
	return api.PunchTrigger(row.Trigger) == api.PunchTriggerGeofence && api.PunchKind(row.Kind) == kind
}
