{% extends "back_office/list.html" %}
{% import "back_office/macros.html" as ui %}

{% block subtitle %}{{ formatting.format_count(count, "member") }}, newest first.{% endblock %}
{% block search_placeholder %}Name or e-mail address{% endblock %}

{% block row %}
{% set name = formatting.format_member_name(entry) %}
{% set avatar %}<span class="symbol" aria-hidden="true">{{ name[:1] | upper }}</span>{% endset %}
{% set status %}
{% if entry.is_staff %}{{ ui.badge("Staff") }}{% endif %}
{% if entry.status == "suspended" %}{{ ui.badge("Suspended", "error") }}{% endif %}
{% endset %}
{{ ui.row(
  avatar,
  name,
  [entry.email if entry.display_name else "No name yet", "Joined " ~ formatting.format_age(entry.created_at)],
  url=get_url(".details_view", id=entry.id),
  status=status,
) }}
{% endblock %}
