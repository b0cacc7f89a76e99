{% extends 'list.html' %}
{% import 'macros/ui.html' as ui %}

{% block lead %}Shoppers see each change in the app straight away.{% endblock %}
{% block cells %}
  <td class="nowrap">{{ ui.record_link(url_for('.details_view', id=record.id), record.number, record.created_at | time) }}</td>
  <td>{{ record.address.name if record.address else 'Address erased' }}<p class="detail">{{ record.country | country }}</p></td>
  <td>{{ record.items | sum(attribute='quantity') }}</td>
  <td>{{ record.total_minor | price(record.currency) }}</td>
  <td>{{ ui.order_status(record) }}</td>
{% endblock %}
{% block empty %}{{ ui.empty('No orders here', 'Orders appear as shoppers check out.') }}{% endblock %}
