package httpapi

import "context"

func (h *handlers) CreateReport(ctx context.Context, request CreateReportRequestObject) (CreateReportResponseObject, error) {
	return CreateReport204Response{}, h.Moderation.CreateReport(ctx, getUserID(ctx), *request.Body)
}

func (h *handlers) ListBlockedUsers(ctx context.Context, request ListBlockedUsersRequestObject) (ListBlockedUsersResponseObject, error) {
	page, err := h.Moderation.ListBlockedUsers(ctx, getUserID(ctx), request.Params.Cursor)
	return ListBlockedUsers200JSONResponse(page), err
}

func (h *handlers) BlockUser(ctx context.Context, request BlockUserRequestObject) (BlockUserResponseObject, error) {
	return BlockUser204Response{}, h.Moderation.BlockUser(ctx, getUserID(ctx), request.UserID)
}

func (h *handlers) UnblockUser(ctx context.Context, request UnblockUserRequestObject) (UnblockUserResponseObject, error) {
	return UnblockUser204Response{}, h.Moderation.UnblockUser(ctx, getUserID(ctx), request.UserID)
}
