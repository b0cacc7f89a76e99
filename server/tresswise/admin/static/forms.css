input,
select,
textarea {
  width: 100%;
  min-height: 2.5rem;
  padding: 0.5rem 0.75rem;
  border: 1px solid var(--border-control);
  border-radius: 0.75rem;
  background: var(--surface-raised);
  color: var(--content-primary);
  font: inherit;
}
:is(input, select, textarea):focus-visible {
  outline-offset: -1px;
}
::placeholder {
  color: var(--content-tertiary);
  opacity: 1;
}
textarea {
  resize: vertical;
}
select {
  padding-right: 2.25rem;
  background: var(--surface-raised) url('chevron.svg') no-repeat right 0.875rem
    center;
  appearance: none;
}
[aria-invalid='true'] {
  border-color: var(--status-critical);
  box-shadow: 0 0 0 1px var(--status-critical);
}
input:is([type='checkbox'], [type='radio']) {
  flex: none;
  width: 1.125rem;
  height: 1.125rem;
  min-height: 0;
  margin: 0;
  accent-color: var(--action-primary);
}
input[type='file'] {
  padding: 1.125rem;
  border-style: dashed;
  background: var(--surface-page);
}
input.code {
  font-size: 1.5rem;
  letter-spacing: 0.4em;
  text-align: center;
}
::file-selector-button {
  margin-right: 0.875rem;
  padding: 0.5rem 1rem;
  border: var(--hairline);
  border-radius: 2rem;
  background: var(--surface-raised);
  color: var(--content-primary);
  font:
    600 0.875rem system-ui,
    sans-serif;
  cursor: pointer;
}

.fields {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 0.875rem 1rem;
}
.fields > .wide {
  grid-column: 1 / -1;
}
.field {
  display: flex;
  flex-direction: column;
  gap: 0.3125rem;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
.field > label,
legend {
  padding: 0;
  color: var(--content-primary);
  font-size: 0.875rem;
  font-weight: 600;
}
legend {
  margin-bottom: 0.3125rem;
}
.error {
  color: var(--status-critical);
  font-size: 0.8125rem;
  font-weight: 600;
}
.checkbox,
.checkbox-list li {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: 1.875rem;
}
.checkbox-list {
  columns: 11rem;
  font-size: 0.875rem;
}
.checkbox-list li {
  break-inside: avoid;
}

.effect-grid {
  display: grid;
  grid-template-columns: 5.5rem repeat(4, minmax(0, 1fr));
  align-items: end;
  gap: 0.5rem 0.625rem;
  margin-top: 0.375rem;
}
.effect-grid p {
  grid-column: 1;
  padding-bottom: 0.625rem;
  color: var(--content-primary);
  font-size: 0.875rem;
}
.effect-grid label {
  color: var(--content-tertiary);
  font-size: 0.75rem;
}
.effect-grid input {
  font-size: 0.9375rem;
  font-weight: 600;
}
.effect-grid ::placeholder {
  font-weight: 400;
}

.search,
.inline-form {
  display: flex;
  gap: 0.5rem;
}
.search input {
  border-radius: 2rem;
  padding-left: 1rem;
  font-size: 0.875rem;
}
.toolbar .search {
  flex: 0 1 27rem;
}
td .inline-form input {
  width: 8rem;
}

.save-bar {
  position: sticky;
  bottom: 0.875rem;
  display: flex;
  align-items: center;
  gap: 0.5rem;
  padding: 0.5rem 0.5rem 0.5rem 1.375rem;
  border: var(--hairline);
  border-radius: 2rem;
  background: var(--surface-raised);
  box-shadow: var(--floating-shadow);
}
.save-bar p {
  margin-right: auto;
}
.save-bar .primary {
  min-width: 7rem;
}
/* Keeps a focused field clear of the save bar. */
html {
  scroll-padding-bottom: 6rem;
}

@media (width < 40rem) {
  .fields {
    grid-template-columns: minmax(0, 1fr);
  }
}
