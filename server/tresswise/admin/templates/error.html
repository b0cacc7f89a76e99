{% extends 'standalone.html' %}
{% block title %}
  {{- {404: 'Page not found', 413: 'Too large', 503: 'Back soon'}.get(status, "That didn't work") -}}
{% endblock %}
{% block content %}
  <p>{{ message }}</p>
  <a class="button primary" href="{{ url_for('admin.index') }}">Go to Today</a>
{% endblock %}
