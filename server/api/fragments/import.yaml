paths:
  /imports/members:
    post:
      operationId: importMembers
      summary: Invites and updates members from a CSV file, all or nothing.
      description: With any error row and no `dryRun`, the answer is a 400 `invalid_rows` whose `rows` member lists every row.
      x-role: manager
      parameters:
        - { name: dryRun, in: query, description: Only reports what each row would do., schema: { type: boolean } }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/Problem' }
  /imports/sites:
    post:
      operationId: importSites
      summary: Creates and updates sites from a CSV file, all or nothing.
      description: With any error row and no `dryRun`, the answer is a 400 `invalid_rows` whose `rows` member lists every row.
      x-role: manager
      parameters:
        - { name: dryRun, in: query, description: Only reports what each row would do., schema: { type: boolean } }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/ImportUpload' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ImportResult' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    ImportUpload:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary, description: 'At most 5 MB and 20,000 rows.' }
    ImportAction: { type: string, enum: [create, update, unchanged, skip, error] }
    ImportColumn:
      type: string
      enum: [email, name, firstName, lastName, role, payrollId, sites, latitude, longitude, radius, address]
    ImportErrorCode:
      type: string
      enum:
        - required
        - too_long
        - too_many_cells
        - duplicate
        - invalid_email
        - invalid_role
        - admin_required
        - admin_role_locked
        - payroll_id_taken
        - unknown_site
        - ambiguous_site
        - invalid_number
        - out_of_range
    ImportRow:
      type: object
      required: [rowNumber, action, name]
      properties:
        rowNumber: { type: integer, description: As a spreadsheet numbers the row. }
        action: { $ref: '#/components/schemas/ImportAction' }
        name: { type: string }
        email: { type: string }
        changedColumns: { type: array, items: { $ref: '#/components/schemas/ImportColumn' } }
        error: { type: string, description: 'Names the row, the column and the cause.' }
        errorCode: { $ref: '#/components/schemas/ImportErrorCode' }
        errorColumn: { $ref: '#/components/schemas/ImportColumn' }
        errorValue: { type: string, description: 'The offending text, or for `duplicate` the number of the earlier row.' }
    ImportResult:
      type: object
      required: [rows, ignoredColumns]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }
        ignoredColumns: { type: array, items: { type: string }, description: Headers that the import does not use. }
