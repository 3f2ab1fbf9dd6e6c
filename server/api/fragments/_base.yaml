openapi: 3.0.3
info:
  title: Arrivo
  version: 0.1.0
  description: |
    The API of the Arrivo time clock. Every operation needs a session unless its `security` is empty.
    `x-role` names the lowest role that may call an operation: `manager` or `admin`.
    Errors are `application/problem+json` with a stable `code`.
security:
  - session: []
paths:
  /healthz:
    get:
      operationId: getLiveness
      summary: Reports that the process is running.
      security: []
      responses:
        '204': { description: The process is running. }
        default: { $ref: '#/components/responses/Problem' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports that the database is reachable.
      security: []
      responses:
        '204': { description: The database is reachable. }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    session: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    MemberId:
      name: memberId
      in: query
      description: Defaults to the caller. Only a manager may name another member.
      schema: { type: string, format: uuid }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 500 }
  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
  schemas:
    Problem:
      type: object
      required: [status, code, title, detail]
      properties:
        status: { type: integer }
        code: { type: string, description: Stable snake_case identifier. }
        title: { type: string }
        detail: { type: string }
        errors: { type: array, items: { $ref: '#/components/schemas/FieldError' } }
      additionalProperties: true
    FieldError:
      type: object
      required: [field, code, detail]
      properties:
        field: { type: string, description: 'Dotted path of the field, such as `days.0.start`.' }
        code: { type: string }
        detail: { type: string }
    Latitude: { type: number, format: double, minimum: -90, maximum: 90 }
    Longitude: { type: number, format: double, minimum: -180, maximum: 180 }
    RadiusM: { type: integer, minimum: 50, maximum: 500 }
    TimeOfDay: { type: string, pattern: '^([01][0-9]|2[0-3]):[0-5][0-9]$' }
    Language: { type: string, enum: [en, es] }
    DateRange:
      type: object
      description: Both dates are inclusive.
      required: [startDate, endDate]
      properties:
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
