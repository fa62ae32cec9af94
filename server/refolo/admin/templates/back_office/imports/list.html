{% extends "back_office/list.html" %}
{% import "back_office/macros.html" as ui %}

{% block subtitle %}Every forecast, tide table and warning bulletin that reached the server, newest first.{% endblock %}
{% block create_label %}Upload a file{% endblock %}
{% block search_placeholder %}File name{% endblock %}

{% block row %}
{% set log, outcome = entry %}
{% set is_refused = log.status == "refused" %}
{% set tone = "error" if is_refused else "success" %}
{% call ui.row(
  ui.symbol("close" if is_refused else "check", tone),
  log.file_name,
  [back_office.get_label(log.source), formatting.format_time(log.created_at)],
  status=ui.badge(back_office.get_label(log.status), tone),
) %}
<p>{{ outcome }}</p>
{% endcall %}
{% endblock %}

{% block empty_state %}
{{ ui.empty_state("imports", "No data files yet", "Upload a forecast or a tide table to fill the Wind and Sea tabs.") }}
{% endblock %}
