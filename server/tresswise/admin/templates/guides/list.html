{% extends 'list.html' %}
{% import 'macros/ui.html' as ui %}

{% block lead %}The words on each card of a shopper's hair profile.{% endblock %}
{% block cells %}
  <td class="nowrap">{{ ui.record_link(url_for('.edit_view', id=record.id), admin_view.get_record_name(record), record.title) }}</td>
  <td>{{ record.meaning | truncate(200) }}</td>
  <td>{{ ui.review_status(record) }}</td>
{% endblock %}
