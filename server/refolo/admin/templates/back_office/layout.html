{# The layout of every page for signed-in staff. #}
{% extends "back_office/document.html" %}
{% import "back_office/macros.html" as ui %}

{% macro menu_link(entry) %}
<a class="menu-link" href="{{ entry.get_url() }}" {% if entry.is_active(admin_view) %}aria-current="page"{% endif %}>
  {{ ui.icon(entry.get_icon_value()) }} {{ entry.name }}
  {% if entry.get_icon_value() == "moderation" %}
  {% set item_count = back_office.count_queue_items() %}
  {% if item_count %}<span class="menu-count">{{ item_count }}</span>{% endif %}
  {% endif %}
</a>
{% endmacro %}

{% block title %}{{ admin_view.name }}{% endblock %}

{% block body %}
<a class="visually-hidden" href="#content">Skip to the content</a>
<header class="top-bar">
  {{ ui.brand() }}
  <button class="icon-button" popovertarget="menu" aria-label="Menu">{{ ui.icon("menu") }}</button>
</header>
<nav class="sidebar" id="menu" popover aria-label="Sections">
  {{ ui.brand() }}
  {% for entry in admin_view.admin.menu() %}
  <div>
    {% if entry.is_category() %}
    <p class="menu-heading">{{ entry.name }}</p>
    {% for child in entry.get_children() %}{{ menu_link(child) }}{% endfor %}
    {% else %}
    {{ menu_link(entry) }}
    {% endif %}
  </div>
  {% endfor %}
  <form class="account" method="post" action="{{ url_for('admin.sign_out_view') }}">
    {{ ui.csrf_field() }}
    <span>{{ g.staff.email }}</span>
    <button class="icon-button" aria-label="Sign out" title="Sign out">{{ ui.icon("sign-out") }}</button>
  </form>
</nav>
<div class="with-sidebar">
  <main class="page" id="content">
    {% block back_link %}{% endblock %}
    <header class="page-header">
      <div>
        <h1>{{ self.title() }}</h1>
        <p class="muted">{% block subtitle %}{% endblock %}</p>
      </div>
      {% block header_actions %}{% endblock %}
    </header>
    {{ ui.flashed_messages() }}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
