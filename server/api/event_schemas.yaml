components:
  schemas:
    EventVisibility:
      type: string
      description: '`public` is listed for every user, `link` is unlisted, `members` is limited to the group.'
      enum: [public, link, members]
    EventChange: { type: string, enum: [time, location, route] }
    RsvpStatus: { type: string, enum: [going, waitlisted] }
    RunGroupRole: { type: string, enum: [lead, sweep] }
    StopKind: { type: string, enum: [fuel, food, regroup, photo] }
    MembershipRequirement:
      type: string
      description: What the caller needs to take part. An RSVP fulfils `join`; `approval` needs an organizer.
      enum: [none, join, approval]
    EventSummary:
      type: object
      required: [id, version, title, lat, lon, meetingPointName, startsAt, endsAt, timeZone, isCancelled, goingCount]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer }
        groupId: { type: string, format: uuid }
        groupName: { type: string }
        title: { type: string }
        coverUrl: { $ref: '#/components/schemas/MediaUrl' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        meetingPointName: { type: string, description: Empty for an unnamed pin. }
        startsAt: { type: string, format: date-time, description: The meeting time. }
        endsAt: { type: string, format: date-time, description: When the event becomes a past event. }
        timeZone: { $ref: '#/components/schemas/TimeZone' }
        isCancelled: { type: boolean }
        carLimit: { type: integer }
        goingCount: { type: integer }
        routeDistanceKm: { type: number }
        rsvpStatus: { $ref: '#/components/schemas/RsvpStatus' }
    EventPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/EventSummary' } }
        nextCursor: { type: string }
    Event:
      allOf:
        - $ref: '#/components/schemas/EventSummary'
        - type: object
          required:
            [
              description,
              visibility,
              departsAt,
              routeVersion,
              stops,
              runGroups,
              attendees,
              rsvpUserIds,
              organizers,
              isOrganizer,
              membershipRequirement,
            ]
          properties:
            creatorId: { type: string, format: uuid }
            description: { type: string }
            visibility: { $ref: '#/components/schemas/EventVisibility' }
            departsAt: { type: string, format: date-time }
            finishesAt: { type: string, format: date-time, description: Arrival at the end of the route. }
            remainingCapacity: { type: integer, description: Set if there is a car limit. }
            routeId: { type: string, format: uuid, description: 'The source of `route`, while it exists.' }
            route: { $ref: '#/components/schemas/RouteLine' }
            routeVersion: { type: integer, description: The version in which the route last changed. }
            stops: { type: array, description: In route order., items: { $ref: '#/components/schemas/EventStop' } }
            runGroups: { type: array, items: { $ref: '#/components/schemas/RunGroup' } }
            attendees:
              type: array
              description: Every RSVP, in the order of arrival.
              items: { $ref: '#/components/schemas/Rsvp' }
            rsvpUserIds: { type: array, description: The users who are going., items: { type: string, format: uuid } }
            organizers: { type: array, items: { $ref: '#/components/schemas/UserSummary' } }
            isOrganizer: { type: boolean }
            membershipRequirement: { $ref: '#/components/schemas/MembershipRequirement' }
            announcement: { $ref: '#/components/schemas/EventComment' }
            routeSheetPath: { type: string, description: Path of the printable route sheet. Only for organizers. }
    EventStop:
      type: object
      required: [id, kind, name, routeProgressM, lat, lon, durationMin, arrivesAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: '#/components/schemas/StopKind' }
        name: { type: string }
        routeProgressM: { type: number }
        lat: { $ref: '#/components/schemas/Latitude' }
        lon: { $ref: '#/components/schemas/Longitude' }
        durationMin: { type: integer }
        arrivesAt: { type: string, format: date-time, description: For a run group without a departure offset. }
    RunGroup:
      type: object
      required: [id, name, departureOffsetMin]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        departureOffsetMin: { type: integer }
    Rsvp:
      type: object
      required: [user, status, passengerCount, isCheckedIn]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        status: { $ref: '#/components/schemas/RsvpStatus' }
        waitlistPosition: { type: integer, description: Starts at 1. }
        car: { $ref: '#/components/schemas/CarSummary' }
        passengerCount: { type: integer }
        phoneNumber: { type: string, description: Only for its owner and the organizers whom the RSVP form named. }
        runGroupId: { type: string, format: uuid }
        runGroupRole: { $ref: '#/components/schemas/RunGroupRole' }
        isCheckedIn: { type: boolean }
        readiness: { $ref: '#/components/schemas/Readiness' }
    Readiness:
      type: object
      description: Only for the attendee and the organizers.
      required: [hasCurrentVersion, unacknowledgedChanges]
      properties:
        hasCurrentVersion: { type: boolean }
        unacknowledgedChanges: { type: array, items: { $ref: '#/components/schemas/EventChange' } }
    EventComment:
      type: object
      required: [id, author, body, isPinned, createdAt]
      properties:
        id: { type: string, format: uuid }
        author: { $ref: '#/components/schemas/UserSummary' }
        body: { type: string }
        isPinned: { type: boolean }
        createdAt: { type: string, format: date-time }
