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
      summary: Changes a member.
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
  /members/{id}/schedule:
    put:
      operationId: replaceSchedule
      summary: Replaces a member's schedule.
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
  /organization:
    patch:
      operationId: updateOrganization
      summary: Changes settings.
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
    SiteInput:
      type: object
      required: [name, lat, lng, radiusM]
      properties:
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
