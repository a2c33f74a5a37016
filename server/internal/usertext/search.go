package usertext

import (
	"unicode"

	"golang.org/x/text/runes"
	"golang.org/x/text/unicode/norm"
)

// FoldForSearch returns text without case, accents and repeated white space, for substring matching.
func FoldForSearch(text string) string {
	return CollapseSpaces(runes.Remove(runes.In(unicode.Mn)).String(norm.NFD.String(FoldCase(text))))
}
