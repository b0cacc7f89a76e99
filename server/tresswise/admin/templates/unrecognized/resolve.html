{% extends 'page.html' %}
{% import 'macros/ui.html' as ui %}
{% import 'macros/forms.html' as forms %}

{% block title %}“{{ text }}”{% endblock %}
{% block back %}{{ ui.back_link(url_for('.index'), 'Unrecognised') }}{% endblock %}
{% block lead %}Add it as an alias only if it is the very same substance: it takes that ingredient's score and rules.{% endblock %}

{% block content %}
  <div class="columns">
    <section class="card">
      <h2>Another name for…</h2>
      {{ ui.search_box('Search ingredients', {'entry': text}) }}
      {% if ingredients %}
        <form class="stack" method="post" action="{{ url_for('.resolve_as_alias', entry=text) }}">
          {{ forms.csrf() }}
          <ul class="rows">
            {% for ingredient in ingredients %}
              <li>
                <label class="checkbox">
                  <input type="radio" name="ingredient_id" value="{{ ingredient.id }}" required>
                  <span>
                    {{ ingredient.inci_name }}<br>
                    <span class="detail">{{ ingredient.common_name or ingredient.function }}{{ ' · An alias clears its review' if ingredient.review }}</span>
                  </span>
                </label>
                {{ ui.safety(ingredient.safety_score) }}
              </li>
            {% endfor %}
          </ul>
          <div class="actions"><button class="button primary">Add as alias</button></div>
        </form>
      {% else %}
        <p class="detail">No ingredient has that name. Try part of it.</p>
      {% endif %}
    </section>

    <aside class="stack">
      <section class="card">
        <h2>None of these?</h2>
        <div class="actions">
          <a class="button" href="{{ url_for('admin_ingredients.create_view', entry=text) }}">New ingredient</a>
          {{ forms.action(url_for('.dismiss_entry', entry=text), 'Dismiss', 'link') }}
        </div>
      </section>
      {% if products %}
        <section class="card">
          <h2>Seen on</h2>
          <ul class="rows">
            {% for product in products %}
              <li><div>{{ ui.record_link(url_for('admin_products.edit_view', id=product.id), product.name, product.brand) }}</div></li>
            {% endfor %}
          </ul>
        </section>
      {% endif %}
    </aside>
  </div>
{% endblock %}
