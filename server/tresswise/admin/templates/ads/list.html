{% extends 'list.html' %}
{% import 'macros/ui.html' as ui %}

{% block lead %}Our own banners. Everyone sees the same ones, and they never affect a match.{% endblock %}
{% block cells %}
  <td>{{ ui.record_link(url_for('.edit_view', id=record.id), record.title, record.message) }}</td>
  <td>{{ record.action_label }}</td>
  <td>{{ ui.badge('Showing', 'positive') if record.active else ui.badge('Hidden') }}</td>
{% endblock %}
{% block empty %}{{ ui.empty('No ads', 'The app shows no banner until you add one.') }}{% endblock %}
