{{define "content"}}
<div class="card rows prose">
  <section>
    <h2>In the app</h2>
    <ol>
      <li>Open the <strong>Profile</strong> tab and tap <strong>Settings</strong>.</li>
      <li>Tap <strong>Delete account</strong> and confirm.</li>
    </ol>
    <p>It takes effect at once and can’t be undone.</p>
  </section>
  <section>
    <h2>Without the app</h2>
    <p>Write to <a href="mailto:{{.OperatorEmail}}">{{.OperatorEmail}}</a> from your account’s e-mail address. We’ll delete the account within 30 days.</p>
  </section>
  <section>
    <h2>What is deleted</h2>
    <p>Your account, profile, photos, cars, recorded drives, routes, memberships, RSVPs, comments, inbox and blocks. Any location sharing stops, and the app removes your data from the phone that you delete it on.</p>
  </section>
  <section>
    <h2>What stays</h2>
    <ul>
      <li>A group that you own passes to its longest-serving organizer, or else member. It is deleted if nobody else is in it.</li>
      <li>Events that you created for a group stay, with their copy of the route, but without your name or photos.</li>
      <li>An event without a group passes to the first other driver who signed up. It is deleted if there is none.</li>
      <li>Copies that other drivers saved of your shared routes stay with them.</li>
      <li>Reports already e-mailed to us stay in our mailbox.</li>
    </ul>
  </section>
  <section>
    <h2>If you have Pro</h2>
    <p>Deleting your account doesn’t cancel the subscription. Cancel it in the App Store or Google Play.</p>
  </section>
</div>
{{end}}
