{% extends 'list.html' %}
{% import 'macros/ui.html' as ui %}
{% import 'macros/forms.html' as forms %}

{% block lead %}Enter what arrived or left, not a new total, so that a sale made meanwhile still counts.{% endblock %}
{% block cells %}
  <td>{{ ui.record_link(url_for('admin_products.edit_view', id=record.id), record.name, record.brand) }}</td>
  <td class="detail">{{ record.barcode or '–' }}</td>
  <td>{{ ui.stock_level(record.stock) }}</td>
  <td class="narrow">{{ forms.stock_change(record, return_url) }}</td>
{% endblock %}
{% block empty %}{{ ui.empty('Nothing to restock', 'Products appear here once they have a price.') }}{% endblock %}
