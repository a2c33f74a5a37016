package media_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/jpeg"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"camber/server/internal/apimodel"
	"camber/server/internal/apitest"
)

// rotatedEXIFSegment is an APP1 segment whose only tag is orientation 6, a quarter turn.
var rotatedEXIFSegment = []byte("\xff\xe1\x00\x22Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08" +
	"\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00")

func encodeJPEG(t *testing.T, width, height int) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return encoded.Bytes()
}

func storeRotatedPhoto(t *testing.T, width, height int) []byte {
	user := apitest.NewServer(t).SignUp(t, "Alex")
	photo := slices.Insert(encodeJPEG(t, width, height), 2, rotatedEXIFSegment...)
	response := user.Get(t, apitest.Decode[apimodel.Media](t, user.UploadFile(t, photo)).URL)
	response.RequireSuccess(t)
	return response.Body
}

func TestUploadStoresPhotoUpright(t *testing.T) {
	t.Parallel()

	actual, err := jpeg.DecodeConfig(bytes.NewReader(storeRotatedPhoto(t, 40, 20)))

	require.NoError(t, err)
	assert.Equal(t, image.Pt(20, 40), image.Pt(actual.Width, actual.Height))
}

func TestUploadRemovesMetadata(t *testing.T) {
	t.Parallel()

	assert.NotContains(t, string(storeRotatedPhoto(t, 40, 20)), "Exif")
}

func TestUploadRejectsNonImage(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")

	actual := user.UploadFile(t, []byte("<svg></svg>")).DecodeError(t, http.StatusBadRequest)

	assert.Equal(t, "unsupported_photo", actual.Code)
}

func TestUploadRejectsPhotoAbovePixelLimit(t *testing.T) {
	t.Parallel()
	user := apitest.NewServer(t).SignUp(t, "Alex")
	photo := encodeJPEG(t, 8, 8)
	frameHeaderIndex := bytes.Index(photo, []byte{0xff, 0xc0})
	binary.BigEndian.PutUint16(photo[frameHeaderIndex+5:], 8000)
	binary.BigEndian.PutUint16(photo[frameHeaderIndex+7:], 8000)

	actual := user.UploadFile(t, photo).DecodeError(t, http.StatusRequestEntityTooLarge)

	assert.Equal(t, "photo_too_large", actual.Code)
}

func TestCleanupDeletesOnlyUnreferencedPhotos(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	user := server.SignUp(t, "Alex")
	avatarURL, unreferencedURL := user.UploadPhoto(t), user.UploadPhoto(t)
	user.Send(t, http.MethodPatch, "/me", map[string]any{"avatarUrl": avatarURL}).RequireSuccess(t)

	server.Clock.Advance(25 * time.Hour)
	server.RunJobs(t)

	assert.Equal(t, http.StatusOK, user.Get(t, avatarURL).Status)
	assert.Equal(t, http.StatusNotFound, user.Get(t, unreferencedURL).Status)
}
