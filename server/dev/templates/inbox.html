<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta http-equiv="refresh" content="5" />
    <title>Tresswise development inbox</title>
    <style>
      body { max-width: 640px; margin: 0 auto; padding: 24px 16px; background: #faf6f2; color: #1d1815; font: 16px/1.5 system-ui, sans-serif; }
      h1 { font: 500 32px Georgia, serif; }
      h2 { margin: 0; font-size: 17px; }
      article { margin-bottom: 14px; padding: 16px; border: 1px solid #e7ddd6; border-radius: 16px; background: #fff; }
      small { color: #6b605a; }
      p { margin-bottom: 0; white-space: pre-wrap; }
    </style>
  </head>
  <body>
    <h1>Development inbox</h1>
    {% for message in messages %}
    <article>
      <h2>{{ message.subject }}</h2>
      <small>To {{ message.recipient }} · {{ message.sentAt }}</small>
      <p>{{ message.body | trim }}</p>
    </article>
    {% else %}
    <p>No email yet. Ask for a sign-in code in the app and it will appear here.</p>
    {% endfor %}
  </body>
</html>
