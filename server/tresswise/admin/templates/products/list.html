{% extends 'list.html' %}
{% import 'macros/ui.html' as ui %}

{% block lead %}The catalogue, newest first. A match comes from the label alone.{% endblock %}
{% block cells %}
  <td>{{ ui.record_link(url_for('.edit_view', id=record.id), record.name, record.brand) }}</td>
  <td>{{ record.category | label }}</td>
  <td class="detail">{{ record.barcode or '–' }}</td>
  <td>{{ record.price_minor | price if record.price_minor else '–' }}</td>
  <td>{{ ui.stock_level(record.stock) if record.price_minor else '–' }}</td>
  <td>
    {% if not record.active %}{{ ui.badge('Hidden') }}
    {% elif record.price_minor %}{{ ui.badge('For sale', 'positive') }}
    {% else %}{{ ui.badge('No price', 'information') }}{% endif %}
  </td>
{% endblock %}
{% block empty %}{{ ui.empty('No products here', 'Add one, or import a spreadsheet.') }}{% endblock %}
