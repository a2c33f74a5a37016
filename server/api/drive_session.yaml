paths:
  /sessions:
    get:
      operationId: listDriveSessions
      summary: List the caller's sessions, newest first.
      parameters:
        - $ref: '#/components/parameters/SessionCarFilter'
        - name: month
          in: query
          schema: { $ref: '#/components/schemas/CalendarMonth' }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of sessions.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriveSessionPage' }
        default: { $ref: '#/components/responses/Failure' }
  /session-months:
    get:
      operationId: listDriveSessionMonths
      summary: Return the caller's totals for each month that has a session, newest first.
      parameters:
        - $ref: '#/components/parameters/SessionCarFilter'
      responses:
        '200':
          description: The totals.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MonthTotalList' }
        default: { $ref: '#/components/responses/Failure' }
  /sessions/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getDriveSession
      summary: Return one of the caller's sessions.
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriveSession' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: uploadDriveSession
      summary: Store a finished session under the id that the phone chose, and award its XP.
      description: A repeated request returns the stored session unchanged, or 410 once it is deleted.
      x-rate-limit: upload
      x-max-body-bytes: 33554432
      x-service-validates-body: true
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DriveSessionUpload' }
      responses:
        '200':
          description: The stored session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriveSession' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateDriveSession
      summary: Change a session's title or car.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DriveSessionPatch' }
      responses:
        '200':
          description: The updated session.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriveSession' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteDriveSession
      summary: Delete a session and subtract its XP.
      description: Later uploads of the id are refused, also when the answer is 404 because no upload has arrived yet.
      responses:
        '204': { description: The session is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /sessions/{id}/samples:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listDriveSessionSamples
      summary: Return all samples of a session. Without Pro they have no gLat and gLon.
      responses:
        '200':
          description: The samples in recording order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SampleList' }
        default: { $ref: '#/components/responses/Failure' }
  /sessions/{id}/gpx:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: exportDriveSession
      summary: Return a session as GPX 1.1, with one trkseg for each unpaused part. Needs Pro.
      responses:
        '200':
          description: The GPX file.
          content:
            application/gpx+xml:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
  /routes/{id}/gpx:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: exportRoute
      summary: Return a route as GPX 1.1, as an rte of at most 250 points and as a complete trk. Needs Pro.
      responses:
        '200':
          description: The GPX file.
          content:
            application/gpx+xml:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    SessionCarFilter: { name: carId, in: query, schema: { type: string, format: uuid } }
  schemas:
    CalendarMonth:
      type: string
      description: YYYY-MM in the account's time zone.
      pattern: '^\d{4}-(0[1-9]|1[0-2])$'
    DriveSessionTitle: { type: string, minLength: 1, maxLength: 80 }
    Sample:
      type: object
      required: [t, lat, lon, speedKmh]
      properties:
        t: { type: string, format: date-time }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        altM: { type: number, minimum: -100000, maximum: 100000 }
        speedKmh: { type: number }
        gLat: { type: number, description: Positive in a right turn. }
        gLon: { type: number, description: Positive under acceleration. }
        accuracyM: { type: number, description: A sample above 30 is dropped. }
        isSegmentStart:
          type: boolean
          description: No distance, time or line connects this sample to the previous one, as after a pause.
          x-go-type-skip-optional-pointer: true
    SampleList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Sample' } }
    DriveSessionUpload:
      type: object
      description: The server derives the times, the distance and the XP from the samples.
      required: [title, maxSpeedKmh, avgSpeedKmh, elevationGainM, samples]
      properties:
        title: { $ref: '#/components/schemas/DriveSessionTitle' }
        carId: { type: string, format: uuid, description: Ignored unless the caller owns the car. }
        routeId: { type: string, format: uuid, description: Ignored unless the caller may see the route. }
        maxSpeedKmh: { type: number, minimum: 0 }
        avgSpeedKmh: { type: number, minimum: 0 }
        elevationGainM: { type: number, minimum: 0 }
        samples:
          type: array
          minItems: 1
          maxItems: 100000
          items: { $ref: '#/components/schemas/Sample' }
          # The service decodes the array, and stops at maxItems.
          x-go-type: json.RawMessage
    DriveSessionPatch:
      type: object
      properties:
        title: { $ref: '#/components/schemas/DriveSessionTitle' }
        carId: { type: [string, 'null'], format: uuid, description: Null removes the car. }
    DriveSession:
      type: object
      required:
        [
          id,
          title,
          state,
          startedAt,
          endedAt,
          distanceKm,
          durationMin,
          maxSpeedKmh,
          avgSpeedKmh,
          elevationGainM,
          xpEarned,
          hasDuplicateDistance,
          previewSegments,
        ]
      properties:
        id: { type: string, format: uuid }
        carId: { type: string, format: uuid }
        routeId: { type: string, format: uuid }
        title: { type: string }
        state: { type: string, enum: [finished], description: An unfinished session exists only on the phone. }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time }
        distanceKm: { type: number }
        durationMin: { type: number, description: Without pauses. }
        maxSpeedKmh: { type: number }
        avgSpeedKmh: { type: number, description: Over moving time. }
        elevationGainM: { type: number }
        xpEarned: { type: integer }
        hasDuplicateDistance:
          type: boolean
          description: Another session had already earned the XP for all or part of this drive.
        previewSegments:
          type: array
          description: The simplified line of each unpaused part.
          items: { type: array, items: { $ref: '#/components/schemas/LatLon' } }
    DriveSessionPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DriveSession' } }
        nextCursor: { type: string }
    MonthTotal:
      type: object
      required: [month, sessionCount, distanceKm]
      properties:
        month: { $ref: '#/components/schemas/CalendarMonth' }
        sessionCount: { type: integer }
        distanceKm: { type: number }
    MonthTotalList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/MonthTotal' } }
