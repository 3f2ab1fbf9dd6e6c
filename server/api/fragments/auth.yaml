paths:
  /auth/code/request:
    post:
      operationId: requestSignInCode
      summary: Emails a sign-in code, which replaces the previous one.
      description: |
        Fails with 403 `no_active_invitation` unless the email has a valid invitation or an active member,
        with 429 `rate_limited` and `retryAfterSeconds`, or with 503 `mail_unavailable`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: The mail server accepted the email. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/code/verify:
    post:
      operationId: verifySignInCode
      summary: Exchanges a sign-in code for a session.
      description: |
        Fails with 400 `invalid_code` and `remainingAttempts`, or with 400 `code_expired` when the email has no usable code.
        An email with several organizations gets 409 `organization_required` and `organizations`, a list of
        SignInOrganization; repeat the request with the same code and `organizationId`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeVerification' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResult' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revokes the caller's session.
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
  /me/sessions:
    get:
      operationId: listSessions
      summary: Lists the caller's signed-in devices, the current one first.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionList' }
        default: { $ref: '#/components/responses/Problem' }
  /me/sessions/{id}:
    delete:
      operationId: revokeSession
      summary: Signs out one of the caller's devices.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
  /invitations:
    post:
      operationId: createInvitation
      summary: Invites a person by email, replacing any pending invitation and restoring a removed member.
      description: Only an admin may invite a manager. The email of an active member gets 409 `already_member`.
      x-role: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Problem' }
  /members/{id}/invitation:
    post:
      operationId: resendInvitation
      summary: Replaces an invited member's invitation with a new one, and emails it.
      description: Fails with 409 `member_not_invited` for an active or removed member.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Invitation' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: revokeInvitation
      summary: Revokes an invited member's invitation, and removes the member.
      description: Fails with 409 `member_not_invited` for an active or removed member.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
  /invite/{id}:
    get:
      operationId: getInvitationPage
      summary: Renders the page that an invitation email links to. It opens the app and grants no access.
      security: []
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: A page with a link to the app's sign-in screen.
          content:
            text/html:
              schema: { type: string }
        '404':
          description: A page that says that the invitation is no longer valid.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }
components:
  schemas:
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
        language: { $ref: '#/components/schemas/Language' }
    SignInCodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, pattern: '^[0-9]{6}$' }
        organizationId: { type: string, format: uuid }
        deviceId: { type: string, maxLength: 100, description: The new session replaces the member's previous one on this device. }
        deviceName: { type: string, maxLength: 100 }
        language: { $ref: '#/components/schemas/Language' }
    SignInOrganization:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    SignInResult:
      type: object
      required: [token, member, organization]
      properties:
        token: { type: string }
        member: { $ref: '#/components/schemas/Member' }
        organization: { $ref: '#/components/schemas/Organization' }
    Session:
      type: object
      required: [id, deviceName, isCurrent, createdAt, renewedAt]
      properties:
        id: { type: string, format: uuid }
        deviceName: { type: string, description: Empty when the device sent none. }
        isCurrent: { type: boolean }
        createdAt: { type: string, format: date-time }
        renewedAt: { type: string, format: date-time, description: At most 24 hours before the last use. }
    SessionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Session' } }
    InvitationInput:
      type: object
      required: [email, role]
      properties:
        email: { type: string, maxLength: 320 }
        role: { $ref: '#/components/schemas/Role' }
        displayName: { type: string, maxLength: 100, description: Defaults to the part of the email before the @. }
        siteIds: { type: array, items: { type: string, format: uuid }, maxItems: 1000 }
        language: { $ref: '#/components/schemas/Language' }
    InvitationStatus: { type: string, enum: [pending, accepted, expired, revoked] }
    Invitation:
      type: object
      required: [id, orgId, memberId, email, role, expiresAt, status]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        invitedBy: { type: string, format: uuid }
        expiresAt: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/InvitationStatus' }
