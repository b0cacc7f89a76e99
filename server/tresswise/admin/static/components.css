.card {
  display: flex;
  flex-direction: column;
  gap: 0.875rem;
  padding: 1.375rem;
  border: var(--hairline);
  border-radius: 1.25rem;
  background: var(--surface-raised);
}
.card.flush {
  display: block;
  padding: 0 0.5rem;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 2.5rem;
  padding: 0 1.125rem;
  border: 0;
  border-radius: 2rem;
  background: var(--surface-inset);
  color: var(--content-primary);
  font:
    600 0.875rem system-ui,
    sans-serif;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.96);
  text-decoration: none;
}
.button:disabled {
  opacity: 0.6;
  cursor: progress;
}
.button.primary {
  background: var(--action-primary);
  color: var(--content-on-fill);
}
.button.link {
  padding: 0 0.75rem;
  background: none;
  color: var(--content-accent);
}
.button.destructive {
  color: var(--status-critical);
}

.badge,
.notice {
  background: var(--surface-inset);
  color: var(--content-secondary);
}
.badge {
  padding: 0.1875rem 0.625rem;
  border-radius: 1rem;
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
.notice {
  display: grid;
  gap: 0.5rem;
  padding: 0.875rem 1.125rem;
  border-radius: 0.875rem;
}
.badge.accent {
  background: var(--surface-selected);
  color: var(--content-accent);
}
.positive {
  background: var(--tint-positive);
  color: var(--status-positive);
}
.caution {
  background: var(--tint-caution);
  color: var(--status-caution);
}
.critical {
  background: var(--tint-critical);
  color: var(--status-critical);
}
.information {
  background: var(--tint-information);
  color: var(--status-information);
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 0.25rem;
}
.tabs a {
  padding: 0.5rem 0.875rem;
  border-radius: 2rem;
  color: var(--content-secondary);
  font-size: 0.875rem;
}
.tabs a:hover {
  background: var(--surface-inset);
  text-decoration: none;
}
.tabs a[aria-current] {
  background: var(--surface-selected);
  box-shadow: inset 0 0 0 1px var(--action-primary);
  color: var(--content-accent);
  font-weight: 600;
}
.pager {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  padding-left: 0.5rem;
}
.pager p {
  margin-right: auto;
}
