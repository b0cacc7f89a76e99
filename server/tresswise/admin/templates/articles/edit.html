{% extends 'edit.html' %}

{% block side %}
  <section class="card">
    <p class="eyebrow">Preview</p>
    <div class="article-preview" tabindex="0" role="region" aria-label="Preview" data-preview-of="body" data-preview-url="{{ url_for('.preview_body') }}"></div>
  </section>
{% endblock %}
