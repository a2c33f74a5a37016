// Package elevation reads SRTM terrain tiles.
package elevation

import (
	"archive/zip"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
	"math"
	"os"
	"path/filepath"
	"regexp"
	"strconv"
	"strings"

	"camber/server/internal/geo"
)

const (
	voidSample      = math.MinInt16
	srtm3SideLength = 1201
	srtm1SideLength = 3601
	bytesPerSample  = 2
)

var tileNamePattern = regexp.MustCompile(`^([NS])(\d{2})([EW])(\d{3})\.`)

// Model gives the height of the terrain.
type Model interface {
	// GetElevationM returns false where the model has no data.
	GetElevationM(point geo.Point) (float64, bool)
}

// TileSet is a Model of SRTM tiles by their one-degree cell. The zero value has no data.
type TileSet map[geo.Cell]tile

// tile holds sideLength² samples in metres, north row first.
type tile struct {
	sideLength int
	samples    []int16
}

// ReadDirectory reads every .hgt.zip file in directory.
func ReadDirectory(directory string) (TileSet, error) {
	entries, err := os.ReadDir(directory)
	if err != nil {
		return nil, fmt.Errorf("read SRTM directory: %w", err)
	}
	tiles := TileSet{}
	for _, entry := range entries {
		if !strings.HasSuffix(strings.ToLower(entry.Name()), ".hgt.zip") {
			continue
		}
		path := filepath.Join(directory, entry.Name())
		cell, nameErr := parseTileName(entry.Name())
		tile, readErr := readTile(path)
		if err := errors.Join(nameErr, readErr); err != nil {
			return nil, fmt.Errorf("read SRTM tile %q: %w", path, err)
		}
		tiles[cell] = tile
	}
	return tiles, nil
}

func parseTileName(fileName string) (geo.Cell, error) {
	match := tileNamePattern.FindStringSubmatch(strings.ToUpper(fileName))
	if match == nil {
		return geo.Cell{}, errors.New("file name must start with the south-west corner, as in N42E001.hgt.zip")
	}
	signs := map[string]string{"S": "-", "W": "-"}
	lat, latErr := strconv.Atoi(signs[match[1]] + match[2])
	lon, lonErr := strconv.Atoi(signs[match[3]] + match[4])
	return geo.Cell{Row: int32(lat), Column: int32(lon)}, errors.Join(latErr, lonErr)
}

func readTile(path string) (tile, error) {
	archive, err := zip.OpenReader(path)
	if err != nil {
		return tile{}, err
	}
	defer archive.Close()
	for _, entry := range archive.File {
		for _, sideLength := range []int{srtm3SideLength, srtm1SideLength} {
			if entry.UncompressedSize64 == uint64(sideLength*sideLength*bytesPerSample) {
				return decodeTile(entry, sideLength)
			}
		}
	}
	return tile{}, fmt.Errorf("archive has no entry of %d² or %d² samples", srtm3SideLength, srtm1SideLength)
}

func decodeTile(entry *zip.File, sideLength int) (tile, error) {
	reader, err := entry.Open()
	if err != nil {
		return tile{}, err
	}
	defer reader.Close()
	content, err := io.ReadAll(reader)
	if err != nil {
		return tile{}, err
	}
	decoded := tile{sideLength: sideLength, samples: make([]int16, sideLength*sideLength)}
	if _, err := binary.Decode(content, binary.BigEndian, decoded.samples); err != nil {
		return tile{}, err
	}
	for row := range sideLength {
		fillVoids(decoded.samples[row*sideLength : (row+1)*sideLength])
	}
	return decoded, nil
}

// fillVoids interpolates each run of voids between its neighbours. A run at an end of row takes its one neighbour.
func fillVoids(row []int16) {
	for start := 0; start < len(row); start++ {
		end := start
		for end < len(row) && row[end] == voidSample {
			end++
		}
		if end == start {
			continue
		}
		before, after := row[max(start-1, 0)], row[min(end, len(row)-1)]
		if start == 0 {
			before = after
		}
		if end == len(row) {
			after = before
		}
		for index := start; index < end; index++ {
			row[index] = before + int16(int(after-before)*(index-start+1)/(end-start+1))
		}
		start = end
	}
}

// GetElevationM interpolates bilinearly between the four samples around point.
func (s TileSet) GetElevationM(point geo.Point) (float64, bool) {
	cell := geo.GetCell(point, 1)
	tile, isFound := s[cell]
	if !isFound {
		return 0, false
	}
	x := (point.Lon() - float64(cell.Column)) * float64(tile.sideLength-1)
	y := (float64(cell.Row+1) - point.Lat()) * float64(tile.sideLength-1)
	column, row := min(int(x), tile.sideLength-2), min(int(y), tile.sideLength-2)
	north, south := tile.samples[row*tile.sideLength+column:], tile.samples[(row+1)*tile.sideLength+column:]
	if north[0] == voidSample || south[0] == voidSample {
		return 0, false
	}
	northM := float64(north[0]) + float64(north[1]-north[0])*(x-float64(column))
	southM := float64(south[0]) + float64(south[1]-south[0])*(x-float64(column))
	return northM + (southM-northM)*(y-float64(row)), true
}
