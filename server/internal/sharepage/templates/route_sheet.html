{{define "content"}}
{{template "eventPlan" .}}
{{template "eventRoute" .}}

<h2>Itinerary</h2>
<div class="card">
  <table class="sheet-table">
    <tr><th>{{.Schedule.FormatTime .StartsAt}}</th><td>Meet{{with .MeetingPointName}} at {{.}}{{end}}</td><td></td></tr>
    <tr><th>{{.Schedule.FormatTime .DepartsAt}}</th><td>Leave</td><td></td></tr>
    {{range .Stops}}
    <tr>
      <th>{{$.Schedule.FormatTime .ArrivesAt}}</th>
      <td>{{.Name}}<p class="muted"><span class="category">{{.Kind}}</span> · {{.DurationMin}} min</p></td>
      <td>{{$.FormatProgress .RouteProgressM}}</td>
    </tr>
    {{end}}
    {{with .FinishesAt}}<tr><th>{{$.Schedule.FormatTime .}}</th><td>Finish</td><td>{{$.FormatDistance $.Route.DistanceKm}}</td></tr>{{end}}
  </table>
</div>

{{range .RunGroups}}
<h2>{{.Name}} · leaves {{$.FormatDeparture .}}</h2>
<div class="card">
  {{with .DepartureOffsetMin}}<p class="muted">Add {{.}} min to the itinerary’s times.</p>{{end}}
  <table class="sheet-table">
    {{range $.ListCars .}}
    <tr>
      <td>
        <strong>{{.User.DisplayName}}</strong>
        {{with .Car}}<span class="muted">{{with .Color}}<span class="category">{{.}}</span>{{end}} {{.Make}} {{.Model}}</span>{{end}}
      </td>
      <td>{{with .Role}}<span class="pill category">{{.}}</span>{{end}}</td>
    </tr>
    {{else}}
    <tr><td class="muted">No cars yet</td><td></td></tr>
    {{end}}
  </table>
</div>
{{end}}

{{if and .Route .Route.Maneuvers}}
<h2>Turns</h2>
<div class="card">
  <table class="sheet-table">
    {{range .Route.Maneuvers}}
    <tr><td><strong>{{$.FormatInstruction .}}</strong>{{with .RoadName}} · {{.}}{{end}}</td><td>{{$.FormatProgress .RouteProgressM}}</td></tr>
    {{end}}
  </table>
</div>
{{end}}
{{end}}
