/* Buttons, cards, lists, badges and notices. */

.button,
.icon-button,
.chip {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 48px;
  border: 0;
  border-radius: 24px;
  font: inherit;
  font-weight: 500;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.button {
  padding: 0 22px;
  background: var(--primary);
  color: var(--on-primary);
}

.button.tonal {
  background: var(--primary-container);
  color: var(--on-primary-container);
}

.button.danger {
  background: var(--error);
  color: var(--on-error);
}

.button.plain {
  padding: 0 14px;
  background: none;
  color: var(--primary);
}

.button.plain.danger {
  color: var(--error);
}

.icon-button {
  flex: none;
  width: 48px;
  padding: 0;
  background: none;
  color: inherit;
}

:is(.button, .icon-button, .chip):hover {
  box-shadow: inset 0 0 0 48px color-mix(in srgb, currentColor 9%, transparent);
}

:is(.button, .icon-button, .chip, a.row):active {
  opacity: 0.75;
}

:is(.button, .icon-button):disabled {
  opacity: 0.55;
  cursor: progress;
}

.push-end {
  margin-left: auto;
}

.chips {
  display: flex;
  gap: 8px;
  /* The padding leaves room for the focus ring inside the scroll area. */
  margin: -4px;
  padding: 4px;
  overflow-x: auto;
}

.chip {
  min-height: 44px;
  padding: 0 16px;
  background: var(--surface-variant);
  color: var(--text);
  font-size: 0.875rem;
}

.chip[aria-current],
.chip[aria-pressed='true'] {
  background: var(--primary);
  color: var(--on-primary);
}

.card,
.rows {
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
}

.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
  padding: clamp(16px, 3vw, 24px);
}

.narrow {
  max-width: 720px;
}

.card > ul:not(.rows) {
  display: grid;
  gap: 6px;
  margin: 0;
  padding-left: 20px;
}

.rows {
  margin: 0;
  padding: 0;
  overflow: hidden;
  list-style: none;
}

.rows > li + li {
  border-top: 1px solid var(--divider);
}

.row {
  display: flex;
  align-items: center;
  gap: 14px;
  min-height: 64px;
  padding: 12px 16px;
  color: inherit;
  text-decoration: none;
  outline-offset: -3px;
}

a.row:hover {
  background: var(--background);
}

a.row > .icon {
  color: var(--text-muted);
}

.row-content {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 16px;
  min-width: 0;
}

.row-text {
  flex: 1 1 280px;
  min-width: 0;
}

.row-title {
  font-weight: 500;
  line-height: 1.35;
}

.row-title.headline {
  font-family: var(--title-font);
  font-weight: 700;
}

.problems .row {
  align-items: start;
  padding-block: 16px;
}

.problems .row-content {
  row-gap: 12px;
}

.problems .row-text {
  display: grid;
  gap: 4px;
}

.thumbnail,
.symbol,
.date-tile {
  display: grid;
  flex: none;
  place-content: center;
  background: var(--surface-variant);
  color: var(--text-muted);
}

.thumbnail {
  width: clamp(72px, 12vw, 96px);
  aspect-ratio: 4 / 3;
  border-radius: 10px;
  object-fit: cover;
}

.symbol {
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: var(--primary-container);
  color: var(--on-primary-container);
  font-weight: 500;
}

.date-tile {
  width: 52px;
  height: 56px;
  border-radius: 10px;
  color: var(--text);
  font: 700 1.375rem/1.1 var(--title-font);
  text-align: center;
}

.date-tile .overline {
  font-family: Roboto, sans-serif;
}

.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 14px;
  background: var(--surface-variant);
  color: var(--text);
  font-size: 0.8125rem;
  font-weight: 500;
}

:is(.badge, .symbol, .notice).success {
  background: var(--success-container);
  color: var(--text);
}

:is(.badge, .symbol, .notice).caution {
  background: var(--notice);
  color: var(--on-notice);
}

:is(.badge, .symbol, .notice).error {
  background: var(--error-container);
  color: var(--error);
}

.symbol.yellow {
  background: #ffd84d;
  color: #0f2029;
}

.symbol.orange {
  background: #ff9f2e;
  color: #0f2029;
}

.symbol.red {
  background: #c62828;
  color: #ffffff;
}

.notice {
  display: flex;
  gap: 12px;
  padding: 14px 16px;
  border-radius: 12px;
}

.notice a {
  color: inherit;
  font-weight: 700;
}

.empty-state {
  justify-items: center;
  gap: 8px;
  padding-block: 48px;
  text-align: center;
}

.empty-state .symbol {
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
}

.empty-state .symbol .icon {
  width: 30px;
  height: 30px;
}

.empty-state .button {
  margin-top: 12px;
}

.list-tools,
.pager {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.search {
  position: relative;
  flex: 1 1 220px;
}

.search .icon {
  position: absolute;
  top: 13px;
  left: 14px;
  color: var(--text-muted);
}

.search input[type='search'] {
  padding-left: 44px;
  border-radius: 24px;
}

.tiles,
.covers {
  display: grid;
  gap: 12px;
  margin: 0;
  padding: 0;
  list-style: none;
}

.tiles {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}

.tile {
  gap: 0;
  padding: 16px 18px;
  color: inherit;
  text-decoration: none;
}

.tile:hover {
  border-color: var(--primary);
}

.tile strong {
  font: 700 2rem/1.2 var(--title-font);
}

.covers {
  grid-template-columns: repeat(auto-fill, minmax(clamp(136px, 18vw, 190px), 1fr));
  gap: 24px 20px;
}

.covers a {
  color: inherit;
  text-decoration: none;
}

.covers img {
  width: 100%;
  margin-bottom: 4px;
  aspect-ratio: 3 / 4;
  border: 1px solid var(--divider);
  border-radius: 10px;
  object-fit: cover;
}

.media-preview {
  width: 100%;
  max-height: 400px;
  border-radius: 10px;
  background: var(--surface-variant);
  object-fit: contain;
}

.photos img {
  display: block;
  width: 128px;
  height: 96px;
  border-radius: 10px;
  object-fit: cover;
}

.member-text {
  white-space: pre-line;
}

.quotation {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--background);
}

.facts > div {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 4px 16px;
  min-height: 48px;
  padding: 4px 0;
}

.facts > div + div {
  border-top: 1px solid var(--divider);
}

.facts dt {
  flex: none;
  max-width: 40%;
  color: var(--text-muted);
  font-size: 0.875rem;
}

.facts dd {
  display: flex;
  align-items: center;
  text-align: right;
}

code {
  font:
    0.9375rem ui-monospace,
    monospace;
}

@media (max-width: 480px) {
  a.row > .icon {
    display: none;
  }

  .chip {
    padding: 0 14px;
  }
}

@media (min-width: 720px) {
  .tiles {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }

  .search {
    max-width: 320px;
  }
}
