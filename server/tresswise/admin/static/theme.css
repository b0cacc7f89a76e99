/* The colors are the app's (theme/colors.js). */
@font-face {
  font-family: 'Cormorant Garamond';
  src: url('../heading-font.ttf') format('truetype');
  font-weight: 300 700;
  font-display: swap;
}

:root {
  color-scheme: light dark;
  --surface-page: light-dark(#faf6f2, #171311);
  --surface-raised: light-dark(#ffffff, #241e1b);
  --surface-inset: light-dark(#f3ebe5, #2f2723);
  --surface-selected: light-dark(#f8eae7, #3b2928);
  --border-subtle: light-dark(#e7ddd6, #3e342f);
  --border-control: light-dark(#8c7e75, #8e8077);
  --content-primary: light-dark(#1d1815, #f7f0ea);
  --content-secondary: light-dark(#423934, #dcd1c9);
  --content-tertiary: light-dark(#6b605a, #b0a39a);
  --content-accent: light-dark(#8b5052, #e6aba7);
  --content-on-fill: light-dark(#ffffff, #1d1412);
  --action-primary: light-dark(#965c60, #dda09d);
  --status-positive: light-dark(#256a4a, #86cfa6);
  --status-caution: light-dark(#865400, #e8ba68);
  --status-critical: light-dark(#b3261e, #ff9c90);
  --status-information: light-dark(#2d5a9b, #9cbef0);
  --tint-positive: light-dark(#e7f0e8, #202e26);
  --tint-caution: light-dark(#faeed9, #352a19);
  --tint-critical: light-dark(#fbe7e3, #3b211e);
  --tint-information: light-dark(#e8edf4, #222a36);
  --font-heading: 'Cormorant Garamond', Georgia, serif;
  --hairline: 1px solid var(--border-subtle);
  --floating-shadow: 0 8px 28px rgb(60 35 25 / 10%);
}

* {
  box-sizing: border-box;
}
h1,
h2,
p,
ul,
ol,
dl,
dd {
  margin: 0;
}
ul,
ol {
  padding: 0;
  list-style: none;
}

body {
  margin: 0;
  background: var(--surface-page);
  color: var(--content-secondary);
  font:
    0.9375rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2 {
  color: var(--content-primary);
  font-family: var(--font-heading);
  font-variant-numeric: lining-nums;
  font-weight: 600;
  line-height: 1.12;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 2.5rem;
}
h2 {
  font-size: 1.5rem;
}
strong {
  color: var(--content-primary);
  font-weight: 600;
}
address {
  font-style: normal;
}
summary {
  color: var(--content-accent);
  cursor: pointer;
}
a {
  color: var(--content-accent);
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
:focus-visible {
  outline: 2px solid var(--action-primary);
  outline-offset: 2px;
}

.detail {
  color: var(--content-tertiary);
  font-size: 0.8125rem;
}
.nowrap {
  white-space: nowrap;
}
.eyebrow {
  color: var(--content-tertiary);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.1em;
  text-transform: uppercase;
}
