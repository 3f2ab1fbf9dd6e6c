paths:
  /time-off:
    post:
      operationId: createTimeOff
      summary: Asks for at most 366 days of time off. Repeating an id returns the stored request.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TimeOffInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeOffRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /time-off/{id}:
    patch:
      operationId: shortenTimeOff
      summary: Narrows the dates of approved time off.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TimeOffShorteningInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeOffRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /time-off/{id}/cancellation:
    post:
      operationId: cancelTimeOff
      summary: Cancels approved time off. Its state becomes `withdrawn`.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TimeOffCancellationInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeOffRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /site-requests:
    post:
      operationId: createSiteRequest
      summary: Asks for a new site. Repeating an id returns the stored request.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteRequestInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /requests:
    get:
      operationId: listRequests
      summary: Lists corrections, time off and site requests, 20 a page.
      parameters:
        - { name: scope, in: query, description: Defaults to `mine`., schema: { $ref: '#/components/schemas/RequestScope' } }
        - { name: kind, in: query, description: Defaults to all kinds., schema: { $ref: '#/components/schemas/RequestKind' } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestList' }
        default: { $ref: '#/components/responses/Problem' }
  /requests/pending-counts:
    get:
      operationId: countPendingRequests
      summary: Counts the requests that the caller can decide.
      x-role: manager
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PendingRequestCounts' }
        default: { $ref: '#/components/responses/Problem' }
  /requests/{id}/decision:
    post:
      operationId: decideRequest
      summary: Approves or rejects a pending request. The first decision wins.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DecisionInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnyRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /requests/{id}/withdrawal:
    post:
      operationId: withdrawRequest
      summary: Withdraws the caller's pending request, or their approved time off that has not started.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnyRequest' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    RequestKind: { type: string, enum: [correction, timeOff, site] }
    RequestState: { type: string, enum: [pending, approved, rejected, withdrawn] }
    RequestScope:
      type: string
      description: |
        `mine`: the caller's requests, newest first. The other scopes need a manager.
        `pending`: those that the caller can decide, oldest first.
        `decided`: the organization's decisions, newest first.
        `upcoming`: approved time off that has not ended, by start date.
      enum: [mine, pending, decided, upcoming]
    AnyRequest:
      oneOf:
        - { $ref: '#/components/schemas/CorrectionRequest' }
        - { $ref: '#/components/schemas/TimeOffRequest' }
        - { $ref: '#/components/schemas/SiteRequest' }
      discriminator:
        propertyName: kind
        mapping:
          correction: '#/components/schemas/CorrectionRequest'
          timeOff: '#/components/schemas/TimeOffRequest'
          site: '#/components/schemas/SiteRequest'
    RequestList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AnyRequest' } }
        nextCursor: { type: string }
    PendingRequestCounts:
      type: object
      required: [correction, timeOff, site]
      properties:
        correction: { type: integer }
        timeOff: { type: integer }
        site: { type: integer }
    Decision: { type: string, enum: [approve, reject] }
    DecisionInput:
      type: object
      required: [decision]
      properties:
        decision: { $ref: '#/components/schemas/Decision' }
        note: { type: string, maxLength: 500 }
    TimeOffType: { type: string, enum: [vacation, sick, unpaid, other] }
    TimeOffInput:
      type: object
      required: [id, startDate, endDate, type]
      properties:
        id: { type: string, format: uuid }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        type: { $ref: '#/components/schemas/TimeOffType' }
        note: { type: string, maxLength: 500 }
    TimeOffShorteningInput:
      type: object
      required: [startDate, endDate]
      properties:
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        note: { type: string, maxLength: 500 }
    TimeOffCancellationInput:
      type: object
      properties:
        note: { type: string, maxLength: 500 }
    TimeOffChange:
      type: object
      description: The latest shortening or cancellation by a manager, with the dates that were first approved.
      required: [managerName, changedAt, originalStartDate, originalEndDate, isCancelled]
      properties:
        managerName: { type: string }
        changedAt: { type: string, format: date-time }
        originalStartDate: { type: string, format: date }
        originalEndDate: { type: string, format: date }
        isCancelled: { type: boolean }
        note: { type: string }
    OverlappingTimeOff:
      type: object
      required: [requestId, memberName, startDate, endDate, state]
      properties:
        requestId: { type: string, format: uuid }
        memberName: { type: string }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        state: { $ref: '#/components/schemas/RequestState' }
    TimeOffImpact:
      type: object
      description: What an approval would change. Present only in the `pending` scope.
      required: [shiftDates, shiftCount, scheduledMinutes, overlapping, overlappingCount]
      properties:
        shiftDates: { type: array, items: { type: string, format: date }, description: The dates on which a scheduled shift starts. }
        shiftCount: { type: integer }
        scheduledMinutes: { type: integer }
        overlapping:
          type: array
          description: At most 5 pending or approved requests of other members, those who share a site with the requester first.
          items: { $ref: '#/components/schemas/OverlappingTimeOff' }
        overlappingCount: { type: integer }
    TimeOffRequest:
      type: object
      required: [kind, id, memberId, memberName, startDate, endDate, type, state, createdAt]
      properties:
        kind: { type: string, enum: [timeOff] }
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        type: { $ref: '#/components/schemas/TimeOffType' }
        note: { type: string }
        state: { $ref: '#/components/schemas/RequestState' }
        deciderId: { type: string, format: uuid }
        deciderName: { type: string }
        decisionNote: { type: string }
        decidedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        change: { $ref: '#/components/schemas/TimeOffChange' }
        impact: { $ref: '#/components/schemas/TimeOffImpact' }
    SiteRequestInput:
      type: object
      required: [id, name, addressText, lat, lng, radiusM]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 100 }
        addressText: { type: string, maxLength: 300 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        radiusM: { $ref: '#/components/schemas/RadiusM' }
    SiteRequest:
      type: object
      required: [kind, id, memberId, memberName, name, addressText, lat, lng, radiusM, state, createdAt]
      properties:
        kind: { type: string, enum: [site] }
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        name: { type: string }
        addressText: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        radiusM: { $ref: '#/components/schemas/RadiusM' }
        state: { $ref: '#/components/schemas/RequestState' }
        deciderId: { type: string, format: uuid }
        deciderName: { type: string }
        decisionNote: { type: string }
        decidedAt: { type: string, format: date-time }
        siteId: { type: string, format: uuid, description: The site that the approval created. }
        createdAt: { type: string, format: date-time }
        overlappingSites:
          type: array
          description: The active sites whose circles intersect this one. Present only in the `pending` scope.
          items: { $ref: '#/components/schemas/Site' }
