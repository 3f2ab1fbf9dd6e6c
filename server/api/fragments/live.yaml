paths:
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
