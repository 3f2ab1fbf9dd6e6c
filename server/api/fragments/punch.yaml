paths:
  /me/shift-state:
    get:
      operationId: getShiftState
      summary: Returns all that the phone needs to clock the caller offline.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftState' }
        default: { $ref: '#/components/responses/Problem' }
  /punches:
    post:
      operationId: submitPunches
      summary: Applies a batch of punches in order, with one result for each. Sending a punch again changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PunchBatch' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PunchBatchResult' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    PunchKind: { type: string, enum: [in, out, breakStart, breakEnd, undo] }
    PunchTrigger: { type: string, enum: [geofence, manual] }
    PunchStatus: { type: string, enum: [applied, duplicate, conflict, rejected] }
    Punch:
      type: object
      required: [deviceEventId, kind, at, trigger]
      properties:
        deviceEventId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/PunchKind' }
        at: { type: string, format: date-time }
        trigger: { $ref: '#/components/schemas/PunchTrigger' }
        siteId: { type: string, format: uuid }
        targetEventId: { type: string, format: uuid, description: 'The `in` of the entry, or on an `undo` the punch to undo.' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        accuracyM: { type: number, format: double, minimum: 0 }
        isMocked: { type: boolean }
    PunchBatch:
      type: object
      required: [deviceId, sentAt, punches]
      properties:
        deviceId: { type: string, minLength: 1, maxLength: 100 }
        sentAt: { type: string, format: date-time }
        punches: { type: array, items: { $ref: '#/components/schemas/Punch' }, maxItems: 500 }
    PunchResult:
      type: object
      required: [deviceEventId, status]
      properties:
        deviceEventId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PunchStatus' }
        code:
          type: string
          description: >-
            Why the punch did not apply. With `conflict`: no_entry, entry_voided, entry_corrected, entry_overlap, entry_too_long,
            entry_closed, before_start, end_mismatch or newer_entry. With `rejected`: unknown_site, time_out_of_range,
            not_undoable, undo_expired or too_many_breaks.
        timeEntryId: { type: string, format: uuid, description: The entry that the punch applied to or conflicted with. }
    PunchBatchResult:
      type: object
      required: [results, entries]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/PunchResult' } }
        entries: { type: array, items: { $ref: '#/components/schemas/TimeEntry' } }
    MonitoringWindow:
      type: object
      required: [start, end, shiftStart, shiftEnd, workDate, dayStart, dayEnd]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        shiftStart: { type: string, format: date-time }
        shiftEnd: { type: string, format: date-time }
        siteId: { type: string, format: uuid }
        workDate: { type: string, format: date }
        dayStart: { type: string, format: date-time, description: Start of workDate in the organization time zone. }
        dayEnd: { type: string, format: date-time, description: Start of the next date. }
    ShiftState:
      type: object
      required: [sites, windows, recentEntries, timezone, undoWindowMin, maxPaidBreakMinutes, serverTime]
      properties:
        sites: { type: array, items: { $ref: '#/components/schemas/Site' }, description: The assigned active sites and the open entry's site. }
        windows: { type: array, items: { $ref: '#/components/schemas/MonitoringWindow' }, description: From yesterday to 14 days ahead. }
        openEntry: { $ref: '#/components/schemas/TimeEntry' }
        recentEntries: { type: array, items: { $ref: '#/components/schemas/TimeEntry' }, description: Entries that started in the last 48 hours and are not voided. }
        timezone: { type: string }
        undoWindowMin: { type: integer }
        maxPaidBreakMinutes: { type: integer }
        serverTime: { type: string, format: date-time }
    EntrySource: { type: string, enum: [auto, manual, corrected] }
    EntryState: { type: string, enum: [open, closed, voided] }
    SyncState: { type: string, enum: [pending, synced, conflict] }
    EntryFlag: { type: string, enum: [offSite, noLocation, mockLocation, clockSkew, shortEntry, lateExit, duringTimeOff, selfApproved] }
    Break:
      type: object
      required: [id, timeEntryId, start, paid]
      properties:
        id: { type: string, format: uuid }
        timeEntryId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        paid: { type: boolean }
    EntryConflict:
      type: object
      description: Why syncState is `conflict`, with the times that the conflicting punch reported.
      required: [reason]
      properties:
        reason: { type: string, description: 'The code of the conflicting punch, late_exit or missing_clock_out.' }
        reportedStart: { type: string, format: date-time }
        reportedEnd: { type: string, format: date-time }
    PendingExit:
      type: object
      description: A geofence `out` in its first 5 minutes. Returned only to the entry's member.
      required: [deviceEventId, at]
      properties:
        deviceEventId: { type: string, format: uuid }
        at: { type: string, format: date-time }
    TimeEntry:
      type: object
      required: [id, memberId, start, workDate, source, state, syncState, isMissingClockOut, breaks, unpaidBreakMinutes, workedMinutes, flags, version]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        workDate: { type: string, format: date }
        source: { $ref: '#/components/schemas/EntrySource' }
        state: { $ref: '#/components/schemas/EntryState' }
        syncState: { $ref: '#/components/schemas/SyncState' }
        isMissingClockOut: { type: boolean }
        conflict: { $ref: '#/components/schemas/EntryConflict' }
        pendingExit: { $ref: '#/components/schemas/PendingExit' }
        breaks: { type: array, items: { $ref: '#/components/schemas/Break' } }
        unpaidBreakMinutes: { type: integer }
        workedMinutes: { type: integer, description: 0 unless the state is closed. }
        flags: { type: array, items: { $ref: '#/components/schemas/EntryFlag' } }
        clockInLat: { $ref: '#/components/schemas/Latitude' }
        clockInLng: { $ref: '#/components/schemas/Longitude' }
        clockInAccuracyM: { type: number, format: double }
        deviceEventId: { type: string, format: uuid }
        pendingCorrectionId: { type: string, format: uuid }
        version: { type: integer }
    TimeEntryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TimeEntry' } }
        nextCursor: { type: string }
