package httpapi

import "context"

func (h *handlers) GenerateRoutes(ctx context.Context, request GenerateRoutesRequestObject) (GenerateRoutesResponseObject, error) {
	generation, err := h.Routes.GenerateRoutes(ctx, getUserID(ctx), *request.Body)
	return GenerateRoutes200JSONResponse(generation), err
}

func (h *handlers) GetRouteGenerationQuota(ctx context.Context, _ GetRouteGenerationQuotaRequestObject) (GetRouteGenerationQuotaResponseObject, error) {
	quota, err := h.Routes.GetQuota(ctx, getUserID(ctx))
	return GetRouteGenerationQuota200JSONResponse(quota), err
}

func (h *handlers) SaveRouteCandidate(ctx context.Context, request SaveRouteCandidateRequestObject) (SaveRouteCandidateResponseObject, error) {
	route, err := h.Routes.SaveCandidate(ctx, getUserID(ctx), request.ID)
	return SaveRouteCandidate201JSONResponse(route), err
}
