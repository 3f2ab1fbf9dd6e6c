paths:
  /me/export:
    get:
      operationId: exportMyData
      summary: Returns everything that the caller's organization holds on the caller.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DataExport' }
        default: { $ref: '#/components/responses/Problem' }
  /me/account:
    delete:
      operationId: deleteMyAccount
      summary: Erases the caller's email, sessions, devices, inbox and clock-in coordinates in this organization.
      description: The name, hours and requests stay as payroll records. The last active admin gets 409 `last_admin`.
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ExportedRows:
      type: array
      description: Stored rows with every column, named in camelCase. A null column is omitted.
      items: { type: object, additionalProperties: true }
    DataExport:
      type: object
      required: [exportedAt, organizationName, timezone, profile, sites, schedule, invitations, entries, entryRevisions, punches, corrections, timeOff, siteRequests, confirmations, payrollTotals, payrollEntries, payrollAdjustments, notifications, sessions, deviceTokens]
      properties:
        exportedAt: { type: string, format: date-time }
        organizationName: { type: string }
        timezone: { type: string }
        profile: { $ref: '#/components/schemas/Member' }
        entries: { type: array, items: { $ref: '#/components/schemas/TimeEntry' } }
        sites: { $ref: '#/components/schemas/ExportedRows' }
        schedule: { $ref: '#/components/schemas/ExportedRows' }
        invitations: { $ref: '#/components/schemas/ExportedRows' }
        entryRevisions: { $ref: '#/components/schemas/ExportedRows' }
        punches: { $ref: '#/components/schemas/ExportedRows' }
        corrections: { $ref: '#/components/schemas/ExportedRows' }
        timeOff: { $ref: '#/components/schemas/ExportedRows' }
        siteRequests: { $ref: '#/components/schemas/ExportedRows' }
        confirmations: { $ref: '#/components/schemas/ExportedRows' }
        payrollTotals: { $ref: '#/components/schemas/ExportedRows' }
        payrollEntries: { $ref: '#/components/schemas/ExportedRows' }
        payrollAdjustments: { $ref: '#/components/schemas/ExportedRows' }
        notifications: { $ref: '#/components/schemas/ExportedRows' }
        sessions: { $ref: '#/components/schemas/ExportedRows' }
        deviceTokens: { $ref: '#/components/schemas/ExportedRows' }
