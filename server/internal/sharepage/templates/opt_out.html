{{define "content"}}
<p class="card">{{.}}</p>
<form method="post"><button class="button">Turn off e-mail notices</button></form>
{{end}}
