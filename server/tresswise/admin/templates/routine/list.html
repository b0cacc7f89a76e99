{% extends 'list.html' %}
{% import 'macros/ui.html' as ui %}

{% block lead %}A shopper's routine combines the rows that suit their hair.{% endblock %}
{% block cells %}
  <td class="nowrap">{{ ui.record_link(url_for('.edit_view', id=record.id), admin_view.get_audience(record), record.frequency) }}</td>
  <td>{{ (record.technique or record.reason or record.tip or '–') | truncate(200) }}</td>
  <td>{{ record.priority }}</td>
  <td>{{ ui.review_status(record) }}</td>
{% endblock %}
