{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}

{% import "back_office/stations/macros.html" as stations %}

{% block title %}Station at {{ station.spot.name }}{% endblock %}
{% block scripts %}{{ ui.script("copy-buttons.js") }}{% endblock %}
{% block back_link %}{{ ui.back_link(get_url(".index_view"), admin_view.name) }}{% endblock %}

{% block content %}
<div class="stack narrow">
  {% if key %}
  <p class="notice caution">{{ ui.icon("warnings") }} The key is shown only now. Type one of these sets into the station, or copy it, before you leave this page.</p>
  <section class="card">
    <div>
      <h2>Weather Underground protocol</h2>
      <p class="muted">For most consoles. Look for “Customized” or “Custom server” among the upload services.</p>
    </div>
    <dl class="facts">
      {{ ui.fact("Protocol", "Wunderground") }}
      {{ stations.setting("Server", host) }}
      {{ stations.setting("Path", "/weatherstation/updateweatherstation.php?") }}
      {{ stations.setting("Station ID", station.id) }}
      {{ stations.setting("Station key", key) }}
      {{ stations.setting("Port", port) }}
      {{ ui.fact("Upload interval", "60 seconds") }}
    </dl>
  </section>
  <section class="card">
    <div>
      <h2>Ecowitt protocol</h2>
      <p class="muted">In the station’s app, open “Weather services”, then “Customized”. The key is part of the path.</p>
    </div>
    <dl class="facts">
      {{ ui.fact("Protocol", "Ecowitt") }}
      {{ stations.setting("Server", host) }}
      {{ stations.setting("Path", "/data/report/" ~ key ~ "/") }}
      {{ stations.setting("Port", port) }}
      {{ ui.fact("Upload interval", "60 seconds") }}
    </dl>
  </section>
  <div><a class="button" href="{{ get_url('.index_view') }}">Done</a></div>
  {% else %}
  <section class="card">
    <dl class="facts">
      {{ ui.fact("Status", stations.status_badge(station, reading_time, is_silent)) }}
      {{ stations.setting("Station ID", station.id) }}
      {{ ui.fact("Last reading here", formatting.format_time(reading_time) if reading_time else "None") }}
      {{ ui.fact("Key created", formatting.format_time(station.created_at)) }}
      {% if station.revoked_at %}{{ ui.fact("Key revoked", formatting.format_time(station.revoked_at)) }}{% endif %}
    </dl>
    {% if not station.revoked_at %}
    <p class="muted">The key can’t be shown again. If it’s lost, create a new key and revoke this one.</p>
    <div><a class="button danger" href="{{ get_url('.revoke_view', id=station.id) }}">Revoke key</a></div>
    {% endif %}
  </section>
  {% endif %}
</div>
{% endblock %}
