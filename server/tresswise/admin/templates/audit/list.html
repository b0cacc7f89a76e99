{% extends 'list.html' %}
{% import 'macros/ui.html' as ui %}

{% macro change_list(changes) %}
  <dl class="values">
    {% for change in changes %}
      <dt>{{ change.label }}</dt>
      <dd>{% if change.before %}<del>{{ change.before }}</del>{% endif %}{{ ' → ' if change.before and change.after }}{% if change.after %}<ins>{{ change.after }}</ins>{% endif %}</dd>
    {% endfor %}
  </dl>
{% endmacro %}

{% block lead %}Who changed what. Entries can't be edited or removed.{% endblock %}
{% block cells %}
  <td class="narrow top">{{ record.editor_email }}<p class="detail">{{ record.created_at | time }}</p></td>
  <td class="top"><strong>{{ record.subject_name }}</strong><p class="detail">{{ record.subject_type | label }} · {{ record.action }}</p></td>
  <td class="half top">
    {% if record.changes | length > 3 %}
      <details><summary>{{ record.changes | length }} values</summary>{{ change_list(record.changes) }}</details>
    {% else %}{{ change_list(record.changes) }}{% endif %}
  </td>
{% endblock %}
{% block empty %}{{ ui.empty('No changes here', 'Every edit is listed as it is saved.') }}{% endblock %}
