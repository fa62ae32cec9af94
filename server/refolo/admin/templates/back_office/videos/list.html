{% extends "back_office/list.html" %}
{% import "back_office/macros.html" as ui %}

{% block subtitle %}The videos behind the TV button on the app’s News tab.{% endblock %}

{% block row %}
{{ ui.row(
  ui.thumbnail(entry.thumbnail),
  entry.title,
  [formatting.format_duration(entry.duration_sec), entry.published_at and formatting.format_time(entry.published_at)],
  url=get_url(".edit_view", id=entry.id, url=return_url),
  status=ui.publication_badge(entry.published_at),
  is_headline=true,
) }}
{% endblock %}

{% block empty_state %}
{{ ui.empty_state("videos", "No videos yet", "Upload an MP4. Its length and a thumbnail are taken from the file.") }}
{% endblock %}
