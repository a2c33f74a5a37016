{{define "content"}}
{{template "eventPlan" .}}
{{with .Description}}<p class="card user-text">{{.}}</p>{{end}}
{{template "eventRoute" .}}
{{end}}
