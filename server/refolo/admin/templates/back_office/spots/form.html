{% extends "back_office/form.html" %}
{% import "back_office/fields.html" as fields %}

{% block fields %}
<section class="card">
  {{ fields.field(form.name, class="title-input") }}
  {{ fields.options(form.kind) }}
  <div class="field-row">{{ fields.field(form.lat) }} {{ fields.field(form.lon) }}</div>
  {{ fields.options(form.sports) }}
  {{ fields.field(form.source_spot_id) }}
</section>
<section class="card port-only">
  <h2>Port details</h2>
  {{ fields.field(form.tide_datum) }}
  {{ fields.field(form.warning_area_codes) }}
</section>
{% endblock %}
