{% macro mark(size) -%}
  <img src="{{ url_for('admin_assets.static', filename='mark.svg') }}" width="{{ size }}" height="{{ size }}" alt="">
{%- endmacro %}

{% macro flashes() %}
  {% for tone, message in get_flashed_messages(with_categories=true) %}
    <p class="notice {{ tone }}" role="{{ 'alert' if tone == 'critical' else 'status' }}">{{ message }}</p>
  {% endfor %}
{% endmacro %}

{% macro back_link(url, label) %}<a class="back-link" href="{{ url }}">‹ {{ label }}</a>{% endmacro %}

{% macro badge(text, tone='neutral') %}<span class="badge {{ tone }}">{{ text }}</span>{% endmacro %}

{% macro record_link(url, name, detail='') %}
  <a class="record-link" href="{{ url }}">{{ name }}</a>
  {% if detail %}<p class="detail">{{ detail }}</p>{% endif %}
{% endmacro %}

{% macro empty(heading, sentence) %}
  <div class="empty">{{ mark(48) }}<h2>{{ heading }}</h2><p>{{ sentence }}</p></div>
{% endmacro %}

{% macro search_box(hint, kept_arguments={}) %}
  <form class="search" role="search">
    {% for name, value in kept_arguments.items() if value %}
      <input type="hidden" name="{{ name }}" value="{{ value }}">
    {% endfor %}
    <input type="search" name="search" value="{{ request.args.search }}" placeholder="{{ hint }}" aria-label="{{ hint }}">
    <button class="button">Search</button>
  </form>
{% endmacro %}

{% macro pager(summary, previous_url, next_url) %}
  <nav class="pager" aria-label="Pages">
    <p class="detail">{{ summary }}</p>
    {% if previous_url %}<a class="button" href="{{ previous_url }}">Previous</a>{% endif %}
    {% if next_url %}<a class="button" href="{{ next_url }}">Next</a>{% endif %}
  </nav>
{% endmacro %}

{% macro safety(score) %}
  {% if score is none %}{{ badge('Not rated') }}
  {% elif score >= 8 %}{{ badge(score ~ ' · Low concern', 'positive') }}
  {% elif score >= 5 %}{{ badge(score ~ ' · Some concern', 'caution') }}
  {% else %}{{ badge(score ~ ' · High concern', 'critical') }}{% endif %}
{% endmacro %}

{% macro review_status(record) %}
  {% if record.review %}{{ badge('Reviewed', 'positive') }}{% else %}<span class="detail nowrap">Not yet</span>{% endif %}
{% endmacro %}

{% macro stock_level(stock) %}
  {% if stock == 0 %}{{ badge('Sold out', 'critical') }}{% else %}{{ stock | quantity }}{% endif %}
{% endmacro %}

{% macro order_status(order) %}
  {% set tones = {'paid': 'accent', 'shipped': 'information', 'delivered': 'positive', 'pending_payment': 'caution'} %}
  {{ badge(order.status | label, tones.get(order.status, 'neutral')) }}
{% endmacro %}

{% macro deadline(remaining_days) %}
  {% if remaining_days < 0 %}{{ badge('Overdue', 'critical') }}
  {% elif remaining_days == 0 %}{{ badge('Due today', 'critical') }}
  {% else %}{{ badge(remaining_days | quantity('day') ~ ' left', 'caution' if remaining_days < 7 else 'neutral') }}{% endif %}
{% endmacro %}

{# One of 'positive-1' to 'positive-3' and 'negative-1' to 'negative-3', or none for no effect. #}
{% macro effect_class(effect) -%}
  {% if effect %}{{ 'positive' if effect > 0 else 'negative' }}-{{ 3 if effect | abs > 1 else 2 if effect | abs > 0.5 else 1 }}{% endif %}
{%- endmacro %}
