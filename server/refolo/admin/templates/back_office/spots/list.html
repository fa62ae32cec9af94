{% extends "back_office/list.html" %}
{% import "back_office/macros.html" as ui %}

{% block subtitle %}The places on the wind map and on the Sea tab.{% endblock %}

{% block row %}
{% set spot, source_name = entry %}
{{ ui.row(
  ui.symbol({"spot": "spots", "station": "stations", "port": "port"}[spot.kind]),
  spot.name,
  ["%.4f, %.4f" | format(spot.lat, spot.lon), spot.sports | map("capitalize") | join(", "), source_name and "Wind from " ~ source_name],
  url=get_url(".edit_view", id=spot.id, url=return_url),
  overline=back_office.get_label(spot.kind),
) }}
{% endblock %}

{% block empty_state %}
{{ ui.empty_state("spots", "No places yet", "Add the spots, weather stations and ports of your coast to fill the map.") }}
{% endblock %}
