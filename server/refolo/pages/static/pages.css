/* The colours are those of the app's design tokens. */
:root {
  color-scheme: light dark;
  --header: #06465a;
  --on-header: #ffffff;
  --primary: #07627b;
  --on-primary: #ffffff;
  --accent: #b8431f;
  --background: #f4f7f8;
  --surface: #ffffff;
  --text: #0f2029;
  --text-muted: #52656e;
  --divider: #dce5e8;
  --error: #b3261e;
  --on-error: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: #0a2a36;
    --on-header: #eaf4f7;
    --primary: #7ccbd5;
    --on-primary: #04262f;
    --accent: #ff9d80;
    --background: #08161d;
    --surface: #10232c;
    --text: #e6f0f3;
    --text-muted: #9bb0b9;
    --divider: #223b46;
    --error: #ffb4ab;
    --on-error: #690005;
  }
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.6 Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
h3,
.brand {
  font-family: 'Roboto Slab', Georgia, serif;
  font-weight: 700;
  line-height: 1.25;
}

h1 {
  margin: 0 0 0.5rem;
  font-size: 1.75rem;
}

h2 {
  margin: 2rem 0 0.5rem;
  font-size: 1.25rem;
}

a {
  color: var(--primary);
}

ul {
  padding-left: 1.25rem;
}

li + li {
  margin-top: 0.375rem;
}

main {
  flex: 1;
  width: 100%;
  max-width: 44rem;
  margin: 0 auto;
  padding: 2rem 1.25rem 3rem;
}

main img {
  max-width: 100%;
  height: auto;
  border-radius: 16px;
}

.site-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 4rem;
  padding: 0 max(1.25rem, 50% - 20.75rem);
  background: var(--header);
  color: var(--on-header);
}

.site-header a {
  padding: 0.75rem 0;
  color: inherit;
}

.brand {
  display: flex;
  gap: 0.5rem;
  align-items: center;
  font-size: 1.375rem;
}

.site-footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding: 0.5rem;
  border-top: 1px solid var(--divider);
  font-size: 0.875rem;
}

.site-footer a {
  padding: 0.8125rem 0.75rem;
  color: var(--text-muted);
}

.overline {
  margin: 0 0 0.25rem;
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}

.muted {
  color: var(--text-muted);
}

.card {
  margin: 1.5rem 0;
  padding: 1.25rem;
  border: 1px solid var(--divider);
  border-radius: 16px;
  background: var(--surface);
}

.card > :first-child {
  margin-top: 0;
}

.card > :last-child {
  margin-bottom: 0;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 3rem;
  padding: 0.5rem 1.5rem;
  border: 0;
  border-radius: 24px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  text-decoration: none;
  cursor: pointer;
}

.button:hover,
.button:active {
  opacity: 0.88;
}

.button.danger {
  background: var(--error);
  color: var(--on-error);
}

.field {
  display: block;
  width: 100%;
  min-height: 3.25rem;
  margin: 0.25rem 0 1rem;
  padding: 0 1rem;
  border: 1px solid var(--text-muted);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}

.field[aria-invalid='true'] {
  border: 2px solid var(--error);
}

.field-error {
  margin: -0.5rem 0 1rem;
  color: var(--error);
}

.overline + h2 {
  margin-top: 0;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem 1.5rem;
  align-items: center;
}

.actions a:not(.button) {
  padding: 0.75rem 0;
}
