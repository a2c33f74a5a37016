paths:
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
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    AchievementCode: { type: string, enum: [firstDrive, thousandKm, tenRoutes, joinedGroup, organizedEvent] }
    Achievement:
      type: object
      required: [code, progress, target]
      properties:
        code: { $ref: '#/components/schemas/AchievementCode' }
        progress: { type: integer }
        target: { type: integer }
        unlockedAt: { type: string, format: date-time }
    ProfileCounters:
      type: object
      required: [driveCount, distanceKm, routeCount, carCount, groupCount]
      properties:
        driveCount: { type: integer }
        distanceKm: { type: number }
        routeCount: { type: integer }
        carCount: { type: integer }
        groupCount: { type: integer, description: Other people get the number of public groups only. }
    Profile:
      type: object
      required: [user, xp, level, levelStartXp, nextLevelXp, isRallyPro, isBlocked, counters, achievements]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        xp: { type: integer }
        level: { type: integer }
        levelStartXp: { type: integer }
        nextLevelXp: { type: integer }
        isRallyPro: { type: boolean }
        isBlocked: { type: boolean, description: Whether the caller has blocked this user. }
        counters: { $ref: '#/components/schemas/ProfileCounters' }
        achievements: { type: array, items: { $ref: '#/components/schemas/Achievement' } }
