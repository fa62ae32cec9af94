{% extends "pages/base.html" %}
{% block title %}{{ texts.done_title if is_deleted else texts.no_account_title }}{% endblock %}
{% block content %}
<section class="card">
  <h1>{{ self.title() }}</h1>
  <p>{{ texts.done_text if is_deleted else texts.no_account_text }}</p>
  {% if not is_deleted %}
  <a class="button" href="{{ url_for('account_deletion.show_form', lang=language) }}">{{ texts.restart }}</a>
  {% endif %}
</section>
{% endblock %}
