{% extends "back_office/list.html" %}
{% import "back_office/macros.html" as ui %}

{% block subtitle %}The stories on the app’s News tab.{% endblock %}
{% block search_placeholder %}Title or author{% endblock %}

{% block row %}
{{ ui.row(
  ui.thumbnail(entry.cover),
  entry.title,
  [entry.author_name, entry.published_at and formatting.format_time(entry.published_at)],
  url=get_url(".edit_view", id=entry.id, url=return_url),
  overline=back_office.get_label(entry.category),
  status=ui.publication_badge(entry.published_at),
  is_headline=true,
) }}
{% endblock %}

{% block empty_state %}
{{ ui.empty_state("articles", "No articles yet", "Write the first one. It stays a draft until you publish it.") }}
{% endblock %}
