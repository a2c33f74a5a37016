package route

import (
	"cmp"
	"regexp"
	"strings"
	"unicode/utf8"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
	"camber/server/internal/gpx"
	"camber/server/internal/usertext"
)

const maxNameLength = 80

var fileExtensionPattern = regexp.MustCompile(`(?i)(\.gpx|\.xml)+$`)

func validateName(input, field string) (string, error) {
	name, err := usertext.TrimRequired(usertext.CollapseSpaces(input), field)
	if length := utf8.RuneCountInString(name); length > maxNameLength {
		return "", apperror.New(apperror.Invalid, "too_long", "%s has %d characters, expected at most %d", field, length, maxNameLength).WithField(field)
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

// deriveSharedName names line from its geometry alone, because a file's or a drive's name can be a home address.
func (s *Service) deriveSharedName(line apimodel.RouteLine) string {
	return cmp.Or(s.router.NameLine(line.Geometry), getDefaultName(line))
}

// getImportedName returns the name in path, or else one from fileName. It is empty if neither gives one.
func getImportedName(path gpx.Path, fileName *string) string {
	if path.Name != "" || fileName == nil {
		return truncateName(path.Name)
	}
	return truncateName(strings.ReplaceAll(fileExtensionPattern.ReplaceAllString(*fileName, ""), "_", " "))
}
