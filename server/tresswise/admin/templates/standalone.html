{# A page without navigation. It reads nothing from the database, so it also renders in an outage. #}
{% extends 'document.html' %}
{% import 'macros/ui.html' as ui %}
{% block body %}
  <main class="standalone">
    {{ ui.mark(64) }}
    <p class="eyebrow">Tresswise for editors</p>
    <h1>{{ self.title() }}</h1>
    {% block content %}{% endblock %}
  </main>
{% endblock %}
