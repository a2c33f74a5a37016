package httpapi

import (
	"context"

	"camber/server/internal/livedrive"
)

func (h *handlers) StartLiveDrive(ctx context.Context, request StartLiveDriveRequestObject) (StartLiveDriveResponseObject, error) {
	drive, err := h.LiveDrives.StartDrive(ctx, getUserID(ctx), *request.Body)
	return StartLiveDrive201JSONResponse(drive), err
}

func (h *handlers) ListLiveDrives(ctx context.Context, request ListLiveDrivesRequestObject) (ListLiveDrivesResponseObject, error) {
	page, err := h.LiveDrives.ListDrives(ctx, getUserID(ctx), request.Params)
	return ListLiveDrives200JSONResponse(page), err
}

func (h *handlers) GetLiveDrive(ctx context.Context, request GetLiveDriveRequestObject) (GetLiveDriveResponseObject, error) {
	drive, err := h.LiveDrives.GetDrive(ctx, getUserID(ctx), request.ID)
	return GetLiveDrive200JSONResponse(drive), err
}

func (h *handlers) EndLiveDrive(ctx context.Context, request EndLiveDriveRequestObject) (EndLiveDriveResponseObject, error) {
	return EndLiveDrive204Response{}, h.LiveDrives.EndDrive(ctx, getUserID(ctx), request.ID)
}

func (h *handlers) LeaveLiveDrive(ctx context.Context, request LeaveLiveDriveRequestObject) (LeaveLiveDriveResponseObject, error) {
	return LeaveLiveDrive204Response{}, h.LiveDrives.LeaveDrive(ctx, livedrive.Device(getCaller(ctx)), request.ID, request.Body.HasFinished)
}

func (h *handlers) AdmitParticipant(ctx context.Context, request AdmitParticipantRequestObject) (AdmitParticipantResponseObject, error) {
	return AdmitParticipant204Response{}, h.LiveDrives.AdmitParticipant(ctx, getUserID(ctx), request.ID, request.UserID)
}

func (h *handlers) RemoveParticipant(ctx context.Context, request RemoveParticipantRequestObject) (RemoveParticipantResponseObject, error) {
	return RemoveParticipant204Response{}, h.LiveDrives.RemoveParticipant(ctx, getUserID(ctx), request.ID, request.UserID)
}

func (h *handlers) GetLiveDriveSummary(ctx context.Context, request GetLiveDriveSummaryRequestObject) (GetLiveDriveSummaryResponseObject, error) {
	summary, err := h.LiveDrives.GetSummary(ctx, getUserID(ctx), request.ID)
	return GetLiveDriveSummary200JSONResponse(summary), err
}
