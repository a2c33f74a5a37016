package elevation

import (
	"archive/zip"
	"encoding/binary"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/geo"
)

func writeTileDirectory(t *testing.T, fileName string, samples []int16) string {
	directory := t.TempDir()
	file, err := os.Create(filepath.Join(directory, fileName))
	require.NoError(t, err)
	defer file.Close()
	archive := zip.NewWriter(file)
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: "tile.hgt"})
	require.NoError(t, err)
	require.NoError(t, binary.Write(entry, binary.BigEndian, samples))
	require.NoError(t, archive.Close())
	return directory
}

func TestTileCoversTheDegreeNorthEastOfItsName(t *testing.T) {
	samples := make([]int16, srtm3SideLength*srtm3SideLength)
	for index := range samples {
		samples[index] = int16(index/srtm3SideLength + 2*(index%srtm3SideLength))
	}
	tiles, err := ReadDirectory(writeTileDirectory(t, "S09W078.hgt.zip", samples))
	require.NoError(t, err)

	actualM, isInside := tiles.GetElevationM(geo.Point{-8.25, -77.5})
	_, isOutsideFound := tiles.GetElevationM(geo.Point{-9.25, -77.5})

	assert.True(t, isInside)
	assert.InDelta(t, 300+2*600, actualM, 0.01)
	assert.False(t, isOutsideFound)
}

func TestFillVoidsInterpolatesBetweenNeighbours(t *testing.T) {
	row := []int16{voidSample, 100, voidSample, voidSample, 130, voidSample}

	fillVoids(row)

	assert.Equal(t, []int16{100, 100, 110, 120, 130, 130}, row)
}

func TestReadDirectoryNamesFaultsOfTile(t *testing.T) {
	_, err := ReadDirectory(writeTileDirectory(t, "alps.hgt.zip", make([]int16, 100)))

	assert.ErrorContains(t, err, "alps.hgt.zip")
	assert.ErrorContains(t, err, "south-west corner")
	assert.ErrorContains(t, err, "no entry of 1201²")
}
