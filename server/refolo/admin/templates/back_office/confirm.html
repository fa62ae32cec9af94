{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}

{% block title %}{{ action_label }}{% endblock %}
{% block back_link %}{{ ui.back_link(cancel_url, "Back") }}{% endblock %}

{% block content %}
<form class="card narrow" method="post">
  {{ ui.csrf_field() }}
  {{ ui.symbol("warnings", "error") }}
  <h2>{{ question }}</h2>
  <ul>
    {% for sentence in consequences %}<li>{{ sentence }}</li>{% endfor %}
  </ul>
  <div class="cluster">
    <button class="button danger">{{ action_label }}</button>
    <a class="button plain" href="{{ cancel_url }}">Cancel</a>
  </div>
</form>
{% endblock %}
