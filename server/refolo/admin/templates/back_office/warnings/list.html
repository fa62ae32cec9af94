{% extends "back_office/list.html" %}
{% import "back_office/macros.html" as ui %}

{% block subtitle %}Your own warnings, and those imported from official bulletins.{% endblock %}

{% block row %}
{% set is_imported = entry.sender is not none %}
{% set now = back_office.get_current_time() %}
{% set status %}
{% if entry.valid_from > now %}{{ ui.badge("Upcoming", "caution") }}
{% elif entry.valid_to >= now %}{{ ui.badge("Active", "error") }}
{% endif %}
{% if is_imported %}<a class="button plain danger" href="{{ get_url('.delete_view', id=entry.id, url=return_url) }}">Delete</a>{% endif %}
{% endset %}
{% call ui.row(
  ui.symbol("warnings", entry.level),
  entry.area,
  [formatting.format_time(entry.valid_from) ~ " to " ~ formatting.format_time(entry.valid_to), entry.ports | map(attribute="name") | sort | join(", ") or "Whole region"],
  url=not is_imported and get_url(".edit_view", id=entry.id, url=return_url),
  overline=back_office.get_label(entry.level) ~ (" · Official bulletin" if is_imported else ""),
  status=status,
) %}
<p>{{ (entry.default_headline or entry.default_text) | truncate(140) }}</p>
{% endcall %}
{% endblock %}

{% block empty_state %}
{{ ui.empty_state("warnings", "No active or upcoming warnings", "Add one when members need to know about a danger at sea.") }}
{% endblock %}
