{% extends 'list.html' %}
{% import 'macros/ui.html' as ui %}

{% block lead %}The shop ships only to these countries.{% endblock %}
{% block cells %}
  <td>{{ ui.record_link(url_for('.edit_view', id=record.country), record.country | country) }}</td>
  <td>{{ record.price_minor | price if record.price_minor else 'Free' }}</td>
  <td>{% if record.min_days != record.max_days %}{{ record.min_days }}–{% endif %}{{ record.max_days | quantity('working day') }}</td>
{% endblock %}
{% block empty %}{{ ui.empty('No countries yet', 'Nobody can check out until you add a rate.') }}{% endblock %}
