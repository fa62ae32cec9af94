<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="theme-color" content="#06465A">
    <meta name="csrf-token" content="{{ back_office.generate_csrf() }}">
    <title>{% block title %}{% endblock %} · Refolo back office</title>
    <link rel="icon" href="{{ url_for('pages.static', filename='logo.svg') }}">
    <link rel="stylesheet" href="{{ url_for('pages.static', filename='fonts.css') }}">
    {% for name in ("base", "components", "forms") %}
    <link rel="stylesheet" href="{{ url_for('admin_layout.static', filename='css/' ~ name ~ '.css') }}">
    {% endfor %}
    {% block scripts %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
