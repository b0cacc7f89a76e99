{% extends 'page.html' %}
{% import 'macros/ui.html' as ui %}
{% import 'macros/forms.html' as forms %}

{% block title %}{{ job.file_name }}{% endblock %}
{% block back %}{{ ui.back_link(url_for('.index'), admin_view.name) }}{% endblock %}
{% block lead %}Uploaded {{ job.created_at | time }}{% endblock %}

{% block content %}
  {% set discard_url = url_for('.discard_job', id=job.id) %}
  <section class="card">
    {% if job.is_running %}
      <div class="stack" data-progress>
        {% if job.status == 'checking' %}
          <h2>Checking the file…</h2>
          <progress aria-label="Checking"></progress>
          <p class="detail">Nothing is saved yet.</p>
        {% else %}
          <h2>Importing…</h2>
          <progress aria-label="Importing" value="{{ job.processed_count }}" max="{{ job.row_count }}"></progress>
          <p class="detail">{{ job.processed_count | quantity }} of {{ job.row_count | quantity('row') }}. You can leave this page.</p>
        {% endif %}
      </div>
      {{ forms.action(discard_url, 'Stop', confirmation='Stop? Products already imported stay.') }}
    {% elif job.status == 'failed' %}
      <h2>We couldn't import this file</h2>
      <p class="notice critical" role="alert">{{ job.error_message }}</p>
      <div class="actions"><a class="button primary" href="{{ url_for('.index') }}">Choose a file</a></div>
    {% else %}
      {% set is_dry_run = job.status == 'checked' %}
      {% set change_count = job.created_count + job.updated_count %}
      <h2>{{ 'Checked. Nothing is saved yet' if is_dry_run else 'Import complete' }}</h2>
      <ul class="figures">
        {% for count, label in (
          (job.created_count, 'to add' if is_dry_run else 'added'),
          (job.updated_count, 'to update' if is_dry_run else 'updated'),
          (job.unchanged_count, 'unchanged'),
          (job.rejected_count, 'rejected')) %}
          <li><span class="figure">{{ count | quantity }}</span> {{ label }}</li>
        {% endfor %}
      </ul>
      {% for note in job.notes %}<p class="detail">{{ note }}</p>{% endfor %}
      <div class="actions">
        {% if is_dry_run %}
          {% if change_count %}
            {{ forms.action(url_for('.confirm_job', id=job.id), 'Import ' ~ change_count | quantity('product'), 'primary') }}
          {% endif %}
          {{ forms.action(discard_url, 'Discard file') }}
        {% else %}
          <a class="button primary" href="{{ url_for('admin_products.index_view') }}">See the products</a>
          <a class="button" href="{{ url_for('admin_unrecognized.index') }}">Resolve unrecognised entries</a>
        {% endif %}
      </div>
    {% endif %}
  </section>

  {% if issues and not job.is_running %}
    <div class="card flush">
      <table>
        <thead><tr><th scope="col">Row</th><th scope="col">Result</th><th scope="col">Why</th></tr></thead>
        <tbody>
          {% for issue in issues %}
            <tr>
              <td class="narrow">{{ issue.row_number }}</td>
              <td class="narrow">{{ ui.badge('Warning', 'caution') if issue.is_warning else ui.badge('Rejected', 'critical') }}</td>
              <td>{{ issue.message }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </div>
    {% if page or has_next_page %}
      {{ ui.pager('Page ' ~ (page + 1),
        page > 0 and url_for('.show_job', id=job.id, page=page - 1),
        has_next_page and url_for('.show_job', id=job.id, page=page + 1)) }}
    {% endif %}
  {% endif %}
{% endblock %}
