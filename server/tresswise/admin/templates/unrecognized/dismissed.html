{% extends 'unrecognized/base.html' %}
{% import 'macros/ui.html' as ui %}
{% import 'macros/forms.html' as forms %}

{% block entries %}
  <div class="card flush">
    {% if texts %}
      <table>
        <thead><tr><th scope="col">As printed</th><th scope="col">Action</th></tr></thead>
        <tbody>
          {% for text in texts %}
            <tr><td>{{ text }}</td><td class="narrow">{{ forms.action(url_for('.restore_entry', entry=text), 'Restore') }}</td></tr>
          {% endfor %}
        </tbody>
      </table>
    {% else %}
      {{ ui.empty('Nothing dismissed', "Dismiss text that isn't an ingredient, to keep the list short.") }}
    {% endif %}
  </div>
{% endblock %}
