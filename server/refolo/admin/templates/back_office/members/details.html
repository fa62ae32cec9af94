{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}
{% import "back_office/moderation/macros.html" as moderation with context %}

{% block title %}{{ formatting.format_member_name(member) }}{% endblock %}
{% block back_link %}{{ ui.back_link(get_url(".index_view"), admin_view.name) }}{% endblock %}

{% block content %}
<div class="stack narrow">
  <section class="card">
    <dl class="facts">
      {{ ui.fact("Status", ui.badge(back_office.get_label(member.status), "success" if member.status == "active" else "error")) }}
      {% if member.email %}{{ ui.fact("E-mail address", member.email) }}{% endif %}
      {{ ui.fact("Role", "Staff" if member.is_staff else "Member") }}
      {{ ui.fact("Joined", formatting.format_time(member.created_at)) }}
      {% for label, post_count in post_count_by_label.items() %}{{ ui.fact(label, post_count ~ " visible") }}{% endfor %}
    </dl>
    {% if member.status == "suspended" %}
    {{ ui.post_button(get_url(".reinstate_view", id=member.id, url=request.full_path), "Reinstate member") }}
    {% elif member.status == "active" and member.id != g.staff.id %}
    <div><a class="button danger" href="{{ get_url('.suspend_view', id=member.id, url=request.full_path) }}">Suspend member</a></div>
    {% endif %}
  </section>
  {% if reports %}
  <h2>Reports about this member</h2>
  {{ moderation.report_list(reports) }}
  {% endif %}
  {{ moderation.decisions(actions) }}
</div>
{% endblock %}
