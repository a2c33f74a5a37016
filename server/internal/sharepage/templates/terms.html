{{define "content"}}
<p class="card">By creating an account you agree to these terms. The <a href="/privacy">privacy page</a> says what Camber does with your data.</p>
<div class="card rows prose">
  <section>
    <h2>Drive safely</h2>
    <p>You are responsible for how you drive. Obey the law and the signs on the road, and don’t handle your phone while moving. Camber isn’t for racing or timing on public roads.</p>
    <p>Routes, directions and other cars’ positions can be wrong, late or missing. Signals in a live drive reach only the people in that drive. Camber never calls emergency services.</p>
  </section>
  <section>
    <h2>Groups and events</h2>
    <p>Groups and events are run by the people who create them, not by Camber. Organizers are responsible for any permits and insurance, and you take part at your own risk.</p>
  </section>
  <section>
    <h2>What you post</h2>
    <p>Your photos, routes and words stay yours. You allow Camber to store them and show them to the people you share them with. Post only what you have the right to share.</p>
    <p>There is no tolerance for harassment, hate, sexual or violent content, spam, impersonation, or encouraging dangerous or illegal driving. We may remove such content and close the account behind it.</p>
  </section>
  <section>
    <h2>Report and block</h2>
    <p>You can report a driver, group, route or comment from its menu in the app. Blocking a driver hides your comments, routes and live positions from each other.</p>
  </section>
  <section>
    <h2>Camber Pro</h2>
    <p>Pro is a subscription billed by the App Store or Google Play at the price shown before you buy. It renews until you cancel it in that store, which also handles refunds. Deleting your account doesn’t cancel it.</p>
  </section>
  <section>
    <h2>The service</h2>
    <p>Keep your password to yourself. You can <a href="/delete-account">delete your account</a> at any time. Camber is provided as it is, and may change or be unavailable. As far as the law allows, we aren’t liable for loss that comes from using it. Your rights as a consumer aren’t affected.</p>
    <p>Maps are © Mapbox, and map and road data © OpenStreetMap contributors.</p>
  </section>
  <section>
    <h2>Contact</h2>
    <p><a href="mailto:{{.OperatorEmail}}">{{.OperatorEmail}}</a></p>
  </section>
</div>
{{end}}
