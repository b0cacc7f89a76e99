{% extends 'page.html' %}
{% import 'macros/ui.html' as ui %}

{% macro queue_card(title, url, records, total_count, empty_text) %}
  <section class="card queue" aria-label="{{ title }}">
    <header>
      <h2>{{ title }}</h2>
      {% if total_count %}<span class="queue-count">{{ total_count | quantity }}</span>{% endif %}
    </header>
    {% if records %}
      <ul class="rows">{% for record in records %}<li>{{ caller(record) }}</li>{% endfor %}</ul>
      <a href="{{ url }}">See all</a>
    {% else %}
      <p class="all-clear">{{ empty_text }}</p>
    {% endif %}
  </section>
{% endmacro %}

{% block lead %}What needs doing on {{ today | date }}.{% endblock %}
{% block actions %}
  <a class="button" href="{{ url_for('admin_imports.index') }}">Import products</a>
  <a class="button primary" href="{{ url_for('admin_products.create_view') }}">New product</a>
{% endblock %}

{% block content %}
  <div class="queues">
    {% call(order) queue_card('Orders to ship', url_for('admin_orders.index_view', tab='to-ship'), orders.first_records, orders.total_count, 'Every paid order has shipped.') %}
      <div>{{ ui.record_link(url_for('admin_orders.details_view', id=order.id), order.number, order.country | country ~ ' · ' ~ order.created_at | date) }}</div>
      <span>{{ order.total_minor | price(order.currency) }}</span>
    {% endcall %}

    {% call(product) queue_card('Low stock', url_for('admin_stock.index_view', tab='low'), low_stock.first_records, low_stock.total_count, 'Nothing on sale is running low.') %}
      <div>{{ ui.record_link(url_for('admin_products.edit_view', id=product.id), product.name, product.brand) }}</div>
      {{ ui.badge(product.stock ~ ' left', 'caution') if product.stock else ui.stock_level(0) }}
    {% endcall %}

    {% call(entry) queue_card('Unrecognised on labels', url_for('admin_unrecognized.index'), entries, none, 'Every label entry is recognised.') %}
      <div>{{ ui.record_link(url_for('admin_unrecognized.show_entry', entry=entry.text), entry.text | truncate(60)) }}</div>
      <span class="detail">{{ entry.product_count | quantity('product') }}</span>
    {% endcall %}

    {% call(item) queue_card('New feedback', url_for('admin_feedback.index_view'), feedback.first_records, feedback.total_count, 'No feedback is waiting.') %}
      <div><p>{{ item.message | truncate(90) }}</p><p class="detail">{{ item.created_at | date }}</p></div>
      {{ ui.badge(item.category | label) }}
    {% endcall %}

    {% call(refund) queue_card('Failed refunds', url_for('admin_refunds.index_view', tab='failed'), refunds.first_records, refunds.total_count, 'No refund has failed.') %}
      <div>{{ ui.record_link(url_for('admin_orders.details_view', id=refund.payment.order_id), refund.payment.order.number, 'Owed since ' ~ refund.created_at | date) }}</div>
      <span>{{ refund.amount_minor | price(refund.currency) }}</span>
    {% endcall %}

    {% call(item) queue_card('Deletion requests', url_for('admin_deletions.index_view'), deletions.first_records, deletions.total_count, 'No request is open.') %}
      <div><p>Due by {{ item.deadline | date }}</p><p class="detail">Requested {{ item.requested_at | date }}</p></div>
      {{ ui.deadline(count_remaining_days(item)) }}
    {% endcall %}
  </div>
{% endblock %}
