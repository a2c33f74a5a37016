package httpapi

import "context"

func (h *handlers) ListEventComments(ctx context.Context, request ListEventCommentsRequestObject) (ListEventCommentsResponseObject, error) {
	page, err := h.Events.ListComments(ctx, getUserID(ctx), request.ID, request.Params.Cursor)
	return ListEventComments200JSONResponse(page), err
}

func (h *handlers) CreateEventComment(ctx context.Context, request CreateEventCommentRequestObject) (CreateEventCommentResponseObject, error) {
	comment, err := h.Events.CreateComment(ctx, getUserID(ctx), request.ID, *request.Body)
	return CreateEventComment201JSONResponse(comment), err
}

func (h *handlers) DeleteEventComment(ctx context.Context, request DeleteEventCommentRequestObject) (DeleteEventCommentResponseObject, error) {
	return DeleteEventComment204Response{}, h.Events.DeleteComment(ctx, getUserID(ctx), request.ID, request.CommentID)
}

func (h *handlers) PinEventComment(ctx context.Context, request PinEventCommentRequestObject) (PinEventCommentResponseObject, error) {
	return PinEventComment204Response{}, h.Events.SetCommentPinned(ctx, getUserID(ctx), request.ID, request.CommentID, true)
}

func (h *handlers) UnpinEventComment(ctx context.Context, request UnpinEventCommentRequestObject) (UnpinEventCommentResponseObject, error) {
	return UnpinEventComment204Response{}, h.Events.SetCommentPinned(ctx, getUserID(ctx), request.ID, request.CommentID, false)
}
