{{define "content"}}
<div class="grid">
  {{range .Car.PhotoURLs}}
  <a class="card car" href="{{.}}"><img class="car-picture" src="{{.}}" alt="Photo of {{$.Car.Name}}" loading="lazy"></a>
  {{else}}
  <div class="card car">{{template "carPicture" .Car}}</div>
  {{end}}
</div>
<section class="card rows">
  {{template "counters" .Counters}}
  <a class="row" href="/u/{{.Owner.ID}}">
    {{template "avatar" .Owner}}
    <div><strong>{{.Owner.DisplayName}}</strong><p class="muted">Owner · Level {{.Owner.Level}}</p></div>
  </a>
</section>
{{with .ModificationsByCategory}}
<h2>Modifications</h2>
<ul class="card rows">
  {{range $category, $modifications := .}}{{range $modifications}}
  <li class="row">
    <div><strong>{{.Name}}</strong>{{with .Note}}<p class="muted user-text">{{.}}</p>{{end}}</div>
    <span class="pill category">{{$category}}</span>
  </li>
  {{end}}{{end}}
</ul>
{{end}}
{{end}}
