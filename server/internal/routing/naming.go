package routing

import (
	"cmp"
	"slices"
	"unicode/utf8"

	"camber/server/internal/geo"
	"camber/server/internal/roadgraph"
)

const (
	namingStepM = 400
	// A name must not reveal where a route starts or ends.
	minEndDistanceM = 1000
	// Two names of maxPlaceNameLength characters and " and " fit in 60.
	maxPlaceNameLength = 27
)

// namingRules are ordered from the best kind of place to name a route after.
var namingRules = []struct {
	kind         roadgraph.PlaceKind
	maxDistanceM float64
}{
	{roadgraph.PlacePass, 250},
	{roadgraph.PlaceTown, 800},
	{roadgraph.PlaceVillage, 500},
}

type passedPlace struct {
	name                    string
	ruleIndex               int
	progressM, endDistanceM float64
}

// NameLine returns a name for a non-empty line from the passes and settlements along it, as for Route.Name.
func (r *Router) NameLine(line geo.Line) string {
	if r.network == nil {
		return ""
	}
	return chooseName(r.network.PlaceIndex, line.Measure(), nil)
}

// chooseName names the best two places along line, in driving order, whose combination is not in takenNames.
func chooseName(placeIndex roadgraph.PlaceIndex, line geo.MeasuredLine, takenNames []string) string {
	places := listPassedPlaces(placeIndex, line)
	for index, second := range places {
		for _, first := range places[:index] {
			name, reversedName := first.name+" and "+second.name, second.name+" and "+first.name
			if slices.Contains(takenNames, name) || slices.Contains(takenNames, reversedName) {
				continue
			}
			if first.progressM > second.progressM {
				return reversedName
			}
			return name
		}
	}
	if len(places) == 0 {
		return ""
	}
	return places[0].name
}

// listPassedPlaces sorts by kind, then the farthest from the ends of line first.
func listPassedPlaces(placeIndex roadgraph.PlaceIndex, line geo.MeasuredLine) []passedPlace {
	var places []passedPlace
	isListed := map[string]bool{}
	start, end := line.Points[0], line.Points[len(line.Points)-1]
	for progressM, point := range line.Sample(namingStepM * max(1, line.LengthM()/maxRouteLengthM)) {
		for ruleIndex, rule := range namingRules {
			place := placeIndex.FindNearestPlace(point, rule.maxDistanceM, rule.kind)
			if place == nil || isListed[place.Name] || utf8.RuneCountInString(place.Name) > maxPlaceNameLength {
				continue
			}
			isListed[place.Name] = true
			if endDistanceM := min(place.Point.DistanceM(start), place.Point.DistanceM(end)); endDistanceM > minEndDistanceM {
				places = append(places, passedPlace{name: place.Name, ruleIndex: ruleIndex, progressM: progressM, endDistanceM: endDistanceM})
			}
		}
	}
	slices.SortStableFunc(places, func(a, b passedPlace) int {
		return cmp.Or(a.ruleIndex-b.ruleIndex, cmp.Compare(b.endDistanceM, a.endDistanceM))
	})
	return places
}
