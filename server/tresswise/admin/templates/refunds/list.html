{% extends 'list.html' %}
{% import 'macros/ui.html' as ui %}
{% import 'macros/forms.html' as forms %}

{% block lead %}A cancelled order is refunded automatically. A refund that keeps failing waits here for you.{% endblock %}
{% block cells %}
  <td>{{ ui.record_link(url_for('admin_orders.details_view', id=record.payment.order_id), record.payment.order.number, record.created_at | time) }}</td>
  <td>{{ record.amount_minor | price(record.currency) }}</td>
  <td>
    {{ ui.badge(record.status | label, {'failed': 'critical', 'succeeded': 'positive'}.get(record.status, 'information')) }}
    {% if record.status == 'failed' and record.error_code %}<p class="detail">The card processor said: {{ record.error_code }}</p>{% endif %}
  </td>
  <td class="narrow">{% if record.status == 'failed' %}{{ forms.action(url_for('.retry_refund', id=record.id), 'Try again') }}{% endif %}</td>
{% endblock %}
{% block empty %}{{ ui.empty('No refunds here', 'One appears when a paid order is cancelled.') }}{% endblock %}
