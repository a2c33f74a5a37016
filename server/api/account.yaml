paths:
  /auth/signup:
    post:
      operationId: signUp
      summary: Create an account and sign in.
      security: []
      x-rate-limit: authentication
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpInput' }
      responses:
        '201':
          description: The new account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authentication' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/login:
    post:
      operationId: signIn
      summary: Exchange credentials for a token.
      security: []
      x-rate-limit: authentication
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInInput' }
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authentication' }
        default: { $ref: '#/components/responses/Failure' }
  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke the request's token.
      responses:
        '204': { description: The token is revoked. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/reset-request:
    post:
      operationId: requestPasswordReset
      summary: Mail a reset code if the address is registered.
      security: []
      x-rate-limit: authentication
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '204': { description: The same answer for every address. }
        default: { $ref: '#/components/responses/Failure' }
  /auth/reset-confirm:
    post:
      operationId: confirmPasswordReset
      summary: Set a new password, revoke every token and sign in.
      security: []
      x-rate-limit: authentication
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Authentication' }
        default: { $ref: '#/components/responses/Failure' }
  /me:
    get:
      operationId: getCurrentUser
      summary: Return the caller's account.
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateCurrentUser
      summary: Change the given fields of the caller's account.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserPatch' }
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteCurrentUser
      summary: Delete the caller's account with its rows and photos.
      responses:
        '204': { description: The account is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /me/email-confirmation:
    post:
      operationId: sendEmailConfirmation
      summary: Mail a new confirmation link to the caller's address.
      x-rate-limit: mail
      responses:
        '204': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    Email: { type: string, description: Case and outer spaces are ignored., maxLength: 320 }
    NewPassword: { type: string, description: At most 72 bytes of UTF-8., minLength: 8, maxLength: 72 }
    DistanceUnit: { type: string, enum: [km, mi] }
    SignUpInput:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/NewPassword' }
    SignInInput:
      type: object
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { type: string, maxLength: 1000 }
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, maxLength: 20 }
        password: { $ref: '#/components/schemas/NewPassword' }
    Authentication:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    User:
      type: object
      required:
        [
          id,
          email,
          isEmailConfirmed,
          displayName,
          unit,
          timeZone,
          xp,
          level,
          isPro,
          ghostMode,
          emailNoticesEnabled,
          createdAt,
        ]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        isEmailConfirmed: { type: boolean }
        displayName: { type: string, description: Empty until Profile Setup is complete. }
        avatarUrl: { $ref: '#/components/schemas/MediaUrl' }
        unit: { $ref: '#/components/schemas/DistanceUnit' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        xp: { type: integer }
        level: { type: integer }
        isPro: { type: boolean }
        ghostMode: { type: boolean }
        emailNoticesEnabled: { type: boolean }
        createdAt: { type: string, format: date-time }
    UserPatch:
      type: object
      properties:
        displayName:
          type: string
          description: 3 to 30 characters without outer spaces; unique ignoring case.
          maxLength: 100
        avatarUrl: { type: [string, 'null'], description: Null removes the avatar., maxLength: 100 }
        unit: { $ref: '#/components/schemas/DistanceUnit' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        ghostMode: { type: boolean, description: Turning it on needs Pro. }
        emailNoticesEnabled: { type: boolean }
