paths:
  /auth/code/request:
    post:
      operationId: requestSignInCode
      summary: Emails a sign-in code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInCodeRequest' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
  /auth/code/verify:
    post:
      operationId: verifySignInCode
      summary: Exchanges a sign-in code for a session.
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
  /invitations:
    post:
      operationId: createInvitation
      summary: Invites a person by email.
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
components:
  schemas:
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email: { type: string, maxLength: 320 }
    SignInCodeVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string, maxLength: 320 }
        code: { type: string, pattern: '^[0-9]{6}$' }
        organizationId: { type: string, format: uuid }
        deviceId: { type: string, maxLength: 100 }
        deviceName: { type: string, maxLength: 100 }
    SignInResult:
      type: object
      required: [token, member, organization]
      properties:
        token: { type: string }
        member: { $ref: '#/components/schemas/Member' }
        organization: { $ref: '#/components/schemas/Organization' }
    InvitationInput:
      type: object
      required: [email, role]
      properties:
        email: { type: string, maxLength: 320 }
        role: { $ref: '#/components/schemas/Role' }
        displayName: { type: string, maxLength: 100 }
        siteIds: { type: array, items: { type: string, format: uuid }, maxItems: 1000 }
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
