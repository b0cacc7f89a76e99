{% extends 'list.html' %}
{% import 'macros/ui.html' as ui %}

{% block lead %}Scores run from 1 to 10, and 10 is safest.{% endblock %}
{% block cells %}
  <td>{{ ui.record_link(url_for('.edit_view', id=record.id), record.inci_name | truncate(100), record.common_name) }}</td>
  <td>{{ record.function | truncate(60) }}</td>
  <td>{{ record.ingredient_class.name if record.ingredient_class else '–' }}</td>
  <td>{{ ui.safety(record.safety_score) }}</td>
  <td>{{ ui.review_status(record) }}</td>
{% endblock %}
