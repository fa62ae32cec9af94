{% extends "pages/bilingual.html" %}
{% block title %}Community terms{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
<p class="muted">
  Refolo is published by {{ publisher.name }}, {{ publisher.address }}. Anyone can read it. These
  terms apply when you create an account.
</p>

<section class="card">
  <h2>Safety first</h2>
  <p>
    Wind, tide, current and weather information is guidance only. It can be late, incomplete or
    wrong, and an alert may not arrive. It does not replace official sources or navigation
    instruments. The decision to go out is always yours.
  </p>
</section>

<h2>Your account</h2>
<p>
  You must be at least 16. Use an e-mail address of your own and a name that doesn’t pass you off as
  someone else. Never share your sign-in codes.
</p>

<h2>What we don’t tolerate</h2>
<ul>
  <li>Insults, threats, harassment, hate speech, and violent or sexually explicit content.</li>
  <li>Scams, and ads for stolen, counterfeit or illegal goods.</li>
  <li>Spam, and advertising unrelated to the sea or to sport.</li>
  <li>Condition reports that you know to be false.</li>
  <li>Other people’s photos, writing or personal details, without their permission.</li>
</ul>

<h2>Your posts</h2>
<p>
  What you post remains yours, and you are responsible for it. You allow us to store it and to show
  it in the app and on the pages that share it, until you delete it.
</p>

<h2>Market and crew board</h2>
<p>
  Deals are made between members. We handle no payments, and we don’t check gear, boats, licences or
  insurance. See an item before you pay for it, and get to know a skipper before you go aboard.
</p>

<h2>Reports and moderation</h2>
<p>
  You can report any post, message or member from the app, and block anyone. A post reported by
  three different members is hidden automatically until a moderator has reviewed it. Moderators can
  remove content and suspend accounts that break these terms. If you disagree with a decision, write
  to <a href="mailto:{{ publisher.email }}">{{ publisher.email }}</a>.
</p>

<h2>The magazine’s content</h2>
<p>
  Articles, videos and editions belong to the publisher or their authors and are for your personal
  use. You are welcome to share links to them.
</p>

<h2>Leaving, and changes</h2>
<p>
  You can <a href="/delete-account?lang=en">delete your account</a> at any time. If these terms
  change, the new version appears on this page. Nothing here limits your rights as a consumer.
</p>
{% endblock %}
