package httpapi

import "context"

func (h *handlers) ListDiscoverableGroups(ctx context.Context, request ListDiscoverableGroupsRequestObject) (ListDiscoverableGroupsResponseObject, error) {
	page, err := h.Groups.ListDiscoverableGroups(ctx, getUserID(ctx), request.Params)
	return ListDiscoverableGroups200JSONResponse(page), err
}

func (h *handlers) ListOwnGroups(ctx context.Context, request ListOwnGroupsRequestObject) (ListOwnGroupsResponseObject, error) {
	page, err := h.Groups.ListOwnGroups(ctx, getUserID(ctx), request.Params)
	return ListOwnGroups200JSONResponse(page), err
}

func (h *handlers) CreateGroup(ctx context.Context, request CreateGroupRequestObject) (CreateGroupResponseObject, error) {
	group, err := h.Groups.CreateGroup(ctx, getUserID(ctx), *request.Body)
	return CreateGroup201JSONResponse(group), err
}

func (h *handlers) GetGroup(ctx context.Context, request GetGroupRequestObject) (GetGroupResponseObject, error) {
	group, err := h.Groups.GetGroup(ctx, getUserID(ctx), request.ID)
	return GetGroup200JSONResponse(group), err
}

func (h *handlers) UpdateGroup(ctx context.Context, request UpdateGroupRequestObject) (UpdateGroupResponseObject, error) {
	group, err := h.Groups.UpdateGroup(ctx, getUserID(ctx), request.ID, *request.Body)
	return UpdateGroup200JSONResponse(group), err
}

func (h *handlers) DeleteGroup(ctx context.Context, request DeleteGroupRequestObject) (DeleteGroupResponseObject, error) {
	return DeleteGroup204Response{}, h.Groups.DeleteGroup(ctx, getUserID(ctx), request.ID)
}

func (h *handlers) JoinGroup(ctx context.Context, request JoinGroupRequestObject) (JoinGroupResponseObject, error) {
	membership, err := h.Groups.JoinGroup(ctx, getUserID(ctx), request.ID)
	return JoinGroup200JSONResponse(membership), err
}

func (h *handlers) ListGroupMembers(ctx context.Context, request ListGroupMembersRequestObject) (ListGroupMembersResponseObject, error) {
	page, err := h.Groups.ListMembers(ctx, getUserID(ctx), request.ID, request.Params)
	return ListGroupMembers200JSONResponse(page), err
}

func (h *handlers) RemoveGroupMember(ctx context.Context, request RemoveGroupMemberRequestObject) (RemoveGroupMemberResponseObject, error) {
	return RemoveGroupMember204Response{}, h.Groups.RemoveMember(ctx, getUserID(ctx), request.ID, request.UserID)
}

func (h *handlers) ApproveGroupMember(ctx context.Context, request ApproveGroupMemberRequestObject) (ApproveGroupMemberResponseObject, error) {
	membership, err := h.Groups.ApproveRequest(ctx, getUserID(ctx), request.ID, request.UserID)
	return ApproveGroupMember200JSONResponse(membership), err
}

func (h *handlers) DeclineGroupMember(ctx context.Context, request DeclineGroupMemberRequestObject) (DeclineGroupMemberResponseObject, error) {
	return DeclineGroupMember204Response{}, h.Groups.DeclineRequest(ctx, getUserID(ctx), request.ID, request.UserID)
}

func (h *handlers) SetGroupMemberRole(ctx context.Context, request SetGroupMemberRoleRequestObject) (SetGroupMemberRoleResponseObject, error) {
	membership, err := h.Groups.SetMemberRole(ctx, getUserID(ctx), request.ID, request.UserID, request.Body.Role)
	return SetGroupMemberRole200JSONResponse(membership), err
}
