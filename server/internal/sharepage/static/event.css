.route-drawing {
  display: block;
  width: 100%;
  max-height: 240px;
  margin-bottom: 12px;
  border-radius: 12px;
  background: var(--primary-tint);
}

.route-drawing polyline {
  fill: none;
  stroke: var(--primary);
  stroke-width: 2.2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.route-drawing circle {
  fill: var(--success);
  stroke: var(--surface);
  stroke-width: 2;
}

.sheet-table th {
  width: 60px;
  white-space: nowrap;
}

.sheet-table td:last-child {
  padding-right: 0;
  color: var(--secondary-text);
  text-align: right;
  white-space: nowrap;
}

@media print {
  .screen-only {
    display: none;
  }
  .sheet-table :is(th, td) {
    padding-block: 4px;
  }
}
