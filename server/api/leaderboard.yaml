paths:
  /leaderboard:
    get:
      operationId: getLeaderboard
      summary: Rank everyone, or the members of groupId, by XP. A week starts on Monday at 00:00 UTC.
      parameters:
        - { name: period, in: query, required: true, schema: { $ref: '#/components/schemas/LeaderboardPeriod' } }
        - { name: groupId, in: query, schema: { type: string, format: uuid } }
      responses:
        '200':
          description: The first 100 entries and the caller's own.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Leaderboard' }
        default: { $ref: '#/components/responses/Failure' }
components:
  schemas:
    LeaderboardPeriod: { type: string, enum: [week, allTime] }
    LeaderboardEntry:
      type: object
      required: [user, xp, level]
      properties:
        rank: { type: integer, description: Equal XP gives equal rank. Absent without XP in the period. }
        user: { $ref: '#/components/schemas/UserSummary' }
        xp: { type: integer, description: XP earned in the period. }
        level: { type: integer }
    Leaderboard:
      type: object
      required: [items, ownEntry, isOwnEntryHidden]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/LeaderboardEntry' } }
        ownEntry: { $ref: '#/components/schemas/LeaderboardEntry' }
        isOwnEntryHidden:
          type: boolean
          description: Ghost Mode omits the caller from items; ownEntry has the rank that they would have.
