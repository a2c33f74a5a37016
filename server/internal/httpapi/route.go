package httpapi

import "context"

func (h *handlers) ListOwnRoutes(ctx context.Context, request ListOwnRoutesRequestObject) (ListOwnRoutesResponseObject, error) {
	page, err := h.Routes.ListOwnRoutes(ctx, getUserID(ctx), request.Params.Cursor)
	return ListOwnRoutes200JSONResponse(page), err
}

func (h *handlers) ListCommunityRoutes(ctx context.Context, request ListCommunityRoutesRequestObject) (ListCommunityRoutesResponseObject, error) {
	page, err := h.Routes.ListCommunityRoutes(ctx, getUserID(ctx), request.Params)
	return ListCommunityRoutes200JSONResponse(page), err
}

func (h *handlers) CreateRoute(ctx context.Context, request CreateRouteRequestObject) (CreateRouteResponseObject, error) {
	route, err := h.Routes.CreateRoute(ctx, getUserID(ctx), *request.Body)
	return CreateRoute201JSONResponse(route), err
}

func (h *handlers) ImportRoute(ctx context.Context, request ImportRouteRequestObject) (ImportRouteResponseObject, error) {
	route, err := h.Routes.ImportRoute(ctx, getUserID(ctx), request.Body, request.Params.FileName)
	return ImportRoute201JSONResponse(route), err
}

func (h *handlers) CopyRoute(ctx context.Context, request CopyRouteRequestObject) (CopyRouteResponseObject, error) {
	route, err := h.Routes.CopyRoute(ctx, getUserID(ctx), request.ID)
	return CopyRoute201JSONResponse(route), err
}

func (h *handlers) GetRoute(ctx context.Context, request GetRouteRequestObject) (GetRouteResponseObject, error) {
	route, err := h.Routes.GetRoute(ctx, getUserID(ctx), request.ID)
	return GetRoute200JSONResponse(route), err
}

func (h *handlers) UpdateRoute(ctx context.Context, request UpdateRouteRequestObject) (UpdateRouteResponseObject, error) {
	route, err := h.Routes.UpdateRoute(ctx, getUserID(ctx), request.ID, *request.Body)
	return UpdateRoute200JSONResponse(route), err
}

func (h *handlers) DeleteRoute(ctx context.Context, request DeleteRouteRequestObject) (DeleteRouteResponseObject, error) {
	return DeleteRoute204Response{}, h.Routes.DeleteRoute(ctx, getUserID(ctx), request.ID)
}
