{% extends 'page.html' %}
{% import 'macros/ui.html' as ui %}

{% block title %}Unrecognised on labels{% endblock %}
{% block lead %}Resolve an entry once, and every product that has it is updated.{% endblock %}

{% block content %}
  <div class="toolbar">
    <nav class="tabs" aria-label="Filter">
      {% for url, label in ((url_for('.index'), 'Most frequent'), (url_for('.list_dismissed'), 'Dismissed')) %}
        <a href="{{ url }}" {% if url == request.path %}aria-current="true"{% endif %}>{{ label }}</a>
      {% endfor %}
    </nav>
    {% block search %}{% endblock %}
  </div>
  {% block entries %}{% endblock %}
{% endblock %}
