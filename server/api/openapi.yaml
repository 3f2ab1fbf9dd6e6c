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
  /entries:
    get:
      operationId: listEntries
      summary: Lists the entries of inclusive work dates.
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - { name: to, in: query, required: true, schema: { type: string, format: date } }
        - { $ref: '#/components/parameters/MemberId' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntryList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createEntry
      summary: Adds an entry for a member. A retry with the same id returns the stored entry.
      x-role: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntryInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntry' }
        default: { $ref: '#/components/responses/Problem' }
  /entries/{id}:
    get:
      operationId: getEntry
      summary: Returns an entry with its revisions and punches.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EntryDetail' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: updateEntry
      summary: Replaces an entry's times, which also closes an open entry.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntryUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntry' }
        default: { $ref: '#/components/responses/Problem' }
  /entries/{id}/void:
    post:
      operationId: voidEntry
      summary: Voids an entry, so that it no longer counts.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EntryVoidInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntry' }
        default: { $ref: '#/components/responses/Problem' }
  /entries/{id}/acknowledgement:
    post:
      operationId: acknowledgeEntry
      summary: Clears the conflict on the caller's closed entry and keeps its times.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeEntry' }
        default: { $ref: '#/components/responses/Problem' }
  /corrections:
    get:
      operationId: listPendingCorrections
      summary: Lists the pending corrections whose recorded or proposed work date lies in an inclusive range.
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - { name: to, in: query, required: true, schema: { type: string, format: date } }
        - { $ref: '#/components/parameters/MemberId' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CorrectionList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createCorrection
      summary: Asks to change, add or void one of the caller's entries. A retry with the same id returns the stored request.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CorrectionInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CorrectionRequest' }
        default: { $ref: '#/components/responses/Problem' }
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
  /onsite:
    get:
      operationId: getOnSite
      summary: Lists every active member once, as clocked in at a site or as absent with the reason. It holds no member's position.
      x-role: manager
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/OnSite' }
        default: { $ref: '#/components/responses/Problem' }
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
      description: Answers 409 with a ConfirmBlockReason as its code, or `total_mismatch` with the current `totalMinutes`.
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
  /payroll:
    get:
      operationId: getDuePayrollPeriod
      summary: Returns the previous pay period while it has hours and is not closed, and otherwise the current one.
      x-role: manager
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DateRange' }
        default: { $ref: '#/components/responses/Problem' }
  /payroll/{periodStart}:
    get:
      operationId: getPayrollReport
      summary: Returns every member's hours for a pay period. The hours of a closed period are those stored at its close.
      x-role: manager
      parameters:
        - { name: periodStart, in: path, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayrollReport' }
        default: { $ref: '#/components/responses/Problem' }
  /payroll/{periodStart}/close:
    post:
      operationId: closePayrollPeriod
      summary: Closes a pay period that has ended. Later changes to it become adjustments.
      description: Answers 409 `period_not_ended` or `period_closed`.
      x-role: manager
      parameters:
        - { name: periodStart, in: path, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayrollReport' }
        default: { $ref: '#/components/responses/Problem' }
  /payroll/{periodStart}/reminders:
    post:
      operationId: sendPayrollReminder
      summary: Asks the members who worked in a pay period and have not confirmed it to do so.
      description: Answers 409 `period_not_ended` before the last day, `period_closed`, or `reminded_recently` within an hour of the last reminder.
      x-role: manager
      parameters:
        - { name: periodStart, in: path, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayrollReminder' }
        default: { $ref: '#/components/responses/Problem' }
  /payroll/{periodStart}/export-check:
    get:
      operationId: checkPayrollExport
      summary: Lists the values that an export needs and does not have.
      x-role: manager
      parameters:
        - { name: periodStart, in: path, required: true, schema: { type: string, format: date } }
        - { name: format, in: query, required: true, schema: { $ref: '#/components/schemas/PayrollExportFormat' } }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayrollExportCheck' }
        default: { $ref: '#/components/responses/Problem' }
  /payroll/{periodStart}/export:
    get:
      operationId: exportPayroll
      summary: Returns a pay period as CSV.
      description: Answers 409 `export_incomplete`, with the `members` and `settings` of PayrollExportCheck, when a value is missing.
      x-role: manager
      parameters:
        - { name: periodStart, in: path, required: true, schema: { type: string, format: date } }
        - { name: format, in: query, required: true, schema: { $ref: '#/components/schemas/PayrollExportFormat' } }
      responses:
        '200':
          description: OK.
          headers:
            Content-Disposition: { schema: { type: string } }
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Problem' }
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
  /me/shift-state:
    get:
      operationId: getShiftState
      summary: Returns all that the phone needs to clock the caller offline.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftState' }
        default: { $ref: '#/components/responses/Problem' }
  /punches:
    post:
      operationId: submitPunches
      summary: Applies a batch of punches in order, with one result for each. Sending a punch again changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PunchBatch' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PunchBatchResult' }
        default: { $ref: '#/components/responses/Problem' }
  /time-off:
    post:
      operationId: createTimeOff
      summary: Asks for at most 366 days of time off. Repeating an id returns the stored request.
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
  /time-off/{id}:
    patch:
      operationId: shortenTimeOff
      summary: Narrows the dates of approved time off.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TimeOffShorteningInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeOffRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /time-off/{id}/cancellation:
    post:
      operationId: cancelTimeOff
      summary: Cancels approved time off. Its state becomes `withdrawn`.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TimeOffCancellationInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TimeOffRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /site-requests:
    post:
      operationId: createSiteRequest
      summary: Asks for a new site. Repeating an id returns the stored request.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteRequestInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /requests:
    get:
      operationId: listRequests
      summary: Lists corrections, time off and site requests, 20 a page.
      parameters:
        - {
            name: scope,
            in: query,
            description: Defaults to `mine`.,
            schema: { $ref: '#/components/schemas/RequestScope' },
          }
        - {
            name: kind,
            in: query,
            description: Defaults to all kinds.,
            schema: { $ref: '#/components/schemas/RequestKind' },
          }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RequestList' }
        default: { $ref: '#/components/responses/Problem' }
  /requests/pending-counts:
    get:
      operationId: countPendingRequests
      summary: Counts the requests that the caller can decide.
      x-role: manager
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PendingRequestCounts' }
        default: { $ref: '#/components/responses/Problem' }
  /requests/{id}/decision:
    post:
      operationId: decideRequest
      summary: Approves or rejects a pending request. The first decision wins.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DecisionInput' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnyRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /requests/{id}/withdrawal:
    post:
      operationId: withdrawRequest
      summary: Withdraws the caller's pending request, or their approved time off that has not started.
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AnyRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /me:
    get:
      operationId: getMe
      summary: Returns the caller and their organization.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateMe
      summary: Changes the caller's own profile.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MeUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Me' }
        default: { $ref: '#/components/responses/Problem' }
  /sites:
    get:
      operationId: listSites
      summary: Lists the organization's sites for a manager, and the assigned sites for staff.
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SiteList' }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createSite
      summary: Creates a site.
      x-role: manager
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteInput' }
      responses:
        '201':
          description: Created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Problem' }
  /sites/{id}:
    patch:
      operationId: updateSite
      summary: Changes, archives or restores a site.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Site' }
        default: { $ref: '#/components/responses/Problem' }
  /sites/{id}/members:
    patch:
      operationId: updateSiteMembers
      summary: Assigns members to a site and unassigns others.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SiteMembersUpdate' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
  /members:
    get:
      operationId: listMembers
      summary: Lists members by name, 50 per page.
      x-role: manager
      parameters:
        - {
            name: search,
            in: query,
            description: 'Part of a name or email. Case and accents are ignored.',
            schema: { type: string, maxLength: 100 },
          }
        - { name: filter, in: query, schema: { $ref: '#/components/schemas/MemberFilter' } }
        - {
            name: siteId,
            in: query,
            description: Only members assigned to this site.,
            schema: { type: string, format: uuid },
          }
        - {
            name: excludeSiteId,
            in: query,
            description: Only members not assigned to this site.,
            schema: { type: string, format: uuid },
          }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberList' }
        default: { $ref: '#/components/responses/Problem' }
  /members/{id}:
    get:
      operationId: getMember
      summary: Returns a member.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateMember
      summary: Changes a member. Only an admin may change `role` or `isAdmin`.
      description: A `payrollId` of another member who is not removed gets 409 `payroll_id_taken`.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Member' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: removeMember
      summary: Removes a member. Their hours stay.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
  /members/{id}/overview:
    get:
      operationId: getMemberOverview
      summary: Returns a member with their setup state, open entry and recent confirmations.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MemberOverview' }
        default: { $ref: '#/components/responses/Problem' }
  /members/{id}/schedule:
    get:
      operationId: getSchedule
      summary: Returns a member's weekday rows, and their dated rows from yesterday on.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Schedule' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: replaceSchedule
      summary: Replaces a member's schedule, and assigns the member to its sites.
      description: Dated rows before yesterday are kept, unless the request has rows for their date.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Schedule' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Schedule' }
        default: { $ref: '#/components/responses/Problem' }
  /members/{id}/schedule/copy:
    post:
      operationId: copySchedule
      summary: Replaces other members' weekday rows with this member's. Their dated rows are kept.
      x-role: manager
      parameters:
        - { $ref: '#/components/parameters/Id' }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ScheduleCopy' }
      responses:
        '204': { description: Done. }
        default: { $ref: '#/components/responses/Problem' }
  /shifts:
    get:
      operationId: listShifts
      summary: Lists a member's scheduled shifts on at most 92 inclusive dates.
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - { name: to, in: query, required: true, schema: { type: string, format: date } }
        - { $ref: '#/components/parameters/MemberId' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ShiftList' }
        default: { $ref: '#/components/responses/Problem' }
  /organization/pay-period-preview:
    get:
      operationId: previewPayPeriods
      summary: Returns the current and next three pay periods that a kind and anchor would give.
      x-role: admin
      parameters:
        - { name: payPeriodKind, in: query, required: true, schema: { $ref: '#/components/schemas/PayPeriodKind' } }
        - { name: payPeriodAnchor, in: query, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PayPeriodPreview' }
        default: { $ref: '#/components/responses/Problem' }
  /organization/checklist:
    get:
      operationId: getChecklist
      summary: Reports which first-run steps the organization has completed.
      x-role: manager
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Checklist' }
        default: { $ref: '#/components/responses/Problem' }
  /organization:
    patch:
      operationId: updateOrganization
      summary: Changes the organization's settings.
      description: A new pay period kind or anchor applies after the current period, or at once before the first entry.
      x-role: admin
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OrganizationUpdate' }
      responses:
        '200':
          description: OK.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Organization' }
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
        deviceId:
          {
            type: string,
            maxLength: 100,
            description: The new session replaces the member's previous one on this device.,
          }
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
    BreakInput:
      type: object
      required: [start, end]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
    EntryInput:
      type: object
      required: [id, memberId, start, end, reason]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        breaks: { type: array, items: { $ref: '#/components/schemas/BreakInput' }, maxItems: 50 }
        reason: { type: string, minLength: 5, maxLength: 500 }
    EntryUpdate:
      type: object
      required: [version, start, end, breaks, reason]
      properties:
        version:
          {
            type: integer,
            minimum: 1,
            maximum: 1000000,
            description: The version that the caller saw. Another stored version gives 409 `entry_changed`.,
          }
        siteId: { type: string, format: uuid, description: Defaults to the entry's site. }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        breaks: { type: array, items: { $ref: '#/components/schemas/BreakInput' }, maxItems: 50 }
        unpaidBreakMinutes:
          {
            type: integer,
            minimum: 0,
            maximum: 1440,
            description: Defaults to the unpaid total of `breaks`. It may exceed that by the untimed minutes that the entry already has.,
          }
        reason: { type: string, minLength: 5, maxLength: 500 }
    EntryVoidInput:
      type: object
      required: [version, reason]
      properties:
        version: { type: integer, minimum: 1, maximum: 1000000, description: The version that the caller saw. }
        reason: { type: string, minLength: 5, maxLength: 500 }
    BreakSnapshot:
      type: object
      required: [start, paid]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        paid: { type: boolean }
    EntrySnapshot:
      type: object
      description: An entry's times at one moment.
      required: [start, workDate, state, breaks, unpaidBreakMinutes, workedMinutes]
      properties:
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        workDate: { type: string, format: date }
        state: { $ref: '#/components/schemas/EntryState' }
        breaks: { type: array, items: { $ref: '#/components/schemas/BreakSnapshot' } }
        unpaidBreakMinutes: { type: integer }
        workedMinutes: { type: integer }
    RevisionKind: { type: string, enum: [added, edited, voided, acknowledged] }
    EntryRevision:
      type: object
      description: One change that a person made to an entry.
      required: [id, timeEntryId, kind, actorId, actorName, after, createdAt]
      properties:
        id: { type: string, format: uuid }
        timeEntryId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/RevisionKind' }
        actorId: { type: string, format: uuid }
        actorName: { type: string }
        correctionId: { type: string, format: uuid, description: Set when the actor approved the member's correction. }
        reason: { type: string }
        before: { $ref: '#/components/schemas/EntrySnapshot' }
        after: { $ref: '#/components/schemas/EntrySnapshot' }
        createdAt: { type: string, format: date-time }
    EntryPunch:
      type: object
      description: A punch in an entry's history. It has no coordinates.
      required: [deviceEventId, kind, at, trigger, status]
      properties:
        deviceEventId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/PunchKind' }
        at: { type: string, format: date-time }
        trigger: { $ref: '#/components/schemas/PunchTrigger' }
        status: { $ref: '#/components/schemas/PunchStatus' }
        siteName: { type: string }
    EntrySite:
      type: object
      required: [lat, lng, radiusM]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        radiusM: { $ref: '#/components/schemas/RadiusM' }
    EntryDetail:
      type: object
      required: [entry, memberName, revisions, punches]
      properties:
        entry: { $ref: '#/components/schemas/TimeEntry' }
        memberName: { type: string }
        site: { $ref: '#/components/schemas/EntrySite' }
        revisions: { type: array, items: { $ref: '#/components/schemas/EntryRevision' }, description: Oldest first. }
        punches:
          {
            type: array,
            items: { $ref: '#/components/schemas/EntryPunch' },
            description: Oldest first. A pending or cancelled exit is omitted.,
          }
    CorrectionInput:
      type: object
      required: [id, proposedStart, proposedEnd, proposedBreaksMin, reason]
      properties:
        id: { type: string, format: uuid }
        timeEntryId: { type: string, format: uuid, description: Absent for a missing shift. }
        siteId: { type: string, format: uuid, description: Defaults to the entry's site. }
        isVoid: { type: boolean, description: Asks to void the entry. The proposed values are then ignored. }
        proposedStart: { type: string, format: date-time }
        proposedEnd: { type: string, format: date-time }
        proposedBreaksMin:
          {
            type: integer,
            minimum: 0,
            maximum: 1440,
            description: The unpaid total. Without `proposedBreaks` it replaces the entry's unpaid total.,
          }
        proposedBreaks: { type: array, items: { $ref: '#/components/schemas/BreakInput' }, maxItems: 50 }
        reason: { type: string, minLength: 5, maxLength: 500 }
    CorrectionRequest:
      type: object
      required:
        [
          kind,
          id,
          memberId,
          memberName,
          isVoid,
          proposedStart,
          proposedEnd,
          proposedWorkDate,
          proposedBreaksMin,
          proposedWorkedMinutes,
          reason,
          state,
          createdAt,
        ]
      properties:
        kind: { type: string, enum: [correction] }
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        timeEntryId: { type: string, format: uuid, description: Absent for a missing shift until it is approved. }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        isVoid: { type: boolean }
        proposedStart: { type: string, format: date-time }
        proposedEnd: { type: string, format: date-time }
        proposedWorkDate: { type: string, format: date }
        proposedBreaksMin: { type: integer }
        proposedBreaks: { type: array, items: { $ref: '#/components/schemas/BreakSnapshot' } }
        proposedWorkedMinutes: { type: integer }
        recorded: { $ref: '#/components/schemas/EntrySnapshot' }
        isOutdated:
          {
            type: boolean,
            description: True for a pending request whose entry changed since submission. It can no longer be approved.,
          }
        scheduledStart: { type: string, format: date-time }
        scheduledEnd: { type: string, format: date-time }
        reason: { type: string }
        state: { $ref: '#/components/schemas/RequestState' }
        deciderId: { type: string, format: uuid }
        deciderName: { type: string }
        decisionNote: { type: string }
        decidedAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    CorrectionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/CorrectionRequest' } }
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
        errorValue:
          { type: string, description: 'The offending text, or for `duplicate` the number of the earlier row.' }
    ImportResult:
      type: object
      required: [rows, ignoredColumns]
      properties:
        rows: { type: array, items: { $ref: '#/components/schemas/ImportRow' } }
        ignoredColumns: { type: array, items: { type: string }, description: Headers that the import does not use. }
    Resource:
      {
        type: string,
        enum: [me, shiftState, entries, hours, requests, notifications, onsite, members, sites, schedule, payroll],
      }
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
    OnSite:
      type: object
      description: Sites and members are ordered by name.
      required: [sites, membersWithoutSite, absentMembers, updatedAt]
      properties:
        sites:
          type: array
          description: Every active site, and each archived site at which a member is clocked in.
          items: { $ref: '#/components/schemas/SitePresence' }
        membersWithoutSite: { type: array, items: { $ref: '#/components/schemas/PresentMember' } }
        absentMembers: { type: array, items: { $ref: '#/components/schemas/AbsentMember' } }
        updatedAt: { type: string, format: date-time }
    SitePresence:
      type: object
      required: [site, members]
      properties:
        site: { $ref: '#/components/schemas/Site' }
        members: { type: array, items: { $ref: '#/components/schemas/PresentMember' } }
    PresenceStatus: { type: string, enum: [onShift, onBreak] }
    PresentMember:
      type: object
      required: [memberId, displayName, status, statusStartedAt]
      properties:
        memberId: { type: string, format: uuid }
        displayName: { type: string }
        status: { $ref: '#/components/schemas/PresenceStatus' }
        statusStartedAt:
          { type: string, format: date-time, description: 'The start of the entry, or of the open break.' }
    AbsenceStatus:
      type: string
      description: |
        The first that applies. `late`: a shift is running and the member has not clocked in for it. `expected`: a shift
        starts later today. `clockedOut`: an entry ended today. `missed`: today's shift ended without an entry.
        `timeOff`: approved time off covers today. `notScheduled`: none of these.
      enum: [late, expected, clockedOut, missed, timeOff, notScheduled]
    AbsentMember:
      type: object
      required: [memberId, displayName, status]
      properties:
        memberId: { type: string, format: uuid }
        displayName: { type: string }
        status: { $ref: '#/components/schemas/AbsenceStatus' }
        shift: { $ref: '#/components/schemas/UnattendedShift' }
        lastSyncAt:
          {
            type: string,
            format: date-time,
            description: When the member's phone last reached the server. Set only with `shift`.,
          }
        clockedOutAt: { type: string, format: date-time, description: Set for `clockedOut`. }
        timeOffType: { $ref: '#/components/schemas/TimeOffType' }
    UnattendedShift:
      type: object
      description: Set for `late`, `expected` and `missed`.
      required: [start, end]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        siteId: { type: string, format: uuid }
    NotificationKind:
      type: string
      enum:
        [
          reconfirm,
          confirmReminder,
          requestSubmitted,
          requestDecided,
          entryChanged,
          timeOffChanged,
          timeOffWithdrawn,
          scheduleChanged,
        ]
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
        isCancelled:
          {
            type: boolean,
            description: 'On `timeOffChanged`, whether the time off was cancelled instead of shortened.',
          }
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
        ids:
          {
            type: array,
            items: { type: string, format: uuid },
            maxItems: 100,
            description: Defaults to the whole inbox.,
          }
    DeviceTokenInput:
      type: object
      required: [platform, token]
      properties:
        platform: { type: string, enum: [ios, android] }
        token: { type: string, pattern: '^[!-~]+$', maxLength: 1024 }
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
      required:
        [startDate, endDate, totalMinutes, regularMinutes, overtimeMinutes, doubleTimeMinutes, scheduledMinutes, days]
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
        confirmBlockDate:
          { type: string, format: date, description: Work date of the entry or correction that blocks confirmation. }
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
    PayrollReport:
      type: object
      required:
        [
          periodStart,
          periodEnd,
          status,
          overtimeRule,
          totalMinutes,
          regularMinutes,
          overtimeMinutes,
          doubleTimeMinutes,
          members,
          sites,
        ]
      properties:
        periodStart: { type: string, format: date }
        periodEnd: { type: string, format: date }
        previousPeriodStart:
          {
            type: string,
            format: date,
            description: Absent when the period starts before both the organization and its first entry.,
          }
        nextPeriodStart: { type: string, format: date, description: Absent until the period has ended. }
        status: { $ref: '#/components/schemas/PayrollStatus' }
        overtimeRule: { $ref: '#/components/schemas/OvertimeRule' }
        closedAt: { type: string, format: date-time }
        closedByName: { type: string }
        remindedAt: { type: string, format: date-time }
        totalMinutes: { type: integer }
        regularMinutes: { type: integer }
        overtimeMinutes: { type: integer }
        doubleTimeMinutes: { type: integer }
        members: { type: array, items: { $ref: '#/components/schemas/PayrollMember' }, description: Ordered by name. }
        sites:
          {
            type: array,
            items: { $ref: '#/components/schemas/PayrollSite' },
            description: 'Ordered by hours, most first.',
          }
    PayrollStatus:
      type: string
      enum: [inProgress, lastDay, ended, closed]
      description: Members can confirm from `lastDay`, and a manager can close from `ended`.
    PayrollMember:
      type: object
      description: The minutes are those worked in the period. They exclude adjustments and time off.
      required:
        [
          memberId,
          displayName,
          status,
          totalMinutes,
          regularMinutes,
          overtimeMinutes,
          doubleTimeMinutes,
          adjustments,
          issues,
        ]
      properties:
        memberId: { type: string, format: uuid }
        displayName: { type: string }
        status: { $ref: '#/components/schemas/MemberStatus' }
        totalMinutes: { type: integer }
        regularMinutes: { type: integer }
        overtimeMinutes: { type: integer }
        doubleTimeMinutes: { type: integer }
        adjustments: { type: array, items: { $ref: '#/components/schemas/PayrollAdjustment' } }
        remainder: { $ref: '#/components/schemas/PayrollRemainder' }
        timeOff: { $ref: '#/components/schemas/PayrollTimeOff' }
        confirmedAt: { type: string, format: date-time }
        issues:
          {
            type: array,
            items: { $ref: '#/components/schemas/PayrollIssue' },
            description: 'The present state, also in a closed period. Most severe first.',
          }
    PayrollAdjustment:
      type: object
      description: A late change to the closed period that it names. Minutes may be negative.
      required: [periodStart, periodEnd, regularMinutes, overtimeMinutes, doubleTimeMinutes]
      properties:
        periodStart: { type: string, format: date }
        periodEnd: { type: string, format: date }
        regularMinutes: { type: integer }
        overtimeMinutes: { type: integer }
        doubleTimeMinutes: { type: integer }
    PayrollRemainder:
      type: object
      description: The negative minutes that vendor files omit, where adjustments take a pay type below zero.
      required: [regularMinutes, overtimeMinutes, doubleTimeMinutes]
      properties:
        regularMinutes: { type: integer }
        overtimeMinutes: { type: integer }
        doubleTimeMinutes: { type: integer }
    PayrollTimeOff:
      type: object
      description: Scheduled minutes that approved time off removed.
      required: [vacationMinutes, sickMinutes, unpaidMinutes, otherMinutes]
      properties:
        vacationMinutes: { type: integer }
        sickMinutes: { type: integer }
        unpaidMinutes: { type: integer }
        otherMinutes: { type: integer }
    PayrollIssueKind: { type: string, enum: [missingClockOut, conflict, pendingCorrection, openEntry, flagged] }
    PayrollIssue:
      type: object
      description: All of a member's issues of one kind. `workDate` and `timeEntryId` are those of the first.
      required: [kind, count, workDate]
      properties:
        kind: { $ref: '#/components/schemas/PayrollIssueKind' }
        count: { type: integer }
        workDate: { type: string, format: date }
        timeEntryId: { type: string, format: uuid, description: Absent for a pending correction. }
    PayrollSite:
      type: object
      required: [name, totalMinutes]
      properties:
        siteId: { type: string, format: uuid, description: 'Absent, with an empty name, for entries without a site.' }
        name: { type: string }
        totalMinutes: { type: integer }
    PayrollReminder:
      type: object
      required: [memberCount]
      properties:
        memberCount: { type: integer, description: The number of members who were notified. }
    PayrollExportFormat: { type: string, enum: [summary, entries, gusto, adp, paychex] }
    PayrollExportCheck:
      type: object
      description: The export succeeds when `members` and `settings` are empty.
      required: [fileName, members, settings]
      properties:
        fileName: { type: string }
        members: { type: array, items: { $ref: '#/components/schemas/PayrollMemberDefect' } }
        settings: { type: array, items: { $ref: '#/components/schemas/PayrollSettingDefect' } }
    PayrollMemberDefect:
      type: object
      required: [memberId, displayName, codes]
      properties:
        memberId: { type: string, format: uuid }
        displayName: { type: string }
        codes: { type: array, items: { $ref: '#/components/schemas/PayrollMemberDefectCode' } }
    PayrollMemberDefectCode:
      type: string
      enum: [payroll_id_missing, payroll_id_too_long, payroll_id_duplicate, first_name_missing, last_name_missing]
    PayrollSettingDefect:
      type: string
      enum:
        [
          company_code_missing,
          company_code_invalid,
          regular_earning_code_missing,
          overtime_earning_code_missing,
          double_time_earning_code_missing,
        ]
    ExportedRows:
      type: array
      description: Stored rows with every column, named in camelCase. A null column is omitted.
      items: { type: object, additionalProperties: true }
    DataExport:
      type: object
      required:
        [
          exportedAt,
          organizationName,
          timezone,
          profile,
          sites,
          schedule,
          invitations,
          entries,
          entryRevisions,
          punches,
          corrections,
          timeOff,
          siteRequests,
          confirmations,
          payrollTotals,
          payrollEntries,
          payrollAdjustments,
          notifications,
          sessions,
          deviceTokens,
        ]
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
    PunchKind: { type: string, enum: [in, out, breakStart, breakEnd, undo] }
    PunchTrigger: { type: string, enum: [geofence, manual] }
    PunchStatus: { type: string, enum: [applied, duplicate, conflict, rejected] }
    Punch:
      type: object
      required: [deviceEventId, kind, at, trigger]
      properties:
        deviceEventId: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/PunchKind' }
        at: { type: string, format: date-time }
        trigger: { $ref: '#/components/schemas/PunchTrigger' }
        siteId: { type: string, format: uuid }
        targetEventId:
          { type: string, format: uuid, description: 'The `in` of the entry, or on an `undo` the punch to undo.' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        accuracyM: { type: number, format: double, minimum: 0 }
        isMocked: { type: boolean }
    PunchBatch:
      type: object
      required: [deviceId, sentAt, punches]
      properties:
        deviceId: { type: string, minLength: 1, maxLength: 100 }
        sentAt: { type: string, format: date-time }
        punches: { type: array, items: { $ref: '#/components/schemas/Punch' }, maxItems: 500 }
    PunchResult:
      type: object
      required: [deviceEventId, status]
      properties:
        deviceEventId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/PunchStatus' }
        code:
          type: string
          description: >-
            Why the punch did not apply. With `conflict`: no_entry, entry_voided, entry_corrected, entry_overlap, entry_too_long,
            entry_closed, before_start, end_mismatch or newer_entry. With `rejected`: unknown_site, time_out_of_range,
            not_undoable, undo_expired or too_many_breaks.
        timeEntryId:
          { type: string, format: uuid, description: The entry that the punch applied to or conflicted with. }
    PunchBatchResult:
      type: object
      required: [results, entries]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/PunchResult' } }
        entries: { type: array, items: { $ref: '#/components/schemas/TimeEntry' } }
    MonitoringWindow:
      type: object
      required: [start, end, shiftStart, shiftEnd, workDate, dayStart, dayEnd]
      properties:
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        shiftStart: { type: string, format: date-time }
        shiftEnd: { type: string, format: date-time }
        siteId: { type: string, format: uuid }
        workDate: { type: string, format: date }
        dayStart: { type: string, format: date-time, description: Start of workDate in the organization time zone. }
        dayEnd: { type: string, format: date-time, description: Start of the next date. }
    ShiftState:
      type: object
      required: [sites, windows, recentEntries, timezone, undoWindowMin, maxPaidBreakMinutes, serverTime]
      properties:
        sites:
          {
            type: array,
            items: { $ref: '#/components/schemas/Site' },
            description: The assigned active sites and the open entry's site.,
          }
        windows:
          {
            type: array,
            items: { $ref: '#/components/schemas/MonitoringWindow' },
            description: From yesterday to 14 days ahead.,
          }
        openEntry: { $ref: '#/components/schemas/TimeEntry' }
        recentEntries:
          {
            type: array,
            items: { $ref: '#/components/schemas/TimeEntry' },
            description: Entries that started in the last 48 hours and are not voided.,
          }
        timezone: { type: string }
        undoWindowMin: { type: integer }
        maxPaidBreakMinutes: { type: integer }
        serverTime: { type: string, format: date-time }
    EntrySource: { type: string, enum: [auto, manual, corrected] }
    EntryState: { type: string, enum: [open, closed, voided] }
    SyncState: { type: string, enum: [pending, synced, conflict] }
    EntryFlag:
      {
        type: string,
        enum: [offSite, noLocation, mockLocation, clockSkew, shortEntry, lateExit, duringTimeOff, selfApproved],
      }
    Break:
      type: object
      required: [id, timeEntryId, start, paid]
      properties:
        id: { type: string, format: uuid }
        timeEntryId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        paid: { type: boolean }
    EntryConflict:
      type: object
      description: Why syncState is `conflict`, with the times that the conflicting punch reported.
      required: [reason]
      properties:
        reason: { type: string, description: 'The code of the conflicting punch, late_exit or missing_clock_out.' }
        reportedStart: { type: string, format: date-time }
        reportedEnd: { type: string, format: date-time }
    PendingExit:
      type: object
      description: A geofence `out` in its first 5 minutes. Returned only to the entry's member.
      required: [deviceEventId, at]
      properties:
        deviceEventId: { type: string, format: uuid }
        at: { type: string, format: date-time }
    TimeEntry:
      type: object
      required:
        [
          id,
          memberId,
          start,
          workDate,
          source,
          state,
          syncState,
          isMissingClockOut,
          breaks,
          unpaidBreakMinutes,
          workedMinutes,
          flags,
          version,
        ]
      properties:
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        workDate: { type: string, format: date }
        source: { $ref: '#/components/schemas/EntrySource' }
        state: { $ref: '#/components/schemas/EntryState' }
        syncState: { $ref: '#/components/schemas/SyncState' }
        isMissingClockOut: { type: boolean }
        conflict: { $ref: '#/components/schemas/EntryConflict' }
        pendingExit: { $ref: '#/components/schemas/PendingExit' }
        breaks: { type: array, items: { $ref: '#/components/schemas/Break' } }
        unpaidBreakMinutes: { type: integer }
        workedMinutes: { type: integer, description: 0 unless the state is closed. }
        flags: { type: array, items: { $ref: '#/components/schemas/EntryFlag' } }
        clockInLat: { $ref: '#/components/schemas/Latitude' }
        clockInLng: { $ref: '#/components/schemas/Longitude' }
        clockInAccuracyM: { type: number, format: double }
        deviceEventId: { type: string, format: uuid }
        pendingCorrectionId: { type: string, format: uuid }
        version: { type: integer }
    TimeEntryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/TimeEntry' } }
        nextCursor: { type: string }
    RequestKind: { type: string, enum: [correction, timeOff, site] }
    RequestState: { type: string, enum: [pending, approved, rejected, withdrawn] }
    RequestScope:
      type: string
      description: |
        `mine`: the caller's requests, newest first. The other scopes need a manager.
        `pending`: those that the caller can decide, oldest first.
        `decided`: the organization's decisions, newest first.
        `upcoming`: approved time off that has not ended, by start date.
      enum: [mine, pending, decided, upcoming]
    AnyRequest:
      oneOf:
        - { $ref: '#/components/schemas/CorrectionRequest' }
        - { $ref: '#/components/schemas/TimeOffRequest' }
        - { $ref: '#/components/schemas/SiteRequest' }
      discriminator:
        propertyName: kind
        mapping:
          correction: '#/components/schemas/CorrectionRequest'
          timeOff: '#/components/schemas/TimeOffRequest'
          site: '#/components/schemas/SiteRequest'
    RequestList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/AnyRequest' } }
        nextCursor: { type: string }
    PendingRequestCounts:
      type: object
      required: [correction, timeOff, site]
      properties:
        correction: { type: integer }
        timeOff: { type: integer }
        site: { type: integer }
    Decision: { type: string, enum: [approve, reject] }
    DecisionInput:
      type: object
      required: [decision]
      properties:
        decision: { $ref: '#/components/schemas/Decision' }
        note: { type: string, maxLength: 500 }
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
    TimeOffShorteningInput:
      type: object
      required: [startDate, endDate]
      properties:
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        note: { type: string, maxLength: 500 }
    TimeOffCancellationInput:
      type: object
      properties:
        note: { type: string, maxLength: 500 }
    TimeOffChange:
      type: object
      description: The latest shortening or cancellation by a manager, with the dates that were first approved.
      required: [managerName, changedAt, originalStartDate, originalEndDate, isCancelled]
      properties:
        managerName: { type: string }
        changedAt: { type: string, format: date-time }
        originalStartDate: { type: string, format: date }
        originalEndDate: { type: string, format: date }
        isCancelled: { type: boolean }
        note: { type: string }
    OverlappingTimeOff:
      type: object
      required: [requestId, memberName, startDate, endDate, state]
      properties:
        requestId: { type: string, format: uuid }
        memberName: { type: string }
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        state: { $ref: '#/components/schemas/RequestState' }
    TimeOffImpact:
      type: object
      description: What an approval would change. Present only in the `pending` scope.
      required: [shiftDates, shiftCount, scheduledMinutes, overlapping, overlappingCount]
      properties:
        shiftDates:
          {
            type: array,
            items: { type: string, format: date },
            description: The dates on which a scheduled shift starts.,
          }
        shiftCount: { type: integer }
        scheduledMinutes: { type: integer }
        overlapping:
          type: array
          description: At most 5 pending or approved requests of other members, those who share a site with the requester first.
          items: { $ref: '#/components/schemas/OverlappingTimeOff' }
        overlappingCount: { type: integer }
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
        change: { $ref: '#/components/schemas/TimeOffChange' }
        impact: { $ref: '#/components/schemas/TimeOffImpact' }
    SiteRequestInput:
      type: object
      required: [id, name, addressText, lat, lng, radiusM]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, minLength: 1, maxLength: 100 }
        addressText: { type: string, maxLength: 300 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        radiusM: { $ref: '#/components/schemas/RadiusM' }
    SiteRequest:
      type: object
      required: [kind, id, memberId, memberName, name, addressText, lat, lng, radiusM, state, createdAt]
      properties:
        kind: { type: string, enum: [site] }
        id: { type: string, format: uuid }
        memberId: { type: string, format: uuid }
        memberName: { type: string }
        name: { type: string }
        addressText: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        radiusM: { $ref: '#/components/schemas/RadiusM' }
        state: { $ref: '#/components/schemas/RequestState' }
        deciderId: { type: string, format: uuid }
        deciderName: { type: string }
        decisionNote: { type: string }
        decidedAt: { type: string, format: date-time }
        siteId: { type: string, format: uuid, description: The site that the approval created. }
        createdAt: { type: string, format: date-time }
        overlappingSites:
          type: array
          description: The active sites whose circles intersect this one. Present only in the `pending` scope.
          items: { $ref: '#/components/schemas/Site' }
    Role: { type: string, enum: [staff, manager] }
    MemberStatus: { type: string, enum: [invited, active, removed] }
    PayPeriodKind: { type: string, enum: [weekly, biweekly, semimonthly, monthly] }
    OvertimeRule: { type: string, enum: [none, weekly, california] }
    SiteStatus: { type: string, enum: [active, archived] }
    Organization:
      type: object
      required:
        [
          id,
          name,
          timezone,
          payPeriodKind,
          payPeriodAnchor,
          weekStartDay,
          undoWindowMin,
          maxPaidBreakMinutes,
          overtimeRule,
          weeklyOvertimeThresholdMinutes,
          payrollCompanyCode,
          regularEarningCode,
          overtimeEarningCode,
          doubleTimeEarningCode,
        ]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        timezone: { type: string }
        payPeriodKind: { $ref: '#/components/schemas/PayPeriodKind' }
        payPeriodAnchor: { type: string, format: date }
        weekStartDay: { type: integer }
        undoWindowMin: { type: integer }
        maxPaidBreakMinutes: { type: integer }
        overtimeRule: { $ref: '#/components/schemas/OvertimeRule' }
        weeklyOvertimeThresholdMinutes: { type: integer }
        payrollCompanyCode: { type: string }
        regularEarningCode: { type: string }
        overtimeEarningCode: { type: string }
        doubleTimeEarningCode: { type: string }
    OrganizationUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        timezone: { type: string, maxLength: 100 }
        payPeriodKind: { $ref: '#/components/schemas/PayPeriodKind' }
        payPeriodAnchor: { type: string, format: date }
        weekStartDay: { type: integer, minimum: 0, maximum: 6 }
        undoWindowMin: { type: integer, minimum: 1, maximum: 60 }
        maxPaidBreakMinutes: { type: integer, minimum: 0, maximum: 120 }
        overtimeRule: { $ref: '#/components/schemas/OvertimeRule' }
        weeklyOvertimeThresholdMinutes: { type: integer, minimum: 60, maximum: 10080 }
        payrollCompanyCode: { type: string, maxLength: 8 }
        regularEarningCode: { type: string, maxLength: 20 }
        overtimeEarningCode: { type: string, maxLength: 20 }
        doubleTimeEarningCode: { type: string, maxLength: 20 }
    Member:
      type: object
      required:
        [
          id,
          orgId,
          displayName,
          firstName,
          lastName,
          payrollId,
          role,
          isAdmin,
          isOvertimeExempt,
          status,
          language,
          siteIds,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        authUserId: { type: string, format: uuid, description: Returned only to the member. }
        email: { type: string, description: Absent after account deletion. }
        displayName: { type: string }
        firstName: { type: string }
        lastName: { type: string }
        payrollId: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        isAdmin: { type: boolean }
        isOvertimeExempt: { type: boolean }
        status: { $ref: '#/components/schemas/MemberStatus' }
        language: { $ref: '#/components/schemas/Language' }
        siteIds: { type: array, items: { type: string, format: uuid } }
        lastSyncAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    MemberUpdate:
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 100 }
        firstName: { type: string, maxLength: 100 }
        lastName: { type: string, maxLength: 100 }
        payrollId: { type: string, maxLength: 50 }
        role: { $ref: '#/components/schemas/Role' }
        isAdmin: { type: boolean }
        isOvertimeExempt: { type: boolean }
        siteIds: { type: array, items: { type: string, format: uuid }, maxItems: 1000 }
    Me:
      type: object
      required: [member, organization]
      properties:
        member: { $ref: '#/components/schemas/Member' }
        organization: { $ref: '#/components/schemas/Organization' }
    MeUpdate:
      type: object
      properties:
        displayName: { type: string, minLength: 1, maxLength: 100 }
        language: { $ref: '#/components/schemas/Language' }
    Site:
      type: object
      required: [id, orgId, name, addressText, lat, lng, radiusM, status]
      properties:
        id: { type: string, format: uuid }
        orgId: { type: string, format: uuid }
        name: { type: string }
        addressText: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        radiusM: { $ref: '#/components/schemas/RadiusM' }
        status: { $ref: '#/components/schemas/SiteStatus' }
        createdFromRequestId: { type: string, format: uuid }
        memberCount: { type: integer, description: "Assigned members, without removed ones. Only in a manager's list." }
    SiteInput:
      type: object
      required: [name, lat, lng, radiusM]
      properties:
        id:
          {
            type: string,
            format: uuid,
            description: Chosen by the client. A retry with the same id creates no second site.,
          }
        name: { type: string, minLength: 1, maxLength: 100 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        radiusM: { $ref: '#/components/schemas/RadiusM' }
        addressText: { type: string, maxLength: 300 }
    SiteList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Site' } }
    ScheduleDay:
      type: object
      description: Has a weekday (0 is Sunday) or a date. A date without times is a day off.
      properties:
        weekday: { type: integer, minimum: 0, maximum: 6 }
        date: { type: string, format: date }
        start: { $ref: '#/components/schemas/TimeOfDay' }
        end: { $ref: '#/components/schemas/TimeOfDay' }
        siteId: { type: string, format: uuid }
    Schedule:
      type: object
      required: [days]
      properties:
        days: { type: array, items: { $ref: '#/components/schemas/ScheduleDay' }, maxItems: 1000 }
    ScheduleCopy:
      type: object
      required: [memberIds]
      properties:
        memberIds: { type: array, items: { type: string, format: uuid }, minItems: 1, maxItems: 500 }
    Shift:
      type: object
      required: [workDate, start, end, isTimeOff]
      properties:
        workDate: { type: string, format: date }
        start: { type: string, format: date-time }
        end: { type: string, format: date-time }
        siteId: { type: string, format: uuid }
        siteName: { type: string }
        isTimeOff: { type: boolean, description: Approved time off removes the shift. }
    ShiftList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Shift' } }
    SiteUpdate:
      type: object
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        radiusM: { $ref: '#/components/schemas/RadiusM' }
        addressText: { type: string, maxLength: 300 }
        status: { $ref: '#/components/schemas/SiteStatus' }
    SiteMembersUpdate:
      type: object
      required: [addedMemberIds, removedMemberIds]
      properties:
        addedMemberIds: { type: array, items: { type: string, format: uuid }, maxItems: 500 }
        removedMemberIds: { type: array, items: { type: string, format: uuid }, maxItems: 500 }
    MemberFilter:
      type: string
      description: '`current`, the default, is everyone who is not removed. `needsSetup` is those without an active site or a schedule.'
      enum: [current, invited, needsSetup, removed]
    MemberSummary:
      type: object
      required: [id, displayName, role, isAdmin, status, hasSite, hasSchedule, hasConfirmedLastPeriod]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        isAdmin: { type: boolean }
        status: { $ref: '#/components/schemas/MemberStatus' }
        invitationExpiresAt:
          { type: string, format: date-time, description: Of an invited member's pending invitation. }
        hasSite: { type: boolean, description: The member is assigned to an active site. }
        hasSchedule: { type: boolean, description: 'The member has a weekly shift, or a dated one from today on.' }
        hasConfirmedLastPeriod:
          { type: boolean, description: The member confirmed the pay period before the current one. }
    MemberCounts:
      type: object
      description: The organization's total for each filter. Only on the first page of a list without a search.
      required: [current, invited, needsSetup, removed]
      properties:
        current: { type: integer }
        invited: { type: integer }
        needsSetup: { type: integer }
        removed: { type: integer }
    MemberList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MemberSummary' } }
        nextCursor: { type: string }
        counts: { $ref: '#/components/schemas/MemberCounts' }
    MemberOverview:
      type: object
      required: [member, hasSite, hasSchedule, periods]
      properties:
        member: { $ref: '#/components/schemas/Member' }
        hasSite: { type: boolean }
        hasSchedule: { type: boolean }
        invitationExpiresAt:
          { type: string, format: date-time, description: Of an invited member's pending invitation. }
        openEntryStart: { type: string, format: date-time, description: Start of the member's latest open entry. }
        periods:
          type: array
          description: The current pay period and up to two earlier ones, newest first.
          items: { $ref: '#/components/schemas/MemberPeriod' }
    MemberPeriod:
      type: object
      required: [startDate, endDate, totalMinutes]
      properties:
        startDate: { type: string, format: date }
        endDate: { type: string, format: date }
        totalMinutes: { type: integer }
        confirmedAt: { type: string, format: date-time }
    PayPeriodPreview:
      type: object
      required: [periods]
      properties:
        periods: { type: array, items: { $ref: '#/components/schemas/DateRange' } }
        effectiveFrom:
          { type: string, format: date, description: 'First date of the new rule, when that lies in the future.' }
    Checklist:
      type: object
      required: [hasSite, hasInvitedMember, hasScheduledMember, hasEntry]
      properties:
        hasSite: { type: boolean }
        hasInvitedMember: { type: boolean, description: The organization has a second member. }
        hasScheduledMember: { type: boolean, description: Some member has both a site and a schedule. }
        hasEntry: { type: boolean }
