{% extends "back_office/form.html" %}
{% import "back_office/fields.html" as fields %}

{% block form_class %}{{ "narrow" if not item }}{% endblock %}

{% block fields %}
<div class="{{ 'columns' if item }}">
  <section class="card">
    {{ fields.field(form.title, class="title-input") }}
    {{ fields.field(form.issue_date) }}
    {{ fields.field(form.pdf_file) }}
  </section>
  {% if item %}
  <section class="card">
    <img class="media-preview" src="{{ back_office.get_thumbnail_url(item.cover) }}" alt="Cover">
    <p class="muted">{{ formatting.format_count(item.page_count, "page") }} · {{ formatting.format_megabytes(item.pdf.byte_count) }}</p>
    <a class="button tonal" href="{{ back_office.get_media_url(item.pdf) }}" target="_blank">Open the PDF</a>
  </section>
  {% endif %}
</div>
{% endblock %}
