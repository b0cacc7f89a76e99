{% extends 'unrecognized/base.html' %}
{% import 'macros/ui.html' as ui %}
{% import 'macros/forms.html' as forms %}

{% block search %}{{ ui.search_box('Words in the entry') }}{% endblock %}

{% block entries %}
  <div class="card flush">
    {% if entries %}
      <table>
        <thead><tr><th scope="col">As printed</th><th scope="col">Products</th><th scope="col">Action</th></tr></thead>
        <tbody>
          {% for entry in entries %}
            <tr>
              <td>{{ ui.record_link(url_for('.show_entry', entry=entry.text), entry.text) }}</td>
              <td>{{ entry.product_count | quantity }}</td>
              <td class="narrow">
                <div class="actions">
                  <a class="button" href="{{ url_for('.show_entry', entry=entry.text) }}">Resolve</a>
                  {{ forms.action(url_for('.dismiss_entry', entry=entry.text), 'Dismiss', 'link') }}
                </div>
              </td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    {% else %}
      {{ ui.empty('Nothing to resolve', 'Entries appear when a label names something new.') }}
    {% endif %}
  </div>
  {% if page or has_next_page %}
    {{ ui.pager('Page ' ~ (page + 1),
      page > 0 and url_for('.index', page=page - 1, search=request.args.get('search')),
      has_next_page and url_for('.index', page=page + 1, search=request.args.get('search'))) }}
  {% endif %}
{% endblock %}
