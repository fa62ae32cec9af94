{% extends "pages/base.html" %}

{% block title %}{{ preview.title }}{% endblock %}

{% block head %}
<link rel="stylesheet" href="{{ url_for('sharing.static', filename='sharing.css') }}" />
<link rel="canonical" href="{{ public_url }}{{ request.path | urlencode }}" />
<meta name="description" content="{{ preview.description }}" />
<meta name="twitter:card" content="summary_large_image" />
<meta property="og:site_name" content="Refolo" />
<meta property="og:type" content="website" />
<meta property="og:url" content="{{ public_url }}{{ request.path | urlencode }}" />
<meta property="og:title" content="{{ preview.title }}" />
<meta property="og:description" content="{{ preview.description }}" />
<meta
  property="og:image"
  content="{{ image_url or public_url ~ url_for('sharing.static', filename='preview.png') }}"
/>
{% if not preview.is_indexable %}
<meta name="robots" content="noindex" />
{% endif %}
{% endblock %}

{% block content %}
<article>
  {% if image_url %}
  <img
    class="cover"
    src="{{ image_url }}"
    width="{{ preview.image.width }}"
    height="{{ preview.image.height }}"
    alt=""
  />
  {% endif %}
  <p class="overline">{{ preview.overline }}</p>
  <h1>{{ preview.title }}</h1>
  <p class="muted">{{ preview.details | select | join(" · ") }}</p>
  {% if preview.body is escaped %}
  <div class="article-body">{{ preview.body }}</div>
  {% else %}
  <p class="plain-body">{{ preview.body }}</p>
  {% endif %}
</article>
<aside class="card app-link">
  <span class="muted">{{ share_labels.app_hint.format(region=region_name) }}</span>
  <a class="button" href="{{ app_url }}">{{ share_labels.open_in_app }}</a>
</aside>
{% endblock %}
