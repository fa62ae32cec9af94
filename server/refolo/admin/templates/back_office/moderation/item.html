{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}
{% import "back_office/moderation/macros.html" as moderation with context %}

{% block title %}Reported item{% endblock %}
{% block back_link %}{{ ui.back_link(url_for("admin_history.index_view"), "History") }}{% endblock %}

{% block content %}
{{ moderation.card(item, item.reports) }}
{{ moderation.decisions(actions) }}
{% endblock %}
