{% extends 'page.html' %}
{% import 'macros/ui.html' as ui %}

{% block actions %}
  {% if admin_view.can_create %}
    <a class="button primary" href="{{ url_for('.create_view') }}">New {{ admin_view.noun }}</a>
  {% endif %}
{% endblock %}

{% block content %}
  {% set selected_tab_key = admin_view.get_selected_tab_key() %}
  {% if selected_tab_key or admin_view.search_hint %}
    <div class="toolbar">
      <nav class="tabs" aria-label="Filter">
        {% for key, tab in admin_view.get_tabs().items() %}
          <a href="{{ url_for('.index_view', tab=key, search=search) }}" {% if key == selected_tab_key %}aria-current="true"{% endif %}>{{ tab.label }}</a>
        {% endfor %}
      </nav>
      {% if admin_view.search_hint %}{{ ui.search_box(admin_view.search_hint, {'tab': selected_tab_key}) }}{% endif %}
    </div>
  {% endif %}

  <div class="card flush">
    {% if data %}
      {% block table %}
        <table>
          <thead>
            <tr>
              {% for column, label in list_columns %}
                {% set is_sorted = sort_column == loop.index0 %}
                <th scope="col" {% if is_sorted %}aria-sort="{{ 'descending' if sort_desc else 'ascending' }}"{% endif %}>
                  {% if admin_view.is_sortable(column) %}
                    <a class="sort-link" href="{{ sort_url(loop.index0, is_sorted) }}">{{ label }}</a>
                  {% else %}{{ label }}{% endif %}
                </th>
              {% endfor %}
            </tr>
          </thead>
          <tbody>
            {% for record in data %}<tr>{% block cells scoped %}{% endblock %}</tr>{% endfor %}
          </tbody>
        </table>
      {% endblock %}
    {% elif search %}
      {{ ui.empty('No matches', 'Try fewer words, or another tab.') }}
    {% else %}
      {% block empty %}{{ ui.empty('Nothing here', 'This list is empty for now.') }}{% endblock %}
    {% endif %}
  </div>

  {% if data %}
    {% set offset = page * page_size %}
    {{ ui.pager(
      (offset + 1) | quantity ~ '–' ~ (offset + data | length) | quantity ~ ' of ' ~ count | quantity,
      page > 0 and pager_url(page - 1),
      page + 1 < num_pages and pager_url(page + 1)) }}
  {% endif %}
{% endblock %}
