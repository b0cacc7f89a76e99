{% extends 'page.html' %}
{% import 'macros/ui.html' as ui %}
{% import 'macros/forms.html' as forms %}

{% block title %}Record a review{% endblock %}
{% block back %}{{ ui.back_link(url_for('.edit_view', id=record.id), admin_view.get_record_name(record)) }}{% endblock %}
{% block lead %}Only for a review that a trichologist has really given. The app shows their name until the next edit.{% endblock %}

{% block content %}
  {% if changed_values %}
    {{ forms.conflict(changed_values, 'Record the review only if it covers this version.') }}
  {% endif %}
  <div class="columns">
    <section class="card">
      <h2>What they reviewed</h2>
      <dl class="values">
        {% for label, text in snapshot.items() if text %}<dt>{{ label }}</dt><dd>{{ text }}</dd>{% endfor %}
      </dl>
    </section>
    <form class="card stack" method="post">
      {{ forms.csrf() }}
      <input type="hidden" name="version" value="{{ version }}">
      {% for field in form %}{{ forms.field(field) }}{% endfor %}
      <button class="button primary">Record review</button>
    </form>
  </div>
{% endblock %}
