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
