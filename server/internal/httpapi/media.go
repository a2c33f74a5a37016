package httpapi

import (
	"net/http"

	"camber/server/internal/apimodel"
	"camber/server/internal/apperror"
)

const multipartMemoryBytes = 2 << 20

func (h *handlers) uploadMedia(w http.ResponseWriter, r *http.Request) {
	if err := r.ParseMultipartForm(multipartMemoryBytes); err != nil {
		writeRequestError(w, r, err)
		return
	}
	// net/http removes temporary files only for the original request, and r is a copy made by WithContext.
	defer func() { _ = r.MultipartForm.RemoveAll() }()
	file, _, err := r.FormFile("file")
	if err != nil {
		writeError(w, r, apperror.New(apperror.Invalid, "required", "multipart field file is missing").WithField("file"))
		return
	}
	defer file.Close()
	url, err := h.dependencies.Media.SavePhoto(r.Context(), getUserID(r.Context()), file)
	if err != nil {
		writeError(w, r, err)
		return
	}
	writeJSON(w, http.StatusCreated, apimodel.Media{URL: url})
}
