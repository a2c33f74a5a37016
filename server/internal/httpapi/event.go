package httpapi

import (
	"bytes"
	"context"
)

func (h *handlers) ListEvents(ctx context.Context, request ListEventsRequestObject) (ListEventsResponseObject, error) {
	page, err := h.Events.ListEvents(ctx, getUserID(ctx), request.Params)
	return ListEvents200JSONResponse(page), err
}

func (h *handlers) ListMapEvents(ctx context.Context, request ListMapEventsRequestObject) (ListMapEventsResponseObject, error) {
	page, err := h.Events.ListMapEvents(ctx, getUserID(ctx), request.Params)
	return ListMapEvents200JSONResponse(page), err
}

func (h *handlers) ListGroupEvents(ctx context.Context, request ListGroupEventsRequestObject) (ListGroupEventsResponseObject, error) {
	page, err := h.Events.ListGroupEvents(ctx, getUserID(ctx), request.ID, request.Params.Cursor)
	return ListGroupEvents200JSONResponse(page), err
}

func (h *handlers) CreateEvent(ctx context.Context, request CreateEventRequestObject) (CreateEventResponseObject, error) {
	event, err := h.Events.CreateEvent(ctx, getUserID(ctx), *request.Body)
	return CreateEvent201JSONResponse(event), err
}

func (h *handlers) GetEvent(ctx context.Context, request GetEventRequestObject) (GetEventResponseObject, error) {
	event, err := h.Events.GetEvent(ctx, getUserID(ctx), request.ID)
	return GetEvent200JSONResponse(event), err
}

func (h *handlers) UpdateEvent(ctx context.Context, request UpdateEventRequestObject) (UpdateEventResponseObject, error) {
	event, err := h.Events.UpdateEvent(ctx, getUserID(ctx), request.ID, *request.Body)
	return UpdateEvent200JSONResponse(event), err
}

func (h *handlers) CancelEvent(ctx context.Context, request CancelEventRequestObject) (CancelEventResponseObject, error) {
	event, err := h.Events.CancelEvent(ctx, getUserID(ctx), request.ID)
	return CancelEvent200JSONResponse(event), err
}

func (h *handlers) GetEventGroup(ctx context.Context, request GetEventGroupRequestObject) (GetEventGroupResponseObject, error) {
	group, err := h.Events.GetEventGroup(ctx, request.ID)
	return GetEventGroup200JSONResponse(group), err
}

func (h *handlers) GetEventCalendar(ctx context.Context, request GetEventCalendarRequestObject) (GetEventCalendarResponseObject, error) {
	file, err := h.Events.GetCalendarFile(ctx, getUserID(ctx), request.ID)
	return GetEventCalendar200TextCalendarResponse{Body: bytes.NewReader(file)}, err
}

func (h *handlers) ReplaceEventStops(ctx context.Context, request ReplaceEventStopsRequestObject) (ReplaceEventStopsResponseObject, error) {
	event, err := h.Events.ReplaceStops(ctx, getUserID(ctx), request.ID, *request.Body)
	return ReplaceEventStops200JSONResponse(event), err
}

func (h *handlers) ReplaceRunGroups(ctx context.Context, request ReplaceRunGroupsRequestObject) (ReplaceRunGroupsResponseObject, error) {
	event, err := h.Events.ReplaceRunGroups(ctx, getUserID(ctx), request.ID, *request.Body)
	return ReplaceRunGroups200JSONResponse(event), err
}

func (h *handlers) ResetRouteSheetLink(ctx context.Context, request ResetRouteSheetLinkRequestObject) (ResetRouteSheetLinkResponseObject, error) {
	event, err := h.Events.ResetRouteSheetLink(ctx, getUserID(ctx), request.ID)
	return ResetRouteSheetLink200JSONResponse(event), err
}
