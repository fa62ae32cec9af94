{# The layout of the pages that need neither a session nor the database. #}
{% extends "back_office/document.html" %}
{% import "back_office/macros.html" as ui %}

{% block body %}
<main class="standalone">
  {{ ui.brand() }}
  <div class="card">
    <h1>{{ self.title() }}</h1>
    {% block content %}{% endblock %}
  </div>
</main>
{% endblock %}
