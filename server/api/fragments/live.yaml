paths:
  /onsite:
    get:
      operationId: getOnSite
      summary: Lists every active member once, as clocked in at a site or as absent with the reason. It holds no member's position.
      x-role: manager
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OnSite' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Resource: { type: string, enum: [me, shiftState, entries, hours, requests, notifications, onsite, members, sites, schedule, payroll] }
    LiveAuthentication:
      type: object
      description: The only message that a client sends on the `GET /events` WebSocket, within 10 seconds of opening it.
      required: [token]
      properties:
        token: { type: string, maxLength: 2000 }
    LiveUpdate:
      type: object
      description: |
        A message from the server on the `GET /events` WebSocket. The first one names every resource that the caller
        may read. An empty list is a heartbeat, sent every 30 seconds.
      required: [resources]
      properties:
        resources: { type: array, items: { $ref: '#/components/schemas/Resource' } }
    OnSite:
      type: object
      description: Sites and members are ordered by name.
      required: [sites, membersWithoutSite, absentMembers, updatedAt]
      properties:
        sites:
          type: array
          description: Every active site, and each archived site at which a member is clocked in.
          items: { $ref: '#/components/schemas/SitePresence' }
        membersWithoutSite: { type: array, items: { $ref: '#/components/schemas/PresentMember' } }
        absentMembers: { type: array, items: { $ref: '#/components/schemas/AbsentMember' } }
        updatedAt: { type: string, format: date-time }
    SitePresence:
      type: object
      required: [site, members]
      properties:
        site: { $ref: '#/components/schemas/Site' }
        members: { type: array, items: { $ref: '#/components/schemas/PresentMember' } }
    PresenceStatus: { type: string, enum: [onShift, onBreak] }
    PresentMember:
      type: object
      required: [memberId, displayName, status, statusStartedAt]
      properties:
        memberId: { type: string, format: uuid }
        displayName: { type: string }
        status: { $ref: '#/components/schemas/PresenceStatus' }
        statusStartedAt: { type: string, format: date-time, description: 'The start of the entry, or of the open break.' }
    AbsenceStatus:
      type: string
      description: |
        The first that applies. `late`: a shift is running and the member has not clocked in for it. `expected`: a shift
        starts later today. `clockedOut`: an entry ended today. `missed`: today's shift ended without an entry.
        `timeOff`: approved time off covers today. `notScheduled`: none of these.
      enum: [late, expected, clockedOut, missed, timeOff, notScheduled]
    AbsentMember:
      type: object
      required: [memberId, displayName, status]
      properties:
        memberId: { type: string, format: uuid }
        displayName: { type: string }
        status: { $ref: '#/components/schemas/AbsenceStatus' }
        shift: { $ref: '#/components/schemas/UnattendedShift' }
        lastSyncAt: { type: string, format: date-time, description: When the member's phone last reached the server. Set only with `shift`. }
        clockedOutAt: { type: string, format: date-time, description: Set for `clockedOut`. }
        timeOffType: { $ref: '#/components/schemas/TimeOffType' }
    UnattendedShift:
      type: object
      description: Set for `late`, `expected` and `missed`.
      required: [start, end]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        siteId: { type: string, format: uuid }
