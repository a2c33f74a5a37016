.card {
  padding: 14px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.muted {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}

.user-text {
  white-space: pre-line;
}

.rows {
  padding-block: 0;
  list-style: none;
}

.rows > * {
  padding-block: 12px;
}

.rows > * + *,
tr + tr,
thead + tbody {
  border-top: 1px solid var(--border);
}

.row,
.level {
  display: flex;
  align-items: center;
  gap: 12px;
  color: inherit;
  text-decoration: none;
}

.row > div {
  flex: 1;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-variant-numeric: tabular-nums;
}

th,
td {
  padding: 8px 12px 8px 0;
  text-align: left;
  vertical-align: top;
}

.pill,
.tile {
  flex: none;
  background: var(--primary-tint);
  color: var(--primary);
}

.pill {
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 700;
  white-space: nowrap;
}

.category {
  text-transform: capitalize;
}

.tile {
  width: 42px;
  padding: 10px;
  border-radius: 12px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.7;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.success {
  background: var(--success-tint);
  color: var(--success);
}

.warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.error {
  background: var(--error-tint);
  color: var(--error);
}

.prose section,
.prose ul,
.prose ol {
  display: grid;
  gap: 6px;
}

.prose ul,
.prose ol {
  padding-left: 20px;
}

.avatar {
  flex: none;
  width: 48px;
  height: 48px;
  border-radius: 50%;
  object-fit: cover;
}

.level {
  flex-wrap: wrap;
  gap: 0 8px;
}

.level .muted {
  margin-left: auto;
}

progress {
  display: block;
  width: 100%;
  height: 8px;
  margin-top: 8px;
  border: 0;
  border-radius: 4px;
  overflow: hidden;
  background: var(--border);
  appearance: none;
}

progress::-webkit-progress-bar {
  background: none;
}

progress::-webkit-progress-value {
  background: linear-gradient(90deg, #1687f8, #21c7b7);
}

.counters {
  display: flex;
  padding-inline: 0;
  list-style: none;
  text-align: center;
}

.counters li {
  display: grid;
  flex: auto;
}

.counters li + li {
  border-left: 1px solid var(--border);
}

.counters strong {
  font-size: 1.125rem;
  font-weight: 800;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(40%, 1fr));
  gap: 12px;
}

.car {
  padding: 0;
  overflow: hidden;
  color: inherit;
  text-decoration: none;
}

.car > div {
  padding: 10px 12px;
}

.car-picture {
  display: block;
  width: 100%;
  aspect-ratio: 16/9;
  background: var(--primary-tint);
  object-fit: cover;
}

.paint-red {
  color: #d5303a;
}

.paint-orange {
  color: #ee7420;
}

.paint-yellow {
  color: #f0b41c;
}

.paint-green {
  color: #1e8a5a;
}

.paint-blue {
  color: #1673d8;
}

.paint-purple {
  color: #7447c9;
}

.paint-brown {
  color: #85573a;
}

.paint-white {
  color: #fafbfd;
}

.paint-silver {
  color: #b9c2ce;
}

.paint-grey {
  color: #6b7686;
}

.paint-black {
  color: #14171d;
}
