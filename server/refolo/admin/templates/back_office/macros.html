{# Shared page parts. #}

{% macro icon(name) -%}
<svg class="icon" aria-hidden="true"><use href="{{ url_for('admin_layout.static', filename='icons.svg') }}#{{ name }}" /></svg>
{%- endmacro %}

{% macro brand() %}
<a class="brand" href="{{ url_for('admin.index_view') }}">
  <img src="{{ url_for('pages.static', filename='logo.svg') }}" alt="" width="40" height="40">
  <span>Refolo <small>Back office</small></span>
</a>
{% endmacro %}

{% macro script(name) %}
<script type="module" src="{{ url_for('admin_layout.static', filename='js/' ~ name) }}"></script>
{% endmacro %}

{% macro csrf_field() %}
<input type="hidden" name="csrf_token" value="{{ back_office.generate_csrf() }}">
{% endmacro %}

{% macro post_button(url, label, class="") %}
<form method="post" action="{{ url }}">
  {{ csrf_field() }}
  <button class="button {{ class }}">{{ label }}</button>
</form>
{% endmacro %}

{% macro back_link(url, label) %}
<a class="back-link" href="{{ url }}">{{ icon("back") }} {{ label }}</a>
{% endmacro %}

{% macro flashed_messages() %}
{% for message in get_flashed_messages() %}
<p class="notice success" role="status">{{ icon("check") }} {{ message }}</p>
{% endfor %}
{% endmacro %}

{% macro badge(text, tone="") %}
<span class="badge {{ tone }}">{{ text }}</span>
{% endmacro %}

{% macro symbol(icon_name, tone="") %}
<span class="symbol {{ tone }}">{{ icon(icon_name) }}</span>
{% endmacro %}

{% macro thumbnail(media) %}
{% if media %}
<img class="thumbnail" src="{{ back_office.get_thumbnail_url(media) }}" alt="" loading="lazy">
{% else %}
<span class="thumbnail">{{ icon("image") }}</span>
{% endif %}
{% endmacro %}

{% macro publication_badge(published_at) %}
{% set publication = back_office.get_publication(published_at) %}
{{ badge(back_office.get_label(publication), {"scheduled": "caution", "published": "success"}.get(publication, "")) }}
{% endmacro %}

{# One list row. `details` are joined with dots, without the empty ones. It links to `url` if given. #}
{% macro row(leading, title, details, url=none, overline=none, status="", is_headline=false) %}
<li>
  {% if url %}<a class="row" href="{{ url }}">{% else %}<div class="row">{% endif %}
    {{ leading }}
    <div class="row-content">
      <div class="row-text">
        {% if overline %}<p class="overline">{{ overline }}</p>{% endif %}
        <p class="row-title {{ 'headline' if is_headline }}">{{ title }}</p>
        {% if caller %}{{ caller() }}{% endif %}
        <p class="muted">{{ details | select | join(" · ") }}</p>
      </div>
      {{ status }}
    </div>
  {% if url %}{{ icon("next") }}</a>{% else %}</div>{% endif %}
</li>
{% endmacro %}

{% macro fact(label, value) %}
<div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
{% endmacro %}

{% macro empty_state(icon_name, title, text) %}
<div class="card empty-state">
  {{ symbol(icon_name) }}
  <h2>{{ title }}</h2>
  <p class="muted">{{ text }}</p>
  {% if caller %}{{ caller() }}{% endif %}
</div>
{% endmacro %}

{% macro pager(page_index, page_count, get_page_url) %}
{% if page_count > 1 %}
<nav class="pager" aria-label="Pages">
  <span class="muted">Page {{ page_index + 1 }} of {{ page_count }}</span>
  <div class="cluster">
    {% if page_index > 0 %}
    <a class="button tonal" href="{{ get_page_url(page_index - 1) }}">Previous</a>
    {% endif %}
    {% if page_index + 1 < page_count %}
    <a class="button tonal" href="{{ get_page_url(page_index + 1) }}">Next</a>
    {% endif %}
  </div>
</nav>
{% endif %}
{% endmacro %}
