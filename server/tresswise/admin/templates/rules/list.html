{% extends 'list.html' %}
{% import 'macros/ui.html' as ui %}

{% block lead %}How each class of ingredient suits each kind of hair, from −2 to +2. An ingredient follows its class unless it has its own value.{% endblock %}
{% block table %}
  <table class="rule-grid">
    <thead>
      <tr>
        <th scope="col" rowspan="2">Class</th>
        {% for feature_name, level_names in admin_view.feature_grid.items() %}
          <th scope="colgroup" class="group-start" colspan="{{ level_names | length }}">{{ feature_name }}</th>
        {% endfor %}
      </tr>
      <tr>
        {% for level_names in admin_view.feature_grid.values() %}
          {% for level_name in level_names.values() %}
            <th scope="col" class="level {{ 'group-start' if loop.first }}"><span>{{ level_name }}</span></th>
          {% endfor %}
        {% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for record in data %}
        <tr>
          <th scope="row">
            {{ ui.record_link(url_for('.edit_view', id=record.id), record.name,
              [record.journey_avoid and 'Journey avoids', record.review and 'Reviewed'] | select | join(' · ')) }}
          </th>
          {% for level_names in admin_view.feature_grid.values() %}
            {% for feature_value in level_names %}
              {% set effect = record.good_for.get(feature_value) %}
              <td class="{{ ui.effect_class(effect) }} {{ 'group-start' if loop.first }}">{{ effect | effect if effect }}</td>
            {% endfor %}
          {% endfor %}
        </tr>
      {% endfor %}
    </tbody>
  </table>
{% endblock %}
