paths:
  /events:
    get:
      operationId: listEvents
      summary: List events, the past ones latest first and the others soonest first.
      parameters:
        - { name: scope, in: query, schema: { $ref: '#/components/schemas/EventScope' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of events.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createEvent
      summary: Create an event with the caller as its first attendee.
      x-rate-limit: mail
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventInput' }
      responses:
        '201':
          description: The new event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Failure' }
  /map-events:
    get:
      operationId: listMapEvents
      summary: List the next 50 of the caller's and the public events in a bounding box.
      parameters:
        - { name: minLon, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
        - { name: minLat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: maxLon, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
        - { name: maxLat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
      responses:
        '200':
          description: The only page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventPage' }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{id}/events:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listGroupEvents
      summary: List the upcoming events of a group that the caller may see.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of events.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventPage' }
        default: { $ref: '#/components/responses/Failure' }
  /events/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getEvent
      summary: Return an event with its route, stops and attendees.
      responses:
        '200':
          description: The event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Failure' }
    put:
      operationId: updateEvent
      summary: Replace an event's details. An old `version` gets 409.
      x-rate-limit: mail
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventInput' }
      responses:
        '200':
          description: The updated event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Failure' }
  /events/{id}/cancel:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: cancelEvent
      summary: Cancel an event and tell its attendees.
      x-rate-limit: mail
      responses:
        '200':
          description: The updated event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Failure' }
  /events/{id}/group:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getEventGroup
      summary: Name an event's group, also for a caller who may not see the event.
      responses:
        '200':
          description: The group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventGroup' }
        default: { $ref: '#/components/responses/Failure' }
  /events/{id}/calendar:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getEventCalendar
      summary: Return an event as an iCalendar file.
      responses:
        '200':
          description: The file.
          content:
            text/calendar:
              schema: { type: string }
        default: { $ref: '#/components/responses/Failure' }
  /events/{id}/stops:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: replaceEventStops
      summary: Replace the stops along an event's route. An old `version` gets 409.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StopsUpdate' }
      responses:
        '200':
          description: The updated event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Failure' }
  /events/{id}/run-groups:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: replaceRunGroups
      summary: Replace an event's run groups. An old `version` gets 409.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RunGroupsUpdate' }
      responses:
        '200':
          description: The updated event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Failure' }
  /events/{id}/route-sheet-link:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: resetRouteSheetLink
      summary: Give the route sheet a new link and revoke the old one.
      responses:
        '200':
          description: The updated event.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Event' }
        default: { $ref: '#/components/responses/Failure' }
  /events/{id}/rsvp:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: saveRsvp
      summary: Create or replace the caller's RSVP, and join the event's public group.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RsvpInput' }
      responses:
        '200':
          description: The RSVP.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Rsvp' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: cancelRsvp
      summary: Cancel the caller's RSVP and promote from the waitlist.
      x-rate-limit: mail
      responses:
        '204': { description: The caller has no RSVP. }
        default: { $ref: '#/components/responses/Failure' }
  /events/{id}/readiness:
    parameters:
      - $ref: '#/components/parameters/Id'
    put:
      operationId: reportReadiness
      summary: Record which event versions the caller has stored and seen.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadinessReport' }
      responses:
        '204': { description: The versions are recorded. }
        default: { $ref: '#/components/responses/Failure' }
  /events/{id}/attendees/{userId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/UserId'
    delete:
      operationId: removeAttendee
      summary: Cancel another user's RSVP and promote from the waitlist.
      x-rate-limit: mail
      responses:
        '204': { description: The user has no RSVP. }
        default: { $ref: '#/components/responses/Failure' }
  /events/{id}/attendees/{userId}/check-in:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: checkInAttendee
      summary: Check a car in.
      responses:
        '204': { description: The car is checked in. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: undoCheckIn
      summary: Undo a check-in.
      responses:
        '204': { description: The car is not checked in. }
        default: { $ref: '#/components/responses/Failure' }
  /events/{id}/comments:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: listEventComments
      summary: List an event's comments, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of comments.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventCommentPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createEventComment
      summary: Add a comment.
      x-rate-limit: mail
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/EventCommentInput' }
      responses:
        '201':
          description: The new comment.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/EventComment' }
        default: { $ref: '#/components/responses/Failure' }
  /events/{id}/comments/{commentId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/CommentId'
    delete:
      operationId: deleteEventComment
      summary: Delete a comment as its author or an organizer.
      responses:
        '204': { description: The comment is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /events/{id}/comments/{commentId}/pin:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/CommentId'
    put:
      operationId: pinEventComment
      summary: Make a comment the event's announcement and tell its attendees.
      x-rate-limit: mail
      responses:
        '204': { description: The comment is pinned. }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: unpinEventComment
      summary: Make the announcement an ordinary comment.
      responses:
        '204': { description: The comment is not pinned. }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    CommentId: { name: commentId, in: path, required: true, schema: { type: string, format: uuid } }
  schemas:
    EventScope:
      type: string
      description: |
        `upcoming` (the default) and `past` hold the caller's RSVPs, own events and groups' events. `attending` holds
        the upcoming ones with an RSVP, and `discover` the other public ones.
      enum: [upcoming, attending, discover, past]
    EventInput:
      type: object
      required: [title, startsAt, timeZone, lat, lon]
      properties:
        requestId:
          type: string
          format: uuid
          description: A creation that repeats this id updates the first one's event. Its last byte selects the default cover.
        title: { type: string, maxLength: 80 }
        description: { type: string, maxLength: 2000, x-go-type-skip-optional-pointer: true }
        coverUrl: { $ref: '#/components/schemas/MediaUrl' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        meetingPointName: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: true }
        startsAt: { type: string, format: date-time, description: At most five years from now. }
        departsAt: { type: string, format: date-time, description: 'Up to 24 hours after `startsAt`, its default.' }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        carLimit: { type: integer, minimum: 1, maximum: 500 }
        isListed:
          type: boolean
          description: Puts an event without a group on the community map.
          x-go-type-skip-optional-pointer: true
        routeId: { type: string, format: uuid, description: The route to copy. Without it an existing copy stays. }
        isRouteRemoved:
          { type: boolean, description: Removes the copy and its stops., x-go-type-skip-optional-pointer: true }
        groupId: { type: string, format: uuid, description: Read only on creation. }
        sourceEventId:
          type: string
          format: uuid
          description: Read only on creation. An event that the caller organizes, whose route and stops are copied.
        version: { type: integer, description: Required for an update. The version that it is based on. }
    EventGroup:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    StopInput:
      type: object
      required: [kind, name, routeProgressM, durationMin]
      properties:
        kind: { $ref: '#/components/schemas/StopKind' }
        name: { type: string, maxLength: 60 }
        routeProgressM: { type: number, minimum: 0 }
        durationMin: { type: integer, minimum: 0, maximum: 720 }
    StopsUpdate:
      type: object
      required: [version, stops]
      properties:
        version: { type: integer }
        stops: { type: array, maxItems: 30, items: { $ref: '#/components/schemas/StopInput' } }
    RunGroupInput:
      type: object
      required: [name, departureOffsetMin, userIds]
      properties:
        name: { type: string, maxLength: 30 }
        departureOffsetMin: { type: integer, minimum: 0, maximum: 240 }
        userIds:
          type: array
          description: Includes the lead and the sweep. A user who is not going is ignored.
          maxItems: 500
          items: { type: string, format: uuid }
        leadUserId: { type: string, format: uuid }
        sweepUserId: { type: string, format: uuid }
    RunGroupsUpdate:
      type: object
      required: [version, runGroups]
      properties:
        version: { type: integer }
        runGroups: { type: array, maxItems: 20, items: { $ref: '#/components/schemas/RunGroupInput' } }
    RsvpInput:
      type: object
      properties:
        carId: { type: string, format: uuid }
        passengerCount: { type: integer, minimum: 0, maximum: 8, x-go-type-skip-optional-pointer: true }
        phoneNumber: { type: string, maxLength: 30, x-go-type-skip-optional-pointer: true }
        phoneViewerIds:
          type: array
          description: The organizers whom the form named. The default is the current organizers.
          maxItems: 500
          items: { type: string, format: uuid }
    ReadinessReport:
      type: object
      properties:
        storedEventVersion: { type: integer, minimum: 0, maximum: 1000000000, x-go-type-skip-optional-pointer: true }
        acknowledgedEventVersion:
          { type: integer, minimum: 0, maximum: 1000000000, x-go-type-skip-optional-pointer: true }
    EventCommentInput:
      type: object
      required: [body]
      properties:
        body: { type: string, maxLength: 1000 }
    EventCommentPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EventComment' } }
        nextCursor: { type: string }
