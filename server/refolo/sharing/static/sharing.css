main .cover {
  display: block;
  width: 100%;
  max-height: 28rem;
  margin-bottom: 1.25rem;
  object-fit: cover;
}

.plain-body {
  white-space: pre-line;
}

.article-body {
  font-size: 1.125rem;
}

.article-body blockquote {
  margin: 1.5rem 0;
  padding-left: 1rem;
  border-left: 4px solid var(--accent);
  color: var(--primary);
  font-family: 'Roboto Slab', Georgia, serif;
  font-weight: 700;
}

.article-body pre {
  overflow-x: auto;
}

.article-body table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
}

.article-body th,
.article-body td {
  padding: 0.5rem;
  border-bottom: 1px solid var(--divider);
  text-align: left;
}

.app-link {
  position: sticky;
  bottom: 0.75rem;
  display: flex;
  gap: 0.75rem;
  align-items: center;
  justify-content: space-between;
  padding: 0.75rem 0.75rem 0.75rem 1rem;
  font-size: 0.8125rem;
  line-height: 1.3;
}

.app-link .button {
  flex: none;
  padding: 0.5rem 1rem;
  font-size: 1rem;
}
