{% extends "back_office/standalone.html" %}
{% import "back_office/macros.html" as ui %}
{% import "back_office/fields.html" as fields %}

{% block title %}Sign in{% endblock %}

{% block content %}
<p>For the magazine’s staff. We’ll e-mail you a code, so there’s no password to remember.</p>
<form class="stack" method="post">
  {{ ui.csrf_field() }}
  {{ fields.field(form.email, autocomplete="email", autofocus=true) }}
  <button class="button">Send code</button>
</form>
{% endblock %}
