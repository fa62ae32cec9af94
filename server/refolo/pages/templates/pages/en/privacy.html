{% extends "pages/bilingual.html" %}
{% block title %}Privacy policy{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
<p class="muted">
  The data controller is {{ publisher.name }}, {{ publisher.address }},
  <a href="mailto:{{ publisher.email }}">{{ publisher.email }}</a>.
</p>

<section class="card">
  <h2>In short</h2>
  <p>
    You can read Refolo without an account. We don’t track you, sell your data or show your e-mail
    address to other members.
  </p>
</section>

<h2>What we keep, and why</h2>
<p>To provide the service that you ask for by creating an account:</p>
<ul>
  <li>Your e-mail address, to send sign-in codes and, if you choose, wind alerts.</li>
  <li>Your display name, preferences, alerts, favourites and saved events.</li>
  <li>Your ads, crew posts, condition reports, photos and messages.</li>
  <li>A notification token for your phone, if you allow notifications.</li>
</ul>
<p>In our legitimate interest in a safe service that works:</p>
<ul>
  <li>The reports you send, the members you block and our moderators’ decisions.</li>
  <li>Your IP address, for a short time, to limit abuse.</li>
  <li>Crash reports, with your phone’s model and system version.</li>
</ul>

<h2>Who sees it</h2>
<p>
  Your display name and posts are public. A conversation is between its two members; moderators read
  a message when it is reported. Our hosting, e-mail and notification providers process data on our
  behalf, and Sentry receives crash reports. The map comes from Apple or Google, under their own
  policies.
</p>

<h2>Location, photos and cookies</h2>
<p>
  Your location only centres the map and is never sent to us. We remove location and camera details
  from photos before storing them. The account deletion page sets one technical cookie, to protect
  its form.
</p>

<h2>How long</h2>
<p>
  We keep your data while you have an account. When you
  <a href="/delete-account?lang=en">delete it</a>, your data disappears at once and is erased within
  30 days. Messages you sent stay with their recipients, without your name.
</p>

<h2>Your rights</h2>
<p>
  Write to us to get a copy of your data, to have it corrected or erased, or to restrict or object to
  its use. You can also complain to your data protection authority.
</p>
{% endblock %}
