{% extends "back_office/form.html" %}
{% import "back_office/fields.html" as fields %}

{% block form_class %}{% endblock %}

{% block fields %}
<div class="columns">
  <section class="card">
    {{ fields.field(form.title, class="title-input") }}
    {% if item %}
    <video class="media-preview" src="{{ back_office.get_media_url(item.file) }}" poster="{{ back_office.get_media_url(item.thumbnail) }}" preload="none" controls></video>
    <p class="muted">{{ formatting.format_duration(item.duration_sec) }} · {{ formatting.format_megabytes(item.file.byte_count) }}</p>
    {% else %}
    {{ fields.field(form.video_file) }}
    {% endif %}
  </section>
  <div class="stack">
    {{ fields.publication(form) }}
    <section class="card">{{ fields.image(form.thumbnail_file, item and item.thumbnail) }}</section>
  </div>
</div>
{% endblock %}
