{{define "content"}}
<p class="card">Camber collects what it needs to organize and record your drives. It shows no ads and doesn’t sell your data.</p>

<h2>What Camber collects</h2>
<div class="card rows prose">
  <section>
    <h3>Your account</h3>
    <p>Your e-mail address, a hash of your password, your settings, your phone’s time zone and whether you have Pro. Other drivers never see your e-mail address.</p>
    <p class="muted">Kept until you delete your account.</p>
  </section>
  <section>
    <h3>Your profile and garage</h3>
    <p>Your display name, photo, XP, achievements, totals and cars, with their photos, odometers and modifications. Other drivers see these, and so does anyone with a link to your profile or car. Camber strips the location and other metadata from photos.</p>
    <p class="muted">Kept until you remove them. A removed photo leaves the server within two days.</p>
  </section>
  <section>
    <h3>Recorded drives</h3>
    <p>While you record or navigate, Camber saves your location, speed, altitude and G-force about once a second, also while your phone is locked. Joining a live drive records it too. Only you see a recorded drive; others see only your totals and XP.</p>
    <p class="muted">Kept until you delete the drive. Only its id stays, so that a late upload can’t bring it back.</p>
  </section>
  <section>
    <h3>Live drives</h3>
    <p>While you share your location in a live drive, the others in that drive see your position, speed, heading and car. A banner shows for as long as you share. Camber saves that you took part, how you finished, and any signal you send, with the place you sent it from.</p>
    <p class="muted">The server holds positions only in memory. Positions and signals are gone when the drive ends; that you took part is kept until you delete your account.</p>
  </section>
  <section>
    <h3>Routes</h3>
    <p>Routes that you generate, import or save. They are private until you share them or add them to an event. Others then get the route without its first and last 500 to 1,000 metres, unless that end is the meeting point or you marked it as a public place. Place searches aren’t saved on the server.</p>
    <p class="muted">Kept until you delete them. Generated routes that you don’t save go after a day.</p>
  </section>
  <section>
    <h3>Groups and events</h3>
    <p>Your memberships, events, RSVPs, check-ins and comments. In a private group only its members see them. A public group and its events are open to everyone, and an event without a group to anyone with its link. An organizer can share a route sheet, which shows the names and cars in each run group to anyone with its link. Organizers also see whether your phone has an event’s latest details and whether you’ve seen a change.</p>
    <p class="muted">Kept until you remove them or delete your account. An event can be cancelled, but it stays for its group or attendees, even after you delete your account. If an organizer removes you, Camber remembers that until they let you back in.</p>
  </section>
  <section>
    <h3>Your phone number</h3>
    <p>Optional in an RSVP. Only the organizers named on the form see it. Their phones keep it for use without signal, and drop it when the app next opens a day or more after the event.</p>
    <p class="muted">Deleted 48 hours after the event.</p>
  </section>
  <section>
    <h3>Inbox and e-mail</h3>
    <p>Notices about your groups and events. They also go by e-mail once you confirm your address, and each one has a link to turn them off.</p>
    <p class="muted">Inbox entries are kept for 90 days. An e-mail is deleted once it is sent, or after about five days of failed attempts.</p>
  </section>
  <section>
    <h3>Reports and blocks</h3>
    <p>A report is e-mailed to us with your account’s id, your note and a copy of what you reported. The person you report or block isn’t told.</p>
    <p class="muted">Blocks are kept until you lift them. Reports stay in our mailbox until we delete them.</p>
  </section>
  <section>
    <h3>Server logs</h3>
    <p>Logs hold the kind, result and duration of each request, without your name, e-mail address, network address or location. Your network address is held in memory for a few minutes to limit sign-in attempts.</p>
  </section>
</div>

<h2>Who else is involved</h2>
<div class="card prose">
  <ul>
    <li><strong>Mapbox</strong> draws the maps. It gets your network address and the areas that you view or download.</li>
    <li><strong>Apple or Google</strong> takes payment for Pro. Camber keeps the receipt while the subscription lasts, and never gets your payment details.</li>
    <li><strong>Our e-mail provider</strong> delivers the e-mails that Camber sends you.</li>
  </ul>
</div>

<h2>Your choices</h2>
<div class="card prose">
  <ul>
    <li>Turn off location access in your phone’s settings at any time.</li>
    <li>Sign out to remove your account’s saved groups, events and routes from your phone.</li>
    <li><a href="/delete-account">Delete your account</a> and its data.</li>
    <li>Write to <a href="mailto:{{.OperatorEmail}}">{{.OperatorEmail}}</a> with a question, or for a copy of your data.</li>
  </ul>
</div>
{{end}}
