{{define "content"}}
<section class="card rows">
  <div class="row">
    {{template "avatar" .User}}
    <div>
      <p class="level">
        <strong>Level {{.User.Level}}</strong>
        {{if .User.IsRallyPro}}<span class="pill warning">Rally Pro</span>{{end}}
        <span class="muted">{{.TotalXP}} XP</span>
      </p>
      <progress value="{{.LevelProgress}}" aria-label="Progress to the next level"></progress>
    </div>
  </div>
  {{template "counters" .Counters}}
</section>
{{with .Cars}}
<h2>Garage</h2>
<div class="grid">
  {{range .}}
  <a class="card car" href="/c/{{.ID}}">
    {{template "carPicture" .}}
    <div><strong>{{.Name}}</strong><p class="muted">{{.Subtitle}}</p></div>
  </a>
  {{end}}
</div>
{{end}}
{{end}}
