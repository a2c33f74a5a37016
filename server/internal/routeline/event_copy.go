package routeline

import (
	"camber/server/internal/apimodel"
	"camber/server/internal/database"
	"camber/server/internal/geo"
)

// TrimFormerMeetingPoint trims each end of an event's copy that lies at formerPoint but not at meetingPoint. It is for
// a copy whose source route cannot be loaded.
func TrimFormerMeetingPoint(line apimodel.RouteLine, formerPoint, meetingPoint geo.Point) (apimodel.RouteLine, error) {
	isKept := func(end geo.Point) bool {
		return end.DistanceM(formerPoint) > meetingPointToleranceM || end.DistanceM(meetingPoint) <= meetingPointToleranceM
	}
	return trimPrivateEnds(line, database.Route{
		SharedName:    line.Name,
		IsStartPublic: isKept(line.Geometry[0]),
		IsEndPublic:   isKept(line.Geometry[len(line.Geometry)-1]),
		StartTrimM:    ChooseTrimM(),
		EndTrimM:      ChooseTrimM(),
	})
}
