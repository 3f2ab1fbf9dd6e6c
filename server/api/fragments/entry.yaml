paths:
  /entries:
    get:
      operationId: listEntries
      summary: Lists the entries of inclusive work dates.
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - { name: to, in: query, required: true, schema: { type: string, format: date } }
        - { $ref: '#/components/parameters/MemberId' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntryList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createEntry
      summary: Adds an entry for a member. A retry with the same id returns the stored entry.
      x-role: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntryInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntry' }
        default: { $ref: '#/components/responses/Problem' }
  /entries/{id}:
    get:
      operationId: getEntry
      summary: Returns an entry with its revisions and punches.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EntryDetail' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateEntry
      summary: Replaces an entry's times, which also closes an open entry.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntryUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntry' }
        default: { $ref: '#/components/responses/Problem' }
  /entries/{id}/void:
    post:
      operationId: voidEntry
      summary: Voids an entry, so that it no longer counts.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntryVoidInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntry' }
        default: { $ref: '#/components/responses/Problem' }
  /entries/{id}/acknowledgement:
    post:
      operationId: acknowledgeEntry
      summary: Clears the conflict on the caller's closed entry and keeps its times.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntry' }
        default: { $ref: '#/components/responses/Problem' }
  /corrections:
    get:
      operationId: listPendingCorrections
      summary: Lists the pending corrections whose recorded or proposed work date lies in an inclusive range.
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - { name: to, in: query, required: true, schema: { type: string, format: date } }
        - { $ref: '#/components/parameters/MemberId' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CorrectionList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createCorrection
      summary: Asks to change, add or void one of the caller's entries. A retry with the same id returns the stored request.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CorrectionInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CorrectionRequest' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    BreakInput:
      type: object
      required: [start, end]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
    EntryInput:
      type: object
      required: [id, memberId, start, end, reason]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        breaks: { type: array, items: { $ref: '#/components/schemas/BreakInput' }, maxItems: 50 }
        reason: { type: string, minLength: 5, maxLength: 500 }
    EntryUpdate:
      type: object
      required: [version, start, end, breaks, reason]
      properties:
        version: { type: integer, minimum: 1, maximum: 1000000, description: The version that the caller saw. Another stored version gives 409 `entry_changed`. }
        siteId: { type: string, format: uuid, description: Defaults to the entry's site. }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        breaks: { type: array, items: { $ref: '#/components/schemas/BreakInput' }, maxItems: 50 }
        unpaidBreakMinutes: { type: integer, minimum: 0, maximum: 1440, description: Defaults to the unpaid total of `breaks`. It may exceed that by the untimed minutes that the entry already has. }
        reason: { type: string, minLength: 5, maxLength: 500 }
    EntryVoidInput:
      type: object
      required: [version, reason]
      properties:
        version: { type: integer, minimum: 1, maximum: 1000000, description: The version that the caller saw. }
        reason: { type: string, minLength: 5, maxLength: 500 }
    BreakSnapshot:
      type: object
      required: [start, paid]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        paid: { type: boolean }
    EntrySnapshot:
      type: object
      description: An entry's times at one moment.
      required: [start, workDate, state, breaks, unpaidBreakMinutes, workedMinutes]
      properties:
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        workDate: { type: string, format: date }
        state: { $ref: '#/components/schemas/EntryState' }
        breaks: { type: array, items: { $ref: '#/components/schemas/BreakSnapshot' } }
        unpaidBreakMinutes: { type: integer }
        workedMinutes: { type: integer }
    RevisionKind: { type: string, enum: [added, edited, voided, acknowledged] }
    EntryRevision:
      type: object
      description: One change that a person made to an entry.
      required: [id, timeEntryId, kind, actorId, actorName, after, createdAt]
      properties:
        id: { type: string, format: uuid }
        timeEntryId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/RevisionKind' }
        actorId: { type: string, format: uuid }
        actorName: { type: string }
        correctionId: { type: string, format: uuid, description: Set when the actor approved the member's correction. }
        reason: { type: string }
        before: { $ref: '#/components/schemas/EntrySnapshot' }
        after: { $ref: '#/components/schemas/EntrySnapshot' }
        createdAt: { type: string, format: date-time }
    EntryPunch:
      type: object
      description: A punch in an entry's history. It has no coordinates.
      required: [deviceEventId, kind, at, trigger, status]
      properties:
        deviceEventId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/PunchKind' }
        at: { type: string, format: date-time }
        trigger: { $ref: '#/components/schemas/PunchTrigger' }
        status: { $ref: '#/components/schemas/PunchStatus' }
        siteName: { type: string }
    EntrySite:
      type: object
      required: [lat, lng, radiusM]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        radiusM: { $ref: '#/components/schemas/RadiusM' }
    EntryDetail:
      type: object
      required: [entry, memberName, revisions, punches]
      properties:
        entry: { $ref: '#/components/schemas/TimeEntry' }
        memberName: { type: string }
        site: { $ref: '#/components/schemas/EntrySite' }
        revisions: { type: array, items: { $ref: '#/components/schemas/EntryRevision' }, description: Oldest first. }
        punches: { type: array, items: { $ref: '#/components/schemas/EntryPunch' }, description: Oldest first. A pending or cancelled exit is omitted. }
    CorrectionInput:
      type: object
      required: [id, proposedStart, proposedEnd, proposedBreaksMin, reason]
      properties:
        id: { type: string, format: uuid }
        timeEntryId: { type: string, format: uuid, description: Absent for a missing shift. }
        siteId: { type: string, format: uuid, description: Defaults to the entry's site. }
        isVoid: { type: boolean, description: Asks to void the entry. The proposed values are then ignored. }
        proposedStart: { type: string, format: date-time }
        proposedEnd: { type: string, format: date-time }
        proposedBreaksMin: { type: integer, minimum: 0, maximum: 1440, description: The unpaid total. Without `proposedBreaks` it replaces the entry's unpaid total. }
        proposedBreaks: { type: array, items: { $ref: '#/components/schemas/BreakInput' }, maxItems: 50 }
        reason: { type: string, minLength: 5, maxLength: 500 }
    CorrectionRequest:
      type: object
      required: [kind, id, memberId, memberName, isVoid, proposedStart, proposedEnd, proposedWorkDate, proposedBreaksMin, proposedWorkedMinutes, reason, state, createdAt]
      properties:
        kind: { type: string, enum: [correction] }
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        timeEntryId: { type: string, format: uuid, description: Absent for a missing shift until it is approved. }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        isVoid: { type: boolean }
        proposedStart: { type: string, format: date-time }
        proposedEnd: { type: string, format: date-time }
        proposedWorkDate: { type: string, format: date }
        proposedBreaksMin: { type: integer }
        proposedBreaks: { type: array, items: { $ref: '#/components/schemas/BreakSnapshot' } }
        proposedWorkedMinutes: { type: integer }
        recorded: { $ref: '#/components/schemas/EntrySnapshot' }
        isOutdated: { type: boolean, description: True for a pending request whose entry changed since submission. It can no longer be approved. }
        scheduledStart: { type: string, format: date-time }
        scheduledEnd: { type: string, format: date-time }
        reason: { type: string }
        state: { $ref: '#/components/schemas/RequestState' }
        deciderId: { type: string, format: uuid }
        deciderName: { type: string }
        decisionNote: { type: string }
        decidedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    CorrectionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CorrectionRequest' } }
