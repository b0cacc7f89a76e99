{% extends 'page.html' %}
{% import 'macros/ui.html' as ui %}
{% import 'macros/forms.html' as forms %}

{% block title %}{{ admin_view.get_record_name(record) if record else 'New ' ~ admin_view.noun }}{% endblock %}
{% block back %}{{ ui.back_link(url_for('.index_view'), admin_view.name) }}{% endblock %}
{% block actions %}
  {% if record and admin_view.can_create %}
    <a class="button" href="{{ url_for('.create_view') }}">New {{ admin_view.noun }}</a>
  {% endif %}
{% endblock %}

{% block content %}
  {% if changed_values %}
    {{ forms.conflict(changed_values, 'What you typed is still below. Copy in what you want to keep, then save again.') }}
  {% elif form.errors %}
    <p class="notice critical" role="alert">Not saved. Check the marked fields.</p>
  {% endif %}

  {% if request.files.values() | selectattr('filename') | list %}
    <p class="notice">Your browser doesn't keep a chosen file. Choose it again before you save.</p>
  {% endif %}

  <div class="columns">
    <form class="stack" method="post" enctype="multipart/form-data" data-unsaved="{{ 'true' if request.method == 'POST' else 'false' }}">
      {{ forms.csrf() }}
      <input type="hidden" name="version" value="{{ version }}">
      {% for title, field_names in form.sections.items() %}
        <section class="card">
          <h2>{{ title }}</h2>
          <div class="fields">
            {% for name in field_names if name in form %}
              {{ forms.field(form[name], record.ingredient_class.good_for if record and record.ingredient_class else {}) }}
            {% endfor %}
          </div>
        </section>
      {% endfor %}
      <div class="save-bar">
        <p class="detail">{% if record and record.review %}Saving a change clears the review.{% endif %}</p>
        <a class="button link" href="{{ url_for('.index_view') }}">Cancel</a>
        <button class="button primary">Save</button>
      </div>
    </form>

    <aside class="stack">
      {% block side %}{% endblock %}
      {% if record and admin_view.can_review %}
        <section class="card">
          <h2>Trichologist's review</h2>
          {% if record.review %}
            <p><strong>{{ record.reviewer_name }}</strong>, {{ record.reviewer_credential }}</p>
            <p class="detail">Reviewed on {{ record.reviewed_on | date }}</p>
          {% else %}
            <p class="detail">The app says “Not yet reviewed by a trichologist”.</p>
          {% endif %}
          <div class="actions">
            <a class="button" href="{{ url_for('.record_review', id=record.id) }}">{{ 'Change' if record.review else 'Record a review' }}</a>
            {% if record.review %}
              {{ forms.action(url_for('.remove_review', id=record.id), 'Remove', 'link', 'Remove this review?') }}
            {% endif %}
          </div>
        </section>
      {% endif %}
      {% if record %}
        <section class="card">
          <h2>History</h2>
          {% set history = admin_view.list_history(record) %}
          {% if history %}
            <ul class="timeline">
              {% for entry in history %}
                <li>{{ entry.action }}<p class="detail">{{ entry.editor_email }}<br>{{ entry.created_at | time }}</p></li>
              {% endfor %}
            </ul>
            <a href="{{ url_for('admin_audit.index_view', subject=admin_view.get_pk_value(record)) }}">See what changed</a>
          {% else %}
            <p class="detail">No editor has changed it yet.</p>
          {% endif %}
        </section>
        {% if admin_view.is_deletable(record) %}
          {{ forms.action(url_for('.delete_view', id=admin_view.get_pk_value(record)), 'Delete this ' ~ admin_view.noun,
            'link destructive', 'Delete this ' ~ admin_view.noun ~ "? This can't be undone.") }}
        {% endif %}
      {% endif %}
    </aside>
  </div>
{% endblock %}
