# Code generated from api/*.yaml. DO NOT EDIT.
openapi: 3.1.0
info:
  title: Camber API
  version: 1.0.0
  description: |
    Ids are UUIDs, times are RFC 3339 and geometry is `[lat, lon][]`. A list is `{items, nextCursor}`.
    Every Pro gate answers 402. A resource that the caller may not see answers 404.

    The server enforces these operation extensions:
    - `x-rate-limit`: name of the rate limit that applies.
    - `x-max-body-bytes`: request body limit, 1 MiB by default.
    - `x-service-validates-body`: the service validates the body, because it is too large for schema validation.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report whether the server can reach its database.
      security: []
      responses:
        '200':
          description: The server is healthy.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: {type: string}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/SignUpInput'}
      responses:
        '201':
          description: The new account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Authentication'}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/SignInInput'}
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Authentication'}
        default: {$ref: '#/components/responses/Failure'}
  /auth/logout:
    post:
      operationId: signOut
      summary: Revoke the request's token.
      responses:
        '204': {description: The token is revoked.}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/PasswordResetRequest'}
      responses:
        '204': {description: The same answer for every address.}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/PasswordResetConfirmation'}
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Authentication'}
        default: {$ref: '#/components/responses/Failure'}
  /me:
    get:
      operationId: getCurrentUser
      summary: Return the caller's account.
      responses:
        '200':
          description: The account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      operationId: updateCurrentUser
      summary: Change the given fields of the caller's account.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/UserPatch'}
      responses:
        '200':
          description: The updated account.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/User'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteCurrentUser
      summary: Delete the caller's account with its rows and photos.
      responses:
        '204': {description: The account is deleted.}
        default: {$ref: '#/components/responses/Failure'}
  /me/email-confirmation:
    post:
      operationId: sendEmailConfirmation
      summary: Mail a new confirmation link to the caller's address.
      x-rate-limit: mail
      responses:
        '204': {description: The mail is queued.}
        default: {$ref: '#/components/responses/Failure'}
  /me/subscription:
    get:
      operationId: getSubscription
      summary: Return the caller's Pro state.
      responses:
        '200':
          description: The subscription.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Subscription'}
        default: {$ref: '#/components/responses/Failure'}
  /me/receipts:
    post:
      operationId: submitReceipt
      summary: Verify a store receipt and apply its purchase to the caller's account.
      x-rate-limit: upload
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReceiptInput'}
      responses:
        '200':
          description: The subscription after the purchase.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Subscription'}
        default: {$ref: '#/components/responses/Failure'}
  /sessions:
    get:
      operationId: listDriveSessions
      summary: List the caller's sessions, newest first.
      parameters:
        - $ref: '#/components/parameters/SessionCarFilter'
        - name: month
          in: query
          schema: {$ref: '#/components/schemas/CalendarMonth'}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of sessions.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DriveSessionPage'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/MonthTotalList'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/DriveSession'}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/DriveSessionUpload'}
      responses:
        '200':
          description: The stored session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DriveSession'}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      operationId: updateDriveSession
      summary: Change a session's title or car.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/DriveSessionPatch'}
      responses:
        '200':
          description: The updated session.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/DriveSession'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteDriveSession
      summary: Delete a session and subtract its XP.
      description: Later uploads of the id are refused, also when the answer is 404 because no upload has arrived yet.
      responses:
        '204': {description: The session is deleted.}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/SampleList'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {type: string, format: binary}
        default: {$ref: '#/components/responses/Failure'}
  /events:
    get:
      operationId: listEvents
      summary: List events, the past ones latest first and the others soonest first.
      parameters:
        - {name: scope, in: query, schema: {$ref: '#/components/schemas/EventScope'}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: A page of events.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventPage'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createEvent
      summary: Create an event with the caller as its first attendee.
      x-rate-limit: mail
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventInput'}
      responses:
        '201':
          description: The new event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Failure'}
  /map-events:
    get:
      operationId: listMapEvents
      summary: List the next 50 of the caller's and the public events in a bounding box.
      parameters:
        - {name: minLon, in: query, required: true, schema: {$ref: '#/components/schemas/Longitude'}}
        - {name: minLat, in: query, required: true, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: maxLon, in: query, required: true, schema: {$ref: '#/components/schemas/Longitude'}}
        - {name: maxLat, in: query, required: true, schema: {$ref: '#/components/schemas/Latitude'}}
      responses:
        '200':
          description: The only page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventPage'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/EventPage'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: updateEvent
      summary: Replace an event's details. An old `version` gets 409.
      x-rate-limit: mail
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventInput'}
      responses:
        '200':
          description: The updated event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/EventGroup'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {type: string}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/StopsUpdate'}
      responses:
        '200':
          description: The updated event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/RunGroupsUpdate'}
      responses:
        '200':
          description: The updated event.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/Event'}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/RsvpInput'}
      responses:
        '200':
          description: The RSVP.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Rsvp'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: cancelRsvp
      summary: Cancel the caller's RSVP and promote from the waitlist.
      x-rate-limit: mail
      responses:
        '204': {description: The caller has no RSVP.}
        default: {$ref: '#/components/responses/Failure'}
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
            schema: {$ref: '#/components/schemas/ReadinessReport'}
      responses:
        '204': {description: The versions are recorded.}
        default: {$ref: '#/components/responses/Failure'}
  /events/{id}/attendees/{userId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/UserId'
    delete:
      operationId: removeAttendee
      summary: Cancel another user's RSVP and promote from the waitlist.
      x-rate-limit: mail
      responses:
        '204': {description: The user has no RSVP.}
        default: {$ref: '#/components/responses/Failure'}
  /events/{id}/attendees/{userId}/check-in:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/UserId'
    put:
      operationId: checkInAttendee
      summary: Check a car in.
      responses:
        '204': {description: The car is checked in.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: undoCheckIn
      summary: Undo a check-in.
      responses:
        '204': {description: The car is not checked in.}
        default: {$ref: '#/components/responses/Failure'}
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
              schema: {$ref: '#/components/schemas/EventCommentPage'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createEventComment
      summary: Add a comment.
      x-rate-limit: mail
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/EventCommentInput'}
      responses:
        '201':
          description: The new comment.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/EventComment'}
        default: {$ref: '#/components/responses/Failure'}
  /events/{id}/comments/{commentId}:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/CommentId'
    delete:
      operationId: deleteEventComment
      summary: Delete a comment as its author or an organizer.
      responses:
        '204': {description: The comment is deleted.}
        default: {$ref: '#/components/responses/Failure'}
  /events/{id}/comments/{commentId}/pin:
    parameters:
      - $ref: '#/components/parameters/Id'
      - $ref: '#/components/parameters/CommentId'
    put:
      operationId: pinEventComment
      summary: Make a comment the event's announcement and tell its attendees.
      x-rate-limit: mail
      responses:
        '204': {description: The comment is pinned.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: unpinEventComment
      summary: Make the announcement an ordinary comment.
      responses:
        '204': {description: The comment is not pinned.}
        default: {$ref: '#/components/responses/Failure'}
  /users/{userId}/cars:
    parameters:
      - $ref: '#/components/parameters/UserId'
    get:
      operationId: listCars
      summary: List a user's cars, oldest first.
      responses:
        '200':
          description: The whole garage.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/CarList'}
        default: {$ref: '#/components/responses/Failure'}
  /cars:
    post:
      operationId: createCar
      summary: Add a car to the caller's garage, which holds at most 50.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CarInput'}
      responses:
        '201':
          description: The new car.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Car'}
        default: {$ref: '#/components/responses/Failure'}
  /cars/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getCar
      summary: Return a car.
      responses:
        '200':
          description: The car.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Car'}
        default: {$ref: '#/components/responses/Failure'}
    put:
      operationId: updateCar
      summary: Replace the details, photos and modifications of the caller's car.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/CarInput'}
      responses:
        '200':
          description: The updated car.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Car'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteCar
      summary: Delete the caller's car and untag its sessions.
      responses:
        '204': {description: The car is deleted.}
        default: {$ref: '#/components/responses/Failure'}
  /geocoding/search:
    get:
      operationId: searchLocations
      summary: Find named locations by prefix, ignoring case and accents, those nearer to `lat` and `lon` first.
      parameters:
        - {name: query, in: query, required: true, schema: {type: string, minLength: 1, maxLength: 100}}
        - {name: lat, in: query, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: lon, in: query, schema: {$ref: '#/components/schemas/Longitude'}}
      responses:
        '200':
          description: The best matches.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GeocodingResults'}
        default: {$ref: '#/components/responses/Failure'}
  /geocoding/reverse:
    get:
      operationId: getLocationName
      summary: Name a position.
      parameters:
        - {name: lat, in: query, required: true, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: lon, in: query, required: true, schema: {$ref: '#/components/schemas/Longitude'}}
      responses:
        '200':
          description: The name.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LocationName'}
        default: {$ref: '#/components/responses/Failure'}
  /road-coverage:
    get:
      operationId: getRoadCoverage
      summary: Return the area in which route generation and geocoding work.
      responses:
        '200':
          description: The area.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RoadCoverage'}
        default: {$ref: '#/components/responses/Failure'}
  /groups:
    get:
      operationId: listDiscoverableGroups
      summary: List the public groups that the caller has not joined or asked to join, largest first.
      parameters:
        - {$ref: '#/components/parameters/GroupSearch'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: A page of groups.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GroupPage'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createGroup
      summary: Create a group that the caller owns.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GroupInput'}
      responses:
        '201':
          description: The new group.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Group'}
        default: {$ref: '#/components/responses/Failure'}
  /me/groups:
    get:
      operationId: listOwnGroups
      summary: List the groups that the caller has joined or asked to join, earliest first.
      parameters:
        - {$ref: '#/components/parameters/GroupSearch'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: A page of groups.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GroupPage'}
        default: {$ref: '#/components/responses/Failure'}
  /groups/{id}:
    parameters:
      - {$ref: '#/components/parameters/Id'}
    get:
      operationId: getGroup
      summary: Return a group.
      responses:
        '200':
          description: The group.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Group'}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      operationId: updateGroup
      summary: Change the given fields. Needs the owner.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/GroupPatch'}
      responses:
        '200':
          description: The updated group.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Group'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteGroup
      summary: Delete a group. Needs the owner.
      responses:
        '204': {description: The group is deleted.}
        default: {$ref: '#/components/responses/Failure'}
  /groups/{id}/join:
    parameters:
      - {$ref: '#/components/parameters/Id'}
    post:
      operationId: joinGroup
      summary: Join a group, or ask to join if approval is required. Idempotent.
      x-rate-limit: mail
      responses:
        '200':
          description: The caller's membership.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Membership'}
        default: {$ref: '#/components/responses/Failure'}
  /groups/{id}/members:
    parameters:
      - {$ref: '#/components/parameters/Id'}
    get:
      operationId: listGroupMembers
      summary: List members by role, then by time of joining. Pending requests need an organizer.
      parameters:
        - {name: status, in: query, schema: {type: string, enum: [active, pending], default: active}}
        - {$ref: '#/components/parameters/GroupSearch'}
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: A page of members.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/GroupMemberPage'}
        default: {$ref: '#/components/responses/Failure'}
  /groups/{id}/members/{userId}:
    parameters:
      - {$ref: '#/components/parameters/Id'}
      - {$ref: '#/components/parameters/UserId'}
    delete:
      operationId: removeGroupMember
      summary: Leave or withdraw one's own request; as an organizer, remove a member or decline a request.
      responses:
        '204': {description: The user is no longer a member.}
        default: {$ref: '#/components/responses/Failure'}
  /groups/{id}/members/{userId}/approve:
    parameters:
      - {$ref: '#/components/parameters/Id'}
      - {$ref: '#/components/parameters/UserId'}
    post:
      operationId: approveGroupMember
      summary: Approve a request. Needs an organizer. Idempotent.
      responses:
        '200':
          description: The active membership.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Membership'}
        default: {$ref: '#/components/responses/Failure'}
  /groups/{id}/members/{userId}/decline:
    parameters:
      - {$ref: '#/components/parameters/Id'}
      - {$ref: '#/components/parameters/UserId'}
    post:
      operationId: declineGroupMember
      summary: Decline a request. Needs an organizer. Unlike DELETE, it never removes an approved member.
      responses:
        '204': {description: The request is declined.}
        default: {$ref: '#/components/responses/Failure'}
  /groups/{id}/members/{userId}/role:
    parameters:
      - {$ref: '#/components/parameters/Id'}
      - {$ref: '#/components/parameters/UserId'}
    put:
      operationId: setGroupMemberRole
      summary: Change an active member's role. Needs the owner, who becomes an organizer by assigning `owner`.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/MemberRoleInput'}
      responses:
        '200':
          description: The updated membership.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Membership'}
        default: {$ref: '#/components/responses/Failure'}
  /leaderboard:
    get:
      operationId: getLeaderboard
      summary: Rank everyone, or the members of groupId, by XP. A week starts on Monday at 00:00 UTC.
      parameters:
        - {name: period, in: query, required: true, schema: {$ref: '#/components/schemas/LeaderboardPeriod'}}
        - {name: groupId, in: query, schema: {type: string, format: uuid}}
      responses:
        '200':
          description: The first 100 entries and the caller's own.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Leaderboard'}
        default: {$ref: '#/components/responses/Failure'}
  /live-drives:
    post:
      operationId: startLiveDrive
      summary: Start the live drive of a group or an event, or return the one that is running.
      x-rate-limit: mail
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LiveDriveInput'}
      responses:
        '201':
          description: The running drive. The caller takes part in it through `GET /live`.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LiveDrive'}
        default: {$ref: '#/components/responses/Failure'}
    get:
      operationId: listLiveDrives
      summary: List the running drives that the caller may join, newest first.
      parameters:
        - {name: groupId, in: query, schema: {type: string, format: uuid}}
        - {name: eventId, in: query, schema: {type: string, format: uuid}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page of drives.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LiveDrivePage'}
        default: {$ref: '#/components/responses/Failure'}
  /live-drives/{id}:
    parameters: [{$ref: '#/components/parameters/Id'}]
    get:
      operationId: getLiveDrive
      summary: Get a running or ended drive.
      responses:
        '200':
          description: The drive.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LiveDrive'}
        default: {$ref: '#/components/responses/Failure'}
  /live-drives/{id}/end:
    parameters: [{$ref: '#/components/parameters/Id'}]
    post:
      operationId: endLiveDrive
      summary: End a drive, as its starter or an organizer.
      responses:
        '204': {description: The drive has ended.}
        default: {$ref: '#/components/responses/Failure'}
  /live-drives/{id}/leave:
    parameters: [{$ref: '#/components/parameters/Id'}]
    post:
      operationId: leaveLiveDrive
      summary: Report that this device left a drive. It also corrects the summary of a drive that has since ended.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/LiveDriveLeaveInput'}
      responses:
        '204': {description: The device is not in the drive.}
        default: {$ref: '#/components/responses/Failure'}
  /live-drives/{id}/participants/{userId}:
    parameters: [{$ref: '#/components/parameters/Id'}, {$ref: '#/components/parameters/UserId'}]
    delete:
      operationId: removeParticipant
      summary: Remove or decline a participant, as the starter or an organizer. They need admission to return.
      responses:
        '204': {description: The participant was removed.}
        default: {$ref: '#/components/responses/Failure'}
  /live-drives/{id}/participants/{userId}/admit:
    parameters: [{$ref: '#/components/parameters/Id'}, {$ref: '#/components/parameters/UserId'}]
    post:
      operationId: admitParticipant
      summary: Admit a waiting participant, as the starter or an organizer.
      responses:
        '204': {description: The participant is not waiting any more.}
        default: {$ref: '#/components/responses/Failure'}
  /events/{id}/live-drive-summary:
    parameters: [{$ref: '#/components/parameters/Id'}]
    get:
      operationId: getLiveDriveSummary
      summary: Get the outcome of each car in an event's ended drives.
      responses:
        '200':
          description: The summary, which is empty while a drive runs and for a caller who could not have joined.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/LiveDriveSummary'}
        default: {$ref: '#/components/responses/Failure'}
  /live:
    get:
      operationId: connectLiveDrive
      summary: Open the WebSocket of live drives.
      description: |
        The client sends `ClientFrame`s of at most 4 KB, and the server sends `ServerFrame`s, both as JSON text.
        The server closes a socket that is silent for 60 s, exceeds its frame rate or does not read.
      responses:
        '101': {description: The connection is now a WebSocket.}
        default: {$ref: '#/components/responses/Failure'}
  /media:
    post:
      operationId: uploadMedia
      summary: Store a JPEG, PNG or WebP photo of at most 15 MB and 60 megapixels as an upright JPEG without metadata.
      x-rate-limit: upload
      x-max-body-bytes: 15728640
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: {type: string, format: binary}
      responses:
        '201':
          description: The stored photo. It is deleted after a day unless a resource refers to it.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Media'}
        default: {$ref: '#/components/responses/Failure'}
  /reports:
    post:
      operationId: createReport
      summary: Mail a report about something that the caller can see to the operator.
      x-rate-limit: mail
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/ReportInput'}
      responses:
        '204': {description: The mail is queued.}
        default: {$ref: '#/components/responses/Failure'}
  /me/blocks:
    get:
      operationId: listBlockedUsers
      summary: List the users whom the caller has blocked, by name.
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: A page of users.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/BlockedUserPage'}
        default: {$ref: '#/components/responses/Failure'}
  /me/blocks/{userId}:
    parameters:
      - {$ref: '#/components/parameters/UserId'}
    put:
      operationId: blockUser
      summary: Block a user. Idempotent.
      responses:
        '204': {description: The user is blocked.}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: unblockUser
      summary: Unblock a user. Idempotent.
      responses:
        '204': {description: The user is not blocked.}
        default: {$ref: '#/components/responses/Failure'}
  /notifications:
    get:
      operationId: listNotifications
      summary: List the caller's notifications, newest first.
      parameters:
        - {$ref: '#/components/parameters/Cursor'}
      responses:
        '200':
          description: A page of notifications.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/NotificationPage'}
        default: {$ref: '#/components/responses/Failure'}
  /notifications/unread-count:
    get:
      operationId: countUnreadNotifications
      summary: Count the caller's unread notifications.
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/UnreadNotificationCount'}
        default: {$ref: '#/components/responses/Failure'}
  /notifications/read:
    post:
      operationId: markAllNotificationsRead
      summary: Mark all of the caller's notifications as read.
      responses:
        '204': {description: No notification is unread.}
        default: {$ref: '#/components/responses/Failure'}
  /notifications/{id}/read:
    parameters:
      - {$ref: '#/components/parameters/Id'}
    post:
      operationId: markNotificationRead
      summary: Mark one notification as read.
      responses:
        '204': {description: The notification is read.}
        default: {$ref: '#/components/responses/Failure'}
  /users/{userId}:
    parameters:
      - $ref: '#/components/parameters/UserId'
    get:
      operationId: getProfile
      summary: Return a user's public profile.
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Profile'}
        default: {$ref: '#/components/responses/Failure'}
  /routes:
    get:
      operationId: listOwnRoutes
      summary: List the caller's routes, newest first.
      parameters:
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RoutePage'}
        default: {$ref: '#/components/responses/Failure'}
    post:
      operationId: createRoute
      summary: Save a geometry as a route, with figures estimated from it.
      x-rate-limit: upload
      x-max-body-bytes: 8388608
      x-service-validates-body: true
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RouteInput'}
      responses:
        '201':
          description: The route.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Route'}
        default: {$ref: '#/components/responses/Failure'}
  /routes/import:
    post:
      operationId: importRoute
      summary: Save the track or route of a GPX 1.0 or 1.1 file of at most 20 MB and 200,000 points.
      x-rate-limit: upload
      x-max-body-bytes: 20971520
      parameters:
        - name: fileName
          in: query
          description: Names the route if the file's content does not.
          schema: {type: string, maxLength: 255}
      requestBody:
        required: true
        content:
          application/gpx+xml:
            schema: {type: string, format: binary}
      responses:
        '201':
          description: The route.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Route'}
        default: {$ref: '#/components/responses/Failure'}
  /routes/community:
    get:
      operationId: listCommunityRoutes
      summary: List shared routes with their ends trimmed. The order `nearest` needs `lat` and `lon`.
      parameters:
        - {name: order, in: query, required: true, schema: {$ref: '#/components/schemas/RouteOrder'}}
        - {name: lat, in: query, schema: {$ref: '#/components/schemas/Latitude'}}
        - {name: lon, in: query, schema: {$ref: '#/components/schemas/Longitude'}}
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RoutePage'}
        default: {$ref: '#/components/responses/Failure'}
  /routes/{id}:
    parameters:
      - $ref: '#/components/parameters/Id'
    get:
      operationId: getRoute
      summary: Return the caller's own route, or a shared route with its ends trimmed.
      responses:
        '200':
          description: The route.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Route'}
        default: {$ref: '#/components/responses/Failure'}
    patch:
      operationId: updateRoute
      summary: Change the given fields of the caller's route.
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RoutePatch'}
      responses:
        '200':
          description: The updated route.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Route'}
        default: {$ref: '#/components/responses/Failure'}
    delete:
      operationId: deleteRoute
      summary: Delete the caller's route. Events and other users keep their copies.
      responses:
        '204': {description: The route is deleted.}
        default: {$ref: '#/components/responses/Failure'}
  /routes/{id}/copy:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: copyRoute
      summary: Save the trimmed line of a shared route as the caller's own. A repeated call returns the same copy.
      x-rate-limit: upload
      responses:
        '201':
          description: The copy.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Route'}
        default: {$ref: '#/components/responses/Failure'}
  /routes/generate:
    post:
      operationId: generateRoutes
      summary: Return up to three candidates, best first. Only a success counts against the weekly quota.
      x-rate-limit: generation
      requestBody:
        required: true
        content:
          application/json:
            schema: {$ref: '#/components/schemas/RouteGenerationInput'}
      responses:
        '200':
          description: The candidates, which can be saved for a day.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RouteGeneration'}
        default: {$ref: '#/components/responses/Failure'}
  /routes/quota:
    get:
      operationId: getRouteGenerationQuota
      summary: Return the caller's free generations. They do not limit a Pro account.
      responses:
        '200':
          description: The quota.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/RouteGenerationQuota'}
        default: {$ref: '#/components/responses/Failure'}
  /route-candidates/{id}/save:
    parameters:
      - $ref: '#/components/parameters/Id'
    post:
      operationId: saveRouteCandidate
      summary: Save a candidate as a route. A repeated call returns the same route.
      responses:
        '201':
          description: The route.
          content:
            application/json:
              schema: {$ref: '#/components/schemas/Route'}
        default: {$ref: '#/components/responses/Failure'}
components:
  securitySchemes:
    bearerAuth: {type: http, scheme: bearer}
  parameters:
    Id: {name: id, in: path, required: true, schema: {type: string, format: uuid}}
    UserId: {name: userId, in: path, required: true, schema: {type: string, format: uuid}}
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: {type: string, maxLength: 1000}
    SessionCarFilter: {name: carId, in: query, schema: {type: string, format: uuid}}
    CommentId: {name: commentId, in: path, required: true, schema: {type: string, format: uuid}}
    GroupSearch:
      name: search
      in: query
      description: Text that each result contains, ignoring case.
      x-go-type-skip-optional-pointer: true
      schema: {type: string, maxLength: 100, x-go-type-skip-optional-pointer: true}
  responses:
    Failure:
      description: The request failed.
      content:
        application/json:
          schema: {$ref: '#/components/schemas/Error'}
  schemas:
    Error:
      type: object
      required: [code, message]
      properties:
        code: {type: string, description: Stable identifier of the cause.}
        message: {type: string, description: Technical description for developers.}
        fieldErrors:
          type: object
          description: Error code by request field name.
          additionalProperties: {type: string}
    Latitude: {type: number, minimum: -90, maximum: 90}
    Longitude: {type: number, minimum: -180, maximum: 180}
    Coordinate:
      type: object
      required: [lat, lon]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
    LatLon:
      type: array
      minItems: 2
      maxItems: 2
      items: {type: number}
      prefixItems:
        - {type: number, minimum: -90, maximum: 90}
        - {type: number, minimum: -180, maximum: 180}
      x-go-type: geo.Point
      x-go-type-import: {path: camber/server/internal/geo}
    MediaUrl:
      type: string
      description: URL from `POST /media`, relative to the server's base URL.
      maxLength: 100
    TimeZone: {type: string, description: IANA time zone name., minLength: 1, maxLength: 64}
    UserSummary:
      type: object
      required: [id, displayName]
      properties:
        id: {type: string, format: uuid}
        displayName: {type: string}
        avatarUrl: {$ref: '#/components/schemas/MediaUrl'}
    Email: {type: string, description: Case and outer spaces are ignored., maxLength: 320}
    NewPassword: {type: string, description: At most 72 bytes of UTF-8., minLength: 8, maxLength: 72}
    DistanceUnit: {type: string, enum: [km, mi]}
    SignUpInput:
      type: object
      required: [email, password]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        password: {$ref: '#/components/schemas/NewPassword'}
    SignInInput:
      type: object
      required: [email, password]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        password: {type: string, maxLength: 1000}
    PasswordResetRequest:
      type: object
      required: [email]
      properties:
        email: {$ref: '#/components/schemas/Email'}
    PasswordResetConfirmation:
      type: object
      required: [email, code, password]
      properties:
        email: {$ref: '#/components/schemas/Email'}
        code: {type: string, maxLength: 20}
        password: {$ref: '#/components/schemas/NewPassword'}
    Authentication:
      type: object
      required: [token, user]
      properties:
        token: {type: string}
        user: {$ref: '#/components/schemas/User'}
    User:
      type: object
      required: [id, email, isEmailConfirmed, displayName, unit, timeZone, xp, level, isPro, ghostMode, emailNoticesEnabled, createdAt]
      properties:
        id: {type: string, format: uuid}
        email: {type: string}
        isEmailConfirmed: {type: boolean}
        displayName: {type: string, description: Empty until Profile Setup is complete.}
        avatarUrl: {$ref: '#/components/schemas/MediaUrl'}
        unit: {$ref: '#/components/schemas/DistanceUnit'}
        timeZone: {$ref: '#/components/schemas/TimeZone'}
        xp: {type: integer}
        level: {type: integer}
        isPro: {type: boolean}
        ghostMode: {type: boolean}
        emailNoticesEnabled: {type: boolean}
        createdAt: {type: string, format: date-time}
    UserPatch:
      type: object
      properties:
        displayName:
          type: string
          description: 3 to 30 characters without outer spaces; unique ignoring case.
          maxLength: 100
        avatarUrl: {type: [string, 'null'], description: Null removes the avatar., maxLength: 100}
        unit: {$ref: '#/components/schemas/DistanceUnit'}
        timeZone: {$ref: '#/components/schemas/TimeZone'}
        ghostMode: {type: boolean, description: Turning it on needs Pro.}
        emailNoticesEnabled: {type: boolean}
    ReceiptInput:
      type: object
      required: [receipt]
      properties:
        receipt: {type: string, minLength: 1, maxLength: 100000}
    Subscription:
      type: object
      required: [isPro]
      properties:
        isPro: {type: boolean}
        planId: {type: string, description: Absent if the operator granted Pro.}
        expiresAt: {type: string, format: date-time, description: Absent if Pro has no end date.}
    CalendarMonth:
      type: string
      description: YYYY-MM in the account's time zone.
      pattern: '^\d{4}-(0[1-9]|1[0-2])$'
    DriveSessionTitle: {type: string, minLength: 1, maxLength: 80}
    Sample:
      type: object
      required: [t, lat, lon, speedKmh]
      properties:
        t: {type: string, format: date-time}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        altM: {type: number, minimum: -100000, maximum: 100000}
        speedKmh: {type: number}
        gLat: {type: number, description: Positive in a right turn.}
        gLon: {type: number, description: Positive under acceleration.}
        accuracyM: {type: number, description: A sample above 30 is dropped.}
        isSegmentStart:
          type: boolean
          description: No distance, time or line connects this sample to the previous one, as after a pause.
          x-go-type-skip-optional-pointer: true
    SampleList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Sample'}}
    DriveSessionUpload:
      type: object
      description: The server derives the times, the distance and the XP from the samples.
      required: [title, maxSpeedKmh, avgSpeedKmh, elevationGainM, samples]
      properties:
        title: {$ref: '#/components/schemas/DriveSessionTitle'}
        carId: {type: string, format: uuid, description: Ignored unless the caller owns the car.}
        routeId: {type: string, format: uuid, description: Ignored unless the caller may see the route.}
        maxSpeedKmh: {type: number, minimum: 0}
        avgSpeedKmh: {type: number, minimum: 0}
        elevationGainM: {type: number, minimum: 0}
        samples:
          type: array
          minItems: 1
          maxItems: 100000
          items: {$ref: '#/components/schemas/Sample'}
          # The service decodes the array, and stops at maxItems.
          x-go-type: json.RawMessage
    DriveSessionPatch:
      type: object
      properties:
        title: {$ref: '#/components/schemas/DriveSessionTitle'}
        carId: {type: [string, 'null'], format: uuid, description: Null removes the car.}
    DriveSession:
      type: object
      required: [id, title, state, startedAt, endedAt, distanceKm, durationMin, maxSpeedKmh, avgSpeedKmh, elevationGainM, xpEarned, hasDuplicateDistance, previewSegments]
      properties:
        id: {type: string, format: uuid}
        carId: {type: string, format: uuid}
        routeId: {type: string, format: uuid}
        title: {type: string}
        state: {type: string, enum: [finished], description: An unfinished session exists only on the phone.}
        startedAt: {type: string, format: date-time}
        endedAt: {type: string, format: date-time}
        distanceKm: {type: number}
        durationMin: {type: number, description: Without pauses.}
        maxSpeedKmh: {type: number}
        avgSpeedKmh: {type: number, description: Over moving time.}
        elevationGainM: {type: number}
        xpEarned: {type: integer}
        hasDuplicateDistance:
          type: boolean
          description: Another session had already earned the XP for all or part of this drive.
        previewSegments:
          type: array
          description: The simplified line of each unpaused part.
          items: {type: array, items: {$ref: '#/components/schemas/LatLon'}}
    DriveSessionPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/DriveSession'}}
        nextCursor: {type: string}
    MonthTotal:
      type: object
      required: [month, sessionCount, distanceKm]
      properties:
        month: {$ref: '#/components/schemas/CalendarMonth'}
        sessionCount: {type: integer}
        distanceKm: {type: number}
    MonthTotalList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/MonthTotal'}}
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
        title: {type: string, maxLength: 80}
        description: {type: string, maxLength: 2000, x-go-type-skip-optional-pointer: true}
        coverUrl: {$ref: '#/components/schemas/MediaUrl'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        meetingPointName: {type: string, maxLength: 100, x-go-type-skip-optional-pointer: true}
        startsAt: {type: string, format: date-time, description: At most five years from now.}
        departsAt: {type: string, format: date-time, description: 'Up to 24 hours after `startsAt`, its default.'}
        timeZone: {$ref: '#/components/schemas/TimeZone'}
        carLimit: {type: integer, minimum: 1, maximum: 500}
        isListed:
          type: boolean
          description: Puts an event without a group on the community map.
          x-go-type-skip-optional-pointer: true
        routeId: {type: string, format: uuid, description: The route to copy. Without it an existing copy stays.}
        isRouteRemoved: {type: boolean, description: Removes the copy and its stops., x-go-type-skip-optional-pointer: true}
        groupId: {type: string, format: uuid, description: Read only on creation.}
        sourceEventId:
          type: string
          format: uuid
          description: Read only on creation. An event that the caller organizes, whose route and stops are copied.
        version: {type: integer, description: Required for an update. The version that it is based on.}
    EventGroup:
      type: object
      required: [id, name]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
    StopInput:
      type: object
      required: [kind, name, routeProgressM, durationMin]
      properties:
        kind: {$ref: '#/components/schemas/StopKind'}
        name: {type: string, maxLength: 60}
        routeProgressM: {type: number, minimum: 0}
        durationMin: {type: integer, minimum: 0, maximum: 720}
    StopsUpdate:
      type: object
      required: [version, stops]
      properties:
        version: {type: integer}
        stops: {type: array, maxItems: 30, items: {$ref: '#/components/schemas/StopInput'}}
    RunGroupInput:
      type: object
      required: [name, departureOffsetMin, userIds]
      properties:
        name: {type: string, maxLength: 30}
        departureOffsetMin: {type: integer, minimum: 0, maximum: 240}
        userIds:
          type: array
          description: Includes the lead and the sweep. A user who is not going is ignored.
          maxItems: 500
          items: {type: string, format: uuid}
        leadUserId: {type: string, format: uuid}
        sweepUserId: {type: string, format: uuid}
    RunGroupsUpdate:
      type: object
      required: [version, runGroups]
      properties:
        version: {type: integer}
        runGroups: {type: array, maxItems: 20, items: {$ref: '#/components/schemas/RunGroupInput'}}
    RsvpInput:
      type: object
      properties:
        carId: {type: string, format: uuid}
        passengerCount: {type: integer, minimum: 0, maximum: 8, x-go-type-skip-optional-pointer: true}
        phoneNumber: {type: string, maxLength: 30, x-go-type-skip-optional-pointer: true}
        phoneViewerIds:
          type: array
          description: The organizers whom the form named. The default is the current organizers.
          maxItems: 500
          items: {type: string, format: uuid}
    ReadinessReport:
      type: object
      properties:
        storedEventVersion: {type: integer, minimum: 0, maximum: 1000000000, x-go-type-skip-optional-pointer: true}
        acknowledgedEventVersion: {type: integer, minimum: 0, maximum: 1000000000, x-go-type-skip-optional-pointer: true}
    EventCommentInput:
      type: object
      required: [body]
      properties:
        body: {type: string, maxLength: 1000}
    EventCommentPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/EventComment'}}
        nextCursor: {type: string}
    EventVisibility:
      type: string
      description: '`public` is listed for every user, `link` is unlisted, `members` is limited to the group.'
      enum: [public, link, members]
    EventChange: {type: string, enum: [time, location, route]}
    RsvpStatus: {type: string, enum: [going, waitlisted]}
    RunGroupRole: {type: string, enum: [lead, sweep]}
    StopKind: {type: string, enum: [fuel, food, regroup, photo]}
    MembershipRequirement:
      type: string
      description: What the caller needs to take part. An RSVP fulfils `join`; `approval` needs an organizer.
      enum: [none, join, approval]
    EventSummary:
      type: object
      required: [id, version, title, lat, lon, meetingPointName, startsAt, endsAt, timeZone, isCancelled, goingCount]
      properties:
        id: {type: string, format: uuid}
        version: {type: integer}
        groupId: {type: string, format: uuid}
        groupName: {type: string}
        title: {type: string}
        coverUrl: {$ref: '#/components/schemas/MediaUrl'}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        meetingPointName: {type: string, description: Empty for an unnamed pin.}
        startsAt: {type: string, format: date-time, description: The meeting time.}
        endsAt: {type: string, format: date-time, description: When the event becomes a past event.}
        timeZone: {$ref: '#/components/schemas/TimeZone'}
        isCancelled: {type: boolean}
        carLimit: {type: integer}
        goingCount: {type: integer}
        routeDistanceKm: {type: number}
        rsvpStatus: {$ref: '#/components/schemas/RsvpStatus'}
    EventPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/EventSummary'}}
        nextCursor: {type: string}
    Event:
      allOf:
        - $ref: '#/components/schemas/EventSummary'
        - type: object
          required: [description, visibility, departsAt, routeVersion, stops, runGroups, attendees, rsvpUserIds, organizers, isOrganizer, membershipRequirement]
          properties:
            creatorId: {type: string, format: uuid}
            description: {type: string}
            visibility: {$ref: '#/components/schemas/EventVisibility'}
            departsAt: {type: string, format: date-time}
            finishesAt: {type: string, format: date-time, description: Arrival at the end of the route.}
            remainingCapacity: {type: integer, description: Set if there is a car limit.}
            routeId: {type: string, format: uuid, description: 'The source of `route`, while it exists.'}
            route: {$ref: '#/components/schemas/RouteLine'}
            routeVersion: {type: integer, description: The version in which the route last changed.}
            stops: {type: array, description: In route order., items: {$ref: '#/components/schemas/EventStop'}}
            runGroups: {type: array, items: {$ref: '#/components/schemas/RunGroup'}}
            attendees:
              type: array
              description: Every RSVP, in the order of arrival.
              items: {$ref: '#/components/schemas/Rsvp'}
            rsvpUserIds: {type: array, description: The users who are going., items: {type: string, format: uuid}}
            organizers: {type: array, items: {$ref: '#/components/schemas/UserSummary'}}
            isOrganizer: {type: boolean}
            membershipRequirement: {$ref: '#/components/schemas/MembershipRequirement'}
            announcement: {$ref: '#/components/schemas/EventComment'}
            routeSheetPath: {type: string, description: Path of the printable route sheet. Only for organizers.}
    EventStop:
      type: object
      required: [id, kind, name, routeProgressM, lat, lon, durationMin, arrivesAt]
      properties:
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/StopKind'}
        name: {type: string}
        routeProgressM: {type: number}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        durationMin: {type: integer}
        arrivesAt: {type: string, format: date-time, description: For a run group without a departure offset.}
    RunGroup:
      type: object
      required: [id, name, departureOffsetMin]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        departureOffsetMin: {type: integer}
    Rsvp:
      type: object
      required: [user, status, passengerCount, isCheckedIn]
      properties:
        user: {$ref: '#/components/schemas/UserSummary'}
        status: {$ref: '#/components/schemas/RsvpStatus'}
        waitlistPosition: {type: integer, description: Starts at 1.}
        car: {$ref: '#/components/schemas/CarSummary'}
        passengerCount: {type: integer}
        phoneNumber: {type: string, description: Only for its owner and the organizers whom the RSVP form named.}
        runGroupId: {type: string, format: uuid}
        runGroupRole: {$ref: '#/components/schemas/RunGroupRole'}
        isCheckedIn: {type: boolean}
        readiness: {$ref: '#/components/schemas/Readiness'}
    Readiness:
      type: object
      description: Only for the attendee and the organizers.
      required: [hasCurrentVersion, unacknowledgedChanges]
      properties:
        hasCurrentVersion: {type: boolean}
        unacknowledgedChanges: {type: array, items: {$ref: '#/components/schemas/EventChange'}}
    EventComment:
      type: object
      required: [id, author, body, isPinned, createdAt]
      properties:
        id: {type: string, format: uuid}
        author: {$ref: '#/components/schemas/UserSummary'}
        body: {type: string}
        isPinned: {type: boolean}
        createdAt: {type: string, format: date-time}
    CarColor: {type: string, enum: [red, orange, yellow, green, blue, purple, brown, white, silver, grey, black]}
    CarSummary:
      type: object
      required: [id, make, model, year]
      properties:
        id: {type: string, format: uuid}
        make: {type: string}
        model: {type: string}
        year: {type: integer}
        nickname: {type: string}
        color: {$ref: '#/components/schemas/CarColor'}
    ModificationCategory: {type: string, enum: [engine, suspension, wheels, aero, interior, other]}
    ModificationInput:
      type: object
      required: [name, category]
      properties:
        id: {type: string, format: uuid, description: Set for an existing modification so that it keeps its addedAt.}
        name: {type: string, maxLength: 80}
        category: {$ref: '#/components/schemas/ModificationCategory'}
        note: {type: string, maxLength: 300}
    Modification:
      type: object
      required: [id, carId, name, category, addedAt]
      properties:
        id: {type: string, format: uuid}
        carId: {type: string, format: uuid}
        name: {type: string}
        category: {$ref: '#/components/schemas/ModificationCategory'}
        note: {type: string}
        addedAt: {type: string, format: date-time}
    CarInput:
      type: object
      required: [make, model, year]
      properties:
        make: {type: string, maxLength: 40}
        model: {type: string, maxLength: 40}
        year: {type: integer, minimum: 1886, maximum: 2100}
        nickname: {type: string, maxLength: 40}
        color: {$ref: '#/components/schemas/CarColor'}
        startOdometerKm: {type: number, minimum: 0, maximum: 10000000, x-go-type-skip-optional-pointer: true}
        photoUrls: {type: array, maxItems: 6, items: {$ref: '#/components/schemas/MediaUrl'}}
        modifications: {type: array, maxItems: 100, items: {$ref: '#/components/schemas/ModificationInput'}}
    Car:
      allOf:
        - $ref: '#/components/schemas/CarSummary'
        - type: object
          required: [ownerId, startOdometerKm, trackedKm, photoUrls, modifications, createdAt]
          properties:
            ownerId: {type: string, format: uuid}
            startOdometerKm: {type: number}
            trackedKm: {type: number, description: Total distance of the sessions tagged to the car.}
            photoUrls: {type: array, items: {$ref: '#/components/schemas/MediaUrl'}}
            modifications: {type: array, items: {$ref: '#/components/schemas/Modification'}}
            createdAt: {type: string, format: date-time}
    CarList:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Car'}}
    LocationKind:
      type: string
      enum: [town, village, neighbourhood, pass, viewpoint, fuel, food, parking, landmark, road]
    GeocodingResult:
      type: object
      required: [name, kind, lat, lon]
      properties:
        name: {type: string}
        kind: {$ref: '#/components/schemas/LocationKind'}
        locality: {type: string, description: The nearest settlement.}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
    GeocodingResults:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/GeocodingResult'}}
    LocationName:
      type: object
      properties:
        name: {type: string, description: Absent if nothing named is near.}
        settlementName: {type: string, description: The town or village at or nearest to the position.}
    RoadCoverage:
      type: object
      properties:
        bounds:
          type: array
          description: '`[minLon, minLat, maxLon, maxLat]`. Absent on a server without road data.'
          items: {type: number}
    GroupName: {type: string, maxLength: 60}
    GroupDescription: {type: string, maxLength: 1000}
    GroupPrivacy: {type: string, enum: [public, private]}
    MemberRole: {type: string, enum: [owner, organizer, member]}
    MembershipStatus: {type: string, enum: [pending, active, removed]}
    GroupInput:
      type: object
      required: [name, privacy]
      properties:
        requestId:
          type: string
          format: uuid
          description: A creation that repeats this id updates the first one's group. Its last byte selects the default cover.
        name: {$ref: '#/components/schemas/GroupName'}
        description: {$ref: '#/components/schemas/GroupDescription'}
        privacy: {$ref: '#/components/schemas/GroupPrivacy'}
        coverUrl: {$ref: '#/components/schemas/MediaUrl'}
    GroupPatch:
      type: object
      properties:
        name: {$ref: '#/components/schemas/GroupName'}
        description: {$ref: '#/components/schemas/GroupDescription'}
        privacy: {$ref: '#/components/schemas/GroupPrivacy'}
        coverUrl: {type: [string, 'null'], description: Null removes the cover., maxLength: 100}
    MemberRoleInput:
      type: object
      required: [role]
      properties:
        role: {$ref: '#/components/schemas/MemberRole'}
    Membership:
      type: object
      required: [groupId, userId, role, status]
      properties:
        groupId: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        role: {$ref: '#/components/schemas/MemberRole'}
        status: {$ref: '#/components/schemas/MembershipStatus'}
    GroupMember:
      type: object
      required: [user, role, status, statusChangedAt]
      properties:
        user: {$ref: '#/components/schemas/UserSummary'}
        role: {$ref: '#/components/schemas/MemberRole'}
        status: {$ref: '#/components/schemas/MembershipStatus'}
        statusChangedAt: {type: string, format: date-time}
    GroupActivity:
      type: object
      description: Present for active members only.
      required: [hasLiveDrive, pendingRequestCount]
      properties:
        hasLiveDrive: {type: boolean}
        pendingRequestCount: {type: integer, description: 0 unless the caller is an organizer.}
        nextEventStartsAt: {type: string, format: date-time}
        nextEventTimeZone: {$ref: '#/components/schemas/TimeZone'}
    Group:
      type: object
      description: A non-member of a private group gets only the required fields and their own membership.
      required: [id, name, privacy, isApprovalRequired]
      properties:
        id: {type: string, format: uuid}
        name: {type: string}
        privacy: {$ref: '#/components/schemas/GroupPrivacy'}
        isApprovalRequired: {type: boolean, description: Whether the caller needs approval to join.}
        membership: {$ref: '#/components/schemas/Membership'}
        description: {type: string}
        coverUrl: {$ref: '#/components/schemas/MediaUrl'}
        ownerId: {type: string, format: uuid}
        memberCount: {type: integer}
        memberPreview:
          type: array
          description: The first five members.
          items: {$ref: '#/components/schemas/GroupMember'}
        activity: {$ref: '#/components/schemas/GroupActivity'}
    GroupPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Group'}}
        nextCursor: {type: string}
    GroupMemberPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/GroupMember'}}
        nextCursor: {type: string}
    LeaderboardPeriod: {type: string, enum: [week, allTime]}
    LeaderboardEntry:
      type: object
      required: [user, xp, level]
      properties:
        rank: {type: integer, description: Equal XP gives equal rank. Absent without XP in the period.}
        user: {$ref: '#/components/schemas/UserSummary'}
        xp: {type: integer, description: XP earned in the period.}
        level: {type: integer}
    Leaderboard:
      type: object
      required: [items, ownEntry, isOwnEntryHidden]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/LeaderboardEntry'}}
        ownEntry: {$ref: '#/components/schemas/LeaderboardEntry'}
        isOwnEntryHidden:
          type: boolean
          description: Ghost Mode omits the caller from items; ownEntry has the rank that they would have.
    LiveDriveInput:
      type: object
      description: Exactly one of the two ids.
      properties:
        groupId: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
    LiveDrive:
      type: object
      required: [id, title, startedAt, canManage, participantCount, participantPreviews]
      properties:
        id: {type: string, format: uuid}
        groupId: {type: string, format: uuid, description: Also set for the drive of a group's event.}
        eventId: {type: string, format: uuid}
        title: {type: string, description: The event's title or the group's name.}
        startedAt: {type: string, format: date-time}
        endedAt: {type: string, format: date-time}
        canManage: {type: boolean, description: Whether the caller is the starter or an organizer.}
        participantCount: {type: integer, description: Users in Ghost Mode are not counted.}
        participantPreviews: {type: array, items: {$ref: '#/components/schemas/UserSummary'}}
    LiveDrivePage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/LiveDrive'}}
        nextCursor: {type: string}
    LiveDriveLeaveInput:
      type: object
      required: [hasFinished]
      properties:
        hasFinished: {type: boolean}
    LiveDriveOutcome: {type: string, enum: [finished, leftEarly, stillDriving, stale]}
    LiveDriveSummaryEntry:
      type: object
      required: [user, outcome]
      properties:
        user: {$ref: '#/components/schemas/UserSummary'}
        outcome: {$ref: '#/components/schemas/LiveDriveOutcome'}
    LiveDriveSummary:
      type: object
      required: [entries]
      properties:
        entries: {type: array, items: {$ref: '#/components/schemas/LiveDriveSummaryEntry'}}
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
        groupId: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        liveDriveId: {type: string, format: uuid}
        position: {$ref: '#/components/schemas/LivePositionInput'}
        alert: {$ref: '#/components/schemas/DriverAlertInput'}
        alertId: {type: string, format: uuid}
    LivePositionInput:
      type: object
      required: [lat, lon, speedKmh]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        speedKmh: {type: number, minimum: 0, maximum: 1500}
        headingDeg: {type: number, minimum: 0, maximum: 360}
        ts: {type: string, format: date-time, description: By the phone's clock. It only orders positions.}
        ageMs: {type: integer, minimum: 0, maximum: 43200000, description: Time since the fix.}
        route: {$ref: '#/components/schemas/RoutePosition'}
    RoutePosition:
      type: object
      required: [routeVersion, routeProgressM, isOffRoute]
      properties:
        routeVersion: {type: integer}
        routeProgressM: {type: number, minimum: 0}
        isOffRoute: {type: boolean}
    LivePosition:
      type: object
      required: [userId, lat, lon, speedKmh, ts]
      properties:
        groupId: {type: string, format: uuid}
        userId: {type: string, format: uuid}
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        speedKmh: {type: number}
        headingDeg: {type: number}
        carLabel: {type: string}
        ts: {type: string, format: date-time, description: The time of the fix by the server's clock.}
        route: {$ref: '#/components/schemas/RoutePosition'}
    CoverageGap:
      type: object
      description: A stretch of the route that one car crossed without being heard.
      required: [userId, routeVersion, startProgressM, endProgressM, durationMs]
      properties:
        userId: {type: string, format: uuid}
        routeVersion: {type: integer}
        startProgressM: {type: number}
        endProgressM: {type: number}
        durationMs: {type: integer}
    ParticipantStatus: {type: string, enum: [waiting, onTheWay, sharing, paused, finished, left]}
    Participant:
      type: object
      required: [user, status, hasArrived, canManage]
      properties:
        user: {$ref: '#/components/schemas/UserSummary'}
        status: {$ref: '#/components/schemas/ParticipantStatus'}
        hasArrived: {type: boolean}
        canManage: {type: boolean}
        carLabel: {type: string}
        runGroupId: {type: string, format: uuid}
        role: {$ref: '#/components/schemas/RunGroupRole'}
    DriverAlertType: {type: string, enum: [wait, hazard, help, regroup]}
    DriverAlertLocation:
      type: object
      required: [lat, lon]
      properties:
        lat: {$ref: '#/components/schemas/Latitude'}
        lon: {$ref: '#/components/schemas/Longitude'}
        route: {$ref: '#/components/schemas/RoutePosition'}
    DriverAlertInput:
      type: object
      required: [id, type]
      properties:
        id: {type: string, format: uuid, description: Chosen by the phone.}
        type: {$ref: '#/components/schemas/DriverAlertType'}
        location: {$ref: '#/components/schemas/DriverAlertLocation'}
    DriverAlert:
      type: object
      required: [id, type, senderId]
      properties:
        id: {type: string, format: uuid}
        type: {$ref: '#/components/schemas/DriverAlertType'}
        senderId: {type: string, format: uuid}
        location: {$ref: '#/components/schemas/DriverAlertLocation'}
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
        type: {type: string, enum: [snapshot]}
        liveDriveId: {type: string, format: uuid}
        eventVersion: {type: integer}
        serverTime: {type: string, format: date-time}
        participants: {type: array, items: {$ref: '#/components/schemas/Participant'}}
        positions: {type: array, items: {$ref: '#/components/schemas/LivePosition'}}
        coverageGaps: {type: array, items: {$ref: '#/components/schemas/CoverageGap'}}
        alerts: {type: array, items: {$ref: '#/components/schemas/DriverAlert'}}
    UpdateFrame:
      type: object
      description: The participants that joined or changed, and every uncleared alert.
      required: [type, participants, alerts]
      properties:
        type: {type: string, enum: [update]}
        participants: {type: array, items: {$ref: '#/components/schemas/Participant'}}
        alerts: {type: array, items: {$ref: '#/components/schemas/DriverAlert'}}
    PositionFrame:
      type: object
      description: What is new since the previous frame, at most every 500 ms.
      required: [type, serverTime, positions]
      properties:
        type: {type: string, enum: [position]}
        serverTime: {type: string, format: date-time}
        positions: {type: array, items: {$ref: '#/components/schemas/LivePosition'}}
        coverageGaps: {type: array, items: {$ref: '#/components/schemas/CoverageGap'}}
    AlertReceiptFrame:
      type: object
      description: The server has handled the alert, so the phone stops resending it.
      required: [type, alertId]
      properties:
        type: {type: string, enum: [alertReceipt]}
        alertId: {type: string, format: uuid}
    ErrorFrame:
      type: object
      required: [type, code, message, isTerminal]
      properties:
        type: {type: string, enum: [error]}
        code: {type: string}
        message: {type: string}
        isTerminal: {type: boolean, description: The device is not in the drive and must stop sharing.}
    EmptyFrame:
      type: object
      description: '`waiting` answers the `join` of a user who needs admission, and `heartbeat` answers `heartbeat`.'
      required: [type]
      properties:
        type: {type: string, enum: [waiting, heartbeat]}
    Media:
      type: object
      required: [url]
      properties:
        url: {$ref: '#/components/schemas/MediaUrl'}
    ReportTargetType: {type: string, enum: [user, group, event, route, comment]}
    ReportReason: {type: string, enum: [spam, harassment, dangerous_driving, inappropriate_content, other]}
    ReportInput:
      type: object
      required: [targetType, targetId, reason]
      properties:
        targetType: {$ref: '#/components/schemas/ReportTargetType'}
        targetId: {type: string, format: uuid}
        reason: {$ref: '#/components/schemas/ReportReason'}
        note: {type: string, maxLength: 1000}
    BlockedUserPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/UserSummary'}}
        nextCursor: {type: string}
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
        id: {type: string, format: uuid}
        kind: {$ref: '#/components/schemas/NotificationKind'}
        actor: {$ref: '#/components/schemas/UserSummary'}
        groupId: {type: string, format: uuid}
        eventId: {type: string, format: uuid}
        subject: {type: string, description: The event title or group name at the time.}
        detail: {type: string}
        isRead: {type: boolean}
        createdAt: {type: string, format: date-time}
    UnreadNotificationCount:
      type: object
      required: [unreadCount]
      properties:
        unreadCount: {type: integer}
    NotificationPage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/Notification'}}
        nextCursor: {type: string}
    AchievementCode: {type: string, enum: [firstDrive, thousandKm, tenRoutes, joinedGroup, organizedEvent]}
    Achievement:
      type: object
      required: [code, progress, target]
      properties:
        code: {$ref: '#/components/schemas/AchievementCode'}
        progress: {type: integer}
        target: {type: integer}
        unlockedAt: {type: string, format: date-time}
    ProfileCounters:
      type: object
      required: [driveCount, distanceKm, routeCount, carCount, groupCount]
      properties:
        driveCount: {type: integer}
        distanceKm: {type: number}
        routeCount: {type: integer}
        carCount: {type: integer}
        groupCount: {type: integer, description: Other people get the number of public groups only.}
    Profile:
      type: object
      required: [user, xp, level, levelStartXp, nextLevelXp, isRallyPro, isBlocked, counters, achievements]
      properties:
        user: {$ref: '#/components/schemas/UserSummary'}
        xp: {type: integer}
        level: {type: integer}
        levelStartXp: {type: integer}
        nextLevelXp: {type: integer}
        isRallyPro: {type: boolean}
        isBlocked: {type: boolean, description: Whether the caller has blocked this user.}
        counters: {$ref: '#/components/schemas/ProfileCounters'}
        achievements: {type: array, items: {$ref: '#/components/schemas/Achievement'}}
    ManeuverType:
      type: string
      enum: [depart, straight, slightLeft, left, sharpLeft, slightRight, right, sharpRight, keepLeft, keepRight, roundabout, arrive]
    Maneuver:
      type: object
      required: [type, routeProgressM]
      properties:
        type: {$ref: '#/components/schemas/ManeuverType'}
        routeProgressM: {type: number, description: Distance along the geometry.}
        roadName: {type: string}
        exitNumber: {type: integer, description: Set for a roundabout.}
    RouteLine:
      description: What is needed to draw and drive a route. Candidates, saved routes and events' copies share it.
      type: object
      required: [name, geometry, distanceKm, durationMin, curvinessScore, maneuvers]
      properties:
        name: {type: string}
        geometry: {type: array, items: {$ref: '#/components/schemas/LatLon'}}
        distanceKm: {type: number}
        durationMin: {type: number}
        curvinessScore: {type: integer}
        maneuvers:
          type: array
          description: Empty for an imported or recorded line.
          items: {$ref: '#/components/schemas/Maneuver'}
        elevationProfileM:
          type: array
          description: Elevations at equal distances from the start to the end. Absent without elevation data.
          items: {type: number}
        elevationGainM: {type: number}
        seasonalClosures: {type: array, items: {$ref: '#/components/schemas/SeasonalClosure'}}
    SeasonalClosure:
      type: object
      properties:
        roadName: {type: string}
        period: {type: string, description: 'When the road is closed, such as "Nov-Apr".'}
    RouteMode: {type: string, enum: [loop, p2p], x-enum-varnames: [Loop, PointToPoint]}
    RouteOrder: {type: string, enum: [nearest, curviest, newest]}
    RouteName: {type: string, minLength: 1, maxLength: 80}
    Route:
      type: object
      required: [id, owner, mode, isPublic, line, createdAt]
      properties:
        id: {type: string, format: uuid}
        owner: {$ref: '#/components/schemas/UserSummary'}
        mode: {$ref: '#/components/schemas/RouteMode'}
        isPublic: {type: boolean}
        line: {$ref: '#/components/schemas/RouteLine'}
        privacy: {$ref: '#/components/schemas/RoutePrivacy'}
        createdAt: {type: string, format: date-time}
    RoutePrivacy:
      description: What other people get of a route. Only its owner receives this.
      type: object
      required: [sharedName, isStartPublic, isEndPublic]
      properties:
        sharedName: {type: string}
        isStartPublic: {type: boolean, description: The start is a public place and is not trimmed.}
        isEndPublic: {type: boolean}
    RouteSummary:
      type: object
      required: [id, owner, mode, isPublic, name, geometry, distanceKm, durationMin, curvinessScore, createdAt]
      properties:
        id: {type: string, format: uuid}
        owner: {$ref: '#/components/schemas/UserSummary'}
        mode: {$ref: '#/components/schemas/RouteMode'}
        isPublic: {type: boolean}
        name: {type: string}
        geometry: {type: array, description: Simplified., items: {$ref: '#/components/schemas/LatLon'}}
        distanceKm: {type: number}
        durationMin: {type: number}
        curvinessScore: {type: integer}
        elevationGainM: {type: number}
        createdAt: {type: string, format: date-time}
    RoutePage:
      type: object
      required: [items]
      properties:
        items: {type: array, items: {$ref: '#/components/schemas/RouteSummary'}}
        nextCursor: {type: string}
    RouteInput:
      type: object
      required: [name, geometry]
      properties:
        name: {$ref: '#/components/schemas/RouteName'}
        geometry: {type: array, minItems: 2, maxItems: 200000, items: {$ref: '#/components/schemas/LatLon'}}
        elevationsM: {type: array, description: One for each point of the geometry., items: {type: number}}
    RoutePatch:
      description: Only the owner gets `name`. Other people get `sharedName`.
      type: object
      properties:
        name: {$ref: '#/components/schemas/RouteName'}
        sharedName: {$ref: '#/components/schemas/RouteName'}
        isPublic: {type: boolean}
        isStartPublic: {type: boolean}
        isEndPublic: {type: boolean}
    RouteGenerationInput:
      type: object
      required: [mode, start]
      properties:
        requestId:
          type: string
          format: uuid
          description: A request that repeats this id gets the first one's candidates and is not counted.
        mode: {$ref: '#/components/schemas/RouteMode'}
        start: {$ref: '#/components/schemas/Coordinate'}
        destination: {$ref: '#/components/schemas/Coordinate'}
        viaPoints: {type: array, maxItems: 10, items: {$ref: '#/components/schemas/Coordinate'}}
        targetDistanceKm: {type: number, description: Required for a loop., minimum: 20, maximum: 400}
        maxDetourPercent: {type: number, description: 30 by default., minimum: 0, maximum: 100}
    RouteCandidate:
      type: object
      required: [id, line, motorwayKm]
      properties:
        id: {type: string, format: uuid}
        line: {$ref: '#/components/schemas/RouteLine'}
        motorwayKm: {type: number}
    RouteGeneration:
      type: object
      required: [candidates, quota]
      properties:
        candidates: {type: array, items: {$ref: '#/components/schemas/RouteCandidate'}}
        quota: {$ref: '#/components/schemas/RouteGenerationQuota'}
    RouteGenerationQuota:
      type: object
      required: [remainingCount, resetsAt]
      properties:
        remainingCount: {type: integer}
        resetsAt: {type: string, format: date-time}
