package contracttest

import (
	"github.com/google/uuid"
)

// row says who may call an operation, and builds a valid request that sets each of the operation's id fields.
type row struct {
	access       accessRule
	buildRequest func(f *fixture) request
}

var rowsByOperationID = map[string]row{
	"getLiveness":       {everyone, buildEmptyRequest},
	"getReadiness":      {everyone, buildEmptyRequest},
	"getInvitationPage": {everyone, func(f *fixture) request { return buildByID(f.createInvitation().ID, nil) }},
	"requestSignInCode": {everyone, func(f *fixture) request { return request{body: object{"email": f.owner.Email}} }},
	"verifySignInCode": {everyone, func(f *fixture) request {
		return request{body: object{"email": f.owner.Email, "code": f.RequestCode(f.owner.Email), "organizationId": f.Org.ID}}
	}},

	"signOut":         {anyMember, buildEmptyRequest},
	"listSessions":    {anyMember, buildEmptyRequest},
	"revokeSession":   {ownerOnly, func(f *fixture) request { return buildByID(f.getOwnerSessionID(), nil) }},
	"getMe":           {anyMember, buildEmptyRequest},
	"updateMe":        {anyMember, buildWithBody(object{"displayName": "Dana"})},
	"exportMyData":    {anyMember, buildWithRecords(nil)},
	"deleteMyAccount": {anyMember, buildEmptyRequest},

	"listNotifications":     {anyMember, buildWithRecords(nil)},
	"markNotificationsRead": {anyMember, func(f *fixture) request { return request{body: object{"ids": []any{f.createNotification()}}} }},
	"registerDeviceToken":   {anyMember, buildWithBody(object{"platform": "ios", "token": "push-token"})},

	"getShiftState": {anyMember, buildWithRecords(nil)},
	"submitPunches": {anyMember, func(f *fixture) request {
		return request{body: buildPunchBatch(object{
			"deviceEventId": uuid.New(), "kind": "out", "at": shiftEnd, "siteId": f.createSite(), "targetEventId": f.createClockIn(),
		})}
	}},
	"getOnSite": {anyManager, buildWithRecords(nil)},

	"listEntries":            {ownerOrManager, buildOwnerDateRange},
	"listPendingCorrections": {ownerOrManager, buildOwnerDateRange},
	"listShifts":             {ownerOrManager, buildOwnerDateRange},
	"getHours": {ownerOrManager, func(f *fixture) request {
		return request{parameters: object{"range": "period", "date": workDate, "memberId": f.owner.ID}}
	}},
	"getEntry":         {ownerOrManager, func(f *fixture) request { return buildByID(f.createEntry(), nil) }},
	"acknowledgeEntry": {ownerOnly, func(f *fixture) request { return buildByID(f.createEntry(), nil) }},
	"voidEntry":        {managerOfOwner, func(f *fixture) request { return buildByID(f.createEntry(), object{"version": 1, "reason": reason}) }},
	"createEntry": {managerOfOwner, func(f *fixture) request {
		return request{body: object{
			"id": uuid.New(), "memberId": f.owner.ID, "siteId": f.createSite(), "start": shiftStart, "end": shiftEnd, "breaks": breaks, "reason": reason,
		}}
	}},
	"updateEntry": {managerOfOwner, func(f *fixture) request {
		return buildByID(f.createEntry(), object{
			"version": 1, "siteId": f.createSite(), "start": shiftStart, "end": shiftEnd, "breaks": breaks, "reason": reason,
		})
	}},
	"createCorrection": {ownerOnly, func(f *fixture) request {
		return request{body: object{
			"id": uuid.New(), "timeEntryId": f.createEntry(), "siteId": f.createSite(), "proposedStart": shiftStart, "proposedEnd": shiftEnd,
			"proposedBreaksMin": 30, "proposedBreaks": breaks, "reason": reason,
		}}
	}},

	"createTimeOff": {anyMember, func(*fixture) request {
		return request{body: object{"id": uuid.New(), "startDate": "2027-02-08", "endDate": "2027-02-12", "type": "vacation"}}
	}},
	"shortenTimeOff": {managerOfOwner, func(f *fixture) request {
		return buildByID(f.createApprovedTimeOff(), object{"startDate": "2027-02-09", "endDate": "2027-02-11"})
	}},
	"cancelTimeOff":        {managerOfOwner, func(f *fixture) request { return buildByID(f.createApprovedTimeOff(), object{}) }},
	"createSiteRequest":    {anyMember, buildSiteInput},
	"listRequests":         {anyManager, buildWithRecords(object{"scope": "pending"})},
	"listActiveRequests":   {anyMember, buildWithRecords(nil)},
	"countPendingRequests": {anyManager, buildEmptyRequest},
	"decideRequest":        {managerOfOwner, func(f *fixture) request { return buildByID(f.createPendingTimeOff(), object{"decision": "approve"}) }},
	"withdrawRequest":      {requesterOnly, func(f *fixture) request { return buildByID(f.createPendingTimeOff(), nil) }},

	"confirmPeriod":       {anyMember, buildWithBody(object{"periodStart": periodStart, "totalMinutes": 0})},
	"getDuePayrollPeriod": {anyManager, buildEmptyRequest},
	"getPayrollReport":    {anyManager, buildWithRecords(object{"periodStart": periodStart})},
	"closePayrollPeriod":  {anyManager, buildWithRecords(object{"periodStart": periodStart})},
	"sendPayrollReminder": {anyManager, buildWithRecords(object{"periodStart": periodStart})},
	"checkPayrollExport":  {anyManager, buildWithRecords(object{"periodStart": periodStart, "format": "adp"})},
	"exportPayroll":       {anyManager, buildWithRecords(object{"periodStart": periodStart, "format": "entries"})},

	"listSites":  {anyMember, buildWithRecords(nil)},
	"createSite": {anyManager, buildSiteInput},
	"updateSite": {managerOfOwner, func(f *fixture) request { return buildByID(f.createSite(), object{"name": "Yard"}) }},
	"updateSiteMembers": {managerOfOwner, func(f *fixture) request {
		return buildByID(f.createSite(), object{"addedMemberIds": []any{f.admin.ID}, "removedMemberIds": []any{f.owner.ID}})
	}},
	"importSites":   {anyManager, func(*fixture) request { return request{csvFile: "name,latitude,longitude\nYard,40.7,-74"} }},
	"importMembers": {anyManager, func(*fixture) request { return request{csvFile: "email,name\n" + createEmail() + ",Dana"} }},

	"createInvitation": {managerOfOwner, func(f *fixture) request {
		return request{body: object{"email": createEmail(), "role": "staff", "siteIds": []any{f.createSite()}}}
	}},
	"resendInvitation": {managerOfOwner, func(f *fixture) request { return buildByID(f.createInvitation().MemberID, nil) }},
	"revokeInvitation": {managerOfOwner, func(f *fixture) request { return buildByID(f.createInvitation().MemberID, nil) }},
	"listMembers": {anyManager, func(f *fixture) request {
		return request{parameters: object{"siteId": f.createSite(), "excludeSiteId": uuid.New()}}
	}},
	"getMember":         {managerOfOwner, buildByOwnerID},
	"getMemberOverview": {managerOfOwner, buildByOwnerID},
	"removeMember":      {managerOfOwner, buildByOwnerID},
	"updateMember":      {managerOfOwner, func(f *fixture) request { return buildByID(f.owner.ID, object{"siteIds": []any{f.createSite()}}) }},
	"getSchedule":       {managerOfOwner, buildByOwnerID},
	"replaceSchedule": {managerOfOwner, func(f *fixture) request {
		return buildByID(f.owner.ID, object{"days": []any{object{"date": "2027-02-08", "start": "09:00", "end": "17:00", "siteId": f.createSite()}}})
	}},
	"copySchedule": {managerOfOwner, func(f *fixture) request {
		f.owner.CreateScheduleDay(1, "09:00", "17:00", nil)
		return buildByID(f.owner.ID, object{"memberIds": []any{f.admin.ID}})
	}},

	"getChecklist":       {anyManager, buildEmptyRequest},
	"updateOrganization": {anyAdmin, buildWithBody(object{"name": "Harbor"})},
	"previewPayPeriods": {anyAdmin, func(*fixture) request {
		return request{parameters: object{"payPeriodKind": "weekly", "payPeriodAnchor": "2027-02-01"}}
	}},
}

func buildEmptyRequest(*fixture) request { return request{} }

func buildByID(id uuid.UUID, body object) request {
	return request{parameters: object{"id": id}, body: body}
}

func buildByOwnerID(f *fixture) request { return buildByID(f.owner.ID, nil) }

func buildOwnerDateRange(f *fixture) request {
	f.createEntry()
	return request{parameters: object{"from": periodStart, "to": workDate, "memberId": f.owner.ID}}
}

func buildSiteInput(*fixture) request {
	return request{body: object{"id": uuid.New(), "name": "Yard", "addressText": "14 Quay Street", "lat": 40.5, "lng": -74.25, "radiusM": 200}}
}

func buildWithBody(body object) func(*fixture) request {
	return func(*fixture) request { return request{body: body} }
}

// buildWithRecords gives the owner records that a list or report could disclose.
func buildWithRecords(parameters object) func(*fixture) request {
	return func(f *fixture) request {
		f.createSite()
		f.createEntry()
		f.createPendingTimeOff()
		return request{parameters: parameters}
	}
}
