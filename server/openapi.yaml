openapi: 3.0.3
info:
  title: Rakan API
  version: 1.0.0
paths:
  /announcements:
    get:
      operationId: listAnnouncements
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - announcements
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AnnouncementListItemPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: postAnnouncement
      tags:
      - announcements
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewAnnouncementRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /announcements/{id}:
    get:
      operationId: getAnnouncement
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - announcements
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Announcement'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    delete:
      operationId: deleteAnnouncement
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - announcements
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /announcements/{id}/read:
    post:
      operationId: markAnnouncementRead
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - announcements
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /approvals/attendance-corrections:
    get:
      operationId: listCorrectionApprovals
      description: Waiting corrections, oldest first, or decided ones, latest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: scope
        schema:
          enum:
          - routed
          - all
          type: string
          x-spec-enum-id: b88c4f7d0f648eb1
          default: routed
          minLength: 1
        description: '`all` adds the requests that an admin may decide in a manager''s
          absence.'
      - in: query
        name: state
        schema:
          enum:
          - waiting
          - decided
          type: string
          x-spec-enum-id: 966e377dff58364c
          default: waiting
          minLength: 1
      tags:
      - approvals
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CorrectionPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /approvals/claims:
    get:
      operationId: listClaimApprovals
      description: Waiting claims, longest wait first, or decided claims, latest decision
        first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: scope
        schema:
          enum:
          - routed
          - all
          type: string
          x-spec-enum-id: b88c4f7d0f648eb1
          default: routed
          minLength: 1
        description: '`all` adds the requests that an admin may decide in a manager''s
          absence.'
      - in: query
        name: state
        schema:
          enum:
          - waiting
          - decided
          type: string
          x-spec-enum-id: 966e377dff58364c
          default: waiting
          minLength: 1
      tags:
      - approvals
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClaimReviewItemPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /approvals/leave-requests:
    get:
      operationId: listLeaveApprovals
      description: Waiting requests come oldest first, decided ones latest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: scope
        schema:
          enum:
          - routed
          - all
          type: string
          x-spec-enum-id: b88c4f7d0f648eb1
          default: routed
          minLength: 1
        description: '`all` adds the requests that an admin may decide in a manager''s
          absence.'
      - in: query
        name: state
        schema:
          enum:
          - waiting
          - decided
          type: string
          x-spec-enum-id: 966e377dff58364c
          default: waiting
          minLength: 1
      tags:
      - approvals
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveApprovalPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /approvals/reimbursements:
    get:
      operationId: listClaimsToReimburse
      description: Approved claims outside any batch, earliest approval first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - approvals
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClaimReviewItemPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /approvals/reimbursements/totals:
    get:
      operationId: getReimbursementTotals
      tags:
      - approvals
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReimbursementTotals'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /attendance-corrections:
    get:
      operationId: listCorrections
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - attendance-corrections
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CorrectionPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: createCorrection
      tags:
      - attendance-corrections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CorrectionCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CorrectionDetail'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CorrectionDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /attendance-corrections/{id}:
    get:
      operationId: getCorrection
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attendance-corrections
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CorrectionDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /attendance-corrections/{id}/approve:
    post:
      operationId: approveCorrection
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attendance-corrections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CorrectionDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /attendance-corrections/{id}/cancel:
    post:
      operationId: cancelCorrection
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attendance-corrections
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CorrectionDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /attendance-corrections/{id}/reject:
    post:
      operationId: rejectCorrection
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attendance-corrections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CorrectionDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /attendance-corrections/preview:
    get:
      operationId: previewCorrection
      description: The day before and after the correction. Refuses what filing it
        would refuse.
      parameters:
      - in: query
        name: endAt
        schema:
          type: string
          format: date-time
        required: true
      - in: query
        name: startAt
        schema:
          type: string
          format: date-time
        required: true
      tags:
      - attendance-corrections
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CorrectionPreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /attendance/daily-log:
    get:
      operationId: getDailyLog
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Today by default.
      - in: query
        name: employeeId
        schema:
          type: string
          format: uuid
      tags:
      - attendance
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DailyLog'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /attendance/days:
    get:
      operationId: listAttendanceDays
      parameters:
      - in: query
        name: employeeId
        schema:
          type: string
          format: uuid
      - in: query
        name: end
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: start
        schema:
          type: string
          format: date
        required: true
      tags:
      - attendance
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AttendanceDay'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /attendance/flagged-events:
    get:
      operationId: listFlaggedClockEvents
      description: The flagged events that nobody has reviewed, the latest to arrive
        first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: scope
        schema:
          enum:
          - routed
          - all
          type: string
          x-spec-enum-id: b88c4f7d0f648eb1
          default: routed
          minLength: 1
      tags:
      - attendance
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FlaggedClockEventPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /attendance/team:
    get:
      operationId: listTeamMembers
      description: |-
        Up to 50 people come in one page, ordered by state; more come in pages, by name.

        With `group` the order is by name, and a page can be empty and still have a `nextCursor`.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          format: uuid
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Today by default.
      - in: query
        name: dept
        schema:
          type: string
          minLength: 1
          maxLength: 80
      - in: query
        name: group
        schema:
          enum:
          - in
          - late
          - not_in
          - absent
          - on_leave
          - upcoming
          - 'off'
          type: string
          x-spec-enum-id: e6f8a5f384efaadb
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - attendance
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TeamMemberPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /attendance/team/counts:
    get:
      operationId: listTeamCounts
      description: A page counts up to 500 people. The team's counts are the sums
        over every page.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          format: uuid
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Today by default.
      - in: query
        name: dept
        schema:
          type: string
          minLength: 1
          maxLength: 80
      tags:
      - attendance
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TeamCountPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /attendance/team/departments:
    get:
      operationId: listTeamDepartments
      tags:
      - attendance
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  type: string
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /auth/change-password:
    post:
      operationId: changePassword
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /auth/forgot:
    post:
      operationId: requestPasswordReset
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ForgotPasswordRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /auth/login:
    post:
      operationId: signIn
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /auth/logout:
    post:
      operationId: signOut
      tags:
      - auth
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /auth/refresh:
    post:
      operationId: refreshTokens
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TokenRefreshRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /calendar:
    get:
      operationId: getCalendar
      description: One month of events, the home site's holidays, team birthdays and
        the caller's leave.
      parameters:
      - in: query
        name: month
        schema:
          type: string
        description: YYYY-MM
        required: true
      tags:
      - calendar
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CalendarMonth'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /channels:
    get:
      operationId: listChannels
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - channels
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChannelPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: createChannel
      description: The HTTP form of the socket event `channel:create`.
      tags:
      - channels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewChannelRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Channel'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Channel'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /channels/{id}:
    get:
      operationId: getChannel
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Channel'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /channels/{id}/leave:
    post:
      operationId: leaveGroup
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /channels/{id}/members:
    get:
      operationId: listChannelMembers
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ColleaguePage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: addGroupMembers
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMembersRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Channel'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /channels/{id}/messages:
    get:
      operationId: listMessages
      description: |-
        Up to 50 messages in ascending order: those after `after`, else the latest before `before`.

        `nextCursor` is the next value of `after` if that was given, and otherwise of `before`.
      parameters:
      - in: query
        name: after
        schema:
          type: integer
          maximum: 2147483647
          minimum: 0
      - in: query
        name: before
        schema:
          type: integer
          maximum: 2147483647
          minimum: 1
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /channels/{id}/non-members:
    get:
      operationId: listNonMembers
      description: The colleagues who can be added to the group.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - channels
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ColleaguePage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /channels/{id}/read:
    post:
      operationId: markChannelRead
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadPositionRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadUpdate'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /channels/{id}/rename:
    post:
      operationId: renameGroup
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - channels
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GroupNameRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Channel'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /claims:
    get:
      operationId: listClaims
      description: The caller's own claims, latest date first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: status
        schema:
          enum:
          - draft
          - submitted
          - approved
          - rejected
          - reimbursed
          type: string
          x-spec-enum-id: 1cf1b327299e246b
          minLength: 1
      tags:
      - claims
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClaimListItemPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: createClaim
      description: Create a draft.
      tags:
      - claims
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewClaimRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Claim'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Claim'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /claims/{id}:
    get:
      operationId: getClaim
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - claims
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Claim'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    patch:
      operationId: updateClaim
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - claims
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedClaimChangesRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Claim'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    delete:
      operationId: deleteClaim
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - claims
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /claims/{id}/approve:
    post:
      operationId: approveClaim
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - claims
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Claim'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /claims/{id}/copy:
    post:
      operationId: copyClaim
      description: Copy a rejected claim and its receipts to a new draft.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - claims
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClaimIdRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Claim'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Claim'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /claims/{id}/reimburse:
    post:
      operationId: reimburseClaim
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - claims
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Claim'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /claims/{id}/reject:
    post:
      operationId: rejectClaim
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - claims
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Claim'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /claims/{id}/submit:
    post:
      operationId: submitClaim
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - claims
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Claim'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /claims/recent-trips:
    get:
      operationId: listRecentTrips
      tags:
      - claims
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Trip'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /claims/totals:
    get:
      operationId: getClaimTotals
      tags:
      - claims
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnClaimTotals'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /clock-events:
    get:
      operationId: listClockEvents
      description: The events of the work sessions that count on `date`, in order
        of acceptance.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Today by default.
      - in: query
        name: employeeId
        schema:
          type: string
          format: uuid
      tags:
      - clock-events
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ClockEvent'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: createClockEvent
      tags:
      - clock-events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClockEventCreateRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClockEvent'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClockEvent'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /clock-events/{id}:
    get:
      operationId: getClockEvent
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clock-events
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClockEventDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /clock-events/{id}/review:
    post:
      operationId: reviewClockEvent
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - clock-events
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClockEventDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /comments/{id}:
    delete:
      operationId: deleteComment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - comments
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /company:
    get:
      operationId: getCompany
      tags:
      - company
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Company'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /device-tokens:
    post:
      operationId: registerDeviceToken
      tags:
      - device-tokens
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeviceTokenRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /documents:
    get:
      operationId: listDocuments
      parameters:
      - in: query
        name: category
        schema:
          type: string
          default: ''
          maxLength: 100
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - documents
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/DocumentListItem'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /documents/{id}:
    get:
      operationId: getDocument
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - documents
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Document'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /employees:
    get:
      operationId: listColleagues
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: search
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - employees
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ColleaguePage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /home:
    get:
      operationId: getHome
      description: Everything that Home and the tab badges show.
      tags:
      - home
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /leave-balances:
    get:
      operationId: listLeaveBalances
      description: The caller's balance of each offered type, in HR's order. `year`
        defaults to this year.
      parameters:
      - in: query
        name: year
        schema:
          type: integer
          maximum: 2199
          minimum: 1900
      tags:
      - leave-balances
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/LeaveBalance'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /leave-requests:
    get:
      operationId: listLeaveRequests
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - leave-requests
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnLeaveRequestPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: createLeaveRequest
      tags:
      - leave-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LeaveApplicationRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequestDetail'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequestDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /leave-requests/{id}:
    get:
      operationId: getLeaveRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leave-requests
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequestDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /leave-requests/{id}/approve:
    post:
      operationId: approveLeaveRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leave-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequestDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /leave-requests/{id}/cancel:
    post:
      operationId: cancelLeaveRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leave-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequestDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /leave-requests/{id}/reject:
    post:
      operationId: rejectLeaveRequest
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - leave-requests
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DecisionRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaveRequestDetail'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /leave-requests/preview:
    get:
      operationId: previewLeaveRequest
      description: Answers 400 `end_before_start` or `range_too_long` for a range
        that cannot be counted.
      parameters:
      - in: query
        name: end
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: halfDay
        schema:
          enum:
          - none
          - am
          - pm
          type: string
          x-spec-enum-id: 208f8ae4d4020b81
          default: none
          minLength: 1
      - in: query
        name: leaveTypeId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: start
        schema:
          type: string
          format: date
        required: true
      tags:
      - leave-requests
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeavePreview'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /leave-types:
    get:
      operationId: listLeaveTypes
      tags:
      - leave-types
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/LeaveType'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /me:
    get:
      operationId: getProfile
      tags:
      - me
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    patch:
      operationId: updateProfile
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileChangesRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /media:
    post:
      operationId: uploadFile
      tags:
      - media
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/UploadRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MediaFile'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /media/{fileId}:
    get:
      operationId: downloadFile
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /media/{fileId}/thumbnail:
    get:
      operationId: downloadThumbnail
      parameters:
      - in: path
        name: fileId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - media
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/octet-stream:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /messages:
    post:
      operationId: sendMessage
      description: The HTTP form of the socket event `message:send`.
      tags:
      - messages
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewMessageRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /notifications:
    get:
      operationId: listNotifications
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /notifications/{notificationId}/read:
    post:
      operationId: markNotificationRead
      parameters:
      - in: path
        name: notificationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /notifications/read-all:
    post:
      operationId: markAllNotificationsRead
      tags:
      - notifications
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /payslips:
    get:
      operationId: listPayslips
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: query
        name: year
        schema:
          type: integer
          maximum: 2199
          minimum: 1900
      tags:
      - payslips
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayslipListItemPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /payslips/{id}:
    get:
      operationId: getPayslip
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payslips
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Payslip'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /payslips/years:
    get:
      operationId: listPayYears
      description: The totals of each calendar year that has a payslip, newest first.
      tags:
      - payslips
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PayYear'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /posts:
    get:
      operationId: listPosts
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      tags:
      - posts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: createPost
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewPostRequest'
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /posts/{id}:
    get:
      operationId: getPost
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    delete:
      operationId: deletePost
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - bearerAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /posts/{id}/comments:
    get:
      operationId: listComments
      description: Newest first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommentPage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    post:
      operationId: createComment
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewCommentRequest'
        required: true
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /posts/{id}/like:
    put:
      operationId: likePost
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
    delete:
      operationId: unlikePost
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /posts/{id}/likes:
    get:
      operationId: listPostLikers
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          minLength: 1
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - posts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ColleaguePage'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
  /shifts:
    get:
      operationId: listShifts
      parameters:
      - in: query
        name: employeeId
        schema:
          type: string
          format: uuid
      - in: query
        name: end
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: start
        schema:
          type: string
          format: date
        required: true
      tags:
      - shifts
      security:
      - bearerAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/EmployeeShift'
          description: ''
        4XX:
          description: The request was refused.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ApiErrorBody'
components:
  schemas:
    Announcement:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        publishedAt:
          type: string
          format: date-time
        authorDept:
          type: string
        isRead:
          type: boolean
        authorId:
          type: string
          format: uuid
        excerpt:
          type: string
        author:
          $ref: '#/components/schemas/Colleague'
        bodyMd:
          type: string
      required:
      - author
      - authorDept
      - authorId
      - bodyMd
      - excerpt
      - id
      - isRead
      - publishedAt
      - title
    AnnouncementHeadline:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        publishedAt:
          type: string
          format: date-time
        authorDept:
          type: string
        isRead:
          type: boolean
      required:
      - authorDept
      - id
      - isRead
      - publishedAt
      - title
    AnnouncementListItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        publishedAt:
          type: string
          format: date-time
        authorDept:
          type: string
        isRead:
          type: boolean
        authorId:
          type: string
          format: uuid
        excerpt:
          type: string
      required:
      - authorDept
      - authorId
      - excerpt
      - id
      - isRead
      - publishedAt
      - title
    AnnouncementListItemPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AnnouncementListItem'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    AnnouncementSummary:
      type: object
      properties:
        latest:
          type: array
          items:
            $ref: '#/components/schemas/AnnouncementHeadline'
        unreadCount:
          type: integer
      required:
      - latest
      - unreadCount
    AttendanceDay:
      type: object
      properties:
        date:
          type: string
          format: date
        status:
          enum:
          - missing_clock_out
          - late
          - present
          - leave
          - excused
          - absent
          - scheduled
          - holiday
          - day_off
          type: string
          x-spec-enum-id: b29fd5dc906202ce
        workedMinutes:
          type: integer
          description: Excludes an open work session.
        lateMinutes:
          type: integer
        firstInAt:
          type: string
          format: date-time
          nullable: true
        lastOutAt:
          type: string
          format: date-time
          nullable: true
          description: Null while the last work session is open or stale.
        scheduledMinutes:
          type: integer
        expectedStartAt:
          type: string
          format: date-time
          nullable: true
        leave:
          allOf:
          - $ref: '#/components/schemas/DayLeave'
          nullable: true
        holidayNames:
          allOf:
          - $ref: '#/components/schemas/LocalizedText'
          nullable: true
      required:
      - date
      - expectedStartAt
      - firstInAt
      - holidayNames
      - lastOutAt
      - lateMinutes
      - leave
      - scheduledMinutes
      - status
      - workedMinutes
    AttendanceSummary:
      type: object
      properties:
        scheduleStart:
          type: string
          format: date
        scheduleEnd:
          type: string
          format: date
        shifts:
          type: array
          items:
            $ref: '#/components/schemas/Shift'
        leaveDates:
          type: array
          items:
            $ref: '#/components/schemas/LeaveDate'
        holidays:
          type: array
          items:
            $ref: '#/components/schemas/HolidayDate'
        openWorkSession:
          allOf:
          - $ref: '#/components/schemas/OpenWorkSession'
          nullable: true
        currentDay:
          $ref: '#/components/schemas/DayTotals'
        lastClockEventId:
          type: string
          format: uuid
          nullable: true
        missingClockOut:
          allOf:
          - $ref: '#/components/schemas/MissingClockOut'
          nullable: true
        pendingCorrectionCount:
          type: integer
        unreviewedEventCount:
          type: integer
      required:
      - currentDay
      - holidays
      - lastClockEventId
      - leaveDates
      - missingClockOut
      - openWorkSession
      - pendingCorrectionCount
      - scheduleEnd
      - scheduleStart
      - shifts
      - unreviewedEventCount
    Birthday:
      type: object
      properties:
        employee:
          $ref: '#/components/schemas/Colleague'
        month:
          type: integer
        day:
          type: integer
      required:
      - day
      - employee
      - month
    CalendarLeave:
      type: object
      properties:
        date:
          type: string
          format: date
        portion:
          enum:
          - full
          - am
          - pm
          type: string
          x-spec-enum-id: 56ac1645507a8f62
        requestId:
          type: string
          format: uuid
        status:
          enum:
          - pending
          - approved
          type: string
          x-spec-enum-id: aadd9cfb7ad0f781
        days:
          type: number
          format: double
          description: Of the whole request.
        typeNames:
          $ref: '#/components/schemas/LocalizedText'
      required:
      - date
      - days
      - portion
      - requestId
      - status
      - typeNames
    CalendarMonth:
      type: object
      properties:
        events:
          type: array
          items:
            $ref: '#/components/schemas/CompanyEvent'
        holidays:
          type: array
          items:
            $ref: '#/components/schemas/PublicHoliday'
        birthdays:
          type: array
          items:
            $ref: '#/components/schemas/Birthday'
        leave:
          type: array
          items:
            $ref: '#/components/schemas/CalendarLeave'
      required:
      - birthdays
      - events
      - holidays
      - leave
    Channel:
      type: object
      description: A channel as one member sees it. A group has a `name`; a direct
        conversation has a `peer`.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        peer:
          allOf:
          - $ref: '#/components/schemas/Peer'
          nullable: true
        memberCount:
          type: integer
        lastMessage:
          allOf:
          - $ref: '#/components/schemas/Message'
          nullable: true
        lastReadSequence:
          type: integer
        unreadCount:
          type: integer
      required:
      - id
      - lastMessage
      - lastReadSequence
      - memberCount
      - name
      - peer
      - unreadCount
    ChannelPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Channel'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    ChatSummary:
      type: object
      properties:
        unreadCount:
          type: integer
      required:
      - unreadCount
    Claim:
      type: object
      description: A claim with its receipts and history, and what the caller can
        do with it.
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        kind:
          enum:
          - expense
          - mileage
          type: string
          x-spec-enum-id: 86bccf07dbfe3693
        status:
          enum:
          - draft
          - submitted
          - approved
          - rejected
          - reimbursed
          type: string
          x-spec-enum-id: 1cf1b327299e246b
        title:
          type: string
          description: The description, or a mileage claim's route.
        category:
          type: string
          format: uuid
          nullable: true
        categoryNames:
          allOf:
          - $ref: '#/components/schemas/LocalizedText'
          nullable: true
        categoryIcon:
          enum:
          - meals
          - travel
          - tolls
          - accommodation
          - supplies
          - medical
          - entertainment
          - other
          - null
          type: string
          x-spec-enum-id: 1740d7ac30110daf
          nullable: true
        date:
          type: string
          format: date
        amount:
          $ref: '#/components/schemas/Money'
        description:
          type: string
        fromPlace:
          type: string
        toPlace:
          type: string
        distanceKm:
          type: number
          format: double
          nullable: true
        employee:
          $ref: '#/components/schemas/Colleague'
        ratePerKm:
          allOf:
          - $ref: '#/components/schemas/Money'
          nullable: true
        submittedAt:
          type: string
          format: date-time
          nullable: true
        batchId:
          type: integer
          nullable: true
        receiptUrls:
          type: array
          items:
            type: string
        receipts:
          type: array
          items:
            $ref: '#/components/schemas/MediaFile'
        history:
          type: array
          items:
            $ref: '#/components/schemas/ClaimStatusChange'
        approvers:
          type: array
          items:
            $ref: '#/components/schemas/Colleague'
          description: Empty once the claim is decided.
        duplicateWarnings:
          type: array
          items:
            $ref: '#/components/schemas/DuplicateWarning'
        availableAction:
          enum:
          - edit
          - decide
          - reimburse
          - copy
          - null
          type: string
          x-spec-enum-id: c545cb81de9d3bba
          nullable: true
      required:
      - amount
      - approvers
      - availableAction
      - batchId
      - category
      - categoryIcon
      - categoryNames
      - date
      - description
      - distanceKm
      - duplicateWarnings
      - employee
      - employeeId
      - fromPlace
      - history
      - id
      - kind
      - ratePerKm
      - receiptUrls
      - receipts
      - status
      - submittedAt
      - title
      - toPlace
    ClaimCategory:
      type: object
      properties:
        id:
          type: string
          format: uuid
        names:
          $ref: '#/components/schemas/LocalizedText'
        icon:
          enum:
          - meals
          - travel
          - tolls
          - accommodation
          - supplies
          - medical
          - entertainment
          - other
          type: string
          x-spec-enum-id: 1740d7ac30110daf
      required:
      - icon
      - id
      - names
    ClaimIdRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
    ClaimListItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        kind:
          enum:
          - expense
          - mileage
          type: string
          x-spec-enum-id: 86bccf07dbfe3693
        status:
          enum:
          - draft
          - submitted
          - approved
          - rejected
          - reimbursed
          type: string
          x-spec-enum-id: 1cf1b327299e246b
        title:
          type: string
          description: The description, or a mileage claim's route.
        category:
          type: string
          format: uuid
          nullable: true
        categoryNames:
          allOf:
          - $ref: '#/components/schemas/LocalizedText'
          nullable: true
        categoryIcon:
          enum:
          - meals
          - travel
          - tolls
          - accommodation
          - supplies
          - medical
          - entertainment
          - other
          - null
          type: string
          x-spec-enum-id: 1740d7ac30110daf
          nullable: true
        date:
          type: string
          format: date
        amount:
          $ref: '#/components/schemas/Money'
        description:
          type: string
        fromPlace:
          type: string
        toPlace:
          type: string
        distanceKm:
          type: number
          format: double
          nullable: true
      required:
      - amount
      - category
      - categoryIcon
      - categoryNames
      - date
      - description
      - distanceKm
      - employeeId
      - fromPlace
      - id
      - kind
      - status
      - title
      - toPlace
    ClaimListItemPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ClaimListItem'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    ClaimReviewItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        kind:
          enum:
          - expense
          - mileage
          type: string
          x-spec-enum-id: 86bccf07dbfe3693
        status:
          enum:
          - draft
          - submitted
          - approved
          - rejected
          - reimbursed
          type: string
          x-spec-enum-id: 1cf1b327299e246b
        title:
          type: string
          description: The description, or a mileage claim's route.
        category:
          type: string
          format: uuid
          nullable: true
        categoryNames:
          allOf:
          - $ref: '#/components/schemas/LocalizedText'
          nullable: true
        categoryIcon:
          enum:
          - meals
          - travel
          - tolls
          - accommodation
          - supplies
          - medical
          - entertainment
          - other
          - null
          type: string
          x-spec-enum-id: 1740d7ac30110daf
          nullable: true
        date:
          type: string
          format: date
        amount:
          $ref: '#/components/schemas/Money'
        description:
          type: string
        fromPlace:
          type: string
        toPlace:
          type: string
        distanceKm:
          type: number
          format: double
          nullable: true
        employee:
          $ref: '#/components/schemas/Colleague'
        isPossibleDuplicate:
          type: boolean
      required:
      - amount
      - category
      - categoryIcon
      - categoryNames
      - date
      - description
      - distanceKm
      - employee
      - employeeId
      - fromPlace
      - id
      - isPossibleDuplicate
      - kind
      - status
      - title
      - toPlace
    ClaimReviewItemPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ClaimReviewItem'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    ClaimStatusChange:
      type: object
      properties:
        status:
          enum:
          - draft
          - submitted
          - approved
          - rejected
          - reimbursed
          type: string
          x-spec-enum-id: 1cf1b327299e246b
        at:
          type: string
          format: date-time
        byId:
          type: string
          format: uuid
        byName:
          type: string
        note:
          type: string
      required:
      - at
      - byId
      - byName
      - note
      - status
    ClaimSummary:
      type: object
      properties:
        waitingCount:
          type: integer
          description: Submitted claims routed to the caller.
        toReimburseCount:
          type: integer
          description: 0 unless the caller is an admin.
      required:
      - toReimburseCount
      - waitingCount
    ClaimTotal:
      type: object
      properties:
        claimCount:
          type: integer
        amount:
          $ref: '#/components/schemas/Money'
      required:
      - amount
      - claimCount
    ClockEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        type:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: 95d7d44d0d3553d4
        at:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        accuracyM:
          type: number
          format: double
          nullable: true
        siteId:
          type: string
          format: uuid
          nullable: true
        distanceM:
          type: integer
          nullable: true
        withinGeofence:
          type: boolean
        flags:
          type: array
          items:
            enum:
            - outside_geofence
            - low_accuracy
            - mock_location
            - clock_skew
            - unscheduled
            - auto_closed
            type: string
            x-spec-enum-id: 98f3a8f6b2d8a091
        needsReview:
          type: boolean
        reviewedAt:
          type: string
          format: date-time
          nullable: true
        siteName:
          type: string
          nullable: true
        date:
          type: string
          format: date
          description: The business date of the event's work session.
        lateMinutes:
          type: integer
        isReplaced:
          type: boolean
          description: An approved correction counts instead.
        source:
          enum:
          - online
          - queued
          type: string
          x-spec-enum-id: 5eebe5146714e002
      required:
      - accuracyM
      - at
      - date
      - distanceM
      - employeeId
      - flags
      - id
      - isReplaced
      - lat
      - lateMinutes
      - lng
      - needsReview
      - receivedAt
      - reviewedAt
      - siteId
      - siteName
      - source
      - type
      - withinGeofence
    ClockEventCreateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: 95d7d44d0d3553d4
        at:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        accuracyM:
          type: number
          format: double
          maximum: 40000000
          minimum: 0
        sentAt:
          type: string
          format: date-time
        isMocked:
          type: boolean
        closeStaleWorkSession:
          type: boolean
        source:
          enum:
          - online
          - queued
          type: string
          x-spec-enum-id: 5eebe5146714e002
      required:
      - accuracyM
      - at
      - lat
      - lng
      - source
      - type
    ClockEventDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        type:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: 95d7d44d0d3553d4
        at:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        accuracyM:
          type: number
          format: double
          nullable: true
        siteId:
          type: string
          format: uuid
          nullable: true
        distanceM:
          type: integer
          nullable: true
        withinGeofence:
          type: boolean
        flags:
          type: array
          items:
            enum:
            - outside_geofence
            - low_accuracy
            - mock_location
            - clock_skew
            - unscheduled
            - auto_closed
            type: string
            x-spec-enum-id: 98f3a8f6b2d8a091
        needsReview:
          type: boolean
        reviewedAt:
          type: string
          format: date-time
          nullable: true
        siteName:
          type: string
          nullable: true
        date:
          type: string
          format: date
          description: The business date of the event's work session.
        lateMinutes:
          type: integer
        isReplaced:
          type: boolean
          description: An approved correction counts instead.
        employee:
          $ref: '#/components/schemas/Colleague'
        reviewedBy:
          allOf:
          - $ref: '#/components/schemas/Colleague'
          nullable: true
        canReview:
          type: boolean
        source:
          enum:
          - online
          - queued
          type: string
          x-spec-enum-id: 5eebe5146714e002
      required:
      - accuracyM
      - at
      - canReview
      - date
      - distanceM
      - employee
      - employeeId
      - flags
      - id
      - isReplaced
      - lat
      - lateMinutes
      - lng
      - needsReview
      - receivedAt
      - reviewedAt
      - reviewedBy
      - siteId
      - siteName
      - source
      - type
      - withinGeofence
    Colleague:
      type: object
      description: The only fields of an employee that another employee receives.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        dept:
          type: string
        photoUrl:
          type: string
          nullable: true
      required:
      - dept
      - id
      - name
      - photoUrl
    ColleaguePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Colleague'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Comment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        postId:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/Colleague'
        text:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - author
      - authorId
      - createdAt
      - id
      - postId
      - text
    CommentPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Company:
      type: object
      properties:
        name:
          type: string
        utcOffsetMinutes:
          type: integer
        mileageRate:
          $ref: '#/components/schemas/Money'
        claimCategories:
          type: array
          items:
            $ref: '#/components/schemas/ClaimCategory'
      required:
      - claimCategories
      - mileageRate
      - name
      - utcOffsetMinutes
    CompanyEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        date:
          type: string
          format: date
        allDay:
          type: boolean
        startTime:
          type: string
          nullable: true
          pattern: ^\d{2}:\d{2}$
        endTime:
          type: string
          nullable: true
          pattern: ^\d{2}:\d{2}$
        location:
          type: string
        description:
          type: string
      required:
      - allDay
      - date
      - description
      - endTime
      - id
      - location
      - startTime
      - title
    Correction:
      type: object
      properties:
        id:
          type: string
          format: uuid
        employee:
          $ref: '#/components/schemas/Colleague'
        date:
          type: string
          format: date
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        reason:
          type: string
        status:
          enum:
          - pending
          - approved
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: b391b6736d09c105
        createdAt:
          type: string
          format: date-time
        decidedAt:
          type: string
          format: date-time
          nullable: true
        decisionNote:
          type: string
      required:
      - createdAt
      - date
      - decidedAt
      - decisionNote
      - employee
      - endAt
      - id
      - reason
      - startAt
      - status
    CorrectionCreateRequest:
      type: object
      properties:
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        id:
          type: string
          format: uuid
        reason:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - endAt
      - reason
      - startAt
    CorrectionDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        employee:
          $ref: '#/components/schemas/Colleague'
        date:
          type: string
          format: date
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        reason:
          type: string
        status:
          enum:
          - pending
          - approved
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: b391b6736d09c105
        createdAt:
          type: string
          format: date-time
        decidedAt:
          type: string
          format: date-time
          nullable: true
        decisionNote:
          type: string
        before:
          $ref: '#/components/schemas/DayTotals'
        after:
          $ref: '#/components/schemas/DayTotals'
        recordedWorkSessions:
          type: array
          items:
            $ref: '#/components/schemas/WorkSession'
        correctedWorkSessions:
          type: array
          items:
            $ref: '#/components/schemas/WorkSession'
        approvers:
          type: array
          items:
            $ref: '#/components/schemas/Colleague'
          description: Empty when no approver is set.
        shifts:
          type: array
          items:
            $ref: '#/components/schemas/Shift'
        filedBy:
          allOf:
          - $ref: '#/components/schemas/Colleague'
          nullable: true
        decidedBy:
          allOf:
          - $ref: '#/components/schemas/Colleague'
          nullable: true
        canDecide:
          type: boolean
        canCancel:
          type: boolean
      required:
      - after
      - approvers
      - before
      - canCancel
      - canDecide
      - correctedWorkSessions
      - createdAt
      - date
      - decidedAt
      - decidedBy
      - decisionNote
      - employee
      - endAt
      - filedBy
      - id
      - reason
      - recordedWorkSessions
      - shifts
      - startAt
      - status
    CorrectionPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Correction'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    CorrectionPreview:
      type: object
      properties:
        before:
          $ref: '#/components/schemas/DayTotals'
        after:
          $ref: '#/components/schemas/DayTotals'
        recordedWorkSessions:
          type: array
          items:
            $ref: '#/components/schemas/WorkSession'
        correctedWorkSessions:
          type: array
          items:
            $ref: '#/components/schemas/WorkSession'
        approvers:
          type: array
          items:
            $ref: '#/components/schemas/Colleague'
          description: Empty when no approver is set.
      required:
      - after
      - approvers
      - before
      - correctedWorkSessions
      - recordedWorkSessions
    CredentialsRequest:
      type: object
      properties:
        email:
          type: string
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - email
      - password
    DailyLog:
      type: object
      properties:
        employee:
          $ref: '#/components/schemas/Colleague'
        day:
          $ref: '#/components/schemas/AttendanceDay'
        shifts:
          type: array
          items:
            $ref: '#/components/schemas/EmployeeShift'
        workSessions:
          type: array
          items:
            $ref: '#/components/schemas/WorkSession'
        clockEvents:
          type: array
          items:
            $ref: '#/components/schemas/ClockEvent'
        corrections:
          type: array
          items:
            $ref: '#/components/schemas/Correction'
      required:
      - clockEvents
      - corrections
      - day
      - employee
      - shifts
      - workSessions
    DayLeave:
      type: object
      properties:
        typeNames:
          $ref: '#/components/schemas/LocalizedText'
        portion:
          enum:
          - full
          - am
          - pm
          type: string
          x-spec-enum-id: 56ac1645507a8f62
        lastDate:
          type: string
          format: date
      required:
      - lastDate
      - portion
      - typeNames
    DayTotals:
      type: object
      properties:
        date:
          type: string
          format: date
        status:
          enum:
          - missing_clock_out
          - late
          - present
          - leave
          - excused
          - absent
          - scheduled
          - holiday
          - day_off
          type: string
          x-spec-enum-id: b29fd5dc906202ce
        workedMinutes:
          type: integer
          description: Excludes an open work session.
        lateMinutes:
          type: integer
        firstInAt:
          type: string
          format: date-time
          nullable: true
        lastOutAt:
          type: string
          format: date-time
          nullable: true
          description: Null while the last work session is open or stale.
      required:
      - date
      - firstInAt
      - lastOutAt
      - lateMinutes
      - status
      - workedMinutes
    DecisionRequest:
      type: object
      properties:
        note:
          type: string
          default: ''
          maxLength: 500
    DeviceTokenRequest:
      type: object
      properties:
        platform:
          enum:
          - ios
          - android
          type: string
          x-spec-enum-id: f16174730ad20249
        token:
          type: string
          minLength: 1
          maxLength: 1024
          pattern: ^[A-Za-z0-9_:-]+$
      required:
      - platform
      - token
    Document:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        category:
          type: string
        fileUrl:
          type: string
          nullable: true
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
        bodyMd:
          type: string
          description: Empty for a PDF.
        imageUrls:
          type: array
          items:
            type: string
          readOnly: true
      required:
      - bodyMd
      - category
      - fileUrl
      - id
      - imageUrls
      - title
      - updatedAt
      - version
    DocumentListItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        category:
          type: string
        fileUrl:
          type: string
          nullable: true
        version:
          type: integer
        updatedAt:
          type: string
          format: date-time
        snippet:
          type: string
          description: The text around the first match of `search`.
      required:
      - category
      - fileUrl
      - id
      - snippet
      - title
      - updatedAt
      - version
    DuplicateClaim:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        date:
          type: string
          format: date
      required:
      - date
      - id
      - title
    DuplicateWarning:
      type: object
      properties:
        reason:
          enum:
          - same_receipt
          - same_date_and_amount
          type: string
          x-spec-enum-id: 3ea09aa8a3d05a0a
        claim:
          allOf:
          - $ref: '#/components/schemas/DuplicateClaim'
          nullable: true
      required:
      - claim
      - reason
    EmployeeShift:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        start:
          type: string
          pattern: ^\d{2}:\d{2}$
        end:
          type: string
          pattern: ^\d{2}:\d{2}$
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        expectedStartAt:
          type: string
          format: date-time
          nullable: true
          description: Null when leave or HR excuses the whole shift.
        matchFrom:
          type: string
          format: date-time
        staleAt:
          type: string
          format: date-time
        site:
          $ref: '#/components/schemas/ShiftSite'
        employeeId:
          type: string
          format: uuid
        siteId:
          type: string
          format: uuid
        excuseReason:
          type: string
          description: Empty unless HR excused the shift.
      required:
      - date
      - employeeId
      - end
      - endAt
      - excuseReason
      - expectedStartAt
      - id
      - matchFrom
      - site
      - siteId
      - staleAt
      - start
      - startAt
    FlaggedClockEvent:
      type: object
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        type:
          enum:
          - in
          - out
          type: string
          x-spec-enum-id: 95d7d44d0d3553d4
        at:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        lat:
          type: number
          format: double
          nullable: true
        lng:
          type: number
          format: double
          nullable: true
        accuracyM:
          type: number
          format: double
          nullable: true
        siteId:
          type: string
          format: uuid
          nullable: true
        distanceM:
          type: integer
          nullable: true
        withinGeofence:
          type: boolean
        flags:
          type: array
          items:
            enum:
            - outside_geofence
            - low_accuracy
            - mock_location
            - clock_skew
            - unscheduled
            - auto_closed
            type: string
            x-spec-enum-id: 98f3a8f6b2d8a091
        needsReview:
          type: boolean
        reviewedAt:
          type: string
          format: date-time
          nullable: true
        siteName:
          type: string
          nullable: true
        employee:
          $ref: '#/components/schemas/Colleague'
        source:
          enum:
          - online
          - queued
          type: string
          x-spec-enum-id: 5eebe5146714e002
      required:
      - accuracyM
      - at
      - distanceM
      - employee
      - employeeId
      - flags
      - id
      - lat
      - lng
      - needsReview
      - receivedAt
      - reviewedAt
      - siteId
      - siteName
      - source
      - type
      - withinGeofence
    FlaggedClockEventPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/FlaggedClockEvent'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    ForgotPasswordRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
      required:
      - email
    GroupNameRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - name
    Health:
      type: object
      properties:
        status:
          enum:
          - ok
          type: string
          x-spec-enum-id: 1a8344f4f44a3351
      required:
      - status
    Holiday:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        names:
          $ref: '#/components/schemas/LocalizedText'
      required:
      - date
      - id
      - names
    HolidayDate:
      type: object
      properties:
        date:
          type: string
          format: date
        names:
          $ref: '#/components/schemas/LocalizedText'
      required:
      - date
      - names
    Home:
      type: object
      properties:
        employee:
          $ref: '#/components/schemas/SessionEmployee'
        attendance:
          $ref: '#/components/schemas/AttendanceSummary'
        leave:
          $ref: '#/components/schemas/LeaveSummary'
        claims:
          $ref: '#/components/schemas/ClaimSummary'
        announcements:
          $ref: '#/components/schemas/AnnouncementSummary'
        chat:
          $ref: '#/components/schemas/ChatSummary'
        notifications:
          $ref: '#/components/schemas/NotificationSummary'
      required:
      - announcements
      - attendance
      - chat
      - claims
      - employee
      - leave
      - notifications
    LeaveApplicationRequest:
      type: object
      properties:
        leaveTypeId:
          type: string
          format: uuid
        start:
          type: string
          format: date
        end:
          type: string
          format: date
        halfDay:
          enum:
          - none
          - am
          - pm
          type: string
          x-spec-enum-id: 208f8ae4d4020b81
          default: none
        id:
          type: string
          format: uuid
        reason:
          type: string
          default: ''
          maxLength: 500
        attachmentUrl:
          type: string
          nullable: true
      required:
      - end
      - leaveTypeId
      - start
    LeaveApproval:
      type: object
      properties:
        start:
          type: string
          format: date
        end:
          type: string
          format: date
        halfDay:
          enum:
          - none
          - am
          - pm
          type: string
          x-spec-enum-id: 208f8ae4d4020b81
        status:
          enum:
          - pending
          - approved
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: b391b6736d09c105
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        leaveTypeId:
          type: string
          format: uuid
        leaveType:
          $ref: '#/components/schemas/LeaveType'
        days:
          type: number
          format: double
        reason:
          type: string
        attachmentUrl:
          type: string
          nullable: true
        approverId:
          type: string
          format: uuid
          nullable: true
        decisionNote:
          type: string
        createdAt:
          type: string
          format: date-time
        employee:
          $ref: '#/components/schemas/Colleague'
      required:
      - approverId
      - attachmentUrl
      - createdAt
      - days
      - decisionNote
      - employee
      - employeeId
      - end
      - halfDay
      - id
      - leaveType
      - leaveTypeId
      - reason
      - start
      - status
    LeaveApprovalPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/LeaveApproval'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    LeaveBalance:
      type: object
      properties:
        employeeId:
          type: string
          format: uuid
        leaveTypeId:
          type: string
          format: uuid
        leaveType:
          $ref: '#/components/schemas/LeaveType'
        year:
          type: integer
        entitled:
          type: number
          format: double
          description: Includes `carriedIn` and excludes `carriedOut`.
        carriedIn:
          type: number
          format: double
        carriedOut:
          type: number
          format: double
        taken:
          type: number
          format: double
        pending:
          type: number
          format: double
        remaining:
          type: number
          format: double
      required:
      - carriedIn
      - carriedOut
      - employeeId
      - entitled
      - leaveType
      - leaveTypeId
      - pending
      - remaining
      - taken
      - year
    LeaveCharge:
      type: object
      properties:
        days:
          type: number
          format: double
        balance:
          $ref: '#/components/schemas/LeaveBalance'
      required:
      - balance
      - days
    LeaveDate:
      type: object
      properties:
        typeNames:
          $ref: '#/components/schemas/LocalizedText'
        portion:
          enum:
          - full
          - am
          - pm
          type: string
          x-spec-enum-id: 56ac1645507a8f62
        lastDate:
          type: string
          format: date
        date:
          type: string
          format: date
      required:
      - date
      - lastDate
      - portion
      - typeNames
    LeavePreview:
      type: object
      properties:
        days:
          type: number
          format: double
        charges:
          type: array
          items:
            $ref: '#/components/schemas/LeaveCharge'
        skippedHolidays:
          type: array
          items:
            $ref: '#/components/schemas/Holiday'
        overlappingRequest:
          allOf:
          - $ref: '#/components/schemas/LeaveRequest'
          nullable: true
        approvers:
          type: array
          items:
            $ref: '#/components/schemas/Colleague'
        refusal:
          enum:
          - half_day_not_allowed
          - half_day_not_working_day
          - no_working_days
          - overlaps_request
          - exceeds_balance
          - null
          type: string
          x-spec-enum-id: 4ffaf91649455d8d
          nullable: true
          description: The error code with which a submission would be refused.
      required:
      - approvers
      - charges
      - days
      - overlappingRequest
      - refusal
      - skippedHolidays
    LeaveRequest:
      type: object
      properties:
        start:
          type: string
          format: date
        end:
          type: string
          format: date
        halfDay:
          enum:
          - none
          - am
          - pm
          type: string
          x-spec-enum-id: 208f8ae4d4020b81
        status:
          enum:
          - pending
          - approved
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: b391b6736d09c105
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        leaveTypeId:
          type: string
          format: uuid
        leaveType:
          $ref: '#/components/schemas/LeaveType'
        days:
          type: number
          format: double
        reason:
          type: string
        attachmentUrl:
          type: string
          nullable: true
        approverId:
          type: string
          format: uuid
          nullable: true
        decisionNote:
          type: string
        createdAt:
          type: string
          format: date-time
      required:
      - approverId
      - attachmentUrl
      - createdAt
      - days
      - decisionNote
      - employeeId
      - end
      - halfDay
      - id
      - leaveType
      - leaveTypeId
      - reason
      - start
      - status
    LeaveRequestDetail:
      type: object
      properties:
        start:
          type: string
          format: date
        end:
          type: string
          format: date
        halfDay:
          enum:
          - none
          - am
          - pm
          type: string
          x-spec-enum-id: 208f8ae4d4020b81
        status:
          enum:
          - pending
          - approved
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: b391b6736d09c105
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        leaveTypeId:
          type: string
          format: uuid
        leaveType:
          $ref: '#/components/schemas/LeaveType'
        days:
          type: number
          format: double
        reason:
          type: string
        attachmentUrl:
          type: string
          nullable: true
        approverId:
          type: string
          format: uuid
          nullable: true
        decisionNote:
          type: string
        createdAt:
          type: string
          format: date-time
        employee:
          $ref: '#/components/schemas/Colleague'
        attachment:
          allOf:
          - $ref: '#/components/schemas/MediaFile'
          nullable: true
        filedBy:
          allOf:
          - $ref: '#/components/schemas/Colleague'
          nullable: true
        decidedBy:
          allOf:
          - $ref: '#/components/schemas/Colleague'
          nullable: true
        decidedAt:
          type: string
          format: date-time
          nullable: true
        cancelledBy:
          allOf:
          - $ref: '#/components/schemas/Colleague'
          nullable: true
        cancelledAt:
          type: string
          format: date-time
          nullable: true
        cancellationNote:
          type: string
        charges:
          type: array
          items:
            $ref: '#/components/schemas/LeaveCharge'
          readOnly: true
        approvers:
          type: array
          items:
            $ref: '#/components/schemas/Colleague'
          readOnly: true
          description: Empty unless the request is pending.
        canDecide:
          type: boolean
          readOnly: true
        teamAbsences:
          type: array
          items:
            $ref: '#/components/schemas/TeamAbsence'
          readOnly: true
          description: Empty unless `canDecide`.
      required:
      - approverId
      - approvers
      - attachment
      - attachmentUrl
      - canDecide
      - cancellationNote
      - cancelledAt
      - cancelledBy
      - charges
      - createdAt
      - days
      - decidedAt
      - decidedBy
      - decisionNote
      - employee
      - employeeId
      - end
      - filedBy
      - halfDay
      - id
      - leaveType
      - leaveTypeId
      - reason
      - start
      - status
      - teamAbsences
    LeaveSummary:
      type: object
      properties:
        balances:
          type: array
          items:
            $ref: '#/components/schemas/LeaveBalance'
        pendingApprovalCount:
          type: integer
      required:
      - balances
      - pendingApprovalCount
    LeaveType:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        names:
          $ref: '#/components/schemas/LocalizedText'
        position:
          type: integer
        annualDays:
          type: number
          format: double
        allowHalfDay:
          type: boolean
        needsAttachment:
          type: boolean
        countsCalendarDays:
          type: boolean
      required:
      - allowHalfDay
      - annualDays
      - countsCalendarDays
      - id
      - name
      - names
      - needsAttachment
      - position
    LocalizedText:
      type: object
      properties:
        en:
          type: string
        ms:
          type: string
        zh:
          type: string
      required:
      - en
      - ms
      - zh
    MediaFile:
      type: object
      properties:
        url:
          type: string
        thumbnailUrl:
          type: string
          nullable: true
        kind:
          enum:
          - photo
          - gif
          - pdf
          - other
          type: string
          x-spec-enum-id: b7e6211ccfec45e5
        name:
          type: string
        contentType:
          type: string
        sizeBytes:
          type: integer
        width:
          type: integer
          nullable: true
        height:
          type: integer
          nullable: true
      required:
      - contentType
      - height
      - kind
      - name
      - sizeBytes
      - thumbnailUrl
      - url
      - width
    Message:
      type: object
      description: Also the payload of the socket event `message:new`.
      properties:
        id:
          type: string
          format: uuid
        channelId:
          type: string
          format: uuid
        sequence:
          type: integer
        sender:
          $ref: '#/components/schemas/Colleague'
        kind:
          enum:
          - text
          - photo
          - gif
          - file
          - group_created
          - group_renamed
          - members_added
          - member_left
          type: string
          x-spec-enum-id: 29eb01cdd2e643da
        text:
          type: string
        attachment:
          allOf:
          - $ref: '#/components/schemas/MediaFile'
          nullable: true
        createdAt:
          type: string
          format: date-time
      required:
      - attachment
      - channelId
      - createdAt
      - id
      - kind
      - sender
      - sequence
      - text
    MessagePage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    MissingClockOut:
      type: object
      properties:
        date:
          type: string
          format: date
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
          nullable: true
          description: A suggestion; null without a shift.
      required:
      - date
      - endAt
      - startAt
    Money:
      type: object
      properties:
        minorUnits:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        currency:
          enum:
          - MYR
          type: string
          x-spec-enum-id: de910dae01330e3b
      required:
      - currency
      - minorUnits
    MoneyRequest:
      type: object
      properties:
        minorUnits:
          type: integer
          maximum: 2147483647
          minimum: -2147483648
        currency:
          enum:
          - MYR
          type: string
          x-spec-enum-id: de910dae01330e3b
      required:
      - currency
      - minorUnits
    NewAnnouncementRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        bodyMd:
          type: string
          minLength: 1
          maxLength: 10000
      required:
      - bodyMd
      - title
    NewChannelRequest:
      type: object
      description: Also the payload of the socket event `channel:create`. A `name`
        makes it a group.
      properties:
        memberIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        id:
          type: string
          format: uuid
        name:
          type: string
          maxLength: 60
      required:
      - memberIds
    NewClaimRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        kind:
          enum:
          - expense
          - mileage
          type: string
          x-spec-enum-id: 86bccf07dbfe3693
        category:
          type: string
          format: uuid
          nullable: true
        date:
          type: string
          format: date
        amount:
          allOf:
          - $ref: '#/components/schemas/MoneyRequest'
          description: Ignored for a mileage claim.
        description:
          type: string
          maxLength: 500
        fromPlace:
          type: string
          maxLength: 120
        toPlace:
          type: string
          maxLength: 120
        distanceKm:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          exclusiveMaximum: true
          nullable: true
        receiptUrls:
          type: array
          items:
            type: string
      required:
      - kind
    NewCommentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - text
    NewMembersRequest:
      type: object
      properties:
        memberIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
      required:
      - memberIds
    NewMessageRequest:
      type: object
      description: Also the payload of the socket event `message:send`. Takes exactly
        one kind of content.
      properties:
        id:
          type: string
          format: uuid
        channelId:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 4000
        attachmentUrl:
          type: string
        gifUrl:
          type: string
      required:
      - channelId
    NewPostRequest:
      type: object
      description: A post needs text, a photo or both.
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 2000
        photoUrls:
          type: array
          items:
            type: string
          maxItems: 9
    Notification:
      type: object
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        kind:
          enum:
          - approval
          - announcement
          - message
          - reminder
          type: string
          x-spec-enum-id: 5e1a9da1a5db8541
        title:
          type: string
        body:
          type: string
        targetType:
          enum:
          - announcement
          - attendance_correction
          - calendar
          - channel
          - claim
          - clock_event
          - clock_reminder
          - document
          - employee
          - leave_request
          - payslip
          - post
          - shift
          type: string
          x-spec-enum-id: a078e840aafc9f2d
        targetId:
          type: string
          format: uuid
          nullable: true
        read:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - body
      - createdAt
      - employeeId
      - id
      - kind
      - read
      - targetId
      - targetType
      - title
    NotificationPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    NotificationSummary:
      type: object
      properties:
        unreadCount:
          type: integer
      required:
      - unreadCount
    OpenWorkSession:
      type: object
      properties:
        date:
          type: string
          format: date
        shiftId:
          type: string
          format: uuid
          nullable: true
        startAt:
          type: string
          format: date-time
        staleAt:
          type: string
          format: date-time
        lateMinutes:
          type: integer
        siteName:
          type: string
          nullable: true
      required:
      - date
      - lateMinutes
      - shiftId
      - siteName
      - staleAt
      - startAt
    OwnClaimTotals:
      type: object
      properties:
        submitted:
          $ref: '#/components/schemas/ClaimTotal'
        approved:
          $ref: '#/components/schemas/ClaimTotal'
      required:
      - approved
      - submitted
    OwnLeaveRequest:
      type: object
      properties:
        start:
          type: string
          format: date
        end:
          type: string
          format: date
        halfDay:
          enum:
          - none
          - am
          - pm
          type: string
          x-spec-enum-id: 208f8ae4d4020b81
        status:
          enum:
          - pending
          - approved
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: b391b6736d09c105
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        leaveTypeId:
          type: string
          format: uuid
        leaveType:
          $ref: '#/components/schemas/LeaveType'
        days:
          type: number
          format: double
        reason:
          type: string
        attachmentUrl:
          type: string
          nullable: true
        approverId:
          type: string
          format: uuid
          nullable: true
        decisionNote:
          type: string
        createdAt:
          type: string
          format: date-time
        managerName:
          type: string
          nullable: true
          readOnly: true
          description: The active manager with whom a pending request waits.
      required:
      - approverId
      - attachmentUrl
      - createdAt
      - days
      - decisionNote
      - employeeId
      - end
      - halfDay
      - id
      - leaveType
      - leaveTypeId
      - managerName
      - reason
      - start
      - status
    OwnLeaveRequestPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OwnLeaveRequest'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    PasswordChangeRequest:
      type: object
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 256
        newPassword:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - currentPassword
      - newPassword
    PatchedClaimChangesRequest:
      type: object
      properties:
        kind:
          enum:
          - expense
          - mileage
          type: string
          x-spec-enum-id: 86bccf07dbfe3693
        category:
          type: string
          format: uuid
          nullable: true
        date:
          type: string
          format: date
        amount:
          allOf:
          - $ref: '#/components/schemas/MoneyRequest'
          description: Ignored for a mileage claim.
        description:
          type: string
          maxLength: 500
        fromPlace:
          type: string
          maxLength: 120
        toPlace:
          type: string
          maxLength: 120
        distanceKm:
          type: number
          format: double
          maximum: 100000
          minimum: 0
          exclusiveMaximum: true
          nullable: true
        receiptUrls:
          type: array
          items:
            type: string
    PatchedProfileChangesRequest:
      type: object
      description: The fields that an employee may change. Any other field in the
        request is ignored.
      properties:
        preferredName:
          type: string
          maxLength: 40
        phone:
          type: string
          maxLength: 30
        emergencyContactName:
          type: string
          maxLength: 120
        emergencyContactPhone:
          type: string
          maxLength: 30
        photoUrl:
          type: string
          nullable: true
        locale:
          enum:
          - en
          - ms
          - zh
          type: string
          x-spec-enum-id: 34fa63d792a87fb8
        theme:
          enum:
          - system
          - light
          - dark
          type: string
          x-spec-enum-id: 37a5dcfe86772478
        biometricEnabled:
          type: boolean
    PayLine:
      type: object
      properties:
        label:
          type: string
        amount:
          $ref: '#/components/schemas/Money'
      required:
      - amount
      - label
    PayYear:
      type: object
      properties:
        year:
          type: integer
        gross:
          $ref: '#/components/schemas/Money'
        totalDeductions:
          $ref: '#/components/schemas/Money'
        net:
          $ref: '#/components/schemas/Money'
      required:
      - gross
      - net
      - totalDeductions
      - year
    Payslip:
      type: object
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        period:
          type: string
          readOnly: true
          description: YYYY-MM
        title:
          type: string
        gross:
          $ref: '#/components/schemas/Money'
        net:
          $ref: '#/components/schemas/Money'
        publishedAt:
          type: string
          format: date-time
        earnings:
          type: array
          items:
            $ref: '#/components/schemas/PayLine'
        deductions:
          type: array
          items:
            $ref: '#/components/schemas/PayLine'
        totalDeductions:
          $ref: '#/components/schemas/Money'
        pdfUrl:
          type: string
          nullable: true
        employeeName:
          type: string
        employeeNumber:
          type: string
        dept:
          type: string
        companyName:
          type: string
          readOnly: true
      required:
      - companyName
      - deductions
      - dept
      - earnings
      - employeeId
      - employeeName
      - employeeNumber
      - gross
      - id
      - net
      - pdfUrl
      - period
      - publishedAt
      - title
      - totalDeductions
    PayslipListItem:
      type: object
      properties:
        id:
          type: string
          format: uuid
        employeeId:
          type: string
          format: uuid
        period:
          type: string
          readOnly: true
          description: YYYY-MM
        title:
          type: string
        gross:
          $ref: '#/components/schemas/Money'
        net:
          $ref: '#/components/schemas/Money'
        publishedAt:
          type: string
          format: date-time
      required:
      - employeeId
      - gross
      - id
      - net
      - period
      - publishedAt
      - title
    PayslipListItemPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PayslipListItem'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Peer:
      type: object
      description: The only fields of an employee that another employee receives.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        dept:
          type: string
        photoUrl:
          type: string
          nullable: true
        isActive:
          type: boolean
      required:
      - dept
      - id
      - isActive
      - name
      - photoUrl
    Post:
      type: object
      properties:
        id:
          type: string
          format: uuid
        authorId:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/Colleague'
        text:
          type: string
        photoUrls:
          type: array
          items:
            type: string
        photos:
          type: array
          items:
            $ref: '#/components/schemas/MediaFile'
        likeCount:
          type: integer
        isLiked:
          type: boolean
        commentCount:
          type: integer
        createdAt:
          type: string
          format: date-time
      required:
      - author
      - authorId
      - commentCount
      - createdAt
      - id
      - isLiked
      - likeCount
      - photoUrls
      - photos
      - text
    PostPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Post'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    Profile:
      type: object
      description: What the app keeps about the signed-in employee. Reads no related
        row.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        dept:
          type: string
        photoUrl:
          type: string
          nullable: true
        email:
          type: string
        preferredName:
          type: string
        role:
          enum:
          - employee
          - manager
          - admin
          type: string
          x-spec-enum-id: d67752b710ef6a78
        locale:
          enum:
          - en
          - ms
          - zh
          type: string
          x-spec-enum-id: 34fa63d792a87fb8
        theme:
          enum:
          - system
          - light
          - dark
          type: string
          x-spec-enum-id: 37a5dcfe86772478
        mustChangePassword:
          type: boolean
        utcOffsetMinutes:
          type: integer
          readOnly: true
        employeeNumber:
          type: string
        phone:
          type: string
        formattedPhone:
          type: string
        emergencyContactName:
          type: string
        emergencyContactPhone:
          type: string
        formattedEmergencyContactPhone:
          type: string
        managerId:
          type: string
          format: uuid
          nullable: true
        manager:
          allOf:
          - $ref: '#/components/schemas/Colleague'
          nullable: true
        siteName:
          type: string
          nullable: true
        joinDate:
          type: string
          format: date
          nullable: true
        birthday:
          type: string
          format: date
          nullable: true
        biometricEnabled:
          type: boolean
        active:
          type: boolean
      required:
      - active
      - biometricEnabled
      - birthday
      - dept
      - email
      - emergencyContactName
      - emergencyContactPhone
      - employeeNumber
      - formattedEmergencyContactPhone
      - formattedPhone
      - id
      - joinDate
      - locale
      - manager
      - managerId
      - mustChangePassword
      - name
      - phone
      - photoUrl
      - preferredName
      - role
      - siteName
      - theme
      - utcOffsetMinutes
    PublicHoliday:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        names:
          $ref: '#/components/schemas/LocalizedText'
        name:
          type: string
        localName:
          type: string
        countryCode:
          type: string
          readOnly: true
      required:
      - countryCode
      - date
      - id
      - localName
      - name
      - names
    ReadPositionRequest:
      type: object
      properties:
        sequence:
          type: integer
          maximum: 2147483647
          minimum: 0
    ReimbursementTotals:
      type: object
      properties:
        toReimburse:
          $ref: '#/components/schemas/ClaimTotal'
        inOpenBatches:
          $ref: '#/components/schemas/ClaimTotal'
      required:
      - inOpenBatches
      - toReimburse
    SessionEmployee:
      type: object
      description: What the app keeps about the signed-in employee. Reads no related
        row.
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        dept:
          type: string
        photoUrl:
          type: string
          nullable: true
        email:
          type: string
        preferredName:
          type: string
        role:
          enum:
          - employee
          - manager
          - admin
          type: string
          x-spec-enum-id: d67752b710ef6a78
        locale:
          enum:
          - en
          - ms
          - zh
          type: string
          x-spec-enum-id: 34fa63d792a87fb8
        theme:
          enum:
          - system
          - light
          - dark
          type: string
          x-spec-enum-id: 37a5dcfe86772478
        mustChangePassword:
          type: boolean
        utcOffsetMinutes:
          type: integer
          readOnly: true
      required:
      - dept
      - email
      - id
      - locale
      - mustChangePassword
      - name
      - photoUrl
      - preferredName
      - role
      - theme
      - utcOffsetMinutes
    Shift:
      type: object
      properties:
        id:
          type: string
          format: uuid
        date:
          type: string
          format: date
        start:
          type: string
          pattern: ^\d{2}:\d{2}$
        end:
          type: string
          pattern: ^\d{2}:\d{2}$
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        expectedStartAt:
          type: string
          format: date-time
          nullable: true
          description: Null when leave or HR excuses the whole shift.
        matchFrom:
          type: string
          format: date-time
        staleAt:
          type: string
          format: date-time
        site:
          $ref: '#/components/schemas/ShiftSite'
      required:
      - date
      - end
      - endAt
      - expectedStartAt
      - id
      - matchFrom
      - site
      - staleAt
      - start
      - startAt
    ShiftSite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
      required:
      - id
      - name
    SignInResult:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
        employee:
          $ref: '#/components/schemas/SessionEmployee'
      required:
      - accessToken
      - employee
      - refreshToken
    TeamAbsence:
      type: object
      properties:
        start:
          type: string
          format: date
        end:
          type: string
          format: date
        halfDay:
          enum:
          - none
          - am
          - pm
          type: string
          x-spec-enum-id: 208f8ae4d4020b81
        status:
          enum:
          - pending
          - approved
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: b391b6736d09c105
        id:
          type: string
          format: uuid
        employee:
          $ref: '#/components/schemas/Colleague'
      required:
      - employee
      - end
      - halfDay
      - id
      - start
      - status
    TeamCount:
      type: object
      properties:
        group:
          enum:
          - in
          - late
          - not_in
          - absent
          - on_leave
          - upcoming
          - 'off'
          type: string
          x-spec-enum-id: e6f8a5f384efaadb
        memberCount:
          type: integer
      required:
      - group
      - memberCount
    TeamCountPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TeamCount'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    TeamMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        employee:
          $ref: '#/components/schemas/Colleague'
        state:
          enum:
          - absent
          - not_in
          - late
          - on_time
          - upcoming
          - on_leave
          - 'off'
          type: string
          x-spec-enum-id: e94fcc2f121bf452
        groups:
          type: array
          items:
            enum:
            - in
            - late
            - not_in
            - absent
            - on_leave
            - upcoming
            - 'off'
            type: string
            x-spec-enum-id: e6f8a5f384efaadb
        isClockedIn:
          type: boolean
        day:
          $ref: '#/components/schemas/AttendanceDay'
      required:
      - day
      - employee
      - groups
      - id
      - isClockedIn
      - state
    TeamMemberPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TeamMember'
        nextCursor:
          type: string
          nullable: true
      required:
      - nextCursor
      - results
    TokenPair:
      type: object
      properties:
        accessToken:
          type: string
        refreshToken:
          type: string
      required:
      - accessToken
      - refreshToken
    TokenRefreshRequest:
      type: object
      properties:
        refreshToken:
          type: string
          minLength: 1
      required:
      - refreshToken
    Trip:
      type: object
      properties:
        fromPlace:
          type: string
        toPlace:
          type: string
        distanceKm:
          type: number
          format: double
        description:
          type: string
      required:
      - description
      - distanceKm
      - fromPlace
      - toPlace
    UnreadUpdate:
      type: object
      description: Also the payload of the socket event `unread:update`.
      properties:
        channelId:
          type: string
          format: uuid
        lastReadSequence:
          type: integer
        unreadCount:
          type: integer
        totalUnreadCount:
          type: integer
      required:
      - channelId
      - lastReadSequence
      - totalUnreadCount
      - unreadCount
    UploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
        name:
          type: string
          minLength: 1
          maxLength: 255
      required:
      - file
    WorkSession:
      type: object
      properties:
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
          nullable: true
        suggestedEndAt:
          type: string
          format: date-time
          nullable: true
        isStale:
          type: boolean
        isCorrection:
          type: boolean
      required:
      - endAt
      - isCorrection
      - isStale
      - startAt
      - suggestedEndAt
    ApiErrorBody:
      type: object
      required:
      - code
      - detail
      properties:
        code:
          type: string
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
