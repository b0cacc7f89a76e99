{% extends 'standalone.html' %}
{% import 'macros/ui.html' as ui %}
{% import 'macros/forms.html' as forms %}
{% block title %}Sign in{% endblock %}
{% block content %}
  <p>We'll email you a six-digit code.</p>
  {{ ui.flashes() }}
  <form class="card stack" method="post">
    {{ forms.csrf() }}
    <div class="field">
      <label for="email">Work email</label>
      <input id="email" name="email" type="email" autocomplete="email" required autofocus
        value="{{ request.form.email }}" aria-describedby="email-error" aria-invalid="{{ 'true' if error else 'false' }}">
      {% if error %}<p class="error" id="email-error">{{ error }}</p>{% endif %}
    </div>
    <button class="button primary">Send code</button>
  </form>
{% endblock %}
