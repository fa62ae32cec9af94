{% extends "back_office/form.html" %}
{% import "back_office/fields.html" as fields %}

{% block fields %}
<section class="card">
  {{ fields.field(form.area, class="title-input") }}
  {{ fields.options(form.level) }}
  <div class="field-row">{{ fields.field(form.valid_from) }} {{ fields.field(form.valid_to) }}</div>
  {{ fields.options(form.port_ids) }}
</section>
<section class="card">
  <div>
    <h2>What members read</h2>
    <p class="muted">One language is enough: everyone then sees that one.</p>
  </div>
  <div class="field-row">
    <div class="stack">{{ fields.field(form.headline_it, lang="it") }} {{ fields.field(form.text_it, rows=5, lang="it") }}</div>
    <div class="stack">{{ fields.field(form.headline_en) }} {{ fields.field(form.text_en, rows=5) }}</div>
  </div>
</section>
{% endblock %}
