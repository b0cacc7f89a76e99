{% extends 'list.html' %}
{% import 'macros/ui.html' as ui %}
{% import 'macros/forms.html' as forms %}

{% block lead %}What shoppers and guests send from the app.{% endblock %}
{% block cells %}
  <td class="narrow">
    {{ ui.badge(record.category | label, 'caution' if record.category == 'bug' else 'neutral') }}
    <p class="detail">{{ record.created_at | date }}</p>
  </td>
  <td class="plain-text">{{ record.message }}</td>
  <td class="narrow">
    {% if record.screenshot_id %}
      {% set url = url_for('.download_screenshot', id=record.id) %}
      <a href="{{ url }}"><img class="thumbnail" src="{{ url }}" alt="Open the screenshot" loading="lazy"></a>
    {% else %}–{% endif %}
  </td>
  <td class="narrow">
    {{ forms.action(url_for('.set_resolved', id=record.id, url=return_url), 'Reopen' if record.is_resolved else 'Resolve',
      values={} if record.is_resolved else {'is_resolved': 'y'}) }}
  </td>
{% endblock %}
{% block empty %}{{ ui.empty('No feedback here', 'Messages appear as people send them.') }}{% endblock %}
