table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}
th,
td {
  padding: 0.6875rem 0.875rem;
  text-align: left;
}
thead th {
  padding-top: 1rem;
  color: var(--content-tertiary);
  font-size: 0.75rem;
  font-weight: 600;
  white-space: nowrap;
}
tbody tr {
  border-top: var(--hairline);
}
td.narrow {
  width: 1%;
  white-space: nowrap;
}
td.narrow .actions {
  flex-wrap: nowrap;
}
td.half {
  width: 50%;
}
td.top {
  vertical-align: top;
}
td .badge + .detail {
  margin-top: 0.25rem;
}
.amount {
  text-align: right;
}
.plain-text {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.record-link {
  color: var(--content-primary);
  font-weight: 600;
  overflow-wrap: anywhere;
}
.record-link:hover {
  color: var(--content-accent);
}
.sort-link {
  color: inherit;
}
.sort-link::after {
  content: ' ↕';
}
[aria-sort] .sort-link {
  color: var(--content-accent);
}
[aria-sort='ascending'] .sort-link::after {
  content: ' ↑';
}
[aria-sort='descending'] .sort-link::after {
  content: ' ↓';
}

.rule-grid thead {
  position: sticky;
  top: 0;
  background: var(--surface-raised);
}
.rule-grid thead th {
  padding: 0.625rem 0 0.375rem;
  text-align: center;
  vertical-align: bottom;
}
.rule-grid thead th[rowspan] {
  padding-left: 0.875rem;
  text-align: left;
}
.rule-grid thead th.level {
  padding-top: 0;
  font-weight: 400;
}
.rule-grid .level span {
  writing-mode: sideways-lr;
}
.rule-grid tbody th {
  padding: 0.5rem 0.5rem 0.5rem 0.875rem;
  font-weight: 400;
}
.rule-grid td {
  width: 2.5rem;
  min-width: 2.25rem;
  padding: 0;
  font-size: 0.6875rem;
  text-align: center;
}
.rule-grid .group-start {
  border-left: var(--hairline);
}
:is(td, input).positive-1 {
  background: color-mix(in srgb, var(--status-positive) 9%, transparent);
}
:is(td, input).positive-2 {
  background: color-mix(in srgb, var(--status-positive) 19%, transparent);
}
:is(td, input).positive-3 {
  background: color-mix(in srgb, var(--status-positive) 32%, transparent);
}
:is(td, input).negative-1 {
  background: color-mix(in srgb, var(--status-critical) 8%, transparent);
}
:is(td, input).negative-2 {
  background: color-mix(in srgb, var(--status-critical) 17%, transparent);
}
:is(td, input).negative-3 {
  background: color-mix(in srgb, var(--status-critical) 28%, transparent);
}
