{% import 'macros/ui.html' as ui %}

{% macro csrf() %}<input type="hidden" name="csrf_token" value="{{ csrf_token() }}">{% endmacro %}

{# A button that posts to `url`. With `confirmation`, the browser asks first. #}
{% macro action(url, label, style='', confirmation='', values={}) %}
  <form method="post" action="{{ url }}" {% if confirmation %}data-confirmation="{{ confirmation }}"{% endif %}>
    {{ csrf() }}
    {% for name, value in values.items() %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endfor %}
    <button class="button {{ style }}">{{ label }}</button>
  </form>
{% endmacro %}

{% macro stock_change(product, return_url) %}
  <form class="inline-form" method="post" action="{{ url_for('admin_stock.change_stock', id=product.id, url=return_url) }}">
    {{ csrf() }}
    <input type="number" name="delta" required placeholder="+12 or −3" aria-label="Change the stock of {{ product.name }} by">
    <button class="button">Apply</button>
  </form>
{% endmacro %}

{% macro notes(field, errors) %}
  <div id="{{ field.id }}-notes">
    {% if errors %}<p class="error">{{ errors[0] }}</p>{% endif %}
    {% if field.description %}<p class="detail">{{ field.description }}</p>{% endif %}
  </div>
{% endmacro %}

{% macro effect_grid(field, inherited_effects) %}
  <fieldset class="field wide">
    <legend>{{ field.label.text }}</legend>
    {{ notes(field, ['Use numbers from −2 to 2 in the marked cells.'] if field.errors else []) }}
    <div class="effect-grid">
      {% for feature_name, level_names in field.rows.items() %}
        <p>{{ feature_name }}</p>
        {% for feature_value, level_name in level_names.items() %}
          {% set cell = field[feature_value] %}
          <label>
            {{ level_name }}
            {{ cell(class=ui.effect_class(cell.data), aria_label=cell.label.text, aria_invalid='true' if cell.errors else 'false',
              placeholder='%g' | format(inherited_effects.get(feature_value, 0))) }}
          </label>
        {% endfor %}
      {% endfor %}
    </div>
  </fieldset>
{% endmacro %}

{% macro field(field, inherited_effects={}) %}
  {% set attributes = {'aria-describedby': field.id ~ '-notes', 'aria-invalid': 'true' if field.errors else 'false'} %}
  {% if field.type == 'EffectGridField' %}
    {{ effect_grid(field, inherited_effects) }}
  {% elif field.type == 'CheckboxListField' %}
    <fieldset class="field wide">
      <legend>{{ field.label.text }}</legend>
      {{ field(class='checkbox-list') }}
      {{ notes(field, field.errors) }}
    </fieldset>
  {% elif field.type == 'BooleanField' %}
    <div class="field wide">
      <label class="checkbox">{{ field(**attributes) }} {{ field.label.text }}</label>
      {{ notes(field, field.errors) }}
    </div>
  {% else %}
    <div class="field {{ 'wide' if field.is_wide or field.type == 'FileField' }}">
      {{ field.label }}
      {{ field(**attributes) }}
      {{ notes(field, field.errors) }}
    </div>
  {% endif %}
{% endmacro %}

{% macro values(snapshot) %}
  <dl class="values">
    {% for label, text in snapshot.items() %}<dt>{{ label }}</dt><dd>{{ text or 'Empty' }}</dd>{% endfor %}
  </dl>
{% endmacro %}

{% macro conflict(changed_values, advice) %}
  <div class="notice caution" role="alert">
    <p><strong>Not saved: someone changed this while you had it open.</strong> It now has:</p>
    {{ values(changed_values) }}
    <p>{{ advice }}</p>
  </div>
{% endmacro %}
