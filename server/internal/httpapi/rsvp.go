package httpapi

import "context"

func (h *handlers) SaveRsvp(ctx context.Context, request SaveRsvpRequestObject) (SaveRsvpResponseObject, error) {
	rsvp, err := h.Events.SaveRSVP(ctx, getUserID(ctx), request.ID, *request.Body)
	return SaveRsvp200JSONResponse(rsvp), err
}

func (h *handlers) CancelRsvp(ctx context.Context, request CancelRsvpRequestObject) (CancelRsvpResponseObject, error) {
	return CancelRsvp204Response{}, h.Events.CancelRSVP(ctx, getUserID(ctx), request.ID, getUserID(ctx))
}

func (h *handlers) RemoveAttendee(ctx context.Context, request RemoveAttendeeRequestObject) (RemoveAttendeeResponseObject, error) {
	return RemoveAttendee204Response{}, h.Events.CancelRSVP(ctx, getUserID(ctx), request.ID, request.UserID)
}

func (h *handlers) ReportReadiness(ctx context.Context, request ReportReadinessRequestObject) (ReportReadinessResponseObject, error) {
	return ReportReadiness204Response{}, h.Events.ReportReadiness(ctx, getUserID(ctx), request.ID, *request.Body)
}

func (h *handlers) CheckInAttendee(ctx context.Context, request CheckInAttendeeRequestObject) (CheckInAttendeeResponseObject, error) {
	return CheckInAttendee204Response{}, h.Events.SetCheckIn(ctx, getUserID(ctx), request.ID, request.UserID, true)
}

func (h *handlers) UndoCheckIn(ctx context.Context, request UndoCheckInRequestObject) (UndoCheckInResponseObject, error) {
	return UndoCheckIn204Response{}, h.Events.SetCheckIn(ctx, getUserID(ctx), request.ID, request.UserID, false)
}
