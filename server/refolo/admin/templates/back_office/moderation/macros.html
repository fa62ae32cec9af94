{% import "back_office/macros.html" as ui %}

{% macro member_link(user) -%}
<a href="{{ url_for('admin_members.details_view', id=user.id) }}">{{ formatting.format_member_name(user) }}</a>
{%- endmacro %}

{% macro action_row(action, title, overline=none, url=none) %}
{% set is_restriction = action.action in ("remove", "suspend") %}
{{ ui.row(
  ui.symbol("close" if is_restriction else "check", "error" if is_restriction else "success"),
  title,
  ["By " ~ formatting.format_member_name(action.moderator), formatting.format_time(action.created_at)],
  url=url,
  overline=overline,
) }}
{% endmacro %}

{% macro decisions(actions) %}
{% if actions %}
<h2>Decisions</h2>
<ul class="rows">
  {% for action in actions %}{{ action_row(action, back_office.get_label(action.action)) }}{% endfor %}
</ul>
{% endif %}
{% endmacro %}

{% macro report_list(reports) %}
<ul class="rows">
  {% for report in reports %}
  <li class="row">
    <div class="row-content">
      <div class="row-text">
        <p class="row-title">{{ back_office.get_label(report.reason) }}</p>
        {% if report.note %}<p class="member-text">“{{ report.note }}”</p>{% endif %}
        <p class="muted">{{ member_link(report.reporter) }} · {{ formatting.format_time(report.created_at) }}</p>
      </div>
      {% if report.status != "open" %}{{ ui.badge(back_office.get_label(report.status)) }}{% endif %}
    </div>
  </li>
  {% endfor %}
</ul>
{% endmacro %}

{% macro content(item) %}
{% set target = item.target %}
{% if item.target_type == "ad" %}
{% set text, details = target.description, [formatting.format_price(target.price_cents), back_office.get_label(target.category), target.town] %}
{% elif item.target_type == "crew" %}
{% set text, details = target.description, [back_office.get_label(target.type), formatting.format_date_range(target.from_date, target.to_date), target.port] %}
{% elif item.target_type == "report" %}
{% set text, details = target.comment, [] %}
{% else %}
{% set text, details = target.text, [] %}
{% endif %}
<div class="quotation">
  {% if details %}<p class="row-title">{{ details | join(" · ") }}</p>{% endif %}
  {% if text %}<p class="member-text">{{ text }}</p>{% endif %}
  {% if item.photos %}
  <div class="cluster photos">
    {% for photo in item.photos %}
    <a href="{{ back_office.get_media_url(photo) }}" target="_blank"><img src="{{ back_office.get_thumbnail_url(photo) }}" alt="Photo {{ loop.index }}" loading="lazy"></a>
    {% endfor %}
  </div>
  {% endif %}
  <p class="muted">By {{ member_link(item.author) }} · {{ formatting.format_time(target.created_at) }}</p>
</div>
{% endmacro %}

{% macro card(item, reports) %}
{% set is_content = item.target and item.target_type != "user" %}
{% set route_values = {"target_type": item.target_type, "target_id": item.target_id, "url": request.full_path} %}
<article class="card" aria-label="{{ item.title }}">
  <header class="page-header">
    <div>
      <p class="overline">{{ back_office.get_label(item.target_type) }}</p>
      <h2>{{ item.title }}</h2>
    </div>
    <div class="cluster">
      {% if item.hidden_reason == "removed" %}{{ ui.badge("Removed", "error") }}
      {% elif item.hidden_reason %}{{ ui.badge("Hidden until you decide", "caution") }}
      {% elif is_content %}{{ ui.badge("Not hidden") }}
      {% endif %}
      {% if is_content and item.target.owner_status == "deleted" %}{{ ui.badge("Deleted by its author") }}{% endif %}
      {% if item.author and item.author.status == "suspended" %}{{ ui.badge("Member suspended", "error") }}{% endif %}
    </div>
  </header>

  {% if is_content %}{{ content(item) }}
  {% elif item.target %}<p>{{ member_link(item.target) }} joined on {{ formatting.format_time(item.target.created_at) }}.</p>
  {% else %}<p>The content no longer exists, so only its reports are left.</p>
  {% endif %}

  {% if reports %}
  <h3>{{ formatting.format_count(reports | length, "report") }}</h3>
  {{ report_list(reports) }}
  {% endif %}

  <div class="cluster">
    {% if item.hidden_reason %}
    {{ ui.post_button(url_for("admin_moderation.decide_view", decision="restore", **route_values), "Restore") }}
    {% endif %}
    {% if item.open_reports and item.hidden_reason != "reported" %}
    {{ ui.post_button(url_for("admin_moderation.decide_view", decision="dismiss", **route_values), "Dismiss reports", "tonal") }}
    {% endif %}
    {% if is_content and item.hidden_reason != "removed" %}
    {{ ui.post_button(url_for("admin_moderation.decide_view", decision="remove", **route_values), "Remove", "danger") }}
    {% endif %}
    {% if item.author and item.author.status == "active" and item.author.id != g.staff.id %}
    <a class="button plain danger" href="{{ url_for('admin_members.suspend_view', id=item.author.id, url=request.full_path) }}">Suspend member</a>
    {% endif %}
  </div>
</article>
{% endmacro %}
