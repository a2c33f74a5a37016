<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{.Title}} · Camber</title>
  <meta name="description" content="{{.Description}}">
  <meta property="og:site_name" content="Camber">
  <meta property="og:type" content="website">
  <meta property="og:title" content="{{.Title}}">
  <meta property="og:description" content="{{.Description}}">
  <meta property="og:image" content="{{.PreviewImageURL}}">
  <meta property="og:url" content="{{.PageURL}}">
  <meta name="twitter:card" content="summary_large_image">
  <link rel="icon" href="/static/logo.svg">
  <link rel="stylesheet" href="/static/layout.css">
  <link rel="stylesheet" href="/static/content.css">
</head>
<body>
  <header class="hero">
    <img class="cover" src="{{.CoverURL}}" alt="">
    <nav>
      <a class="brand" href="/"><img src="/static/logo.svg" alt="" width="32" height="32">Camber</a>
      {{if .ActionLabel}}<a class="app-link" href="{{.AppURL}}">Open in Camber</a>{{end}}
    </nav>
    <hgroup>
      {{with .Eyebrow}}<p>{{.}}</p>{{end}}
      <h1>{{.Title}}</h1>
    </hgroup>
  </header>
  <main>
    {{if .AppPath}}<a class="button" href="{{.AppURL}}">{{or .ActionLabel "Open in Camber"}}</a>{{end}}
    {{template "content" .Data}}
    {{if and .AppPath (or .AppStoreURL .PlayStoreURL)}}
    <aside class="stores">
      <p class="muted">New to Camber? Get the app, then open this link again.</p>
      {{with .AppStoreURL}}<a class="button secondary" href="{{.}}">App Store</a>{{end}}
      {{with .PlayStoreURL}}<a class="button secondary" href="{{.}}">Google Play</a>{{end}}
    </aside>
    {{end}}
  </main>
  <footer>
    <a href="/privacy">Privacy</a>
    <a href="/terms">Terms</a>
    <a href="/delete-account">Delete account</a>
  </footer>
</body>
</html>
