.rows li,
.label-entries li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
  padding: 0.5625rem 0;
  border-top: var(--hairline);
  font-size: 0.875rem;
}
.rows li > div {
  min-width: 0;
}
.rows li > span {
  flex: none;
}
.label-entries {
  counter-reset: entry;
}
.label-entries li {
  gap: 0.5rem;
  padding: 0.375rem 0;
}
.label-entries li::before {
  width: 1.5rem;
  color: var(--content-tertiary);
  counter-increment: entry;
  content: counter(entry);
}
.label-entries div {
  flex: 1;
  min-width: 0;
}
.preview-summary {
  margin-bottom: 0.5rem;
  color: var(--content-primary);
  font-weight: 600;
}

.queue header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 2rem;
}
.queue > a {
  margin-top: auto;
  font-size: 0.875rem;
  font-weight: 600;
}
.queue-count {
  min-width: 2rem;
  padding: 0.3125rem 0.625rem;
  border-radius: 1rem;
  background: var(--surface-selected);
  color: var(--content-accent);
  font-weight: 700;
  text-align: center;
}
.all-clear {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 0.625rem;
  padding: 1.25rem 0;
  color: var(--content-tertiary);
}
.all-clear::before {
  display: grid;
  place-content: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 50%;
  background: var(--tint-positive);
  color: var(--status-positive);
  content: '✓' / '';
}
.empty {
  display: grid;
  justify-items: center;
  gap: 0.625rem;
  padding: 4rem 1rem;
  color: var(--content-tertiary);
  text-align: center;
}

.figure {
  color: var(--content-primary);
  font-size: 1.75rem;
  font-weight: 600;
}
.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(9rem, 1fr));
  gap: 0.75rem;
}
.figures li {
  padding: 0.875rem 1.125rem;
  border-radius: 0.875rem;
  background: var(--surface-page);
}
.figures .figure {
  display: block;
}
progress {
  width: 100%;
  height: 0.625rem;
  overflow: hidden;
  border: 0;
  border-radius: 1rem;
  background: var(--surface-inset);
}
progress::-webkit-progress-bar {
  background: var(--surface-inset);
}
progress::-webkit-progress-value {
  background: var(--action-primary);
  transition: width 0.4s;
}
progress::-moz-progress-bar {
  background: var(--action-primary);
}

.timeline li {
  position: relative;
  margin-left: 0.25rem;
  padding: 0 0 0.875rem 1.125rem;
  border-left: var(--hairline);
  font-size: 0.875rem;
}
.timeline li:last-child {
  padding-bottom: 0;
  border-color: transparent;
}
.timeline li::before {
  position: absolute;
  top: 0.375rem;
  left: -5px;
  width: 9px;
  height: 9px;
  border-radius: 50%;
  background: var(--action-primary);
  content: '';
}

.values {
  display: grid;
  grid-template-columns: 9.5rem minmax(0, 1fr);
  gap: 0.375rem 1rem;
  font-size: 0.875rem;
}
.values dt,
.values del {
  color: var(--content-tertiary);
}
.values dd {
  max-height: 14rem;
  overflow-y: auto;
  color: var(--content-primary);
  white-space: pre-wrap;
}
.values ins {
  text-decoration: none;
}
details .values {
  margin-top: 0.5rem;
}

.thumbnail {
  display: block;
  width: 3.5rem;
  height: 5rem;
  border: var(--hairline);
  border-radius: 0.5rem;
  object-fit: cover;
}
.product-photo {
  width: 100%;
  max-height: 18rem;
  border: var(--hairline);
  border-radius: 1.25rem;
  background: #ffffff;
  object-fit: contain;
}

.article-preview {
  max-height: 44rem;
  overflow-y: auto;
  line-height: 1.6;
}
:is(.article-preview, .label-preview):empty::before {
  color: var(--content-tertiary);
  content: 'It appears here as you type.';
}
.article-preview > * {
  margin: 0 0 0.875rem;
}
.article-preview :is(h1, h2, h3) {
  margin-top: 1.5rem;
  font: 600 1.5rem/1.15 var(--font-heading);
}
.article-preview :is(ul, ol) {
  padding-left: 1.25rem;
  list-style: revert;
}
.article-preview a {
  text-decoration: underline;
}
.article-preview blockquote {
  padding-left: 1rem;
  border-left: 3px solid var(--action-primary);
}
