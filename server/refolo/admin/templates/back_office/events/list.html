{% extends "back_office/list.html" %}
{% import "back_office/macros.html" as ui %}

{% block subtitle %}The calendar on the app’s Schedule tab.{% endblock %}

{% block row %}
{% set date_tile %}
<span class="date-tile" aria-hidden="true"><span class="overline">{{ entry.start_date.strftime("%b") }}</span>{{ entry.start_date.day }}</span>
{% endset %}
{{ ui.row(
  date_tile,
  entry.title,
  [formatting.format_date_range(entry.start_date, entry.end_date), entry.venue],
  url=get_url(".edit_view", id=entry.id, url=return_url),
  overline=back_office.get_label(entry.sport),
  is_headline=true,
) }}
{% endblock %}

{% block empty_state %}
{{ ui.empty_state("events", "No upcoming events", "Add a regatta or a meet, and members can save it to their season.") }}
{% endblock %}
