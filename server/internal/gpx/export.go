package gpx

import (
	"encoding/xml"
	"fmt"
	"strconv"
	"time"

	"camber/server/internal/geo"
)

// maxRoutePointCount is the most rtept elements that older GPS devices accept.
const maxRoutePointCount = 250

// RecordedPoint is one position of a recorded track.
type RecordedPoint struct {
	Position   geo.Point
	ElevationM *float64
	Time       time.Time
}

// The schema prescribes the order of these fields.
type exportDocument struct {
	XMLName xml.Name     `xml:"http://www.topografix.com/GPX/1/1 gpx"`
	Version string       `xml:"version,attr"`
	Creator string       `xml:"creator,attr"`
	Name    string       `xml:"metadata>name"`
	Route   *exportRoute `xml:"rte"`
	Track   exportTrack  `xml:"trk"`
}

type exportRoute struct {
	Name   string        `xml:"name"`
	Points []exportPoint `xml:"rtept"`
}

type exportTrack struct {
	Name     string          `xml:"name"`
	Segments []exportSegment `xml:"trkseg"`
}

type exportSegment struct {
	Points []exportPoint `xml:"trkpt"`
}

type exportPoint struct {
	Lat       string `xml:"lat,attr"`
	Lon       string `xml:"lon,attr"`
	Elevation string `xml:"ele,omitempty"`
	Time      string `xml:"time,omitempty"`
}

// EncodeTrack returns a GPX 1.1 file with one trkseg for each of segments.
func EncodeTrack(name string, segments [][]RecordedPoint) ([]byte, error) {
	exportSegments := make([]exportSegment, len(segments))
	for index, segment := range segments {
		for _, recordedPoint := range segment {
			point := newExportPoint(recordedPoint.Position)
			point.Time = recordedPoint.Time.UTC().Format(time.RFC3339Nano)
			if recordedPoint.ElevationM != nil {
				point.Elevation = formatDecimal(*recordedPoint.ElevationM)
			}
			exportSegments[index].Points = append(exportSegments[index].Points, point)
		}
	}
	return encodeDocument(name, nil, exportSegments)
}

// EncodeRoute returns a GPX 1.1 file with line simplified as an rte and complete as a trk.
func EncodeRoute(name string, line geo.Line) ([]byte, error) {
	route := &exportRoute{Name: name, Points: newExportPoints(line.SimplifyToCount(maxRoutePointCount))}
	return encodeDocument(name, route, []exportSegment{{Points: newExportPoints(line)}})
}

func encodeDocument(name string, route *exportRoute, segments []exportSegment) ([]byte, error) {
	document := exportDocument{Version: "1.1", Creator: "Camber", Name: name, Route: route, Track: exportTrack{Name: name, Segments: segments}}
	content, err := xml.MarshalIndent(document, "", " ")
	if err != nil {
		return nil, fmt.Errorf("encode GPX: %w", err)
	}
	return append([]byte(xml.Header), content...), nil
}

func newExportPoints(line geo.Line) []exportPoint {
	points := make([]exportPoint, len(line))
	for index, position := range line {
		points[index] = newExportPoint(position)
	}
	return points
}

func newExportPoint(position geo.Point) exportPoint {
	lon := position.Lon()
	// The schema's longitude range is [-180, 180).
	if lon == 180 {
		lon = -180
	}
	return exportPoint{Lat: formatDecimal(position.Lat()), Lon: formatDecimal(lon)}
}

// formatDecimal avoids exponents, which xsd:decimal does not allow.
func formatDecimal(value float64) string {
	return strconv.FormatFloat(value, 'f', -1, 64)
}
