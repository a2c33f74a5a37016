package httpapi

import (
	"bytes"
	"context"
)

func (h *handlers) ListDriveSessions(ctx context.Context, request ListDriveSessionsRequestObject) (ListDriveSessionsResponseObject, error) {
	page, err := h.DriveSessions.ListSessions(ctx, getUserID(ctx), request.Params)
	return ListDriveSessions200JSONResponse(page), err
}

func (h *handlers) ListDriveSessionMonths(ctx context.Context, request ListDriveSessionMonthsRequestObject) (ListDriveSessionMonthsResponseObject, error) {
	totals, err := h.DriveSessions.ListMonthTotals(ctx, getUserID(ctx), request.Params.CarID)
	return ListDriveSessionMonths200JSONResponse{Items: totals}, err
}

func (h *handlers) GetDriveSession(ctx context.Context, request GetDriveSessionRequestObject) (GetDriveSessionResponseObject, error) {
	session, err := h.DriveSessions.GetSession(ctx, getUserID(ctx), request.ID)
	return GetDriveSession200JSONResponse(session), err
}

func (h *handlers) UploadDriveSession(ctx context.Context, request UploadDriveSessionRequestObject) (UploadDriveSessionResponseObject, error) {
	session, err := h.DriveSessions.UploadSession(ctx, getUserID(ctx), request.ID, *request.Body)
	return UploadDriveSession200JSONResponse(session), err
}

func (h *handlers) UpdateDriveSession(ctx context.Context, request UpdateDriveSessionRequestObject) (UpdateDriveSessionResponseObject, error) {
	session, err := h.DriveSessions.UpdateSession(ctx, getUserID(ctx), request.ID, *request.Body)
	return UpdateDriveSession200JSONResponse(session), err
}

func (h *handlers) DeleteDriveSession(ctx context.Context, request DeleteDriveSessionRequestObject) (DeleteDriveSessionResponseObject, error) {
	return DeleteDriveSession204Response{}, h.DriveSessions.DeleteSession(ctx, getUserID(ctx), request.ID)
}

func (h *handlers) ListDriveSessionSamples(ctx context.Context, request ListDriveSessionSamplesRequestObject) (ListDriveSessionSamplesResponseObject, error) {
	samples, err := h.DriveSessions.ListSamples(ctx, getUserID(ctx), request.ID)
	return ListDriveSessionSamples200JSONResponse{Items: samples}, err
}

func (h *handlers) ExportDriveSession(ctx context.Context, request ExportDriveSessionRequestObject) (ExportDriveSessionResponseObject, error) {
	content, err := h.DriveSessions.ExportSession(ctx, getUserID(ctx), request.ID)
	return ExportDriveSession200ApplicationGpxXMLResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}

func (h *handlers) ExportRoute(ctx context.Context, request ExportRouteRequestObject) (ExportRouteResponseObject, error) {
	content, err := h.DriveSessions.ExportRoute(ctx, getUserID(ctx), request.ID)
	return ExportRoute200ApplicationGpxXMLResponse{Body: bytes.NewReader(content), ContentLength: int64(len(content))}, err
}
