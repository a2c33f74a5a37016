paths:
  /groups:
    get:
      operationId: listDiscoverableGroups
      summary: List the public groups that the caller has not joined or asked to join, largest first.
      parameters:
        - { $ref: '#/components/parameters/GroupSearch' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of groups.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupPage' }
        default: { $ref: '#/components/responses/Failure' }
    post:
      operationId: createGroup
      summary: Create a group that the caller owns.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GroupInput' }
      responses:
        '201':
          description: The new group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Failure' }
  /me/groups:
    get:
      operationId: listOwnGroups
      summary: List the groups that the caller has joined or asked to join, earliest first.
      parameters:
        - { $ref: '#/components/parameters/GroupSearch' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of groups.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupPage' }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{id}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    get:
      operationId: getGroup
      summary: Return a group.
      responses:
        '200':
          description: The group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Failure' }
    patch:
      operationId: updateGroup
      summary: Change the given fields. Needs the owner.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/GroupPatch' }
      responses:
        '200':
          description: The updated group.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Group' }
        default: { $ref: '#/components/responses/Failure' }
    delete:
      operationId: deleteGroup
      summary: Delete a group. Needs the owner.
      responses:
        '204': { description: The group is deleted. }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{id}/join:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    post:
      operationId: joinGroup
      summary: Join a group, or ask to join if approval is required. Idempotent.
      x-rate-limit: mail
      responses:
        '200':
          description: The caller's membership.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{id}/members:
    parameters:
      - { $ref: '#/components/parameters/Id' }
    get:
      operationId: listGroupMembers
      summary: List members by role, then by time of joining. Pending requests need an organizer.
      parameters:
        - { name: status, in: query, schema: { type: string, enum: [active, pending], default: active } }
        - { $ref: '#/components/parameters/GroupSearch' }
        - { $ref: '#/components/parameters/Cursor' }
      responses:
        '200':
          description: A page of members.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/GroupMemberPage' }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{id}/members/{userId}:
    parameters:
      - { $ref: '#/components/parameters/Id' }
      - { $ref: '#/components/parameters/UserId' }
    delete:
      operationId: removeGroupMember
      summary: Leave or withdraw one's own request; as an organizer, remove a member or decline a request.
      responses:
        '204': { description: The user is no longer a member. }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{id}/members/{userId}/approve:
    parameters:
      - { $ref: '#/components/parameters/Id' }
      - { $ref: '#/components/parameters/UserId' }
    post:
      operationId: approveGroupMember
      summary: Approve a request. Needs an organizer. Idempotent.
      responses:
        '200':
          description: The active membership.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{id}/members/{userId}/decline:
    parameters:
      - { $ref: '#/components/parameters/Id' }
      - { $ref: '#/components/parameters/UserId' }
    post:
      operationId: declineGroupMember
      summary: Decline a request. Needs an organizer. Unlike DELETE, it never removes an approved member.
      responses:
        '204': { description: The request is declined. }
        default: { $ref: '#/components/responses/Failure' }
  /groups/{id}/members/{userId}/role:
    parameters:
      - { $ref: '#/components/parameters/Id' }
      - { $ref: '#/components/parameters/UserId' }
    put:
      operationId: setGroupMemberRole
      summary: Change an active member's role. Needs the owner, who becomes an organizer by assigning `owner`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/MemberRoleInput' }
      responses:
        '200':
          description: The updated membership.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Membership' }
        default: { $ref: '#/components/responses/Failure' }
components:
  parameters:
    GroupSearch:
      name: search
      in: query
      description: Text that each result contains, ignoring case.
      x-go-type-skip-optional-pointer: true
      schema: { type: string, maxLength: 100, x-go-type-skip-optional-pointer: true }
  schemas:
    GroupName: { type: string, maxLength: 60 }
    GroupDescription: { type: string, maxLength: 1000 }
    GroupPrivacy: { type: string, enum: [public, private] }
    MemberRole: { type: string, enum: [owner, organizer, member] }
    MembershipStatus: { type: string, enum: [pending, active, removed] }
    GroupInput:
      type: object
      required: [name, privacy]
      properties:
        requestId:
          type: string
          format: uuid
          description: A creation that repeats this id updates the first one's group. Its last byte selects the default cover.
        name: { $ref: '#/components/schemas/GroupName' }
        description: { $ref: '#/components/schemas/GroupDescription' }
        privacy: { $ref: '#/components/schemas/GroupPrivacy' }
        coverUrl: { $ref: '#/components/schemas/MediaUrl' }
    GroupPatch:
      type: object
      properties:
        name: { $ref: '#/components/schemas/GroupName' }
        description: { $ref: '#/components/schemas/GroupDescription' }
        privacy: { $ref: '#/components/schemas/GroupPrivacy' }
        coverUrl: { type: [string, 'null'], description: Null removes the cover., maxLength: 100 }
    MemberRoleInput:
      type: object
      required: [role]
      properties:
        role: { $ref: '#/components/schemas/MemberRole' }
    Membership:
      type: object
      required: [groupId, userId, role, status]
      properties:
        groupId: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        role: { $ref: '#/components/schemas/MemberRole' }
        status: { $ref: '#/components/schemas/MembershipStatus' }
    GroupMember:
      type: object
      required: [user, role, status, statusChangedAt]
      properties:
        user: { $ref: '#/components/schemas/UserSummary' }
        role: { $ref: '#/components/schemas/MemberRole' }
        status: { $ref: '#/components/schemas/MembershipStatus' }
        statusChangedAt: { type: string, format: date-time }
    GroupActivity:
      type: object
      description: Present for active members only.
      required: [hasLiveDrive, pendingRequestCount]
      properties:
        hasLiveDrive: { type: boolean }
        pendingRequestCount: { type: integer, description: 0 unless the caller is an organizer. }
        nextEventStartsAt: { type: string, format: date-time }
        nextEventTimeZone: { $ref: '#/components/schemas/TimeZone' }
    Group:
      type: object
      description: A non-member of a private group gets only the required fields and their own membership.
      required: [id, name, privacy, isApprovalRequired]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        privacy: { $ref: '#/components/schemas/GroupPrivacy' }
        isApprovalRequired: { type: boolean, description: Whether the caller needs approval to join. }
        membership: { $ref: '#/components/schemas/Membership' }
        description: { type: string }
        coverUrl: { $ref: '#/components/schemas/MediaUrl' }
        ownerId: { type: string, format: uuid }
        memberCount: { type: integer }
        memberPreview:
          type: array
          description: The first five members.
          items: { $ref: '#/components/schemas/GroupMember' }
        activity: { $ref: '#/components/schemas/GroupActivity' }
    GroupPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Group' } }
        nextCursor: { type: string }
    GroupMemberPage:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/GroupMember' } }
        nextCursor: { type: string }
