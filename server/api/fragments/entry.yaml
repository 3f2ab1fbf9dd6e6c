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
      summary: Adds an entry for a member.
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
  /corrections:
    post:
      operationId: createCorrection
      summary: Asks for a correction.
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
        breaks: { type: array, items: { $ref: '#/components/schemas/BreakInput' } }
        unpaidBreakMinutes: { type: integer }
        workedMinutes: { type: integer }
    CorrectionInput:
      type: object
      required: [id, proposedStart, proposedEnd, proposedBreaksMin, reason]
      properties:
        id: { type: string, format: uuid }
        timeEntryId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        isVoid: { type: boolean }
        proposedStart: { type: string, format: date-time }
        proposedEnd: { type: string, format: date-time }
        proposedBreaksMin: { type: integer, minimum: 0, maximum: 1440 }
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
        timeEntryId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        isVoid: { type: boolean }
        proposedStart: { type: string, format: date-time }
        proposedEnd: { type: string, format: date-time }
        proposedWorkDate: { type: string, format: date }
        proposedBreaksMin: { type: integer }
        proposedBreaks: { type: array, items: { $ref: '#/components/schemas/BreakInput' } }
        proposedWorkedMinutes: { type: integer }
        recorded: { $ref: '#/components/schemas/EntrySnapshot' }
        scheduledStart: { type: string, format: date-time }
        scheduledEnd: { type: string, format: date-time }
        reason: { type: string }
        state: { $ref: '#/components/schemas/RequestState' }
        deciderId: { type: string, format: uuid }
        deciderName: { type: string }
        decisionNote: { type: string }
        decidedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
