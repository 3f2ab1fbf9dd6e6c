paths:
  /me:
    get:
      operationId: getMe
      summary: Returns the caller and their organization.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateMe
      summary: Changes the caller's own profile.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MeUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Problem' }
  /sites:
    get:
      operationId: listSites
      summary: Lists the organization's sites for a manager, and the assigned sites for staff.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createSite
      summary: Creates a site.
      x-role: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Problem' }
  /sites/{id}:
    patch:
      operationId: updateSite
      summary: Changes, archives or restores a site.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Problem' }
  /sites/{id}/members:
    patch:
      operationId: updateSiteMembers
      summary: Assigns members to a site and unassigns others.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteMembersUpdate' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
  /members:
    get:
      operationId: listMembers
      summary: Lists members by name, 50 per page.
      x-role: manager
      parameters:
        - { name: search, in: query, description: 'Part of a name or email. Case and accents are ignored.', schema: { type: string, maxLength: 100 } }
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/MemberFilter' } }
        - { name: siteId, in: query, description: Only members assigned to this site., schema: { type: string, format: uuid } }
        - { name: excludeSiteId, in: query, description: Only members not assigned to this site., schema: { type: string, format: uuid } }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberList' }
        default: { $ref: '#/components/responses/Problem' }
  /members/{id}:
    get:
      operationId: getMember
      summary: Returns a member.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateMember
      summary: Changes a member. Only an admin may change `role` or `isAdmin`.
      description: A `payrollId` of another member who is not removed gets 409 `payroll_id_taken`.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: removeMember
      summary: Removes a member. Their hours stay.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
  /members/{id}/overview:
    get:
      operationId: getMemberOverview
      summary: Returns a member with their setup state, open entry and recent confirmations.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberOverview' }
        default: { $ref: '#/components/responses/Problem' }
  /members/{id}/schedule:
    get:
      operationId: getSchedule
      summary: Returns a member's weekday rows, and their dated rows from yesterday on.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Schedule' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: replaceSchedule
      summary: Replaces a member's schedule, and assigns the member to its sites.
      description: Dated rows before yesterday are kept, unless the request has rows for their date.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Schedule' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Schedule' }
        default: { $ref: '#/components/responses/Problem' }
  /members/{id}/schedule/copy:
    post:
      operationId: copySchedule
      summary: Replaces other members' weekday rows with this member's. Their dated rows are kept.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScheduleCopy' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
  /shifts:
    get:
      operationId: listShifts
      summary: Lists a member's scheduled shifts on at most 92 inclusive dates.
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - { name: to, in: query, required: true, schema: { type: string, format: date } }
        - { $ref: '#/components/parameters/MemberId' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftList' }
        default: { $ref: '#/components/responses/Problem' }
  /organization/pay-period-preview:
    get:
      operationId: previewPayPeriods
      summary: Returns the current and next three pay periods that a kind and anchor would give.
      x-role: admin
      parameters:
        - { name: payPeriodKind, in: query, required: true, schema: { $ref: '#/components/schemas/PayPeriodKind' } }
        - { name: payPeriodAnchor, in: query, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayPeriodPreview' }
        default: { $ref: '#/components/responses/Problem' }
  /organization/checklist:
    get:
      operationId: getChecklist
      summary: Reports which first-run steps the organization has completed.
      x-role: manager
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checklist' }
        default: { $ref: '#/components/responses/Problem' }
  /organization:
    patch:
      operationId: updateOrganization
      summary: Changes the organization's settings.
      description: A new pay period kind or anchor applies after the current period, or at once before the first entry.
      x-role: admin
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrganizationUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Organization' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    Role: { type: string, enum: [staff, manager] }
    MemberStatus: { type: string, enum: [invited, active, removed] }
    PayPeriodKind: { type: string, enum: [weekly, biweekly, semimonthly, monthly] }
    OvertimeRule: { type: string, enum: [none, weekly, california] }
    SiteStatus: { type: string, enum: [active, archived] }
    Organization:
      type: object
      required: [id, name, timezone, payPeriodKind, payPeriodAnchor, weekStartDay, undoWindowMin, maxPaidBreakMinutes, overtimeRule, weeklyOvertimeThresholdMinutes, payrollCompanyCode, regularEarningCode, overtimeEarningCode, doubleTimeEarningCode]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        timezone: { type: string }
        payPeriodKind: { $ref: '#/components/schemas/PayPeriodKind' }
        payPeriodAnchor: { type: string, format: date }
        weekStartDay: { type: integer }
        undoWindowMin: { type: integer }
        maxPaidBreakMinutes: { type: integer }
        overtimeRule: { $ref: '#/components/schemas/OvertimeRule' }
        weeklyOvertimeThresholdMinutes: { type: integer }
        payrollCompanyCode: { type: string }
        regularEarningCode: { type: string }
        overtimeEarningCode: { type: string }
        doubleTimeEarningCode: { type: string }
    OrganizationUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        timezone: { type: string, maxLength: 100 }
        payPeriodKind: { $ref: '#/components/schemas/PayPeriodKind' }
        payPeriodAnchor: { type: string, format: date }
        weekStartDay: { type: integer, minimum: 0, maximum: 6 }
        undoWindowMin: { type: integer, minimum: 1, maximum: 60 }
        maxPaidBreakMinutes: { type: integer, minimum: 0, maximum: 120 }
        overtimeRule: { $ref: '#/components/schemas/OvertimeRule' }
        weeklyOvertimeThresholdMinutes: { type: integer, minimum: 60, maximum: 10080 }
        payrollCompanyCode: { type: string, maxLength: 8 }
        regularEarningCode: { type: string, maxLength: 20 }
        overtimeEarningCode: { type: string, maxLength: 20 }
        doubleTimeEarningCode: { type: string, maxLength: 20 }
    Member:
      type: object
      required: [id, orgId, displayName, firstName, lastName, payrollId, role, isAdmin, isOvertimeExempt, status, language, siteIds, createdAt]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        authUserId: { type: string, format: uuid, description: Returned only to the member. }
        email: { type: string, description: Absent after account deletion. }
        displayName: { type: string }
        firstName: { type: string }
        lastName: { type: string }
        payrollId: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        isAdmin: { type: boolean }
        isOvertimeExempt: { type: boolean }
        status: { $ref: '#/components/schemas/MemberStatus' }
        language: { $ref: '#/components/schemas/Language' }
        siteIds: { type: array, items: { type: string, format: uuid } }
        lastSyncAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    MemberUpdate:
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 100 }
        firstName: { type: string, maxLength: 100 }
        lastName: { type: string, maxLength: 100 }
        payrollId: { type: string, maxLength: 50 }
        role: { $ref: '#/components/schemas/Role' }
        isAdmin: { type: boolean }
        isOvertimeExempt: { type: boolean }
        siteIds: { type: array, items: { type: string, format: uuid }, maxItems: 1000 }
    Me:
      type: object
      required: [member, organization]
      properties:
        member: { $ref: '#/components/schemas/Member' }
        organization: { $ref: '#/components/schemas/Organization' }
    MeUpdate:
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 100 }
        language: { $ref: '#/components/schemas/Language' }
    Site:
      type: object
      required: [id, orgId, name, addressText, lat, lng, radiusM, status]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        name: { type: string }
        addressText: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        radiusM: { $ref: '#/components/schemas/RadiusM' }
        status: { $ref: '#/components/schemas/SiteStatus' }
        createdFromRequestId: { type: string, format: uuid }
        memberCount: { type: integer, description: "Assigned members, without removed ones. Only in a manager's list." }
    SiteInput:
      type: object
      required: [name, lat, lng, radiusM]
      properties:
        id: { type: string, format: uuid, description: Chosen by the client. A retry with the same id creates no second site. }
        name: { type: string, minLength: 1, maxLength: 100 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        radiusM: { $ref: '#/components/schemas/RadiusM' }
        addressText: { type: string, maxLength: 300 }
    SiteList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Site' } }
    ScheduleDay:
      type: object
      description: Has a weekday (0 is Sunday) or a date. A date without times is a day off.
      properties:
        weekday: { type: integer, minimum: 0, maximum: 6 }
        date: { type: string, format: date }
        start: { $ref: '#/components/schemas/TimeOfDay' }
        end: { $ref: '#/components/schemas/TimeOfDay' }
        siteId: { type: string, format: uuid }
    Schedule:
      type: object
      required: [days]
      properties:
        days: { type: array, items: { $ref: '#/components/schemas/ScheduleDay' }, maxItems: 1000 }
    ScheduleCopy:
      type: object
      required: [memberIds]
      properties:
        memberIds: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 500 }
    Shift:
      type: object
      required: [workDate, start, end, isTimeOff]
      properties:
        workDate: { type: string, format: date }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        isTimeOff: { type: boolean, description: Approved time off removes the shift. }
    ShiftList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Shift' } }
    SiteUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        radiusM: { $ref: '#/components/schemas/RadiusM' }
        addressText: { type: string, maxLength: 300 }
        status: { $ref: '#/components/schemas/SiteStatus' }
    SiteMembersUpdate:
      type: object
      required: [addedMemberIds, removedMemberIds]
      properties:
        addedMemberIds: { type: array, items: { type: string, format: uuid }, maxItems: 500 }
        removedMemberIds: { type: array, items: { type: string, format: uuid }, maxItems: 500 }
    MemberFilter:
      type: string
      description: '`current`, the default, is everyone who is not removed. `needsSetup` is those without an active site or a schedule.'
      enum: [current, invited, needsSetup, removed]
    MemberSummary:
      type: object
      required: [id, displayName, role, isAdmin, status, hasSite, hasSchedule, hasConfirmedLastPeriod]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        isAdmin: { type: boolean }
        status: { $ref: '#/components/schemas/MemberStatus' }
        invitationExpiresAt: { type: string, format: date-time, description: Of an invited member's pending invitation. }
        hasSite: { type: boolean, description: The member is assigned to an active site. }
        hasSchedule: { type: boolean, description: 'The member has a weekly shift, or a dated one from today on.' }
        hasConfirmedLastPeriod: { type: boolean, description: The member confirmed the pay period before the current one. }
    MemberCounts:
      type: object
      description: The organization's total for each filter. Only on the first page of a list without a search.
      required: [current, invited, needsSetup, removed]
      properties:
        current: { type: integer }
        invited: { type: integer }
        needsSetup: { type: integer }
        removed: { type: integer }
    MemberList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MemberSummary' } }
        nextCursor: { type: string }
        counts: { $ref: '#/components/schemas/MemberCounts' }
    MemberOverview:
      type: object
      required: [member, hasSite, hasSchedule, periods]
      properties:
        member: { $ref: '#/components/schemas/Member' }
        hasSite: { type: boolean }
        hasSchedule: { type: boolean }
        invitationExpiresAt: { type: string, format: date-time, description: Of an invited member's pending invitation. }
        openEntryStart: { type: string, format: date-time, description: Start of the member's latest open entry. }
        periods:
          type: array
          description: The current pay period and up to two earlier ones, newest first.
          items: { $ref: '#/components/schemas/MemberPeriod' }
    MemberPeriod:
      type: object
      required: [startDate, endDate, totalMinutes]
      properties:
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        totalMinutes: { type: integer }
        confirmedAt: { type: string, format: date-time }
    PayPeriodPreview:
      type: object
      required: [periods]
      properties:
        periods: { type: array, items: { $ref: '#/components/schemas/DateRange' } }
        effectiveFrom: { type: string, format: date, description: 'First date of the new rule, when that lies in the future.' }
    Checklist:
      type: object
      required: [hasSite, hasInvitedMember, hasScheduledMember, hasEntry]
      properties:
        hasSite: { type: boolean }
        hasInvitedMember: { type: boolean, description: The organization has a second member. }
        hasScheduledMember: { type: boolean, description: Some member has both a site and a schedule. }
        hasEntry: { type: boolean }
