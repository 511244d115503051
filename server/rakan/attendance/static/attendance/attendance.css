.attendance-toolbar {
  align-items: flex-end;
  gap: 16px;
}
.attendance-period {
  min-width: 150px;
  text-align: center;
}
.attendance-step {
  width: 38px;
  padding: 0;
}
.attendance-number {
  font-size: 12px;
  font-weight: 400;
}

.roster-grid {
  min-width: 980px;
  table-layout: fixed;
}
.roster-grid .roster-name {
  width: 230px;
}
.roster-grid thead th:not(.roster-name) {
  text-align: center;
}
.roster-grid thead th[aria-current] {
  background: var(--rk-accent-tint);
  color: var(--rk-accent-text);
}
.roster-grid td {
  position: relative;
  padding: 6px;
  border-left: 1px solid var(--rk-border);
  vertical-align: middle;
}
.roster-grid tbody th {
  padding-block: 7px;
  vertical-align: middle;
}
.roster-grid tr:has(input:checked) {
  background: var(--rk-fill);
}
.roster-grid small {
  display: block;
  font-size: 12px;
  font-weight: 400;
}

.roster-person {
  display: flex;
  align-items: center;
  gap: 12px;
  overflow-wrap: anywhere;
  cursor: pointer;
}
.roster-person input {
  flex: none;
  width: 16px;
  height: 16px;
  appearance: auto;
  accent-color: var(--rk-accent);
}
.roster-person small {
  color: var(--rk-muted);
}

.roster-cell {
  display: flex;
  flex-direction: column;
  gap: 4px;
  font-size: 13px;
  text-align: center;
}
.roster-shift,
.roster-note {
  padding: 6px 4px;
  border-radius: 8px;
  background: var(--rk-tone-tint, var(--rk-fill));
  color: var(--rk-tone-text, var(--rk-muted));
}
.roster-shift {
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}
.roster-shift:hover {
  outline: 1px solid currentcolor;
}
.roster-night {
  --rk-tone-tint: #312e81;
  --rk-tone-text: #ffffff;
}
.roster-not-due {
  font-weight: 400;
}
.roster-note {
  padding-block: 3px;
  font-size: 12px;
  overflow-wrap: anywhere;
}

/* "+" fills an empty cell. In an occupied cell it appears in the corner on hover or focus. */
.roster-add {
  padding: 6px;
  border-radius: 8px;
  color: var(--rk-muted);
  font-size: 16px;
  line-height: 20px;
}
.roster-add:hover {
  background: var(--rk-fill);
  color: var(--rk-accent);
}
.roster-add:not(:first-child) {
  position: absolute;
  top: 0;
  right: 0;
  width: 22px;
  padding: 0;
  border: 1px solid var(--rk-border);
  background: var(--rk-card);
  opacity: 0;
}
td:hover .roster-add,
.roster-add:focus-visible {
  opacity: 1;
}

.roster-weekdays {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(190px, 1fr));
  column-gap: 16px;
  margin-top: 12px;
}
