package sharepage

import (
	"bytes"
	"cmp"
	"embed"
	"html/template"
	"io/fs"
	"net/http"
	"path"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"camber/server/internal/apperror"
	"camber/server/internal/database"
)

const (
	appScheme             = "camber://"
	fallbackCoverURL      = "/static/covers/dawn.jpg"
	contentSecurityPolicy = "default-src 'none'; img-src 'self'; style-src 'self'; form-action 'self'; frame-ancestors 'none'"
)

//go:embed templates
var templateFiles embed.FS

var (
	templatesByName = parseTemplates()
	numberPrinter   = message.NewPrinter(language.English)

	notFoundPage = page{
		Template:    "message.html",
		Title:       "This link doesn’t work",
		Description: "It may be incomplete or out of date, or what it pointed to was deleted. Ask for a new one.",
	}
	failurePage = page{
		Template:    "message.html",
		Title:       "Camber is having trouble",
		Description: "Try this link again in a moment.",
	}
)

// page is the input of layout.html.
type page struct {
	// Template is the file in templates/ that defines "content".
	Template string
	Title    string
	// Description is the text of the link preview.
	Description string
	// Eyebrow is the line above the title.
	Eyebrow  string
	CoverURL string
	// AppPath is the link to open in the app, without a leading slash. If it is empty, the page has no button.
	AppPath string
	// ActionLabel replaces the button's default label.
	ActionLabel string
	// Data is the input of "content". It defaults to Description.
	Data any
}

type layoutData struct {
	page
	AppURL          template.URL
	PreviewImageURL string
	PageURL         string
	AppStoreURL     string
	PlayStoreURL    string
}

// parseTemplates panics on an invalid template, which is a defect in an embedded file.
func parseTemplates() map[string]*template.Template {
	layout := template.Must(template.New("layout.html").ParseFS(templateFiles, "templates/shared/*.html"))
	filePaths, err := fs.Glob(templateFiles, "templates/*.html")
	if err != nil {
		panic(err)
	}
	templates := make(map[string]*template.Template, len(filePaths))
	for _, filePath := range filePaths {
		templates[path.Base(filePath)] = template.Must(template.Must(layout.Clone()).ParseFS(templateFiles, filePath))
	}
	return templates
}

// handle serves the page that buildPage returns. A NotFound error or a query without rows gives the 404 page.
func (p *pages) handle(mux *http.ServeMux, pattern string, buildPage func(r *http.Request) (page, error)) {
	mux.HandleFunc(pattern, func(w http.ResponseWriter, r *http.Request) {
		builtPage, err := buildPage(r)
		switch {
		case err == nil:
			p.writePage(w, r, http.StatusOK, builtPage)
		case apperror.HasKind(err, apperror.NotFound), database.IsNoRows(err):
			p.writePage(w, r, http.StatusNotFound, notFoundPage)
		default:
			p.logger.ErrorContext(r.Context(), "page failed", "route", pattern, "error", err)
			p.writePage(w, r, http.StatusServiceUnavailable, failurePage)
		}
	})
}

func (p *pages) writePage(w http.ResponseWriter, r *http.Request, status int, content page) {
	var body bytes.Buffer
	if err := templatesByName[content.Template].Execute(&body, p.buildLayoutData(r, content)); err != nil {
		p.logger.ErrorContext(r.Context(), "template failed", "template", content.Template, "error", err)
		http.Error(w, "internal server error", http.StatusInternalServerError)
		return
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", contentSecurityPolicy)
	// A page's URL can be its only access control, so it must reach no other site, cache or search index.
	w.Header().Set("Referrer-Policy", "no-referrer")
	w.Header().Set("Cache-Control", "no-store")
	w.Header().Set("X-Robots-Tag", "noindex")
	w.WriteHeader(status)
	// Writing fails only when the client has disconnected.
	_, _ = body.WriteTo(w)
}

func (p *pages) buildLayoutData(r *http.Request, content page) layoutData {
	content.CoverURL = cmp.Or(content.CoverURL, fallbackCoverURL)
	if content.Data == nil {
		content.Data = content.Description
	}
	return layoutData{
		page:            content,
		AppURL:          template.URL(appScheme + content.AppPath),
		PreviewImageURL: p.config.PublicBaseURL + content.CoverURL,
		PageURL:         p.config.PublicBaseURL + r.URL.EscapedPath(),
		AppStoreURL:     p.config.AppStoreURL,
		PlayStoreURL:    p.config.PlayStoreURL,
	}
}
