<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · Tresswise</title>
    <link rel="icon" href="{{ url_for('admin_assets.static', filename='mark.svg') }}">
    {% for name in ('theme', 'layout', 'components', 'tables', 'records', 'forms') %}
      <link rel="stylesheet" href="{{ url_for('admin_assets.static', filename=name ~ '.css') }}">
    {% endfor %}
    <script type="module" src="{{ url_for('admin_assets.static', filename='admin.js') }}"></script>
  </head>
  <body>{% block body %}{% endblock %}</body>
</html>
