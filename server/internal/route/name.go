package route

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/gpx"
	"camber/server/internal/routeline"
	"camber/server/internal/usertext"
)

const maxNameLength = 80

var (
	// Planners name a route after the addresses of its ends, as in "12 Elm Road to Ordino".
	endToEndNamePattern  = regexp.MustCompile(`(?i)\b(from|to|nach)\b|→|->`)
	fileExtensionPattern = regexp.MustCompile(`(?i)(\.gpx|\.xml)+$`)
)

func validateName(input string) (string, error) {
	name, err := usertext.TrimRequired(usertext.CollapseSpaces(input), "name")
	if length := utf8.RuneCountInString(name); length > maxNameLength {
		return "", apperror.New(apperror.Invalid, "too_long", "name has %d characters, expected at most %d", length, maxNameLength).WithField("name")
	}
	return name, err
}

// truncateName fits a name that the user did not type to maxNameLength.
func truncateName(name string) string {
	characters := []rune(usertext.CollapseSpaces(name))
	if len(characters) <= maxNameLength {
		return string(characters)
	}
	return string(characters[:maxNameLength-1]) + "…"
}

func getDefaultName(line apimodel.RouteLine) string {
	if detectMode(line) == apimodel.RouteModeLoop {
		return "Round trip"
	}
	return "Scenic drive"
}

// chooseImportNames returns the owner's name for path and the one that other people get, which is defaultName if the
// owner's can identify an end.
func chooseImportNames(path gpx.Path, fileName *string, defaultName string) (name, sharedName string) {
	name = path.Name
	if name == "" && fileName != nil {
		name = strings.ReplaceAll(fileExtensionPattern.ReplaceAllString(*fileName, ""), "_", " ")
	}
	name = cmp.Or(truncateName(name), defaultName)
	if endToEndNamePattern.MatchString(name) || mentionsEndPoint(name, path) {
		return name, defaultName
	}
	return name, name
}

func mentionsEndPoint(name string, path gpx.Path) bool {
	start, end := path.Geometry[0], path.Geometry[len(path.Geometry)-1]
	foldedName := usertext.FoldCase(name)
	return slices.ContainsFunc(path.NamedPoints, func(point gpx.NamedPoint) bool {
		isNearEnd := min(point.Position.DistanceM(start), point.Position.DistanceM(end)) <= routeline.MaxTrimM
		return isNearEnd && strings.Contains(foldedName, usertext.FoldCase(point.Name))
	})
}
