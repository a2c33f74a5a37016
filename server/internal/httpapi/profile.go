package httpapi

import "context"

func (h *handlers) GetProfile(ctx context.Context, request GetProfileRequestObject) (GetProfileResponseObject, error) {
	profile, err := h.Profiles.GetProfile(ctx, getUserID(ctx), request.UserID)
	return GetProfile200JSONResponse(profile), err
}
