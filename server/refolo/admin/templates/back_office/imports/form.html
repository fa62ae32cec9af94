{% extends "back_office/form.html" %}
{% import "back_office/fields.html" as fields %}

{% block title %}Upload a data file{% endblock %}
{% block save_label %}Import{% endblock %}

{% block fields %}
<section class="card">{{ fields.field(form.data_file) }}</section>
<section class="card">
  <div>
    <h2>Options</h2>
    <p class="muted">Fill in only what the file leaves out. A tide table usually needs a port, a time zone and a unit. If something is missing, the file is refused and you’re told what to add.</p>
  </div>
  <div class="field-row">{{ fields.field(form.port_id) }} {{ fields.field(form.unit) }}</div>
  {{ fields.field(form.time_zone, list="time-zones", autocomplete="off") }}
  <datalist id="time-zones">
    <option value="{{ back_office.get_config().region.time_zone.key }}"></option>
    <option value="UTC"></option>
  </datalist>
  <div class="field-row">{{ fields.field(form.kind) }} {{ fields.field(form.date_order) }}</div>
  {{ fields.field(form.flood_direction) }}
</section>
{% endblock %}
