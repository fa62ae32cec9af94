{% extends "pages/bilingual.html" %}
{% block title %}{{ texts.contact_title }}{% endblock %}
{% block content %}
<h1>{{ self.title() }}</h1>
<p class="muted">{{ texts.contact_introduction }}</p>
<section class="card">
  <p class="overline">{{ texts.publisher }}</p>
  <h2>{{ publisher.name }}</h2>
  <p>{{ publisher.address }}<br />{{ publisher.email }}</p>
  <a class="button" href="mailto:{{ publisher.email }}">{{ texts.write_to_us }}</a>
</section>
<h2>{{ texts.emergency_title }}</h2>
<p>{{ texts.emergency_text }}</p>
{% endblock %}
