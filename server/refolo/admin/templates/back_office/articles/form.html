{% extends "back_office/form.html" %}
{% import "back_office/macros.html" as ui %}
{% import "back_office/fields.html" as fields %}

{% macro format_button(icon_name, label, placeholder, before, after="", is_block=false) %}
<button class="icon-button" type="button" aria-label="{{ label }}" title="{{ label }}"
  data-before="{{ before }}" data-after="{{ after }}" data-placeholder="{{ placeholder }}" {{ "data-block" if is_block }}>
  {{ ui.icon(icon_name) }}
</button>
{% endmacro %}

{% block scripts %}{{ super() }} {{ ui.script("markdown-editor.js") }}{% endblock %}
{% block form_class %}{% endblock %}

{% block subtitle %}
{% if form.stored_publication == "published" %}Published on {{ formatting.format_time(form.stored_time) }}. Saved changes appear in the app at once.{% endif %}
{% endblock %}

{% block fields %}
<div class="columns">
  <section class="card">
    {{ fields.field(form.title, class="title-input") }}
    <div class="field" id="markdown-editor" data-preview-url="{{ get_url('.preview_view') }}" data-image-url="{{ get_url('.upload_image_view') }}">
      {{ form.body_md.label }}
      <div class="cluster editor-tools">
        <div class="cluster">
          <button class="chip" type="button" id="show-source" aria-pressed="true">Write</button>
          <button class="chip" type="button" id="show-preview" aria-pressed="false">Preview</button>
        </div>
        <div class="cluster" role="toolbar" aria-label="Formatting">
          {{ format_button("heading", "Heading", "Heading", "## ", is_block=true) }}
          {{ format_button("bold", "Bold", "bold words", "**", "**") }}
          {{ format_button("italic", "Italic", "italic words", "*", "*") }}
          {{ format_button("list", "List", "First point", "- ", is_block=true) }}
          {{ format_button("link", "Link", "linked words", "[", "](https://example.org)") }}
          <button class="icon-button" type="button" id="insert-image" aria-label="Insert image" title="Insert image">{{ ui.icon("image") }}</button>
        </div>
      </div>
      <input type="file" id="inline-image" hidden accept="{{ form.cover_file.render_kw.accept }}"
        data-limit-bytes="{{ form.cover_file.max_bytes }}" data-size-message="{{ form.cover_file.size_message }}">
      <p class="muted" role="status"></p>
      {{ fields.control(form.body_md, rows=17) }}
      <div class="article-preview" role="region" aria-label="Preview" hidden></div>
      {{ fields.messages(form.body_md) }}
      <p class="muted">Leave an empty line between paragraphs. The first paragraph is also the summary.</p>
    </div>
  </section>
  <div class="stack">
    {{ fields.publication(form) }}
    <section class="card">
      {{ fields.field(form.category) }}
      {{ fields.field(form.author_name) }}
      {{ fields.image(form.cover_file, item and item.cover) }}
      {% if item and item.cover %}
      <label class="option">{{ form.remove_cover() }} {{ form.remove_cover.label.text }}</label>
      {% endif %}
    </section>
  </div>
</div>
{% endblock %}
