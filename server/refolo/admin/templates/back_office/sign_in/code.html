{% extends "back_office/standalone.html" %}
{% import "back_office/macros.html" as ui %}
{% import "back_office/fields.html" as fields %}

{% block title %}Check your e-mail{% endblock %}

{% block content %}
{{ ui.flashed_messages() }}
<p>We sent a 6-digit code to <strong>{{ email }}</strong>. It works for 10 minutes.</p>
<form class="stack" method="post">
  {{ ui.csrf_field() }}
  {{ fields.field(form.code, class="code-input", inputmode="numeric", autocomplete="one-time-code", autofocus=true) }}
  <button class="button">Sign in</button>
</form>
<form class="cluster centered" method="post" action="{{ url_for('.enter_email', url=return_path) }}">
  {{ ui.csrf_field() }}
  <input type="hidden" name="email" value="{{ email }}">
  <button class="button plain" name="resend">Send a new code</button>
  <a class="button plain" href="{{ url_for('.enter_email', url=return_path) }}">Change address</a>
</form>
{% endblock %}
