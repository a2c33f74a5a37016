// Package media stores uploaded photos on disk.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"net/http"
	"os"
	"path"
	"path/filepath"
	"syscall"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/semaphore"

	"camber/server/internal/apperror"
	"camber/server/internal/database"
)

const (
	// URLPrefix starts the URL of every stored photo.
	URLPrefix = "/media/"
	// CleanupInterval is how often unreferenced photos are deleted.
	CleanupInterval = time.Hour

	unreferencedRetention = 24 * time.Hour
	// Decoding a photo at the pixel limit takes several hundred megabytes.
	maxConcurrentDecodeCount = 2
)

// Store keeps each photo as a file and a media_files row.
type Store struct {
	directory   string
	db          *database.DB
	clock       clockwork.Clock
	decodeSlots *semaphore.Weighted
}

// NewStore creates directory if it is missing.
func NewStore(directory string, db *database.DB, clock clockwork.Clock) (*Store, error) {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create MEDIA_DIRECTORY: %w", err)
	}
	return &Store{directory: directory, db: db, clock: clock, decodeSlots: semaphore.NewWeighted(maxConcurrentDecodeCount)}, nil
}

// SavePhoto re-encodes source and returns its URL.
func (s *Store) SavePhoto(ctx context.Context, ownerID uuid.UUID, source io.ReadSeeker) (string, error) {
	if err := s.decodeSlots.Acquire(ctx, 1); err != nil {
		return "", err
	}
	defer s.decodeSlots.Release(1)
	content, err := reencodePhoto(source)
	if err != nil {
		return "", err
	}
	url := URLPrefix + uuid.NewString() + ".jpg"
	// The row comes first, so that the cleanup job also finds a partly written file.
	if err := s.db.CreateMediaFile(ctx, database.CreateMediaFileParams{URL: url, OwnerID: ownerID, CreatedAt: s.clock.Now()}); err != nil {
		return "", fmt.Errorf("create media row: %w", err)
	}
	err = writeFileDurably(s.getFilePath(url), content)
	if errors.Is(err, syscall.ENOSPC) {
		return "", apperror.New(apperror.StorageFull, "storage_full", "MEDIA_DIRECTORY has no free space")
	}
	return url, err
}

// DeleteFiles removes the files of urls, whose rows the caller has deleted.
func (s *Store) DeleteFiles(urls []string) error {
	var removeErrors []error
	for _, url := range urls {
		if err := os.Remove(s.getFilePath(url)); !errors.Is(err, fs.ErrNotExist) {
			removeErrors = append(removeErrors, err)
		}
	}
	return errors.Join(removeErrors...)
}

// DeleteUnreferencedPhotos removes the photos older than unreferencedRetention that no resource refers to.
func (s *Store) DeleteUnreferencedPhotos(ctx context.Context) error {
	urls, err := s.db.DeleteUnreferencedMediaFiles(ctx, s.clock.Now().Add(-unreferencedRetention))
	if err != nil {
		return fmt.Errorf("delete unreferenced media rows: %w", err)
	}
	return s.DeleteFiles(urls)
}

// ServeHTTP serves a stored photo. The random file name is the only access control, so directories are never listed.
func (s *Store) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	if path.Ext(r.URL.Path) != ".jpg" {
		http.NotFound(w, r)
		return
	}
	w.Header().Set("Cache-Control", "private, max-age=31536000, immutable")
	http.ServeFile(w, r, s.getFilePath(r.URL.Path))
}

// CheckOwnership returns an error on fieldName unless userID uploaded url. Call it before a resource takes a new URL.
func CheckOwnership(ctx context.Context, queries *database.Queries, userID uuid.UUID, url, fieldName string) error {
	isOwner, err := queries.IsMediaFileOwner(ctx, database.IsMediaFileOwnerParams{URL: url, OwnerID: userID})
	if err != nil {
		return fmt.Errorf("check media owner: %w", err)
	}
	if !isOwner {
		return apperror.New(apperror.Invalid, "unknown_photo", "%s is not an upload of the caller", fieldName).WithField(fieldName)
	}
	return nil
}

func (s *Store) getFilePath(url string) string {
	return filepath.Join(s.directory, path.Base(url))
}

func writeFileDurably(filePath string, content []byte) error {
	file, err := os.Create(filePath)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}
