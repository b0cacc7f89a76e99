{% extends 'edit.html' %}
{% import 'macros/forms.html' as forms %}

{% block lead %}{{ record.brand if record }}{% endblock %}

{% block side %}
  {% if record %}
    {% if admin_view.has_wrong_check_digit(record) %}
      <p class="notice caution">The barcode's last digit doesn't fit the others. Compare it with the pack.</p>
    {% endif %}
    {% if record.image %}<img class="product-photo" src="{{ record.image.url }}" alt="The current photo">{% endif %}
    <section class="card">
      <h2>Stock</h2>
      <p><span class="figure">{{ record.stock | quantity }}</span> available</p>
      {{ forms.stock_change(record, url_for('.edit_view', id=record.id)) }}
    </section>
  {% endif %}
  <section class="card">
    <h2>How the label reads</h2>
    <div class="label-preview" data-preview-of="label_text" data-preview-url="{{ url_for('.preview_label') }}"></div>
  </section>
{% endblock %}
