package httpapi

import (
	"context"

	"camber/server/internal/geo"
)

func (h *handlers) SearchLocations(_ context.Context, request SearchLocationsRequestObject) (SearchLocationsResponseObject, error) {
	results, err := h.Routes.SearchLocations(request.Params)
	return SearchLocations200JSONResponse(results), err
}

func (h *handlers) GetLocationName(_ context.Context, request GetLocationNameRequestObject) (GetLocationNameResponseObject, error) {
	return GetLocationName200JSONResponse(h.Routes.GetLocationName(geo.Point{request.Params.Lat, request.Params.Lon})), nil
}

func (h *handlers) GetRoadCoverage(context.Context, GetRoadCoverageRequestObject) (GetRoadCoverageResponseObject, error) {
	return GetRoadCoverage200JSONResponse(h.Routes.GetRoadCoverage()), nil
}
