// Package sampleregion generates an imaginary mountain region, so that development needs no download.
package sampleregion

import (
	"fmt"
	"math"
	"math/rand/v2"
	"strings"

	"camber/server/internal/elevation"
	"camber/server/internal/geo"
	"camber/server/internal/osm"
)

const (
	villagesPerSide = 15
	villageSpacingM = 4200
	lakeRadiusM     = 620
	forestCount     = 360
	roadStepM       = 30
	// A wider swing makes a road cross itself.
	maxRoadSwingRad = 1.55
)

var (
	center       = geo.Point{46.5, 9.5}
	namePrefixes = strings.Fields("Alder Ash Birch Bram Clear Crow Elm Fern Glen Hazel High Iron Kings Lark Mill Oak Raven Silver Stone Thorn Wolf")
	nameSuffixes = strings.Fields("bridge brook combe dale fell field ford haven mere stead wick")
)

type village struct {
	name  string
	point geo.Point
}

type generator struct {
	osm.Builder
	random  *rand.Rand
	terrain *terrain
}

// Generate returns the same region on every call: a jittered grid of villages, with forests and lakes between them.
func Generate() (*osm.Extract, elevation.Model) {
	random := rand.New(rand.NewPCG(7, 11))
	g := &generator{random: random, terrain: &terrain{noise: newNoiseField(random)}}
	var villages [villagesPerSide][villagesPerSide]village
	for index, nameIndex := range random.Perm(len(namePrefixes) * len(nameSuffixes))[:villagesPerSide*villagesPerSide] {
		row, column := index/villagesPerSide, index%villagesPerSide
		name := namePrefixes[nameIndex/len(nameSuffixes)] + nameSuffixes[nameIndex%len(nameSuffixes)]
		villages[row][column] = village{name: name, point: g.getJitteredPoint(float64(row), float64(column), 0.22)}
		g.addVillage(villages[row][column], row%3 == 1 && column%3 == 1)
		if row > 0 && column > 0 && (3*row+column)%11 == 6 {
			lakeCenter := villages[row][column].point.Interpolate(villages[row-1][column-1].point, 0.5).
				Interpolate(villages[row-1][column].point.Interpolate(villages[row][column-1].point, 0.5), 0.5)
			g.terrain.lakeCenters = append(g.terrain.lakeCenters, lakeCenter)
			g.WaterBodies = append(g.WaterBodies, g.terrain.newBlob(lakeCenter, lakeRadiusM))
		}
	}
	for line := range villagesPerSide {
		highway := []string{"tertiary", "primary", "secondary"}[line%3]
		for index := 1; index < villagesPerSide; index++ {
			g.addRoad(villages[line][index-1], villages[line][index], osm.Tags{"highway": highway, "ref": fmt.Sprintf("B%d", 10+line)})
			if to := villages[index][line]; highway == "primary" || (index+2*line)%5 != 0 {
				g.addRoad(villages[index-1][line], to, osm.Tags{"highway": highway, "name": to.name + " Road"})
			}
		}
	}
	for range forestCount {
		forestCenter := g.getJitteredPoint(villagesPerSide/2, villagesPerSide/2, villagesPerSide/2+1)
		g.Forests = append(g.Forests, g.terrain.newBlob(forestCenter, 600+1500*random.Float64()))
	}
	return &g.Extract, g.terrain
}

func (g *generator) getJitteredPoint(row, column, maxJitter float64) geo.Point {
	getOffsetM := func(index float64) float64 {
		return (index - villagesPerSide/2 + maxJitter*(2*g.random.Float64()-1)) * villageSpacingM
	}
	// Rotating and warping hides the grid.
	const warpM, warpWavelengthM = 5500, 15000
	eastM, northM := 0.88*getOffsetM(column)-0.48*getOffsetM(row), 0.48*getOffsetM(column)+0.88*getOffsetM(row)
	return center.Translate(
		eastM+warpM*g.terrain.noise.getValue(center.Translate(eastM, northM), warpWavelengthM),
		northM+warpM*g.terrain.noise.getValue(center.Translate(-northM, eastM), warpWavelengthM),
	)
}

func (g *generator) addVillage(settlement village, isTown bool) {
	tags := osm.Tags{"place": "village", "name": settlement.name}
	if isTown {
		tags["place"] = "town"
		g.AddNode(osm.Tags{"amenity": "cafe", "name": settlement.name + " Coffee House"}, settlement.point.Translate(90, 90))
		g.AddNode(osm.Tags{"amenity": "fuel", "name": settlement.name + " Service Station"}, settlement.point.Translate(-120, -120))
	}
	g.AddNode(tags, settlement.point)
	for index, name := range []string{"Church Street", "Market Street", "Orchard Lane"} {
		sine, cosine := math.Sincos(math.Pi * (float64(index) + 0.3 + 0.4*g.random.Float64()) / 2)
		streetEnd := settlement.point.Translate(260*cosine, 260*sine)
		g.AddWay(osm.Tags{"highway": "residential", "name": name}, g.newMeander(settlement.point, streetEnd, 0.3))
	}
}

func (g *generator) addRoad(from, to village, tags osm.Tags) {
	const minPassClimbM = 220
	ruggedness := g.terrain.getRuggedness(from.point.Interpolate(to.point, 0.5))
	line := g.newMeander(from.point, to.point, min(maxRoadSwingRad, 0.7+1.7*ruggedness*g.random.Float64()))
	g.AddWay(tags, line)
	midpoint := line[len(line)/2]
	fromM, _ := g.terrain.GetElevationM(from.point)
	toM, _ := g.terrain.GetElevationM(to.point)
	if midpointM, _ := g.terrain.GetElevationM(midpoint); midpointM > max(fromM, toM)+minPassClimbM {
		g.AddNode(osm.Tags{"mountain_pass": "yes", "name": to.name + " Pass"}, midpoint)
	}
}

// newMeander walks with a heading that swings by up to maxSwingRad, then rotates and scales the walk onto from and to.
func (g *generator) newMeander(from, to geo.Point, maxSwingRad float64) geo.Line {
	walk := make([]complex128, int(1.3*from.DistanceM(to)/roadStepM))
	phaseRad := 0.0
	for index := 1; index < len(walk); index++ {
		fraction := float64(index) / float64(len(walk))
		point := from.Interpolate(to, fraction)
		phaseRad += 0.36 + 0.6*g.terrain.noise.getValue(point, 450)
		swingRad := maxSwingRad * math.Sqrt(math.Sin(math.Pi*fraction)) * min(1.05, 0.8+g.terrain.noise.getValue(point, 700))
		sine, cosine := math.Sincos(swingRad*math.Sin(phaseRad) + 1.9*g.terrain.noise.getValue(point, 1300))
		walk[index] = walk[index-1] + complex(cosine, sine)
	}
	transform := complex(from.OffsetM(to)) / walk[len(walk)-1]
	var line geo.Line
	for _, position := range walk[:len(walk)-1] {
		line = append(line, from.Translate(real(position*transform), imag(position*transform)))
	}
	return append(line, to)
}
