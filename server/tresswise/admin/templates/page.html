{% extends 'document.html' %}
{% import 'macros/ui.html' as ui %}
{% import 'macros/forms.html' as forms %}
{% block title %}{{ admin_view.name }}{% endblock %}

{% block body %}
  {% macro menu_link(item) %}
    <a href="{{ item.get_url() }}" {% if item.is_active(admin_view) %}aria-current="page"{% endif %}>{{ item.name }}</a>
  {% endmacro %}
  <a class="skip-link button" href="#main">Skip to the page</a>
  <div class="shell">
    <nav class="sidebar" aria-label="Admin">
      <a class="brand" href="{{ url_for('admin.index') }}">{{ ui.mark(34) }} Tresswise</a>
      {% for item in admin_view.admin.menu() %}
        <div class="menu-group">
          {% if item.is_category() %}
            <p class="eyebrow">{{ item.name }}</p>
            {% for child in item.get_children() %}{{ menu_link(child) }}{% endfor %}
          {% else %}
            {{ menu_link(item) }}
          {% endif %}
        </div>
      {% endfor %}
      <div class="account">
        <p class="detail">{{ g.editor.email }}</p>
        {{ forms.action(url_for('admin_sign_in.sign_out'), 'Sign out', style='link') }}
      </div>
    </nav>
    <main id="main">
      <header class="page-header">
        <div>
          {% block back %}{% endblock %}
          <h1>{{ self.title() }}</h1>
          <p class="lead">{% block lead %}{% endblock %}</p>
        </div>
        <div class="actions">{% block actions %}{% endblock %}</div>
      </header>
      {{ ui.flashes() }}
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
