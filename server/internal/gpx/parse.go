// Package gpx reads and writes GPS Exchange Format files.
package gpx

import (
	"encoding/xml"
	"errors"
	"io"
	"math"
	"strconv"
	"strings"

	"golang.org/x/net/html/charset"

	"camber/server/internal/apperror"
	"camber/server/internal/geo"
)

// encoding/xml keeps every open element and the whole current token in memory.
const (
	maxElementPathBytes = 512
	maxTokenBytes       = 1 << 20
)

// point is a wpt, trkpt, rtept or Garmin rpt element.
type point struct {
	position geo.Point
	// elevationM is NaN if unknown.
	elevationM float64
}

// pointList is a trk or rte element.
type pointList struct {
	name   string
	points []point
}

// parser collects a file's points from a token stream. It ignores namespaces, so GPX 1.0 and 1.1 read alike.
type parser struct {
	decoder       *xml.Decoder
	maxPointCount int
	pointCount    int
	// elementPath joins the open elements, as in "/gpx/trk/name".
	elementPath string
	text        []byte
	current     pointList

	documentName   string
	waypointCount  int
	tracks, routes []pointList
}

// Parse returns the line of a GPX 1.0 or 1.1 file. It stops reading at the first point beyond maxPointCount.
func Parse(reader io.Reader, maxPointCount int) (Path, error) {
	tokenReader := &io.LimitedReader{R: reader}
	p := &parser{decoder: xml.NewDecoder(tokenReader), maxPointCount: maxPointCount}
	p.decoder.CharsetReader = charset.NewReaderLabel
	for {
		tokenReader.N = maxTokenBytes
		token, err := p.decoder.Token()
		if err != nil {
			return Path{}, p.convertReadError(err, tokenReader.N == 0)
		}
		switch token := token.(type) {
		case xml.StartElement:
			if err := p.openElement(token); err != nil {
				return Path{}, err
			}
		case xml.CharData:
			p.text = append(p.text, token...)
		case xml.EndElement:
			if p.closeElement(); p.elementPath == "" {
				return p.buildPath()
			}
		}
	}
}

// convertReadError keeps err in the chain, because it can be the request's body limit.
func (p *parser) convertReadError(err error, isTokenTooLong bool) error {
	switch {
	case p.elementPath == "":
		return errors.Join(apperror.New(apperror.Unprocessable, "not_gpx", "no gpx element found in UTF-8 or the declared encoding: %v", err), err)
	case isTokenTooLong:
		return p.newContentError("gpx_malformed", "a tag or text exceeds "+strconv.Itoa(maxTokenBytes)+" bytes")
	default:
		return errors.Join(apperror.New(apperror.Unprocessable, "gpx_malformed", "%v", err), err)
	}
}

func (p *parser) newContentError(code, reason string) error {
	lineNumber, _ := p.decoder.InputPos()
	return apperror.New(apperror.Unprocessable, code, "line %d: %s", lineNumber, reason)
}

func (p *parser) openElement(element xml.StartElement) error {
	if p.elementPath == "" && element.Name.Local != "gpx" {
		return apperror.New(apperror.Unprocessable, "not_gpx", "the root element is %.40q, expected gpx", element.Name.Local)
	}
	p.elementPath += "/" + element.Name.Local
	p.text = p.text[:0]
	if len(p.elementPath) > maxElementPathBytes {
		return p.newContentError("gpx_malformed", "elements are nested too deeply")
	}
	switch p.elementPath {
	case "/gpx/wpt", "/gpx/trk/trkseg/trkpt", "/gpx/rte/rtept", "/gpx/rte/rtept/extensions/RoutePointExtension/rpt":
		return p.addPoint(element)
	}
	return nil
}

func (p *parser) addPoint(element xml.StartElement) error {
	if p.pointCount++; p.pointCount > p.maxPointCount {
		return apperror.New(apperror.TooLarge, "too_many_points", "the file has more than %d points", p.maxPointCount)
	}
	lat, lon := math.NaN(), math.NaN()
	for _, attribute := range element.Attr {
		switch attribute.Name.Local {
		case "lat":
			lat = parseDecimal(attribute.Value)
		case "lon":
			lon = parseDecimal(attribute.Value)
		}
	}
	if isInRange := math.Abs(lat) <= 90 && math.Abs(lon) <= 180; !isInRange {
		return p.newContentError("gpx_invalid_coordinate", element.Name.Local+" needs lat within ±90 and lon within ±180, with a decimal point")
	}
	p.current.points = append(p.current.points, point{position: geo.Point{lat, lon}, elevationM: math.NaN()})
	return nil
}

func (p *parser) closeElement() {
	switch p.elementPath {
	case "/gpx/name", "/gpx/metadata/name":
		p.documentName = string(p.text)
	case "/gpx/trk/name", "/gpx/rte/name":
		p.current.name = string(p.text)
	case "/gpx/trk/trkseg/trkpt/ele", "/gpx/rte/rtept/ele":
		p.current.points[len(p.current.points)-1].elevationM = parseDecimal(string(p.text))
	case "/gpx/wpt":
		p.waypointCount++
		p.current = pointList{}
	case "/gpx/trk":
		p.tracks, p.current = appendDistinct(p.tracks, p.current), pointList{}
	case "/gpx/rte":
		p.routes, p.current = appendDistinct(p.routes, p.current), pointList{}
	}
	p.elementPath = p.elementPath[:strings.LastIndexByte(p.elementPath, '/')]
}

// parseDecimal returns NaN if text is not a number.
func parseDecimal(text string) float64 {
	value, err := strconv.ParseFloat(strings.TrimSpace(text), 64)
	if err != nil {
		return math.NaN()
	}
	return value
}
