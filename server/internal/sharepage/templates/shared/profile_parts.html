{{define "avatar"}}
{{if .AvatarURL}}<img class="avatar" src="{{.AvatarURL}}" alt="">{{else}}
<svg class="avatar" viewBox="0 0 48 48" aria-hidden="true">
  <circle cx="24" cy="24" r="24" fill="{{.AvatarColor}}"/>
  <text x="24" y="30" text-anchor="middle" font-size="17" font-weight="700" fill="#fff">{{.Initials}}</text>
</svg>
{{end}}
{{end}}

{{define "counters"}}
<ul class="counters">
  {{range .}}<li><strong>{{.Value}}</strong><span class="muted">{{.Label}}</span></li>{{end}}
</ul>
{{end}}

{{define "carPicture"}}
{{if .PhotoURLs}}<img class="car-picture" src="{{index .PhotoURLs 0}}" alt="">{{else}}
<svg class="car-picture paint-{{or .Color "silver"}}" viewBox="-24 14 368 108" aria-hidden="true">
  <ellipse cx="162" cy="114" rx="150" ry="5" fill="#14213D" opacity=".18"/>
  <path d="M18 96C11 88 12 74 18 66L22 58C50 54 78 36 116 29C140 25 168 26 182 32C196 38 208 48 220 54C256 56 288 64 304 76C311 82 310 94 304 101L40 102Z" fill="currentColor"/>
  <path d="M86 53C104 40 124 33 152 33C172 33 184 38 204 55Z" fill="#16233A"/>
  <path d="M130 33l-5 22" stroke="currentColor" stroke-width="4"/>
  <path d="M124 58c-2 14 2 28 10 35h70c4-10 4-24 2-34" fill="none" stroke="#000" opacity=".18"/>
  <rect x="134" y="63" width="14" height="3" rx="1.5" opacity=".3"/>
  <path d="M282 69c8 2 15 5 19 10c-9 0-16-3-19-10" fill="#fff"/>
  <path d="M17 68h16l-4 6h-14z" fill="#7D1018"/>
  {{template "wheel" 74}}
  {{template "wheel" 248}}
</svg>
{{end}}
{{end}}

{{define "wheel"}}
<g transform="translate({{.}} 93)">
  <circle cy="-1" r="25" fill="#0B1220"/>
  <circle r="21" fill="#1D2738"/>
  <circle r="14.5" fill="#334155" stroke="#D5DDE8" stroke-width="2"/>
  <path d="M0 0V-14M0 0L13.3-4.3M0 0L8.2 11.3M0 0L-8.2 11.3M0 0L-13.3-4.3" stroke="#D5DDE8" stroke-width="3.5"/>
  <circle r="3.5" fill="#fff"/>
</g>
{{end}}
