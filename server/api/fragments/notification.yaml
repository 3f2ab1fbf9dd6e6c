paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the caller's inbox, newest first, 30 items a page.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationList' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Marks inbox items of the caller as read.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationReadInput' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
  /me/device-token:
    put:
      operationId: registerDeviceToken
      summary: Sets the push token of the caller's session.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceTokenInput' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    NotificationKind:
      type: string
      enum: [reconfirm, confirmReminder, requestSubmitted, requestDecided, entryChanged, timeOffChanged, timeOffWithdrawn, scheduleChanged]
    NotificationSubject:
      type: object
      description: What a notice is about. Each kind sets the fields that its text and its link need.
      properties:
        requestId: { type: string, format: uuid }
        requestKind: { $ref: '#/components/schemas/RequestKind' }
        decision: { $ref: '#/components/schemas/Decision' }
        timeEntryId: { type: string, format: uuid }
        date: { type: string, format: date, description: The work date of an entry or a correction. }
        periodStart: { type: string, format: date, description: First date of a pay period or of time off. }
        periodEnd: { type: string, format: date, description: Last date of a pay period or of time off. }
        siteName: { type: string }
        isCancelled: { type: boolean, description: 'On `timeOffChanged`, whether the time off was cancelled instead of shortened.' }
        actorName: { type: string }
        note: { type: string }
    Notification:
      type: object
      required: [id, kind, subject, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        subject: { $ref: '#/components/schemas/NotificationSubject' }
        createdAt: { type: string, format: date-time }
        readAt: { type: string, format: date-time }
    NotificationList:
      type: object
      required: [items, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string }
        unreadCount: { type: integer, description: Unread items of the whole inbox. Counting stops at 100. }
    NotificationReadInput:
      type: object
      properties:
        ids: { type: array, items: { type: string, format: uuid }, maxItems: 100, description: Defaults to the whole inbox. }
    DeviceTokenInput:
      type: object
      required: [platform, token]
      properties:
        platform: { type: string, enum: [ios, android] }
        token: { type: string, pattern: '^[!-~]+$', maxLength: 1024 }
