{% extends "back_office/list.html" %}
{% import "back_office/macros.html" as ui %}

{% import "back_office/stations/macros.html" as stations %}

{% block subtitle %}A weather station needs a key to send its readings to Refolo.{% endblock %}

{% block row %}
{% set station, reading_time, is_silent = entry %}
{{ ui.row(
  ui.symbol("stations"),
  station.spot.name,
  ["ID " ~ station.id, reading_time and not station.revoked_at and "Last reading " ~ formatting.format_age(reading_time)],
  url=get_url(".details_view", id=station.id),
  status=stations.status_badge(station, reading_time, is_silent),
) }}
{% endblock %}

{% block empty_state %}
{{ ui.empty_state("stations", "No active station keys", "Create a key, type it into the station, and its wind appears live in the app.") }}
{% endblock %}
