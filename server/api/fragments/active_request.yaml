paths:
  /requests/active:
    get:
      operationId: listActiveRequests
      summary: Lists the caller's pending requests and approved time off that has not ended, newest first, at most 200.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestList' }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
