{{define "content"}}
<p class="card">{{.}}</p>
{{end}}
