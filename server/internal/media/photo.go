package media

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"io"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"camber/server/internal/apperror"
)

const (
	maxPixelCount   = 60_000_000
	maxStoredSidePx = 2048
	jpegQuality     = 85
)

var (
	supportedFormats    = map[string]bool{"jpeg": true, "png": true, "webp": true}
	errUnsupportedPhoto = apperror.New(apperror.Invalid, "unsupported_photo", "file is not a complete JPEG, PNG or WebP image")
)

// reencodePhoto returns source as an upright JPEG without metadata, on white where it was transparent.
func reencodePhoto(source io.ReadSeeker) ([]byte, error) {
	header, format, err := image.DecodeConfig(source)
	if err != nil || !supportedFormats[format] {
		return nil, errUnsupportedPhoto
	}
	if header.Width*header.Height > maxPixelCount {
		return nil, apperror.New(apperror.TooLarge, "photo_too_large",
			"image of %d x %d pixels exceeds %d pixels", header.Width, header.Height, maxPixelCount)
	}
	if _, err := source.Seek(0, io.SeekStart); err != nil {
		return nil, fmt.Errorf("rewind upload: %w", err)
	}
	photo, err := imaging.Decode(source, imaging.AutoOrientation(true))
	if err != nil {
		return nil, errUnsupportedPhoto
	}
	resized := imaging.Fit(photo, maxStoredSidePx, maxStoredSidePx, imaging.CatmullRom)
	if !resized.Opaque() {
		background := imaging.New(resized.Rect.Dx(), resized.Rect.Dy(), color.White)
		resized = imaging.Overlay(background, resized, image.Point{}, 1)
	}
	var encoded bytes.Buffer
	if err := jpeg.Encode(&encoded, resized, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return encoded.Bytes(), nil
}
