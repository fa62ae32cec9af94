{% extends "back_office/standalone.html" %}

{% block title %}{{ title }}{% endblock %}

{% block content %}
<p data-error>{{ message }}</p>
{% if status == 401 %}
<a class="button" href="{{ url_for('admin_sign_in.enter_email') }}" target="_blank">Sign in</a>
{% else %}
<a class="button" href="{{ url_for('admin.index_view') }}">Go to the dashboard</a>
{% endif %}
{% endblock %}
