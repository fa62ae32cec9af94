/* Colours, typography and the page layout. The colours are those of src/styles/tokens.json. */

:root {
  color-scheme: light dark;
  --header: light-dark(#06465a, #0a2a36);
  --on-header: light-dark(#ffffff, #eaf4f7);
  --primary: light-dark(#07627b, #7ccbd5);
  --on-primary: light-dark(#ffffff, #04262f);
  --primary-container: light-dark(#d5edf3, #14414f);
  --on-primary-container: light-dark(#04323f, #cfeef4);
  --accent: light-dark(#b8431f, #ff9d80);
  --on-accent: light-dark(#ffffff, #3a1204);
  --background: light-dark(#f4f7f8, #08161d);
  --surface: light-dark(#ffffff, #10232c);
  --surface-variant: light-dark(#e8eff1, #19313b);
  --text: light-dark(#0f2029, #e6f0f3);
  --text-muted: light-dark(#52656e, #9bb0b9);
  --divider: light-dark(#dce5e8, #223b46);
  --notice: light-dark(#fbf2dc, #332b14);
  --on-notice: light-dark(#5a4410, #f1dfae);
  --error: light-dark(#b3261e, #ffb4ab);
  --on-error: light-dark(#ffffff, #690005);
  --error-container: color-mix(in srgb, var(--error) 10%, var(--surface));
  --success-container: color-mix(in srgb, #4ccb8a 28%, var(--surface));
  --title-font: 'Roboto Slab', serif;
  --sidebar-width: 256px;
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
h3,
p,
dl,
dd {
  margin: 0;
}

h1,
h2,
h3 {
  font-family: var(--title-font);
  line-height: 1.25;
}

h1 {
  font-size: 1.75rem;
}

h2,
h3 {
  font-size: 1.125rem;
}

a {
  color: var(--primary);
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.8;
}

.muted {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.overline {
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.visually-hidden:not(:focus) {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--on-header);
  font: 700 1.375rem/1.1 var(--title-font);
  text-decoration: none;
}

.brand small {
  display: block;
  font:
    0.8125rem/1.3 Roboto,
    sans-serif;
  opacity: 0.85;
}

.top-bar {
  position: sticky;
  z-index: 2;
  top: 0;
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 6px 8px 6px 16px;
  background: var(--header);
  color: var(--on-header);
}

.sidebar {
  inset: 0 0 0 auto;
  flex-direction: column;
  gap: 12px;
  width: min(300px, 86vw);
  height: 100dvh;
  margin: 0;
  padding: 18px 12px 10px;
  border: 0;
  background: var(--header);
  color: var(--on-header);
}

.sidebar:popover-open {
  display: flex;
}

.sidebar::backdrop {
  background: rgb(0 0 0 / 45%);
}

.sidebar .brand {
  padding: 0 12px 4px;
}

.sidebar :focus-visible,
.top-bar :focus-visible {
  outline-color: var(--on-header);
}

.menu-heading {
  padding: 0 12px 4px;
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
  opacity: 0.75;
}

.menu-link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 48px;
  padding: 0 12px;
  border-radius: 24px;
  color: inherit;
  font-weight: 500;
  text-decoration: none;
}

.menu-link:hover {
  background: rgb(255 255 255 / 10%);
}

.menu-link[aria-current] {
  background: var(--primary-container);
  color: var(--on-primary-container);
}

.menu-count {
  min-width: 24px;
  margin-left: auto;
  padding: 0 7px;
  border-radius: 12px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 0.8125rem;
  line-height: 24px;
  text-align: center;
}

.account {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: auto;
  padding: 8px 0 0 12px;
  border-top: 1px solid rgb(255 255 255 / 15%);
  font-size: 0.875rem;
}

.page,
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.page {
  max-width: 1120px;
  margin: 0 auto;
  padding: 20px 16px 32px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}

.page-header > :first-child {
  flex: 1 1 260px;
}

.back-link {
  display: inline-flex;
  align-items: center;
  justify-self: start;
  gap: 6px;
  min-height: 48px;
  margin: -12px 0 -16px;
  font-weight: 500;
  text-decoration: none;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 16px;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.cluster.centered {
  justify-content: center;
  gap: 0 8px;
}

.standalone {
  display: grid;
  grid-template-columns: minmax(0, 420px);
  place-content: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 24px 16px 12dvh;
  background: linear-gradient(var(--header) 46dvh, var(--background) 0);
}

.standalone .brand {
  justify-self: center;
  font-size: 1.75rem;
}

@media (min-width: 960px) {
  .top-bar {
    display: none;
  }

  .sidebar {
    inset: 0 auto 0 0;
    display: flex;
    width: var(--sidebar-width);
  }

  .with-sidebar {
    padding-left: var(--sidebar-width);
  }

  .page {
    gap: 20px;
    padding: 32px 40px 48px;
  }
}

@media (min-width: 960px) and (pointer: fine) {
  .menu-link {
    min-height: 40px;
  }
}

@media (min-width: 1160px) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 320px;
    gap: 20px;
  }
}
