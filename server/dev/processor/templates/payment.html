<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Pay Tresswise</title>
    <style>
      :root { color-scheme: light dark; --page: #faf6f2; --raised: #fff; --inset: #f3ebe5; --subtle: #e7ddd6; --control: #8c7e75; --text: #1d1815; --muted: #6b605a; --accent: #8b5052; --action: #965c60; --on-action: #fff; --positive: #256a4a; --critical: #b3261e; }
      @media (prefers-color-scheme: dark) {
        :root { --page: #171311; --raised: #241e1b; --inset: #2f2723; --subtle: #3e342f; --control: #8e8077; --text: #f7f0ea; --muted: #b0a39a; --accent: #e6aba7; --action: #dda09d; --on-action: #1d1412; --positive: #86cfa6; --critical: #ff9c90; }
      }
      * { box-sizing: border-box; }
      body { display: grid; gap: 14px; max-width: 440px; margin: 0 auto; padding: 28px 16px; background: var(--page); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
      header { margin-bottom: 6px; text-align: center; }
      h1, h2, p { margin: 0; }
      h1 { font-size: 36px; }
      h2, .overline { color: var(--accent); font-size: 12px; font-weight: 600; letter-spacing: 1.9px; text-transform: uppercase; }
      .card { display: grid; gap: 12px; padding: 16px; border: 1px solid var(--subtle); border-radius: 16px; background: var(--raised); }
      .pair { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; }
      .muted { color: var(--muted); font-size: 14px; }
      label { display: grid; gap: 6px; font-size: 14px; font-weight: 600; }
      input { width: 100%; height: 52px; padding: 0 14px; border: 1px solid var(--control); border-radius: 12px; background: var(--inset); color: inherit; font: 16px system-ui, sans-serif; }
      input:focus { outline: 2px solid var(--accent); outline-offset: -1px; }
      button, .button { display: flex; align-items: center; justify-content: center; min-height: 52px; border: 0; border-radius: 14px; background: var(--action); color: var(--on-action); font: 600 16px system-ui, sans-serif; text-decoration: none; }
      button:active, .button:active { opacity: 0.65; }
      button.test-card { justify-content: space-between; min-height: 46px; padding: 0 14px; background: var(--inset); color: var(--text); font-size: 14px; font-variant-numeric: tabular-nums; }
      .approves { color: var(--positive); }
      .declines, [role='alert'] { color: var(--critical); font-size: 14px; }
    </style>
  </head>
  <body>
    <header>
      <p class="overline">Test payment</p>
      <h1>{{ amount }}</h1>
      <p class="muted">{{ payment.description }}</p>
    </header>
    {% if is_open %}
    <form class="card" method="post" autocomplete="off">
      <label>Card number <input name="card_number" inputmode="numeric" required /></label>
      {% if error %}<p role="alert">{{ error }}</p>{% endif %}
      <div class="pair">
        <label>Expiry <input inputmode="numeric" value="12 / 34" /></label>
        <label>Security code <input inputmode="numeric" value="123" /></label>
      </div>
      <button>Pay {{ amount }}</button>
    </form>
    <section class="card">
      <h2>Test cards</h2>
      {% for outcome, number in test_cards.items() %}
      <button class="test-card" type="button" onclick="document.forms[0].card_number.value = '{{ number }}'">
        <span>{{ number }}</span> <span class="{{ outcome | lower }}">{{ outcome }}</span>
      </button>
      {% endfor %}
      <p class="muted">Tap a card to fill it in. No money moves, so don't enter a real one.</p>
    </section>
    {% else %}
    <section class="card">
      <p>{{ "This order has been paid for." if payment.status == "succeeded" else "This payment page has closed, and nothing was charged." }}</p>
      <a class="button" href="{{ return_url }}">Back to Tresswise</a>
    </section>
    {% endif %}
  </body>
</html>
