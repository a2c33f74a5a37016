package sharepage

import (
	"cmp"
	"context"
	"fmt"
	"net/http"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/database"
	"camber/server/internal/eventdetail"
	"camber/server/internal/geo"
)

// eventView is the input of event.html and the templates in event_parts.html.
type eventView struct {
	apimodel.Event
	Schedule eventdetail.Schedule
	// unit is the distance unit of the event's creator.
	unit string
}

func (p *pages) registerEventPages(mux *http.ServeMux) {
	p.handle(mux, "GET /e/{id}", p.buildEventPage)
	p.handle(mux, "GET "+eventdetail.RouteSheetPathPrefix+"{id}", p.buildRouteSheetPage)
}

func (p *pages) buildEventPage(r *http.Request) (page, error) {
	eventID, err := parseID(r)
	if err != nil {
		return page{}, err
	}
	event, err := p.db.GetEvent(r.Context(), eventID)
	if err != nil {
		return page{}, fmt.Errorf("get event %s: %w", eventID, err)
	}
	buildPage := p.buildVisibleEventPage
	if event.Visibility == string(apimodel.EventVisibilityMembers) {
		buildPage = p.buildMembersOnlyEventPage
	}
	eventPage, err := buildPage(r.Context(), event)
	eventPage.AppPath = "e/" + eventID.String()
	return eventPage, err
}

func (p *pages) buildMembersOnlyEventPage(ctx context.Context, event database.Event) (page, error) {
	if event.GroupID == nil {
		return page{}, apperror.NewNotFound("event", event.ID)
	}
	return p.buildGroupPageByID(ctx, *event.GroupID)
}

func (p *pages) buildVisibleEventPage(ctx context.Context, event database.Event) (page, error) {
	view, err := p.loadEventView(ctx, event)
	if err != nil {
		return page{}, err
	}
	eventPage := page{
		Template:    "event.html",
		Title:       event.Title,
		Eyebrow:     *cmp.Or(view.GroupName, new("You’re invited")),
		Description: view.Schedule.Date + " · " + view.Schedule.Times,
		CoverURL:    getCoverURL(event.ID, event.CoverURL),
		Data:        view,
	}
	if view.IsCancelled {
		eventPage.Description = "Cancelled: " + eventPage.Description
	}
	return eventPage, nil
}

func (p *pages) loadEventView(ctx context.Context, event database.Event) (eventView, error) {
	detail, err := eventdetail.Load(ctx, p.db.Queries, event, eventdetail.Viewer{})
	if err != nil {
		return eventView{}, err
	}
	view := eventView{Event: detail, unit: string(apimodel.DistanceUnitKm)}
	if event.CreatorID != nil {
		creator, err := p.db.GetUser(ctx, *event.CreatorID)
		if err != nil {
			return eventView{}, fmt.Errorf("get creator of event %s: %w", event.ID, err)
		}
		view.unit = creator.Unit
	}
	view.Schedule, err = eventdetail.NewSchedule(event)
	return view, err
}

// FormatDistance returns distanceKm like "40.2 km" or "25.0 mi".
func (v eventView) FormatDistance(distanceKm float64) string {
	if v.unit == string(apimodel.DistanceUnitMi) {
		return numberPrinter.Sprintf("%.1f mi", distanceKm/geo.KmPerMile)
	}
	return numberPrinter.Sprintf("%.1f km", distanceKm)
}

// FormatProgress is FormatDistance for metres.
func (v eventView) FormatProgress(routeProgressM float64) string {
	return v.FormatDistance(routeProgressM / 1000)
}

// FormatDrivingTime returns the route's duration like "1:05 h".
func (v eventView) FormatDrivingTime() string {
	minuteCount := int(v.Route.DurationMin + 0.5)
	return fmt.Sprintf("%d:%02d h", minuteCount/60, minuteCount%60)
}
