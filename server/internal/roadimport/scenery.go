package roadimport

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"

	"camber/server/internal/geo"
	"camber/server/internal/osm"
)

const (
	sceneryCellSizeDeg = 0.002
	scenerySampleStepM = 100
	minWaterBodyAreaM2 = 5000
)

type sceneryKind uint8

const (
	sceneryForest sceneryKind = iota
	sceneryWater
	sceneryCoast
	sceneryViewpoint
	sceneryPass
)

// sceneryRules give the points that a road earns within radiusM of each kind of feature.
var sceneryRules = [...]struct{ radiusM, score float64 }{
	sceneryForest:    {radiusM: 50, score: 45},
	sceneryWater:     {radiusM: 200, score: 35},
	sceneryCoast:     {radiusM: 400, score: 70},
	sceneryViewpoint: {radiusM: 500, score: 30},
	sceneryPass:      {radiusM: 1000, score: 50},
}

// sceneryRaster holds, per cell, one bit for each sceneryKind that is near.
type sceneryRaster map[geo.Cell]uint8

func rasterizeScenery(extract *osm.Extract) sceneryRaster {
	raster := sceneryRaster{}
	for _, forest := range extract.Forests {
		raster.markOutline(forest, sceneryForest)
		raster.markInterior(forest, sceneryForest)
	}
	for _, waterBody := range extract.WaterBodies {
		if orbgeo.Area(waterBody) >= minWaterBodyAreaM2 {
			raster.markOutline(waterBody, sceneryWater)
		}
	}
	for _, river := range extract.Rivers {
		raster.markLine(river, sceneryWater)
	}
	for _, coastline := range extract.Coastlines {
		raster.markLine(coastline, sceneryCoast)
	}
	for _, node := range extract.Nodes {
		if node.Tags["tourism"] == "viewpoint" {
			raster.markLine(geo.Line{node.Point}, sceneryViewpoint)
		}
		if node.Tags["mountain_pass"] == "yes" {
			raster.markLine(geo.Line{node.Point}, sceneryPass)
		}
	}
	return raster
}

func (r sceneryRaster) markLine(line geo.Line, kind sceneryKind) {
	for _, point := range line.Measure().Sample(scenerySampleStepM) {
		for cell := range geo.ListCellsNear(point, sceneryRules[kind].radiusM, sceneryCellSizeDeg) {
			r[cell] |= 1 << kind
		}
	}
}

func (r sceneryRaster) markOutline(polygon orb.Polygon, kind sceneryKind) {
	outline := make(geo.Line, len(polygon[0]))
	for index, point := range polygon[0] {
		outline[index] = geo.Point{point.Lat(), point.Lon()}
	}
	r.markLine(outline, kind)
}

// markInterior is an even-odd scanline fill along the centre line of each row of cells.
func (r sceneryRaster) markInterior(polygon orb.Polygon, kind sceneryKind) {
	crossingColumnsByRow := map[int32][]int32{}
	for _, ring := range polygon {
		for index := 1; index < len(ring); index++ {
			from, to := ring[index-1], ring[index]
			fromRow, toRow := from.Lat()/sceneryCellSizeDeg-0.5, to.Lat()/sceneryCellSizeDeg-0.5
			for row := math.Ceil(min(fromRow, toRow)); row < max(fromRow, toRow); row++ {
				lon := from.Lon() + (to.Lon()-from.Lon())*(row-fromRow)/(toRow-fromRow)
				crossingColumnsByRow[int32(row)] = append(crossingColumnsByRow[int32(row)], int32(math.Floor(lon/sceneryCellSizeDeg)))
			}
		}
	}
	for row, columns := range crossingColumnsByRow {
		slices.Sort(columns)
		for index := 1; index < len(columns); index += 2 {
			for column := columns[index-1]; column <= columns[index]; column++ {
				r[geo.Cell{Row: row, Column: column}] |= 1 << kind
			}
		}
	}
}

// scoreLine returns the mean scenic score along line, from 0 to 100.
func (r sceneryRaster) scoreLine(line geo.MeasuredLine) float32 {
	var totalScore, sampleCount float64
	for _, point := range line.Sample(scenerySampleStepM) {
		kindBits, score := r[geo.GetCell(point, sceneryCellSizeDeg)], 0.0
		for kind, rule := range sceneryRules {
			if kindBits&(1<<kind) != 0 {
				score += rule.score
			}
		}
		totalScore, sampleCount = totalScore+min(score, 100), sampleCount+1
	}
	return float32(totalScore / sampleCount)
}
