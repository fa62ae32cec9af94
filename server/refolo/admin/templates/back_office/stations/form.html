{% extends "back_office/form.html" %}
{% import "back_office/fields.html" as fields %}

{% block save_label %}Create key{% endblock %}

{% block fields %}
<section class="card">
  <p>The next page shows the key once, with the settings to type into the station. Have the station’s app or console at hand.</p>
  {{ fields.field(form.spot_id) }}
  <p class="muted">Is the place missing? <a href="{{ url_for('admin_spots.create_view', url=request.path) }}">Add it first</a>.</p>
</section>
{% endblock %}
