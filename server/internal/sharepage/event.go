package sharepage

import "net/http"

func (p *pages) registerEventPages(_ *http.ServeMux) {}
