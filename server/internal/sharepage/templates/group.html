{{define "content"}}
<p class="card user-text">{{.}}</p>
<h2>Drive together with Camber</h2>
<ul class="card rows">
  <li class="row">
    <svg class="tile" viewBox="0 0 24 24" aria-hidden="true"><rect x="3" y="5" width="18" height="16" rx="3"/><path d="M3 10h18M8 3v4M16 3v4"/></svg>
    <div><strong>Plan the drive</strong><p class="muted">Meeting point, route and stops in one place</p></div>
  </li>
  <li class="row">
    <svg class="tile success" viewBox="0 0 24 24" aria-hidden="true"><path d="M21 3L3 11l8 2 2 8z"/></svg>
    <div><strong>Keep every car in sight</strong><p class="muted">See each other on the map while you drive</p></div>
  </li>
  <li class="row">
    <svg class="tile warning" viewBox="0 0 24 24" aria-hidden="true"><path d="M4 20h12a4 4 0 0 0 0-8H8a4 4 0 0 1 0-8h12"/></svg>
    <div><strong>Find the curviest road</strong><p class="muted">Routes that skip the motorway</p></div>
  </li>
</ul>
{{end}}
