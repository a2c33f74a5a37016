paths:
  /reports:
    post:
      operationId: createReport
      summary: Mail a report about something that the caller can see to the operator.
      x-rate-limit: mail
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReportInput' }
      responses:
        '204': { description: The mail is queued. }
        default: { $ref: '#/components/responses/Failure' }
  /me/blocks:
    get:
      operationId: listBlockedUsers
      summary: List the users whom the caller has blocked, by name.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of users.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BlockedUserPage' }
        default: { $ref: '#/components/responses/Failure' }
  /me/blocks/{userId}:
    parameters:
      - { $ref: '#/components/parameters/UserId' }
    put:
      operationId: blockUser
      summary: Block a user. Idempotent.
      responses:
        '204': { description: The user is blocked. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unblockUser
      summary: Unblock a user. Idempotent.
      responses:
        '204': { description: The user is not blocked. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ReportTargetType: { type: string, enum: [user, group, event, route, comment] }
    ReportReason: { type: string, enum: [spam, harassment, dangerous_driving, inappropriate_content, other] }
    ReportInput:
      type: object
      required: [targetType, targetId, reason]
      properties:
        targetType: { $ref: '#/components/schemas/ReportTargetType' }
        targetId: { type: string, format: uuid }
        reason: { $ref: '#/components/schemas/ReportReason' }
        note: { type: string, maxLength: 1000 }
    BlockedUserPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/UserSummary' } }
        nextCursor: { type: string }
