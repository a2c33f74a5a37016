{{define "eventPlan"}}
<link rel="stylesheet" href="/static/event.css">
{{if .IsCancelled}}<p class="card error"><strong>This event is cancelled.</strong></p>{{end}}
<ul class="card rows">
  <li class="row">
    <svg class="tile" viewBox="0 0 24 24" aria-hidden="true"><rect x="3" y="5" width="18" height="16" rx="3"/><path d="M3 10h18M8 3v4M16 3v4"/></svg>
    <div><strong>{{.Schedule.Date}}</strong><p class="muted">{{.Schedule.Times}}</p></div>
  </li>
  <li class="row">
    <svg class="tile warning" viewBox="0 0 24 24" aria-hidden="true"><path d="M12 22s7-7.5 7-13A7 7 0 0 0 5 9c0 5.5 7 13 7 13z"/><circle cx="12" cy="9" r="2.5"/></svg>
    <div>
      <strong>{{or .MeetingPointName "Meeting point"}}</strong>
      {{$destination := printf "%.6f,%.6f" .Lat .Lon}}
      <p class="muted screen-only">
        Directions in <a href="https://maps.apple.com/?daddr={{$destination}}">Apple Maps</a> or
        <a href="https://www.google.com/maps/dir/?api=1&amp;destination={{$destination}}">Google Maps</a>
      </p>
    </div>
  </li>
  <li class="row">
    <svg class="tile success" viewBox="0 0 24 24" aria-hidden="true"><path d="M3 19v-7l2.5-6h13l2.5 6v7M3 12h18M3 17h18"/></svg>
    <div><strong>{{.GoingCount}} {{if eq .GoingCount 1}}car{{else}}cars{{end}} going</strong>{{with .CarLimit}}<p class="muted">Limited to {{.}}</p>{{end}}</div>
  </li>
</ul>
{{end}}

{{define "eventRoute"}}
{{if .Route}}
<h2>{{.Route.Name}}</h2>
<div class="card">
  {{with .DrawRoute}}
  <svg class="route-drawing" viewBox="0 0 360 180" role="img" aria-label="The shape of the route">
    <polyline points="{{.Points}}"/><circle cx="{{.StartX}}" cy="{{.StartY}}" r="5"/>
  </svg>
  {{end}}
  <ul class="counters">
    <li><strong>{{.FormatDistance .Route.DistanceKm}}</strong><span class="muted">Distance</span></li>
    <li><strong>{{.FormatDrivingTime}}</strong><span class="muted">Driving</span></li>
    <li><strong>{{.Route.CurvinessScore}}</strong><span class="muted">Curviness</span></li>
  </ul>
</div>
{{range .Route.SeasonalClosures}}
<p class="card warning">{{or .RoadName "A road on this route"}} closes seasonally{{with .Period}} ({{.}}){{end}}.</p>
{{end}}
{{end}}
{{end}}
