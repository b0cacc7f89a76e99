{% extends 'list.html' %}
{% import 'macros/ui.html' as ui %}

{% block lead %}Deletion runs automatically and must finish within 30 days. It usually takes minutes, so tell whoever runs the server if one stays open.{% endblock %}
{% block cells %}
  <td>{{ record.requested_at | time }}</td>
  <td>{{ record.deadline | date }}</td>
  <td>
    {% if record.completed_at %}{{ ui.badge('Deleted ' ~ record.completed_at | date, 'positive') }}
    {% else %}{{ ui.deadline(admin_view.count_remaining_days(record)) }}{% endif %}
  </td>
{% endblock %}
{% block empty %}{{ ui.empty('No requests here', 'One appears when a shopper deletes their account.') }}{% endblock %}
