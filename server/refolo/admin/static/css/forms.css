/* Form fields and the article editor. */

.field {
  display: grid;
  align-content: start;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.field > label,
.field > legend {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 500;
}

.field > legend {
  margin-bottom: 6px;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(220px, 100%), 1fr));
  gap: 16px;
}

.field-error {
  color: var(--error);
  font-size: 0.875rem;
  font-weight: 500;
}

.field-error:empty,
#form-error:empty {
  display: none;
}

input:not([type='checkbox'], [type='radio']),
select,
textarea {
  width: 100%;
  min-width: 0;
  min-height: 48px;
  padding: 11px 14px;
  border: 1px solid color-mix(in srgb, var(--text-muted) 70%, var(--surface));
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  outline-offset: -1px;
}

select {
  padding-right: 44px;
  background: url('../chevron.svg') no-repeat right 12px center / 22px var(--surface);
  appearance: none;
}

textarea {
  display: block;
  resize: vertical;
}

.field [aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

.field input[type='file'] {
  padding: 8px;
  border-style: dashed;
  color: var(--text-muted);
  font-size: 0.875rem;
}

::file-selector-button {
  min-height: 40px;
  margin-right: 10px;
  padding: 0 16px;
  border: 0;
  border-radius: 20px;
  background: var(--primary-container);
  color: var(--on-primary-container);
  font: inherit;
  font-weight: 500;
  cursor: pointer;
}

.field .title-input {
  font: 700 clamp(1rem, 2.5vw, 1.125rem) var(--title-font);
}

.field .code-input {
  font-size: 1.75rem;
  letter-spacing: 0.3em;
  text-align: center;
}

.option {
  display: inline-flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  padding: 0 16px 0 12px;
  border-radius: 24px;
  background: var(--surface-variant);
  font-size: 0.875rem;
  font-weight: 500;
  cursor: pointer;
}

.option:has(:checked) {
  background: var(--primary-container);
  color: var(--on-primary-container);
}

.option input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--primary);
}

.options.vertical .option {
  flex: 1 1 100%;
}

form:not(:has([name='publication'][value='scheduled']:checked)) .scheduled-only,
form:not(:has([name='kind'][value='port']:checked)) .port-only {
  display: none;
}

.form-actions {
  position: sticky;
  bottom: 0;
  padding: 12px 0;
  border-top: 1px solid var(--divider);
  background: var(--background);
}

.form-actions progress {
  flex: 1 1 100%;
  accent-color: var(--primary);
}

html:has(.form-actions) {
  scroll-padding-block: 80px 96px;
}

.editor-tools {
  justify-content: space-between;
}

.editor-tools [role='toolbar'] {
  gap: 0;
}

.article-preview {
  min-height: 420px;
  padding: 4px 20px 20px;
  border: 1px solid var(--divider);
  border-radius: 10px;
  font-size: 1.0625rem;
  line-height: 1.6;
}

.article-preview > * {
  margin: 16px 0 0;
}

.article-preview :is(h1, h2) {
  font-size: 1.375rem;
}

.article-preview img {
  max-width: 100%;
  border-radius: 10px;
}

.article-preview blockquote {
  padding-left: 16px;
  border-left: 3px solid var(--accent);
}
