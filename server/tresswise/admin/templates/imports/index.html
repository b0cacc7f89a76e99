{% extends 'page.html' %}
{% import 'macros/ui.html' as ui %}
{% import 'macros/forms.html' as forms %}

{% block lead %}Load products from a spreadsheet. You see a report before anything is saved.{% endblock %}

{% block content %}
  <div class="columns">
    <div class="stack">
      <form class="card stack" method="post" enctype="multipart/form-data" action="{{ url_for('.upload_file') }}">
        <h2>Import</h2>
        {{ forms.csrf() }}
        <div class="field">
          <label for="file">Product file</label>
          <input id="file" name="file" type="file" required accept=".csv,.tsv,.txt,.xlsx" data-max-bytes="{{ max_file_bytes }}" aria-describedby="file-notes">
          <div id="file-notes">
            {% if error %}<p class="error">{{ error }}</p>{% endif %}
            <p class="detail">CSV or XLSX, up to {{ max_file_bytes // 2 ** 20 }} MB and {{ max_row_count | quantity('row') }}.</p>
          </div>
        </div>
        <div class="actions"><button class="button primary">Check file</button></div>
      </form>
      {% if jobs %}
        <div class="card flush">
          <table>
            <thead><tr><th scope="col">Recent files</th><th scope="col">Rows</th><th scope="col">Status</th></tr></thead>
            <tbody>
              {% for job in jobs %}
                <tr>
                  <td>{{ ui.record_link(url_for('.show_job', id=job.id), job.file_name, job.created_at | time) }}</td>
                  <td>{{ job.row_count | quantity if job.row_count else '–' }}</td>
                  <td>{{ ui.badge(job.status | label, {'completed': 'positive', 'failed': 'critical', 'checked': 'accent'}.get(job.status, 'information')) }}</td>
                </tr>
              {% endfor %}
            </tbody>
          </table>
        </div>
      {% endif %}
    </div>

    <aside class="stack">
      <section class="card">
        <h2>Export</h2>
        <p class="detail">The whole catalogue, ready to edit and import again. It also serves as a template.</p>
        <div class="actions">
          <a class="button" href="{{ url_for('.export_products', extension='xlsx') }}">Export XLSX</a>
          <a class="button" href="{{ url_for('.export_products', extension='csv') }}">Export CSV</a>
        </div>
      </section>
      <section class="card">
        <h2>Columns</h2>
        <p>A new product needs a <strong>barcode</strong>, <strong>name</strong>, <strong>category</strong> and <strong>ingredients</strong>. Brand, pack size, price and stock are optional.</p>
        <p class="detail">Rows are matched by barcode, so importing a file twice changes nothing. A column that you leave out keeps its values.</p>
      </section>
    </aside>
  </div>
{% endblock %}
