{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}
{% import "back_office/moderation/macros.html" as moderation with context %}

{% block subtitle %}What members have reported, most reports first. Reports from three members hide a post until you decide.{% endblock %}

{% block content %}
{% for item in items %}
{{ moderation.card(item, item.open_reports) }}
{% else %}
{% call ui.empty_state("check", "No open reports", "Staff get an e-mail when a member reports something.") %}
<a class="button tonal" href="{{ url_for('admin_history.index_view') }}">See past decisions</a>
{% endcall %}
{% endfor %}
{{ ui.pager(page, num_pages, pager_url) }}
{% endblock %}
