{% extends "back_office/list.html" %}
{% import "back_office/macros.html" as ui %}

{% block subtitle %}The digital editions in the app’s newsstand.{% endblock %}
{% block list_class %}covers{% endblock %}

{% block row %}
<li>
  <a href="{{ get_url('.edit_view', id=entry.id, url=return_url) }}">
    <img src="{{ back_office.get_thumbnail_url(entry.cover) }}" alt="" loading="lazy">
    <p class="row-title headline">{{ entry.title }}</p>
    <p class="muted">{{ formatting.format_date(entry.issue_date) }} · {{ formatting.format_count(entry.page_count, "page") }}</p>
  </a>
</li>
{% endblock %}

{% block empty_state %}
{{ ui.empty_state("editions", "No editions yet", "Upload a PDF, and its first page becomes the cover.") }}
{% endblock %}
