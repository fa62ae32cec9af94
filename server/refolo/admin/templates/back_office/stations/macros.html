{% import "back_office/macros.html" as ui %}

{% macro status_badge(station, reading_time, is_silent) %}
{% if station.revoked_at %}{{ ui.badge("Revoked") }}
{% elif reading_time is none %}{{ ui.badge("No reading yet", "caution") }}
{% elif is_silent %}{{ ui.badge("Silent", "error") }}
{% else %}{{ ui.badge("Sending", "success") }}
{% endif %}
{% endmacro %}

{% macro setting(label, value) %}
<div>
  <dt>{{ label }}</dt>
  <dd>
    <code>{{ value }}</code>
    <button class="icon-button" data-copy="{{ value }}" aria-label="Copy {{ label }}" title="Copy">{{ ui.icon("copy") }}</button>
  </dd>
</div>
{% endmacro %}
