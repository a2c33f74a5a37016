paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: List the caller's notifications, newest first.
      parameters:
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of notifications.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Failure' }
  /notifications/unread-count:
    get:
      operationId: countUnreadNotifications
      summary: Count the caller's unread notifications.
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadNotificationCount' }
        default: { $ref: '#/components/responses/Failure' }
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      summary: Mark all of the caller's notifications as read.
      responses:
        '204': { description: No notification is unread. }
        default: { $ref: '#/components/responses/Failure' }
  /notifications/{id}/read:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    post:
      operationId: markNotificationRead
      summary: Mark one notification as read.
      responses:
        '204': { description: The notification is read. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    NotificationKind:
      type: string
      enum:
        - join_requested
        - join_approved
        - join_declined
        - member_removed
        - organizer_appointed
        - ownership_transferred
        - group_deleted
        - event_created
        - event_changed
        - event_cancelled
        - waitlist_promoted
        - attendee_removed
        - announcement
        - live_drive_started
    Notification:
      type: object
      required: [id, kind, subject, detail, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/NotificationKind' }
        actor: { $ref: '#/components/schemas/UserSummary' }
        groupId: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        subject: { type: string, description: The event title or group name at the time. }
        detail: { type: string }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    UnreadNotificationCount:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: { type: integer }
    NotificationPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string }
