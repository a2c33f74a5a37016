paths:
  /routes/generate:
    post:
      operationId: generateRoutes
      summary: Return up to three candidates, best first. Only a success counts against the weekly quota.
      x-rate-limit: generation
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RouteGenerationInput' }
      responses:
        '200':
          description: The candidates, which can be saved for a day.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RouteGeneration' }
        default: { $ref: '#/components/responses/Failure' }
  /routes/quota:
    get:
      operationId: getRouteGenerationQuota
      summary: Return the caller's free generations. They do not limit a Pro account.
      responses:
        '200':
          description: The quota.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RouteGenerationQuota' }
        default: { $ref: '#/components/responses/Failure' }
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
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    RouteGenerationInput:
      type: object
      required: [mode, start]
      properties:
        requestId:
          type: string
          format: uuid
          description: A request that repeats this id gets the first one's candidates and is not counted.
        mode: { $ref: '#/components/schemas/RouteMode' }
        start: { $ref: '#/components/schemas/Coordinate' }
        destination: { $ref: '#/components/schemas/Coordinate' }
        viaPoints: { type: array, maxItems: 10, items: { $ref: '#/components/schemas/Coordinate' } }
        targetDistanceKm: { type: number, description: Required for a loop., minimum: 20, maximum: 400 }
        maxDetourPercent: { type: number, description: 30 by default., minimum: 0, maximum: 100 }
    RouteCandidate:
      type: object
      required: [id, line, motorwayKm]
      properties:
        id: { type: string, format: uuid }
        line: { $ref: '#/components/schemas/RouteLine' }
        motorwayKm: { type: number }
    RouteGeneration:
      type: object
      required: [candidates, quota]
      properties:
        candidates: { type: array, items: { $ref: '#/components/schemas/RouteCandidate' } }
        quota: { $ref: '#/components/schemas/RouteGenerationQuota' }
    RouteGenerationQuota:
      type: object
      required: [remainingCount, resetsAt]
      properties:
        remainingCount: { type: integer }
        resetsAt: { type: string, format: date-time }
