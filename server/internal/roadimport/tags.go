package roadimport

import (
	"cmp"
	"regexp"
	"slices"
	"strconv"
	"strings"

	"camber/server/internal/geo"
	"camber/server/internal/osm"
	"camber/server/internal/roadgraph"
)

const (
	urbanSpeedKmh = 50
	minSpeedKmh   = 5
)

var defaultsByHighway = map[string]roadgraph.Road{
	"motorway":      {Class: roadgraph.ClassMotorway, SpeedKmh: 110},
	"trunk":         {Class: roadgraph.ClassTrunk, SpeedKmh: 90},
	"primary":       {Class: roadgraph.ClassPrimary, SpeedKmh: 80},
	"secondary":     {Class: roadgraph.ClassSecondary, SpeedKmh: 72},
	"tertiary":      {Class: roadgraph.ClassTertiary, SpeedKmh: 62},
	"unclassified":  {Class: roadgraph.ClassUnclassified, SpeedKmh: 45},
	"residential":   {Class: roadgraph.ClassResidential, SpeedKmh: 30},
	"living_street": {Class: roadgraph.ClassDestinationOnly, SpeedKmh: 10},
}

var (
	// accessKeys are ordered from the most to the least specific.
	accessKeys        = []string{"motorcar", "motor_vehicle", "vehicle", "access"}
	publicAccess      = []string{"yes", "permissive", "designated", "official", "unknown"}
	destinationAccess = []string{"destination", "delivery", "customers"}
	passableBarriers  = []string{"", "no", "gate", "lift_gate", "cattle_grid", "toll_booth", "border_control", "entrance", "height_restrictor"}
	unpavedSurfaces   = []string{
		"unpaved", "gravel", "fine_gravel", "compacted", "pebblestone", "rock", "dirt", "earth", "ground", "grass", "mud", "sand",
	}
	unpavedTrackTypes = []string{"grade2", "grade3", "grade4", "grade5"}
	offRoadSmoothness = []string{"very_bad", "horrible", "very_horrible", "impassable"}

	// closurePattern captures the condition of `no @ (Nov-May)` if it names a month or a season.
	closurePattern = regexp.MustCompile(
		`\bno\s*@\s*\(?([^;()]*\b(?:Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec|winter|summer|snow)\b[^;()]*)`)
)

// parseRoad returns false unless tags describe a paved road that is open to cars.
func parseRoad(tags osm.Tags) (roadgraph.Road, bool) {
	highway, isLink := strings.CutSuffix(tags["highway"], "_link")
	road, isRoad := defaultsByHighway[highway]
	access := getAccess(tags)
	if !isRoad || (access != "" && !isAccessAllowed(access)) || !isPaved(tags) || tags["area"] == "yes" || tags["oneway"] == "reversible" {
		return roadgraph.Road{}, false
	}
	if slices.Contains(destinationAccess, access) {
		road.Class = roadgraph.ClassDestinationOnly
	}
	road.Name = cmp.Or(tags["name"], tags["ref"])
	road.SpeedKmh = limitSpeedKmh(road.SpeedKmh, cmp.Or(tags["maxspeed"], tags["maxspeed:forward"], tags["maxspeed:backward"]))
	road.IsLink = isLink
	road.IsRoundabout = tags["junction"] == "roundabout" || tags["junction"] == "circular"
	isOneWayImplied := (road.IsRoundabout || tags["highway"] == "motorway") && tags["oneway"] != "no"
	road.IsOneWay = isOneWayImplied || slices.Contains([]string{"yes", "1", "true", "-1"}, tags["oneway"])
	road.IsTunnel, road.IsBridge = isSet(tags["tunnel"]), isSet(tags["bridge"])
	road.ClosedPeriod, road.IsSeasonal = parseSeasonalClosure(tags)
	return road, true
}

func isSet(value string) bool { return value != "" && value != "no" }

func getAccess(tags osm.Tags) string {
	for _, key := range accessKeys {
		if tags[key] != "" {
			return tags[key]
		}
	}
	return ""
}

func isAccessAllowed(access string) bool {
	return slices.Contains(publicAccess, access) || slices.Contains(destinationAccess, access)
}

func isPaved(tags osm.Tags) bool {
	return !slices.Contains(unpavedSurfaces, tags["surface"]) && !slices.Contains(unpavedTrackTypes, tags["tracktype"]) &&
		!slices.Contains(offRoadSmoothness, tags["smoothness"]) && tags["4wd_only"] != "yes"
}

func isBlockingBarrier(tags osm.Tags) bool {
	if access := getAccess(tags); access != "" && tags["barrier"] != "" {
		return !isAccessAllowed(access)
	}
	return !slices.Contains(passableBarriers, tags["barrier"])
}

func limitSpeedKmh(speedKmh float64, maxSpeed string) float64 {
	if strings.HasSuffix(maxSpeed, ":urban") {
		return min(speedKmh, urbanSpeedKmh)
	}
	number, isMph := strings.CutSuffix(maxSpeed, "mph")
	limit, err := strconv.Atoi(strings.TrimSpace(number))
	switch {
	case err != nil || limit < minSpeedKmh:
		return speedKmh
	case isMph:
		return min(speedKmh, float64(limit)*geo.KmPerMile)
	default:
		return min(speedKmh, float64(limit))
	}
}

func parseSeasonalClosure(tags osm.Tags) (closedPeriod string, isSeasonal bool) {
	for _, key := range accessKeys {
		if match := closurePattern.FindStringSubmatch(tags[key+":conditional"]); match != nil {
			return strings.TrimSpace(match[1]), true
		}
	}
	return "", isSet(tags["seasonal"])
}
