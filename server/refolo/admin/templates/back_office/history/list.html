{% extends "back_office/list.html" %}
{% import "back_office/macros.html" as ui %}
{% import "back_office/moderation/macros.html" as moderation with context %}

{% block subtitle %}Every moderation decision, with who made it and when. Open one to reverse it.{% endblock %}

{% block row %}
{% set action, item = entry %}
{{ moderation.action_row(
  action,
  back_office.get_label(action.action) ~ ": " ~ item.title,
  overline=back_office.get_label(action.target_type),
  url=url_for("admin_members.details_view", id=action.target_id) if action.target_type == "user"
    else url_for("admin_moderation.item_view", target_type=action.target_type, target_id=action.target_id),
) }}
{% endblock %}

{% block empty_state %}
{{ ui.empty_state("history", "No decisions yet", "What staff restore, remove, dismiss or suspend is recorded here.") }}
{% endblock %}
