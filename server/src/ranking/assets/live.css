/* The colours and sizes are the app's; see LOOK.md. */
:root {
  color-scheme: light dark;
  --primary: #10b981;
  --primary-text: #047857;
  --primary-tint: #e7f8f2;
  --background: #f8fafb;
  --card: #ffffff;
  --text: #111827;
  --secondary-text: #6b7280;
  --border: rgb(0 0 0 / 6%);
  --neutral-tint: #eef1f4;
  --warning-text: #b45309;
  --warning-tint: #fffbeb;
  --error: #dc2626;
  --on-error: #ffffff;
  --first-position: #f59e0b;
  --second-position: #9ca3af;
  --third-position: #b45309;
}

@media (prefers-color-scheme: dark) {
  :root {
    --primary-text: #34d399;
    --primary-tint: #12343a;
    --background: #0f1729;
    --card: #162032;
    --text: #f1f5f9;
    --secondary-text: #cbd5e1;
    --border: rgb(255 255 255 / 6%);
    --neutral-tint: #243049;
    --warning-text: #fbbf24;
    --warning-tint: #2e2008;
    --error: #f87171;
    --on-error: #3b0a0a;
    --first-position: #fbbf24;
    --second-position: #cbd5e1;
    --third-position: #d97706;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 640px;
  margin: auto;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.3 Barlow,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

h1 {
  margin-bottom: 4px;
  font-size: 26px;
  font-weight: 600;
  line-height: 1.15;
}

h2,
.name,
.time {
  color: var(--text);
  font-size: 17px;
  font-weight: 600;
}

p,
th,
footer {
  color: var(--secondary-text);
}

footer {
  margin-top: 24px;
  font-size: 13px;
  text-align: center;
}
footer strong {
  margin-right: 4px;
  color: var(--primary-text);
  font-weight: 600;
}

.status {
  display: flex;
  align-items: center;
  gap: 8px;
  margin: 12px 0 16px;
  font-size: 13px;
}

.badge,
th {
  font-size: 11px;
  font-weight: 600;
  letter-spacing: 1px;
  text-transform: uppercase;
  white-space: nowrap;
}
.badge {
  padding: 4px 12px;
  border-radius: 999px;
  background: var(--primary-tint);
  color: var(--primary-text);
}
.badge.live {
  background: var(--error);
  color: var(--on-error);
}

#connection-notice {
  position: sticky;
  top: 8px;
  z-index: 1;
  margin-bottom: 12px;
  padding: 12px 16px;
  border: 1px solid;
  border-radius: 12px;
  background: var(--warning-tint);
  color: var(--warning-text);
}

.empty {
  padding: 64px 16px;
  text-align: center;
}

ol {
  padding: 0;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  list-style: none;
}
li + li {
  border-top: 1px solid var(--border);
}

summary {
  display: grid;
  grid-template-areas:
    'position name time chevron'
    'position category pace chevron'
    '. progress progress .'
    '. checkpoint paused .';
  grid-template-columns: 32px 1fr auto 12px;
  column-gap: 8px;
  padding: 12px;
  color: var(--secondary-text);
  font-size: 13px;
  cursor: pointer;
}
summary:active {
  opacity: 0.6;
}
summary::-webkit-details-marker {
  display: none;
}
summary::after {
  content: '';
  grid-area: chevron;
  margin: 8px auto;
  width: 7px;
  height: 7px;
  border: solid;
  border-width: 0 1.5px 1.5px 0;
  rotate: 45deg;
}
[open] > summary::after {
  rotate: 225deg;
}

.position {
  display: grid;
  grid-area: position;
  place-content: center;
  height: 32px;
  border: 2px solid transparent;
  border-radius: 50%;
  color: var(--text);
  font-size: 15px;
  font-weight: 600;
  white-space: nowrap;
}
.position[data-position='1'] {
  border-color: var(--first-position);
}
.position[data-position='2'] {
  border-color: var(--second-position);
}
.position[data-position='3'] {
  border-color: var(--third-position);
}
.position.dnf {
  color: var(--secondary-text);
}
.position.dq {
  color: var(--error);
}

.name {
  grid-area: name;
  text-align: left;
}
.category {
  grid-area: category;
}
.checkpoint {
  grid-area: checkpoint;
}
.time {
  grid-area: time;
  text-align: right;
}
.pace {
  grid-area: pace;
  text-align: right;
}
.paused {
  grid-area: paused;
  color: var(--warning-text);
  text-align: right;
}

progress {
  grid-area: progress;
  width: 100%;
  height: 4px;
  margin: 8px 0 4px;
  overflow: hidden;
  border: 0;
  border-radius: 2px;
  background: var(--neutral-tint);
  appearance: none;
}
progress::-webkit-progress-bar {
  background: none;
}
progress::-webkit-progress-value {
  background: var(--primary);
}
progress::-moz-progress-bar {
  background: var(--primary);
}

.splits {
  width: 100%;
  padding: 0 32px 12px 52px;
  border-spacing: 0 4px;
}
.splits :is(th, td) {
  padding: 0;
  text-align: right;
}
.splits :is(th, td):first-child {
  text-align: left;
}
