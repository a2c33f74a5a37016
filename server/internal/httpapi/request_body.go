package httpapi

import (
	"errors"
	"io"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
)

const (
	defaultMaxBodyBytes = 1 << 20
	bodyStallTimeout    = 30 * time.Second
)

// limitBody bounds the size of r.Body and the time between two reads, so a slow upload succeeds while it progresses.
func limitBody(w http.ResponseWriter, r *http.Request, operation *openapi3.Operation) error {
	if r.Body == http.NoBody {
		return nil
	}
	maxBytes := int64(defaultMaxBodyBytes)
	if declaredBytes, isDeclared := operation.Extensions["x-max-body-bytes"].(float64); isDeclared {
		maxBytes = int64(declaredBytes)
	}
	if r.ContentLength > maxBytes {
		return &http.MaxBytesError{Limit: maxBytes}
	}
	r.Body = http.MaxBytesReader(w, &stallTimeoutReader{ReadCloser: r.Body, controller: http.NewResponseController(w)}, maxBytes)
	return nil
}

type stallTimeoutReader struct {
	io.ReadCloser
	controller *http.ResponseController
}

func (s *stallTimeoutReader) Read(buffer []byte) (int, error) {
	if err := s.controller.SetReadDeadline(time.Now().Add(bodyStallTimeout)); err != nil {
		return 0, err
	}
	byteCount, err := s.ReadCloser.Read(buffer)
	if errors.Is(err, io.EOF) {
		// net/http keeps reading to detect a disconnect, and would cancel the request at the deadline.
		_ = s.controller.SetReadDeadline(time.Time{})
	}
	return byteCount, err
}
