{#- A page with a link to itself in the other language. `page_path` defaults to the request's. -#}
{% extends "pages/base.html" %}
{% block header_action %}
{% set other_language, label = ("it", "Italiano") if language == "en" else ("en", "English") %}
<a href="{{ page_path | default(request.path) }}?lang={{ other_language }}" lang="{{ other_language }}">{{ label }}</a>
{% endblock %}
