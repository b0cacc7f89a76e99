{% extends 'page.html' %}
{% import 'macros/ui.html' as ui %}
{% import 'macros/forms.html' as forms %}

{% block title %}Order {{ order.number }}{% endblock %}
{% block back %}{{ ui.back_link(url_for('.index_view'), 'Orders') }}{% endblock %}
{% block lead %}{{ ui.order_status(order) }} Placed {{ order.created_at | time }}{% endblock %}

{% block content %}
  <div class="columns">
    <div class="stack">
      <section class="card flush">
        <table>
          <thead><tr><th scope="col">Product</th><th scope="col">Barcode</th><th scope="col">Quantity</th><th scope="col" class="amount">Amount</th></tr></thead>
          <tbody>
            {% for item in order.items %}
              <tr>
                <td>{{ ui.record_link(url_for('admin_products.edit_view', id=item.product_id), item.name, item.brand) }}</td>
                <td class="detail">{{ item.product.barcode or '–' }}</td>
                <td>{{ item.quantity }}</td>
                <td class="amount">{{ item.total_minor | price(order.currency) }}</td>
              </tr>
            {% endfor %}
            <tr><td colspan="3">Shipping</td><td class="amount">{{ order.shipping_minor | price(order.currency) }}</td></tr>
            <tr><td colspan="3"><strong>Total</strong></td><td class="amount"><strong>{{ order.total_minor | price(order.currency) }}</strong></td></tr>
          </tbody>
        </table>
      </section>
      <section class="card">
        <h2>Ship to</h2>
        {% if order.address %}
          <address>
            <strong>{{ order.address.name }}</strong>
            {% for line in order.address.lines %}<br>{{ line }}{% endfor %}
          </address>
          {% if order.user and order.user.email %}<p class="detail">{{ order.user.email }}</p>{% endif %}
        {% else %}
          <p>{{ order.country | country }}</p>
          <p class="detail">The address has been erased.</p>
        {% endif %}
      </section>
    </div>

    <aside class="stack">
      {% if order.status == 'paid' %}
        <form class="card stack" method="post" action="{{ url_for('.mark_shipped', id=order.id) }}">
          <h2>Ship it</h2>
          {{ forms.csrf() }}
          {% if order.can_cancel %}
            <p class="detail">The shopper can cancel until {{ order.cancellable_until | time }}, or until you mark it shipped.</p>
          {% endif %}
          {{ forms.field(form.tracking_number) }}
          <button class="button primary">Mark shipped</button>
        </form>
      {% elif order.status in ('shipped', 'delivered') %}
        <section class="card">
          <h2>Parcel</h2>
          <p><span class="detail">Tracking number</span><br>{{ order.tracking_number or 'Erased' }}</p>
          {% if order.status == 'shipped' %}
            {{ forms.action(url_for('.mark_delivered', id=order.id), 'Mark delivered', 'primary') }}
          {% endif %}
        </section>
      {% endif %}
      {% for refund in order.refunds %}
        <section class="card">
          <h2>Refund</h2>
          <p>{{ refund.amount_minor | price(refund.currency) }} · {{ refund.status | label }}</p>
          {% if refund.status == 'failed' %}
            {{ forms.action(url_for('admin_refunds.retry_refund', id=refund.id), 'Try again', 'primary') }}
          {% endif %}
        </section>
      {% endfor %}
      <section class="card">
        <h2>Timeline</h2>
        <ol class="timeline">
          {% for event in order.events %}<li>{{ event.type | label }}<p class="detail">{{ event.created_at | time }}</p></li>{% endfor %}
        </ol>
      </section>
    </aside>
  </div>
{% endblock %}
