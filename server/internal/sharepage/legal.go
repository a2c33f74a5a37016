package sharepage

import "net/http"

var legalPagesByPath = map[string]page{
	"/privacy":        {Template: "privacy.html", Title: "Privacy", Description: "What Camber collects, who sees it and how long it is kept."},
	"/terms":          {Template: "terms.html", Title: "Terms of use", Description: "The rules for using Camber."},
	"/delete-account": {Template: "delete_account.html", Title: "Delete your account", Description: "How to delete your Camber account and its data."},
}

type legalView struct {
	OperatorEmail string
}

func (p *pages) registerLegalPages(mux *http.ServeMux) {
	for path, legalPage := range legalPagesByPath {
		legalPage.Data = legalView{OperatorEmail: p.config.OperatorEmail}
		p.handle(mux, "GET "+path, func(*http.Request) (page, error) { return legalPage, nil })
	}
}
