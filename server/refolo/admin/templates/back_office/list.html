{# The layout of a `ListView`. Flask-Admin provides `data`, `search` and the paging values. #}
{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}

{% block header_actions %}
{% if admin_view.can_create %}
<a class="button" href="{{ get_url('.create_view') }}">
  {{ ui.icon("plus") }} {% block create_label %}New {{ admin_view.item_name }}{% endblock %}
</a>
{% endif %}
{% endblock %}

{% block content %}
{% set selected_chip = admin_view.get_selected_chip() %}
{% if admin_view.chip_labels or search_supported %}
<div class="list-tools">
  {% if admin_view.chip_labels %}
  <nav class="chips" aria-label="Filter">
    {% for chip, label in admin_view.chip_labels.items() %}
    <a class="chip" href="{{ get_url('.index_view', show=chip, search=search) }}" {% if chip == selected_chip %}aria-current="true"{% endif %}>{{ label }}</a>
    {% endfor %}
  </nav>
  {% endif %}
  {% if search_supported %}
  <form class="search" role="search">
    {{ ui.icon("search") }}
    <input type="hidden" name="show" value="{{ selected_chip }}">
    <input type="search" name="search" value="{{ search or '' }}" aria-label="Search" placeholder="{% block search_placeholder %}Search{% endblock %}">
  </form>
  {% endif %}
</div>
{% endif %}

{% if data %}
<ul class="{% block list_class %}rows{% endblock %}">
  {% for entry in admin_view.build_rows(data) %}
  {% block row scoped %}{% endblock %}
  {% endfor %}
</ul>
{{ ui.pager(page, num_pages, pager_url) }}
{% elif search or page or selected_chip != admin_view.chip_labels | first | default("") %}
{% call ui.empty_state("search", "Nothing found", "Try other words or another filter.") %}
<a class="button tonal" href="{{ get_url('.index_view') }}">Clear search and filter</a>
{% endcall %}
{% else %}
{% block empty_state %}{% endblock %}
{% endif %}
{% endblock %}
