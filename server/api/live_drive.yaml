paths:
  /live-drives:
    post:
      operationId: startLiveDrive
      summary: Start the live drive of a group or an event, or return the one that is running.
      x-rate-limit: mail
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LiveDriveInput' }
      responses:
        '201':
          description: The running drive. The caller takes part in it through `GET /live`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveDrive' }
        default: { $ref: '#/components/responses/Failure' }
    get:
      operationId: listLiveDrives
      summary: List the running drives that the caller may join, newest first.
      parameters:
        - { name: groupId, in: query, schema: { type: string, format: uuid } }
        - { name: eventId, in: query, schema: { type: string, format: uuid } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of drives.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveDrivePage' }
        default: { $ref: '#/components/responses/Failure' }
  /live-drives/{id}:
    parameters: [$ref: '#/components/parameters/Id']
    get:
      operationId: getLiveDrive
      summary: Get a running or ended drive.
      responses:
        '200':
          description: The drive.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveDrive' }
        default: { $ref: '#/components/responses/Failure' }
  /live-drives/{id}/end:
    parameters: [$ref: '#/components/parameters/Id']
    post:
      operationId: endLiveDrive
      summary: End a drive, as its starter or an organizer.
      responses:
        '204': { description: The drive has ended. }
        default: { $ref: '#/components/responses/Failure' }
  /live-drives/{id}/leave:
    parameters: [$ref: '#/components/parameters/Id']
    post:
      operationId: leaveLiveDrive
      summary: Report that this device left a drive. It also corrects the summary of a drive that has since ended.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/LiveDriveLeaveInput' }
      responses:
        '204': { description: The device is not in the drive. }
        default: { $ref: '#/components/responses/Failure' }
  /live-drives/{id}/participants/{userId}:
    parameters: [$ref: '#/components/parameters/Id', $ref: '#/components/parameters/UserId']
    delete:
      operationId: removeParticipant
      summary: Remove or decline a participant, as the starter or an organizer. They need admission to return.
      responses:
        '204': { description: The participant was removed. }
        default: { $ref: '#/components/responses/Failure' }
  /live-drives/{id}/participants/{userId}/admit:
    parameters: [$ref: '#/components/parameters/Id', $ref: '#/components/parameters/UserId']
    post:
      operationId: admitParticipant
      summary: Admit a waiting participant, as the starter or an organizer.
      responses:
        '204': { description: The participant is not waiting any more. }
        default: { $ref: '#/components/responses/Failure' }
  /events/{id}/live-drive-summary:
    parameters: [$ref: '#/components/parameters/Id']
    get:
      operationId: getLiveDriveSummary
      summary: Get the outcome of each car in an event's ended drives.
      responses:
        '200':
          description: The summary, which is empty while a drive runs and for a caller who could not have joined.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/LiveDriveSummary' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    LiveDriveInput:
      type: object
      description: Exactly one of the two ids.
      properties:
        groupId: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
    LiveDrive:
      type: object
      required: [id, title, startedAt, canManage, participantCount, participantPreviews]
      properties:
        id: { type: string, format: uuid }
        groupId: { type: string, format: uuid, description: Also set for the drive of a group's event. }
        eventId: { type: string, format: uuid }
        title: { type: string, description: The event's title or the group's name. }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        canManage: { type: boolean, description: Whether the caller is the starter or an organizer. }
        participantCount: { type: integer, description: Users in Ghost Mode are not counted. }
        participantPreviews: { type: array, items: { $ref: '#/components/schemas/UserSummary' } }
    LiveDrivePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LiveDrive' } }
        nextCursor: { type: string }
    LiveDriveLeaveInput:
      type: object
      required: [hasFinished]
      properties:
        hasFinished: { type: boolean }
    LiveDriveOutcome: { type: string, enum: [finished, leftEarly, stillDriving, stale] }
    LiveDriveSummaryEntry:
      type: object
      required: [user, outcome]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        outcome: { $ref: '#/components/schemas/LiveDriveOutcome' }
    LiveDriveSummary:
      type: object
      required: [entries]
      properties:
        entries: { type: array, items: { $ref: '#/components/schemas/LiveDriveSummaryEntry' } }
