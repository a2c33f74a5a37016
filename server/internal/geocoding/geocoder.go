// Package geocoding finds places by name and names positions.
package geocoding

import (
	"cmp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"

	"camber/server/internal/geo"
	"camber/server/internal/roadgraph"
)

// letterReplacer folds the letters that Unicode does not decompose into a base letter and an accent.
var letterReplacer = strings.NewReplacer("ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ı", "i", "ς", "σ")

// Geocoder searches the places of one graph. It is safe for concurrent use.
type Geocoder struct {
	graph *roadgraph.Graph
	// entries are sorted by suffix.
	entries []indexEntry
}

// indexEntry is the folded name of a place from the start of one of its words.
type indexEntry struct {
	suffix      string
	place       *roadgraph.Place
	isFirstWord bool
}

// NewGeocoder indexes the places of graph. With a nil graph nothing is found.
func NewGeocoder(graph *roadgraph.Graph) *Geocoder {
	if graph == nil {
		return &Geocoder{}
	}
	var entries []indexEntry
	for index, place := range graph.Places {
		name := foldName(place.Name)
		for suffix := name; suffix != ""; _, suffix, _ = strings.Cut(suffix, " ") {
			entries = append(entries, indexEntry{suffix: removeSpaces(suffix), place: &graph.Places[index], isFirstWord: suffix == name})
		}
	}
	slices.SortStableFunc(entries, func(a, b indexEntry) int { return strings.Compare(a.suffix, b.suffix) })
	return &Geocoder{graph: graph, entries: entries}
}

// foldName returns the words of name in lower case, without accents or punctuation, joined by single spaces.
func foldName(name string) string {
	unaccented := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(name))
	isSeparator := func(character rune) bool { return !unicode.In(character, unicode.Letter, unicode.Number, unicode.Mark) }
	return strings.Join(strings.FieldsFunc(letterReplacer.Replace(unaccented), isSeparator), " ")
}

// removeSpaces lets "st anns" match "St. Ann's".
func removeSpaces(foldedName string) string { return strings.ReplaceAll(foldedName, " ", "") }

type match struct {
	place     *roadgraph.Place
	rank      int
	distanceM float64
}

// SearchPlaces returns at most limit places with a word that starts with query, ignoring case and accents.
// Settlements whose name starts with query come first. Within each group, places nearer to origin, which can be nil,
// come first.
func (g *Geocoder) SearchPlaces(query string, origin *geo.Point, limit int) []roadgraph.Place {
	matches := g.findMatches(removeSpaces(foldName(query)), origin)
	slices.SortStableFunc(matches, func(a, b match) int { return cmp.Or(a.rank-b.rank, cmp.Compare(a.distanceM, b.distanceM)) })
	var places []roadgraph.Place
	for _, match := range matches {
		if len(places) < limit && !slices.Contains(places, *match.place) {
			places = append(places, *match.place)
		}
	}
	return places
}

func (g *Geocoder) findMatches(prefix string, origin *geo.Point) []match {
	if prefix == "" {
		return nil
	}
	firstIndex, _ := slices.BinarySearchFunc(g.entries, prefix, func(entry indexEntry, prefix string) int {
		return strings.Compare(entry.suffix, prefix)
	})
	var matches []match
	for _, entry := range g.entries[firstIndex:] {
		if !strings.HasPrefix(entry.suffix, prefix) {
			break
		}
		found := match{place: entry.place, rank: 1}
		if entry.isFirstWord && slices.Contains(roadgraph.SettlementKinds, entry.place.Kind) {
			found.rank = 0
		}
		if origin != nil {
			found.distanceM = origin.DistanceM(entry.place.Point)
		}
		matches = append(matches, found)
	}
	return matches
}
