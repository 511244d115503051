openapi: 3.0.3
info:
  title: Rakan API
  version: 1.0.0
paths:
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
components:
  schemas:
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
    ForgotPasswordRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
      required:
      - email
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
    Home:
      type: object
      properties:
        employee:
          $ref: '#/components/schemas/SessionEmployee'
        notifications:
          $ref: '#/components/schemas/NotificationSummary'
      required:
      - employee
      - notifications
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
        emergencyContactName:
          type: string
        emergencyContactPhone:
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
    UploadRequest:
      type: object
      properties:
        file:
          type: string
          format: binary
      required:
      - file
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
