{% extends "pages/bilingual.html" %}
{% set page_path = url_for("account_deletion.show_form") %}

{% macro render_field(name, label, value, attributes) %}
<label for="{{ name }}">{{ label }}</label>
<input class="field" id="{{ name }}" name="{{ name }}" value="{{ value }}" required{{ attributes | xmlattr }}
  {%- if error_text %} aria-invalid="true" aria-describedby="error"{% endif %} />
{% if error_text %}<p class="field-error" id="error" role="alert">{{ error_text }}</p>{% endif %}
{% endmacro %}

{% block title %}{{ texts.deletion_title }}{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
<p class="muted">{{ texts.deletion_introduction }}</p>
{% if step == "email" %}
<form class="card" method="post" action="{{ url_for('account_deletion.send_code', lang=language) }}">
  <input type="hidden" name="csrf_token" value="{{ csrf_value }}" />
  {{ render_field("email", texts.email_label, email, {"type": "email", "autocomplete": "email"}) }}
  <button class="button">{{ texts.send_code }}</button>
</form>
{% else %}
<form class="card" method="post" action="{{ url_for('account_deletion.confirm_deletion', lang=language) }}">
  <p><strong>{{ email }}</strong><br />{{ texts.code_sent }}</p>
  <input type="hidden" name="csrf_token" value="{{ csrf_value }}" />
  <input type="hidden" name="email" value="{{ email }}" />
  {{ render_field("code", texts.code_label, "", {"inputmode": "numeric", "autocomplete": "one-time-code", "autofocus": ""}) }}
  <div class="actions">
    <button class="button danger">{{ texts.delete }}</button>
    <a href="{{ url_for('account_deletion.show_form', lang=language) }}">{{ texts.restart }}</a>
  </div>
</form>
{% endif %}
<h2>{{ texts.erased_title }}</h2>
<p>{{ texts.erased_text }}</p>
<h2>{{ texts.retained_title }}</h2>
<p>{{ texts.retained_text }}</p>
{% endblock %}
