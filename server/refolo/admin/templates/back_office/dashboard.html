{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}

{% set max_problem_count = 5 %}

{% macro tile(count, label, url) %}
<li><a class="card tile" href="{{ url }}"><strong>{{ "{:,}".format(count) }}</strong> <span class="muted">{{ label }}</span></a></li>
{% endmacro %}

{% block subtitle %}{{ back_office.get_config().region.name }} · {{ formatting.format_date(today) }}{% endblock %}

{% block header_actions %}
<a class="button" href="{{ url_for('admin_articles.create_view') }}">{{ ui.icon("plus") }} New article</a>
{% endblock %}

{% block content %}
<ul class="tiles">
  {{ tile(draft_count, "Draft articles", url_for("admin_articles.index_view", show="draft")) }}
  {{ tile(scheduled_count, "Scheduled articles", url_for("admin_articles.index_view", show="scheduled")) }}
  {{ tile(event_count, "Upcoming events", url_for("admin_events.index_view")) }}
  {{ tile(member_count, "Members", url_for("admin_members.index_view")) }}
</ul>

<div class="{{ 'columns' if passed_checks else 'stack' }}">
  <section class="stack">
    <h2>Needs attention</h2>
    {% if failures %}
    <ul class="rows problems">
      {% for check, problems in failures %}
      {% set link %}
      {% if check.link_endpoint %}<a class="button tonal" href="{{ url_for(check.link_endpoint) }}">{{ check.link_label }}</a>{% endif %}
      {% endset %}
      {% call ui.row(ui.symbol(check.icon, "caution"), check.problem_title, [check.advice], status=link, is_headline=true) %}
      {% for problem in problems[:max_problem_count] %}<p>{{ problem }}</p>{% endfor %}
      {% if problems[max_problem_count:] %}<p>and {{ problems[max_problem_count:] | length }} more</p>{% endif %}
      {% endcall %}
      {% endfor %}
    </ul>
    {% else %}
    {{ ui.empty_state("check", "Nothing needs attention", "Reports, stations, data and background jobs are all in order.") }}
    {% endif %}
  </section>

  {% if passed_checks %}
  <section class="stack">
    <h2>In order</h2>
    <ul class="rows">
      {% for check in passed_checks %}
      {{ ui.row(ui.symbol("check", "success"), check.success_title, []) }}
      {% endfor %}
    </ul>
  </section>
  {% endif %}
</div>
{% endblock %}
