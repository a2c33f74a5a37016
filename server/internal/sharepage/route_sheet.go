package sharepage

import (
	"cmp"
	"fmt"
	"net/http"
	"slices"
	"time"

	"camber/server/internal/apimodel"
)

var instructionsByManeuverType = map[apimodel.ManeuverType]string{
	apimodel.ManeuverTypeDepart:      "Set off",
	apimodel.ManeuverTypeStraight:    "Continue straight",
	apimodel.ManeuverTypeSlightLeft:  "Bear left",
	apimodel.ManeuverTypeLeft:        "Turn left",
	apimodel.ManeuverTypeSharpLeft:   "Turn sharp left",
	apimodel.ManeuverTypeSlightRight: "Bear right",
	apimodel.ManeuverTypeRight:       "Turn right",
	apimodel.ManeuverTypeSharpRight:  "Turn sharp right",
	apimodel.ManeuverTypeKeepLeft:    "Keep left",
	apimodel.ManeuverTypeKeepRight:   "Keep right",
	apimodel.ManeuverTypeRoundabout:  "At the roundabout, exit",
	apimodel.ManeuverTypeArrive:      "Finish",
}

var sortKeysByRole = map[apimodel.RunGroupRole]int{apimodel.RunGroupRoleLead: -1, apimodel.RunGroupRoleSweep: 1}

// routeSheetView is the input of route_sheet.html.
type routeSheetView struct {
	eventView
}

type runGroupCar struct {
	apimodel.Rsvp
	// Role is empty for a car that neither leads nor sweeps.
	Role apimodel.RunGroupRole
}

func (p *pages) buildRouteSheetPage(r *http.Request) (page, error) {
	token, err := parseID(r)
	if err != nil {
		return page{}, err
	}
	event, err := p.db.GetEventByRouteSheetToken(r.Context(), token)
	if err != nil {
		return page{}, fmt.Errorf("get event by route sheet token: %w", err)
	}
	view, err := p.loadEventView(r.Context(), event)
	return page{
		Template:    "route_sheet.html",
		Title:       event.Title,
		Eyebrow:     "Route sheet",
		Description: "Route sheet for " + view.Schedule.Date,
		CoverURL:    getCoverURL(event.ID, event.CoverURL),
		Data:        routeSheetView{view},
	}, err
}

// FormatDeparture returns the time at which runGroup leaves.
func (v routeSheetView) FormatDeparture(runGroup apimodel.RunGroup) string {
	return v.Schedule.FormatTime(v.DepartsAt.Add(time.Duration(runGroup.DepartureOffsetMin) * time.Minute))
}

// ListCars returns the cars of runGroup, the lead first and the sweep last.
func (v routeSheetView) ListCars(runGroup apimodel.RunGroup) []runGroupCar {
	var cars []runGroupCar
	for _, attendee := range v.Attendees {
		if attendee.RunGroupID != nil && *attendee.RunGroupID == runGroup.ID {
			cars = append(cars, runGroupCar{Rsvp: attendee, Role: *cmp.Or(attendee.RunGroupRole, new(apimodel.RunGroupRole))})
		}
	}
	slices.SortStableFunc(cars, func(first, second runGroupCar) int { return sortKeysByRole[first.Role] - sortKeysByRole[second.Role] })
	return cars
}

// FormatInstruction returns a text like "Turn left" or "At the roundabout, exit 2".
func (routeSheetView) FormatInstruction(maneuver apimodel.Maneuver) string {
	if maneuver.ExitNumber != nil {
		return fmt.Sprintf("%s %d", instructionsByManeuverType[maneuver.Type], *maneuver.ExitNumber)
	}
	return instructionsByManeuverType[maneuver.Type]
}
