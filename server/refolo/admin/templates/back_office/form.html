{# The layout of a form that creates an item or edits `item`. #}
{% extends "back_office/layout.html" %}
{% import "back_office/macros.html" as ui %}

{% block title %}{{ "Edit" if item else "New" }} {{ admin_view.item_name }}{% endblock %}
{% block scripts %}{{ ui.script("forms.js") }}{% endblock %}
{% block back_link %}{{ ui.back_link(return_url, admin_view.name) }}{% endblock %}

{% block content %}
<form class="stack {% block form_class %}narrow{% endblock %}" method="post" enctype="multipart/form-data" data-editor>
  {{ ui.csrf_field() }}
  {% if form.errors %}
  <p class="notice error" id="form-error" role="alert" tabindex="-1" data-error>
    {{- form.form_errors | first | default("Nothing was saved yet. Check the marked fields.") -}}
  </p>
  {% else %}
  <p class="notice error" id="form-error" role="alert" tabindex="-1"></p>
  {% endif %}
  {# js/forms.js copies this element from a failed response into the page. #}
  <p id="revision" {{ "hidden" if not has_conflict }}>
    <input type="hidden" name="revision" value="{{ revision }}">
    {% if has_conflict %}
    <a href="{{ request.full_path }}" target="_blank">Open the saved version in a new tab</a>
    {% endif %}
  </p>
  {% block fields %}{% endblock %}
  <div class="cluster form-actions">
    <progress value="0" aria-label="Upload progress" hidden></progress>
    <button class="button">{% block save_label %}Save{% endblock %}</button>
    <a class="button plain" href="{{ return_url }}">Cancel</a>
    {% if item %}
    <a class="button plain danger push-end" href="{{ get_url('.delete_view', id=item.id, url=request.full_path) }}">Delete</a>
    {% endif %}
  </div>
</form>
{% endblock %}
