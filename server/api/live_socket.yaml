paths:
  /live:
    get:
      operationId: connectLiveDrive
      summary: Open the WebSocket of live drives.
      description: |
        The client sends `ClientFrame`s of at most 4 KB, and the server sends `ServerFrame`s, both as JSON text.
        The server closes a socket that is silent for 60 s, exceeds its frame rate or does not read.
      responses:
        '101': { description: The connection is now a WebSocket. }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ClientFrame:
      type: object
      description: |
        - `join` names one of `groupId`, `eventId` and `liveDriveId`, and takes over from the user's other device or drive.
        - `rejoin` continues in `liveDriveId` after a lost connection, and never takes over.
        - `position` also starts or resumes sharing, which `pause` and `finish` stop.
        - `checkIn` reports arrival at the meeting point.
        - `alert` and `clearAlert` are idempotent. `alert` is answered with `alertReceipt`.
      required: [type]
      properties:
        type:
          type: string
          enum: [join, rejoin, position, checkIn, pause, finish, leave, alert, clearAlert, heartbeat]
        groupId: { type: string, format: uuid }
        eventId: { type: string, format: uuid }
        liveDriveId: { type: string, format: uuid }
        position: { $ref: '#/components/schemas/LivePositionInput' }
        alert: { $ref: '#/components/schemas/DriverAlertInput' }
        alertId: { type: string, format: uuid }
    LivePositionInput:
      type: object
      required: [lat, lon, speedKmh]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        speedKmh: { type: number, minimum: 0, maximum: 1500 }
        headingDeg: { type: number, minimum: 0, maximum: 360 }
        ts: { type: string, format: date-time, description: By the phone's clock. It only orders positions. }
        ageMs: { type: integer, minimum: 0, maximum: 43200000, description: Time since the fix. }
        route: { $ref: '#/components/schemas/RoutePosition' }
    RoutePosition:
      type: object
      required: [routeVersion, routeProgressM, isOffRoute]
      properties:
        routeVersion: { type: integer }
        routeProgressM: { type: number, minimum: 0 }
        isOffRoute: { type: boolean }
    LivePosition:
      type: object
      required: [userId, lat, lon, speedKmh, ts]
      properties:
        groupId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        speedKmh: { type: number }
        headingDeg: { type: number }
        carLabel: { type: string }
        ts: { type: string, format: date-time, description: The time of the fix by the server's clock. }
        route: { $ref: '#/components/schemas/RoutePosition' }
    CoverageGap:
      type: object
      description: A stretch of the route that one car crossed without being heard.
      required: [userId, routeVersion, startProgressM, endProgressM, durationMs]
      properties:
        userId: { type: string, format: uuid }
        routeVersion: { type: integer }
        startProgressM: { type: number }
        endProgressM: { type: number }
        durationMs: { type: integer }
    ParticipantStatus: { type: string, enum: [waiting, onTheWay, sharing, paused, finished, left] }
    Participant:
      type: object
      required: [user, status, hasArrived, canManage]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        status: { $ref: '#/components/schemas/ParticipantStatus' }
        hasArrived: { type: boolean }
        canManage: { type: boolean }
        carLabel: { type: string }
        runGroupId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/RunGroupRole' }
    DriverAlertType: { type: string, enum: [wait, hazard, help, regroup] }
    DriverAlertLocation:
      type: object
      required: [lat, lon]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        route: { $ref: '#/components/schemas/RoutePosition' }
    DriverAlertInput:
      type: object
      required: [id, type]
      properties:
        id: { type: string, format: uuid, description: Chosen by the phone. }
        type: { $ref: '#/components/schemas/DriverAlertType' }
        location: { $ref: '#/components/schemas/DriverAlertLocation' }
    DriverAlert:
      type: object
      required: [id, type, senderId]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: '#/components/schemas/DriverAlertType' }
        senderId: { type: string, format: uuid }
        location: { $ref: '#/components/schemas/DriverAlertLocation' }
    ServerFrame:
      x-go-type: any
      oneOf:
        - $ref: '#/components/schemas/SnapshotFrame'
        - $ref: '#/components/schemas/UpdateFrame'
        - $ref: '#/components/schemas/PositionFrame'
        - $ref: '#/components/schemas/AlertReceiptFrame'
        - $ref: '#/components/schemas/ErrorFrame'
        - $ref: '#/components/schemas/EmptyFrame'
    SnapshotFrame:
      type: object
      description: The whole drive. It answers `join` and `rejoin`, and follows a change that `update` cannot express.
      required: [type, liveDriveId, serverTime, participants, positions, coverageGaps, alerts]
      properties:
        type: { type: string, enum: [snapshot] }
        liveDriveId: { type: string, format: uuid }
        eventVersion: { type: integer }
        serverTime: { type: string, format: date-time }
        participants: { type: array, items: { $ref: '#/components/schemas/Participant' } }
        positions: { type: array, items: { $ref: '#/components/schemas/LivePosition' } }
        coverageGaps: { type: array, items: { $ref: '#/components/schemas/CoverageGap' } }
        alerts: { type: array, items: { $ref: '#/components/schemas/DriverAlert' } }
    UpdateFrame:
      type: object
      description: The participants that joined or changed, and every uncleared alert.
      required: [type, participants, alerts]
      properties:
        type: { type: string, enum: [update] }
        participants: { type: array, items: { $ref: '#/components/schemas/Participant' } }
        alerts: { type: array, items: { $ref: '#/components/schemas/DriverAlert' } }
    PositionFrame:
      type: object
      description: What is new since the previous frame, at most every 500 ms.
      required: [type, serverTime, positions]
      properties:
        type: { type: string, enum: [position] }
        serverTime: { type: string, format: date-time }
        positions: { type: array, items: { $ref: '#/components/schemas/LivePosition' } }
        coverageGaps: { type: array, items: { $ref: '#/components/schemas/CoverageGap' } }
    AlertReceiptFrame:
      type: object
      description: The server has handled the alert, so the phone stops resending it.
      required: [type, alertId]
      properties:
        type: { type: string, enum: [alertReceipt] }
        alertId: { type: string, format: uuid }
    ErrorFrame:
      type: object
      required: [type, code, message, isTerminal]
      properties:
        type: { type: string, enum: [error] }
        code: { type: string }
        message: { type: string }
        isTerminal: { type: boolean, description: The device is not in the drive and must stop sharing. }
    EmptyFrame:
      type: object
      description: '`waiting` answers the `join` of a user who needs admission, and `heartbeat` answers `heartbeat`.'
      required: [type]
      properties:
        type: { type: string, enum: [waiting, heartbeat] }
