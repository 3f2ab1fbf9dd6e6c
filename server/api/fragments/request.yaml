paths:
  /time-off:
    post:
      operationId: createTimeOff
      summary: Asks for time off.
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
components:
  schemas:
    RequestState: { type: string, enum: [pending, approved, rejected, withdrawn] }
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
