{% extends 'standalone.html' %}
{% import 'macros/forms.html' as forms %}
{% block title %}Check your email{% endblock %}
{% block content %}
  <p>We sent a code to <strong>{{ email }}</strong>.</p>
  <form class="card stack" method="post">
    {{ forms.csrf() }}
    <div class="field">
      <label for="code">Six-digit code</label>
      <input id="code" name="code" class="code" inputmode="numeric" autocomplete="one-time-code" required autofocus
        aria-describedby="code-error" aria-invalid="{{ 'true' if error else 'false' }}">
      {% if error %}<p class="error" id="code-error">{{ error }}</p>{% endif %}
    </div>
    <button class="button primary">Sign in</button>
  </form>
  <a href="{{ url_for('.request_code') }}">Ask for a new code</a>
{% endblock %}
