/* Parts for custom pages. unfold's compiled Tailwind holds only the classes that unfold uses. */

/* Layout */
.rk-stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.rk-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.rk-spread {
  justify-content: space-between;
}
.rk-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(200px, 100%), 1fr));
  gap: 16px;
}
.rk-grid-wide {
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
}
.rk-narrow {
  max-width: 720px;
}
.rk-card {
  padding: 20px;
  border: 1px solid var(--rk-border);
  border-radius: 16px;
  background: var(--rk-card);
}
a.rk-card:hover {
  border-color: var(--rk-accent);
}
.rk-item {
  display: flex;
  align-items: center;
  gap: 14px;
}
.rk-card.rk-item {
  align-items: flex-start;
}
.rk-filters {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 12px;
}
.rk-filters > div {
  min-width: 180px;
  margin-bottom: 0;
}

/* Text */
.rk-heading {
  color: var(--rk-text);
  font-size: 16px;
  font-weight: 600;
}
.rk-strong {
  color: var(--rk-text);
  font-weight: 600;
}
.rk-muted {
  color: var(--rk-muted);
}
.rk-link {
  color: var(--rk-accent);
  font-weight: 600;
}
.rk-link:hover {
  text-decoration: underline;
}
.rk-figure {
  display: block;
  color: var(--rk-text);
  font-size: 26px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  line-height: 1.3;
}
.rk-facts {
  display: grid;
  grid-template-columns: minmax(120px, max-content) 1fr;
  gap: 10px 28px;
}
.rk-facts dt {
  color: var(--rk-muted);
}
.rk-facts dd {
  color: var(--rk-text);
  font-weight: 500;
  overflow-wrap: anywhere;
}
.rk-changes {
  display: flex;
  flex-wrap: wrap;
  gap: 2px 18px;
  overflow-wrap: anywhere;
}
.rk-nowrap {
  white-space: nowrap;
}
.rk-code {
  color: var(--rk-text);
  font-size: 16px;
  letter-spacing: 0.04em;
  user-select: all;
}
.rk-value {
  color: var(--rk-text);
}

/* Tones colour a chip, a notice or an icon. */
.rk-accent {
  --rk-tone-tint: var(--rk-accent-tint);
  --rk-tone-text: var(--rk-accent-text);
}
.rk-success {
  --rk-tone-tint: var(--rk-success-tint);
  --rk-tone-text: var(--rk-success-text);
}
.rk-warning {
  --rk-tone-tint: var(--rk-warning-tint);
  --rk-tone-text: var(--rk-warning-text);
}
.rk-danger {
  --rk-tone-tint: var(--rk-danger-tint);
  --rk-tone-text: var(--rk-danger-text);
}
.rk-info {
  --rk-tone-tint: var(--rk-info-tint);
  --rk-tone-text: var(--rk-info-text);
}
.rk-pink {
  --rk-tone-tint: var(--rk-pink-tint);
  --rk-tone-text: var(--rk-pink-text);
}
.rk-chip,
.rk-notice,
.rk-icon {
  background: var(--rk-tone-tint, var(--rk-fill));
  color: var(--rk-tone-text, var(--rk-muted));
}
.rk-chip {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 999px;
  font-size: 12px;
  font-weight: 600;
  line-height: 20px;
  white-space: nowrap;
}
.rk-notice {
  padding: 12px 16px;
  border-radius: 10px;
}
.rk-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 12px;
  font-size: 20px;
}

/* Buttons */
.rk-button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 38px;
  padding: 0 14px;
  border: 1px solid var(--rk-control-border);
  border-radius: 10px;
  color: var(--rk-text);
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}
.rk-button:hover {
  background-color: var(--rk-fill);
}
.rk-button:focus-visible {
  outline: 2px solid var(--rk-accent);
  outline-offset: 2px;
}
.rk-button:disabled {
  cursor: not-allowed;
  opacity: 0.5;
}
.rk-button.rk-button-primary {
  border-color: transparent;
  background: #4f46e5;
  color: #ffffff;
}
.rk-button.rk-button-primary:hover {
  background: #4338ca;
}
.rk-button.rk-button-danger {
  border-color: transparent;
  background: #b91c1c;
  color: #ffffff;
}

/* Tables go in a .rk-table-frame, which scrolls sideways. */
.rk-table-frame {
  overflow-x: auto;
  border: 1px solid var(--rk-border);
  border-radius: 12px;
}
.rk-table {
  width: 100%;
  border-collapse: collapse;
}
.rk-table th,
.rk-table td {
  padding: 10px 14px;
  text-align: left;
  vertical-align: baseline;
}
.rk-table tr:has(select) > * {
  vertical-align: middle;
}
.rk-table th {
  color: var(--rk-text);
  font-weight: 600;
}
.rk-table thead th {
  background: var(--rk-fill);
  white-space: nowrap;
}
.rk-table tbody tr,
.rk-table tfoot tr {
  border-top: 1px solid var(--rk-border);
}
.rk-table .rk-number {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
.rk-table .rk-wide {
  width: 100%;
}
.rk-table .rk-label-cell {
  min-width: 200px;
}
.rk-scroll {
  max-height: 420px;
  overflow-y: auto;
}

.rk-empty {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 56px 20px;
  text-align: center;
}
.rk-empty h2 {
  color: var(--rk-text);
  font-size: 18px;
  font-weight: 600;
}
.rk-empty > .material-symbols-outlined {
  padding: 16px;
  border-radius: 16px;
  background: var(--rk-accent-tint);
  color: var(--rk-accent-text);
  font-size: 28px;
}

/* backoffice.js shows this while a form or download is in progress. */
.rk-progress {
  position: fixed;
  z-index: 100;
  bottom: 28px;
  left: 50%;
  width: 300px;
  padding: 14px 18px;
  border: 1px solid var(--rk-border);
  border-radius: 14px;
  background: var(--rk-card);
  box-shadow: 0 8px 30px rgb(0 0 0 / 0.18);
  color: var(--rk-text);
  font-weight: 600;
  translate: -50%;
  animation: rk-appear 0.15s 0.8s backwards;
}
.rk-progress progress {
  width: 100%;
  margin-top: 8px;
  accent-color: var(--rk-accent);
}
@keyframes rk-appear {
  from {
    opacity: 0;
  }
}
#main [aria-busy='true'] {
  cursor: progress;
  opacity: 0.7;
}
