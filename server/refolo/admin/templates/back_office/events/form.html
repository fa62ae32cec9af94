{% extends "back_office/form.html" %}
{% import "back_office/fields.html" as fields %}

{% block fields %}
<section class="card">
  {{ fields.field(form.title, class="title-input") }}
  {{ fields.field(form.sport) }}
  <div class="field-row">{{ fields.field(form.start_date) }} {{ fields.field(form.end_date) }}</div>
  <div class="field-row">{{ fields.field(form.venue) }} {{ fields.field(form.organiser) }}</div>
  {{ fields.field(form.description, rows=7) }}
</section>
{% endblock %}
