{#- The layout of every public page. `language` ("en" or "it") is optional. -#}
{%- set page_language = language | default("en") -%}
{%- set labels = {
  "en": {"terms": "Terms", "privacy": "Privacy", "contact": "Contact", "delete-account": "Delete account"},
  "it": {"terms": "Regole", "privacy": "Privacy", "contact": "Contatti", "delete-account": "Elimina account"},
}[page_language] -%}
<!doctype html>
<html lang="{{ page_language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#06465A" />
    <title>{% block title %}{% endblock %} · Refolo</title>
    <link rel="icon" href="{{ url_for('pages.static', filename='logo.svg') }}" />
    <link rel="stylesheet" href="{{ url_for('pages.static', filename='fonts.css') }}" />
    <link rel="stylesheet" href="{{ url_for('pages.static', filename='pages.css') }}" />
    {% block head %}{% endblock %}
  </head>
  <body>
    <header class="site-header">
      <span class="brand">
        <img src="{{ url_for('pages.static', filename='logo.svg') }}" alt="" width="36" height="36" />
        Refolo
      </span>
      {% block header_action %}{% endblock %}
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer class="site-footer">
      {% for path, label in labels.items() %}
      <a href="/{{ path }}?lang={{ page_language }}">{{ label }}</a>
      {% endfor %}
    </footer>
  </body>
</html>
