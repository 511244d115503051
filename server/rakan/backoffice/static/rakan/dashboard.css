.rk-list > li + li {
  border-top: 1px solid var(--rk-border);
}
.rk-list .rk-item {
  padding: 10px 0;
}
.rk-list a:hover .rk-strong {
  color: var(--rk-accent);
}
.rk-item-text {
  flex: 1;
  min-width: 0;
}
.rk-count {
  color: var(--rk-text);
  font-size: 18px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.rk-icon.rk-step-number {
  font-size: 15px;
  font-weight: 700;
}

.rk-attendance-placeholder {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 12px;
  min-height: 428px;
  accent-color: var(--rk-accent);
}
.rk-today {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  gap: 12px;
  margin-bottom: 8px;
  font-weight: 600;
}
.rk-today .rk-figure {
  color: inherit;
}

.rk-legend {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
}
.rk-swatch {
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 6px;
  border-radius: 3px;
}
.rk-series-success {
  background: #10b981;
}
.rk-series-warning {
  background: #f59e0b;
}
.rk-series-danger {
  background: #dc2626;
}
.rk-series-info {
  background: #60a5fa;
}

.rk-chart {
  display: flex;
  gap: 0.7%;
  height: 170px;
  margin-bottom: 20px;
  border-bottom: 1px solid var(--rk-border);
  color: var(--rk-muted);
  font-size: 12px;
}
.rk-chart-axis {
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  text-align: right;
}
.rk-chart-day {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  gap: 1px;
}
.rk-chart-day:hover {
  background: var(--rk-fill);
}
.rk-chart-day span:last-of-type {
  border-radius: 4px 4px 0 0;
}
.rk-chart-day time {
  position: absolute;
  top: calc(100% + 4px);
  left: 50%;
  white-space: nowrap;
  translate: -50%;
}
