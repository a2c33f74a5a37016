paths:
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
              schema: { $ref: '#/components/schemas/RoutePage' }
        default: { $ref: '#/components/responses/Failure' }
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
            schema: { $ref: '#/components/schemas/RouteInput' }
      responses:
        '201':
          description: The route.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Failure' }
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
          schema: { type: string, maxLength: 255 }
      requestBody:
        required: true
        content:
          application/gpx+xml:
            schema: { type: string, format: binary }
      responses:
        '201':
          description: The route.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Failure' }
  /routes/community:
    get:
      operationId: listCommunityRoutes
      summary: List shared routes with their ends trimmed. The order `nearest` needs `lat` and `lon`.
      parameters:
        - { name: order, in: query, required: true, schema: { $ref: '#/components/schemas/RouteOrder' } }
        - { name: lat, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lon, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RoutePage' }
        default: { $ref: '#/components/responses/Failure' }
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
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateRoute
      summary: Change the given fields of the caller's route.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RoutePatch' }
      responses:
        '200':
          description: The updated route.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteRoute
      summary: Delete the caller's route. Events and other users keep their copies.
      responses:
        '204': { description: The route is deleted. }
        default: { $ref: '#/components/responses/Failure' }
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
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    ManeuverType:
      type: string
      enum:
        [
          depart,
          straight,
          slightLeft,
          left,
          sharpLeft,
          slightRight,
          right,
          sharpRight,
          keepLeft,
          keepRight,
          roundabout,
          arrive,
        ]
    Maneuver:
      type: object
      required: [type, routeProgressM]
      properties:
        type: { $ref: '#/components/schemas/ManeuverType' }
        routeProgressM: { type: number, description: Distance along the geometry. }
        roadName: { type: string }
        exitNumber: { type: integer, description: Set for a roundabout. }
    RouteLine:
      description: What is needed to draw and drive a route. Candidates, saved routes and events' copies share it.
      type: object
      required: [name, geometry, distanceKm, durationMin, curvinessScore, maneuvers]
      properties:
        name: { type: string }
        geometry: { type: array, items: { $ref: '#/components/schemas/LatLon' } }
        distanceKm: { type: number }
        durationMin: { type: number }
        curvinessScore: { type: integer }
        maneuvers:
          type: array
          description: Empty for an imported or recorded line.
          items: { $ref: '#/components/schemas/Maneuver' }
        elevationProfileM:
          type: array
          description: Elevations at equal distances from the start to the end. Absent without elevation data.
          items: { type: number }
        elevationGainM: { type: number }
        seasonalClosures: { type: array, items: { $ref: '#/components/schemas/SeasonalClosure' } }
    SeasonalClosure:
      type: object
      properties:
        roadName: { type: string }
        period: { type: string, description: 'When the road is closed, such as "Nov-Apr".' }
    RouteMode: { type: string, enum: [loop, p2p], x-enum-varnames: [Loop, PointToPoint] }
    RouteOrder: { type: string, enum: [nearest, curviest, newest] }
    RouteName: { type: string, minLength: 1, maxLength: 80 }
    Route:
      type: object
      required: [id, owner, mode, isPublic, line, createdAt]
      properties:
        id: { type: string, format: uuid }
        owner: { $ref: '#/components/schemas/UserSummary' }
        mode: { $ref: '#/components/schemas/RouteMode' }
        isPublic: { type: boolean }
        line: { $ref: '#/components/schemas/RouteLine' }
        privacy: { $ref: '#/components/schemas/RoutePrivacy' }
        createdAt: { type: string, format: date-time }
    RoutePrivacy:
      description: What other people get of a route. Only its owner receives this.
      type: object
      required: [sharedName, isStartPublic, isEndPublic]
      properties:
        sharedName: { type: string }
        isStartPublic: { type: boolean, description: The start is a public place and is not trimmed. }
        isEndPublic: { type: boolean }
    RouteSummary:
      type: object
      required: [id, owner, mode, isPublic, name, geometry, distanceKm, durationMin, curvinessScore, createdAt]
      properties:
        id: { type: string, format: uuid }
        owner: { $ref: '#/components/schemas/UserSummary' }
        mode: { $ref: '#/components/schemas/RouteMode' }
        isPublic: { type: boolean }
        name: { type: string }
        geometry: { type: array, description: Simplified., items: { $ref: '#/components/schemas/LatLon' } }
        distanceKm: { type: number }
        durationMin: { type: number }
        curvinessScore: { type: integer }
        elevationGainM: { type: number }
        createdAt: { type: string, format: date-time }
    RoutePage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/RouteSummary' } }
        nextCursor: { type: string }
    RouteInput:
      type: object
      required: [name, geometry]
      properties:
        name: { $ref: '#/components/schemas/RouteName' }
        geometry: { type: array, minItems: 2, maxItems: 200000, items: { $ref: '#/components/schemas/LatLon' } }
        elevationsM: { type: array, description: One for each point of the geometry., items: { type: number } }
    RoutePatch:
      description: Only the owner gets `name`. Other people get `sharedName`.
      type: object
      properties:
        name: { $ref: '#/components/schemas/RouteName' }
        sharedName: { $ref: '#/components/schemas/RouteName' }
        isPublic: { type: boolean }
        isStartPublic: { type: boolean }
        isEndPublic: { type: boolean }
