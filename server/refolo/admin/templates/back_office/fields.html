{# Form fields. js/forms.js copies each `ID-error` element from a failed response into the page. #}

{% macro messages(field) %}
<p class="field-error" id="{{ field.id }}-error">{{ field.errors | first }}</p>
{% if field.description %}<p class="muted" id="{{ field.id }}-hint">{{ field.description }}</p>{% endif %}
{% endmacro %}

{% macro control(field) %}
{{ field(aria_describedby=field.id ~ "-error " ~ field.id ~ "-hint", aria_invalid="true" if field.errors else "false", **kwargs) }}
{% endmacro %}

{% macro field(field, container_class="") %}
<div class="field {{ container_class }}">
  {{ field.label }}
  {{ control(field, **kwargs) }}
  {{ messages(field) }}
</div>
{% endmacro %}

{% macro options(field, is_vertical=false) %}
<fieldset class="field" aria-describedby="{{ field.id }}-error {{ field.id }}-hint">
  <legend>{{ field.label.text }}</legend>
  <div class="cluster options {{ 'vertical' if is_vertical }}">
    {% for option in field %}
    <label class="option">{{ option(required=false) }} {{ option.label.text }}</label>
    {% endfor %}
  </div>
  {{ messages(field) }}
</fieldset>
{% endmacro %}

{# An image upload under a preview of `media`, which may be none. #}
{% macro image(field, media) %}
<div class="field">
  {{ field.label }}
  {% if media %}
  <img class="media-preview" id="{{ field.id }}-preview" src="{{ back_office.get_thumbnail_url(media) }}" alt="">
  {% else %}
  <img class="media-preview" id="{{ field.id }}-preview" alt="" hidden>
  {% endif %}
  {{ control(field) }}
  {{ messages(field) }}
</div>
{% endmacro %}

{% macro publication(form) %}
<section class="card">
  {{ options(form.publication, is_vertical=true) }}
  {{ field(form.scheduled_at, "scheduled-only") }}
</section>
{% endmacro %}
