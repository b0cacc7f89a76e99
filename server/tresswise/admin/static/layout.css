.shell {
  display: grid;
  grid-template-columns: 15rem minmax(0, 1fr);
}
.shell > main {
  display: flex;
  flex-direction: column;
  gap: 1rem;
  width: 100%;
  max-width: 84rem;
  padding: 2rem 2.25rem 3rem 1.75rem;
}
.skip-link {
  position: absolute;
  z-index: 3;
  top: -5rem;
  left: 1rem;
}
.skip-link:focus {
  top: 1rem;
}

.sidebar {
  position: sticky;
  top: 0.875rem;
  display: flex;
  flex-direction: column;
  gap: 0.75rem;
  height: calc(100vh - 1.75rem);
  margin: 0.875rem 0 0.875rem 0.875rem;
  padding: 1.125rem 0.75rem 0.75rem;
  overflow-y: auto;
  border: var(--hairline);
  border-radius: 1.5rem;
  background: var(--surface-raised);
  box-shadow: var(--floating-shadow);
}
.sidebar a:hover {
  text-decoration: none;
}
.brand {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  padding: 0 0.625rem 0.25rem;
  color: var(--content-primary);
  font: 600 1.625rem var(--font-heading);
}
.menu-group .eyebrow {
  padding: 0.125rem 0.75rem 0.25rem;
}
.menu-group a {
  display: block;
  padding: 0.375rem 0.75rem;
  border-radius: 0.75rem;
  color: var(--content-secondary);
  font-size: 0.875rem;
}
.menu-group a:hover {
  background: var(--surface-inset);
}
.menu-group a[aria-current] {
  background: var(--surface-selected);
  color: var(--content-accent);
  font-weight: 600;
}
.account {
  margin-top: auto;
  padding: 0.75rem 0.75rem 0;
  border-top: var(--hairline);
}
.account .button.link {
  min-height: 2rem;
  padding: 0;
}

.page-header {
  display: flex;
  align-items: end;
  justify-content: space-between;
  gap: 1rem 2rem;
  margin-bottom: 0.5rem;
}
.page-header .actions {
  flex: none;
}
.back-link {
  display: inline-block;
  margin-bottom: 0.375rem;
  font-size: 0.875rem;
}
.lead {
  max-width: 48rem;
  margin-top: 0.375rem;
  color: var(--content-tertiary);
}
.lead:empty {
  display: none;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 1rem;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 21rem;
  align-items: start;
  gap: 1rem;
}
.columns:has([data-preview-of]) {
  grid-template-columns: minmax(0, 1fr) 26rem;
}
.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
}
.queues {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(20rem, 100%), 1fr));
  gap: 1rem;
}

.standalone {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 0.875rem;
  max-width: 26rem;
  margin: 14vh auto 2rem;
  padding: 0 1rem;
  text-align: center;
}
.standalone :is(.card, .notice) {
  width: 100%;
  margin-top: 0.5rem;
  text-align: left;
}

@media (width < 70rem) {
  .columns,
  .columns:has([data-preview-of]) {
    grid-template-columns: minmax(0, 1fr);
  }
  .card.flush {
    overflow-x: auto;
  }
}

@media (width < 50rem) {
  .shell {
    display: block;
  }
  .shell > main {
    padding: 1rem;
  }
  .sidebar {
    position: static;
    flex-direction: row;
    align-items: center;
    height: auto;
    margin: 0.875rem;
    padding: 0.5rem;
    white-space: nowrap;
  }
  .menu-group,
  .account {
    display: flex;
    align-items: center;
    margin: 0;
    padding: 0;
    border: 0;
  }
  .sidebar :is(.eyebrow, .detail) {
    display: none;
  }
  .page-header {
    flex-direction: column;
    align-items: start;
  }
}
