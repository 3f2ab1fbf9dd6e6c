paths:
  /hours:
    get:
      operationId: getHours
      summary: Returns the totals of the week or pay period that holds a date.
      parameters:
        - { name: range, in: query, required: true, schema: { $ref: '#/components/schemas/HoursRange' } }
        - { name: date, in: query, required: true, schema: { type: string, format: date } }
        - { $ref: '#/components/parameters/MemberId' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Hours' }
        default: { $ref: '#/components/responses/Problem' }
  /periods/confirm:
    post:
      operationId: confirmPeriod
      summary: Confirms the caller's hours for payroll.
      description: Answers 409 with a ConfirmBlockReason as its code, or `total_mismatch` with the current `totalMinutes`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PeriodConfirmationInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PeriodConfirmation' }
        default: { $ref: '#/components/responses/Problem' }
  /payroll:
    get:
      operationId: getDuePayrollPeriod
      summary: Returns the previous pay period while it has hours and is not closed, and otherwise the current one.
      x-role: manager
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DateRange' }
        default: { $ref: '#/components/responses/Problem' }
  /payroll/{periodStart}:
    get:
      operationId: getPayrollReport
      summary: Returns every member's hours for a pay period. The hours of a closed period are those stored at its close.
      x-role: manager
      parameters:
        - { name: periodStart, in: path, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayrollReport' }
        default: { $ref: '#/components/responses/Problem' }
  /payroll/{periodStart}/close:
    post:
      operationId: closePayrollPeriod
      summary: Closes a pay period that has ended. Later changes to it become adjustments.
      description: Answers 409 `period_not_ended` or `period_closed`.
      x-role: manager
      parameters:
        - { name: periodStart, in: path, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayrollReport' }
        default: { $ref: '#/components/responses/Problem' }
  /payroll/{periodStart}/reminders:
    post:
      operationId: sendPayrollReminder
      summary: Asks the members who worked in a pay period and have not confirmed it to do so.
      description: Answers 409 `period_not_ended` before the last day, `period_closed`, or `reminded_recently` within an hour of the last reminder.
      x-role: manager
      parameters:
        - { name: periodStart, in: path, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayrollReminder' }
        default: { $ref: '#/components/responses/Problem' }
  /payroll/{periodStart}/export-check:
    get:
      operationId: checkPayrollExport
      summary: Lists the values that an export needs and does not have.
      x-role: manager
      parameters:
        - { name: periodStart, in: path, required: true, schema: { type: string, format: date } }
        - { name: format, in: query, required: true, schema: { $ref: '#/components/schemas/PayrollExportFormat' } }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayrollExportCheck' }
        default: { $ref: '#/components/responses/Problem' }
  /payroll/{periodStart}/export:
    get:
      operationId: exportPayroll
      summary: Returns a pay period as CSV.
      description: Answers 409 `export_incomplete`, with the `members` and `settings` of PayrollExportCheck, when a value is missing.
      x-role: manager
      parameters:
        - { name: periodStart, in: path, required: true, schema: { type: string, format: date } }
        - { name: format, in: query, required: true, schema: { $ref: '#/components/schemas/PayrollExportFormat' } }
      responses:
        '200':
          description: OK.
          headers:
            Content-Disposition: { schema: { type: string } }
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    HoursRange: { type: string, enum: [week, period] }
    ConfirmBlockReason: { type: string, enum: [period_not_ended, open_entry, missing_clock_out, pending_correction] }
    HoursDay:
      type: object
      required: [date, workedMinutes, regularMinutes, overtimeMinutes, doubleTimeMinutes, scheduledMinutes]
      properties:
        date: { type: string, format: date }
        workedMinutes: { type: integer }
        regularMinutes: { type: integer }
        overtimeMinutes: { type: integer }
        doubleTimeMinutes: { type: integer }
        scheduledMinutes: { type: integer }
        timeOffType: { $ref: '#/components/schemas/TimeOffType' }
    Hours:
      type: object
      required: [startDate, endDate, totalMinutes, regularMinutes, overtimeMinutes, doubleTimeMinutes, scheduledMinutes, days]
      properties:
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        totalMinutes: { type: integer }
        regularMinutes: { type: integer }
        overtimeMinutes: { type: integer }
        doubleTimeMinutes: { type: integer }
        scheduledMinutes: { type: integer }
        days: { type: array, items: { $ref: '#/components/schemas/HoursDay' } }
        confirmation: { $ref: '#/components/schemas/PeriodConfirmation' }
        confirmBlockReason: { $ref: '#/components/schemas/ConfirmBlockReason' }
        confirmBlockDate: { type: string, format: date, description: Work date of the entry or correction that blocks confirmation. }
        isClosed: { type: boolean, description: Whether payroll has closed the period. }
    PeriodConfirmationInput:
      type: object
      required: [periodStart, totalMinutes]
      properties:
        periodStart: { type: string, format: date }
        totalMinutes: { type: integer, minimum: 0, maximum: 100000 }
    PeriodConfirmation:
      type: object
      required: [id, memberId, periodStart, periodEnd, totalMinutes, confirmedAt]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        periodStart: { type: string, format: date }
        periodEnd: { type: string, format: date }
        totalMinutes: { type: integer }
        confirmedAt: { type: string, format: date-time }
    PayrollReport:
      type: object
      required: [periodStart, periodEnd, status, overtimeRule, totalMinutes, regularMinutes, overtimeMinutes, doubleTimeMinutes, members, sites]
      properties:
        periodStart: { type: string, format: date }
        periodEnd: { type: string, format: date }
        previousPeriodStart: { type: string, format: date, description: Absent when the period starts before both the organization and its first entry. }
        nextPeriodStart: { type: string, format: date, description: Absent until the period has ended. }
        status: { $ref: '#/components/schemas/PayrollStatus' }
        overtimeRule: { $ref: '#/components/schemas/OvertimeRule' }
        closedAt: { type: string, format: date-time }
        closedByName: { type: string }
        remindedAt: { type: string, format: date-time }
        totalMinutes: { type: integer }
        regularMinutes: { type: integer }
        overtimeMinutes: { type: integer }
        doubleTimeMinutes: { type: integer }
        members: { type: array, items: { $ref: '#/components/schemas/PayrollMember' }, description: Ordered by name. }
        sites: { type: array, items: { $ref: '#/components/schemas/PayrollSite' }, description: 'Ordered by hours, most first.' }
    PayrollStatus:
      type: string
      enum: [inProgress, lastDay, ended, closed]
      description: Members can confirm from `lastDay`, and a manager can close from `ended`.
    PayrollMember:
      type: object
      description: The minutes are those worked in the period. They exclude adjustments and time off.
      required: [memberId, displayName, status, totalMinutes, regularMinutes, overtimeMinutes, doubleTimeMinutes, adjustments, issues]
      properties:
        memberId: { type: string, format: uuid }
        displayName: { type: string }
        status: { $ref: '#/components/schemas/MemberStatus' }
        totalMinutes: { type: integer }
        regularMinutes: { type: integer }
        overtimeMinutes: { type: integer }
        doubleTimeMinutes: { type: integer }
        adjustments: { type: array, items: { $ref: '#/components/schemas/PayrollAdjustment' } }
        remainder: { $ref: '#/components/schemas/PayrollRemainder' }
        timeOff: { $ref: '#/components/schemas/PayrollTimeOff' }
        confirmedAt: { type: string, format: date-time }
        issues: { type: array, items: { $ref: '#/components/schemas/PayrollIssue' }, description: 'The present state, also in a closed period. Most severe first.' }
    PayrollAdjustment:
      type: object
      description: A late change to the closed period that it names. Minutes may be negative.
      required: [periodStart, periodEnd, regularMinutes, overtimeMinutes, doubleTimeMinutes]
      properties:
        periodStart: { type: string, format: date }
        periodEnd: { type: string, format: date }
        regularMinutes: { type: integer }
        overtimeMinutes: { type: integer }
        doubleTimeMinutes: { type: integer }
    PayrollRemainder:
      type: object
      description: The negative minutes that vendor files omit, where adjustments take a pay type below zero.
      required: [regularMinutes, overtimeMinutes, doubleTimeMinutes]
      properties:
        regularMinutes: { type: integer }
        overtimeMinutes: { type: integer }
        doubleTimeMinutes: { type: integer }
    PayrollTimeOff:
      type: object
      description: Scheduled minutes that approved time off removed.
      required: [vacationMinutes, sickMinutes, unpaidMinutes, otherMinutes]
      properties:
        vacationMinutes: { type: integer }
        sickMinutes: { type: integer }
        unpaidMinutes: { type: integer }
        otherMinutes: { type: integer }
    PayrollIssueKind: { type: string, enum: [missingClockOut, conflict, pendingCorrection, openEntry, flagged] }
    PayrollIssue:
      type: object
      description: All of a member's issues of one kind. `workDate` and `timeEntryId` are those of the first.
      required: [kind, count, workDate]
      properties:
        kind: { $ref: '#/components/schemas/PayrollIssueKind' }
        count: { type: integer }
        workDate: { type: string, format: date }
        timeEntryId: { type: string, format: uuid, description: Absent for a pending correction. }
    PayrollSite:
      type: object
      required: [name, totalMinutes]
      properties:
        siteId: { type: string, format: uuid, description: 'Absent, with an empty name, for entries without a site.' }
        name: { type: string }
        totalMinutes: { type: integer }
    PayrollReminder:
      type: object
      required: [memberCount]
      properties:
        memberCount: { type: integer, description: The number of members who were notified. }
    PayrollExportFormat: { type: string, enum: [summary, entries, gusto, adp, paychex] }
    PayrollExportCheck:
      type: object
      description: The export succeeds when `members` and `settings` are empty.
      required: [fileName, members, settings]
      properties:
        fileName: { type: string }
        members: { type: array, items: { $ref: '#/components/schemas/PayrollMemberDefect' } }
        settings: { type: array, items: { $ref: '#/components/schemas/PayrollSettingDefect' } }
    PayrollMemberDefect:
      type: object
      required: [memberId, displayName, codes]
      properties:
        memberId: { type: string, format: uuid }
        displayName: { type: string }
        codes: { type: array, items: { $ref: '#/components/schemas/PayrollMemberDefectCode' } }
    PayrollMemberDefectCode:
      type: string
      enum: [payroll_id_missing, payroll_id_too_long, payroll_id_duplicate, first_name_missing, last_name_missing]
    PayrollSettingDefect:
      type: string
      enum: [company_code_missing, company_code_invalid, regular_earning_code_missing, overtime_earning_code_missing, double_time_earning_code_missing]
