{% extends 'list.html' %}
{% import 'macros/ui.html' as ui %}

{% block lead %}Write now, and publish now or at a set time.{% endblock %}
{% block cells %}
  <td>{{ ui.record_link(url_for('.edit_view', id=record.id), record.title, record.summary | truncate(110)) }}</td>
  <td>{{ (record.tags + (['Trends'] if record.is_trend else [])) | join(', ') or '–' }}</td>
  <td class="nowrap">
    {% if not record.published_at %}{{ ui.badge('Draft') }}
    {% elif admin_view.is_scheduled(record) %}
      {{ ui.badge('Scheduled', 'information') }}<p class="detail">{{ record.published_at | time }}</p>
    {% else %}
      {{ ui.badge('Published', 'positive') }}<p class="detail">{{ record.published_at | date }}</p>
    {% endif %}
  </td>
  <td>{{ ui.review_status(record) }}</td>
{% endblock %}
