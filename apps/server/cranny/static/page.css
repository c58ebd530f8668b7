@import url("colors.css");

body {
  max-width: 36rem;
  margin: 0 auto;
  padding: 0.75rem 1.25rem 3rem;
  background: var(--background);
  color: var(--text);
  font: 1rem/1.5 system-ui, sans-serif;
  overflow-wrap: anywhere;
}

header,
nav {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
}

header strong,
h1,
h2 {
  line-height: 1.2;
}

header strong,
h2 {
  font-size: 1.25rem;
}

a {
  padding-block: 0.625rem;
  color: var(--link);
}

.card {
  display: grid;
  gap: 0.75rem;
  margin-block: 1.25rem;
  padding: 1.25rem;
  border: 1px solid var(--border);
  border-radius: 1.25rem;
  background: var(--surface);
}

.card > * {
  margin: 0;
}

label,
button {
  font-weight: 600;
}

input,
button {
  min-width: 0;
  min-height: 3rem;
  padding-inline: 1rem;
  font-family: inherit;
  font-size: 1rem;
}

input {
  border: 1px solid var(--text-muted);
  border-radius: 0.75rem;
  background: none;
  color: inherit;
}

button {
  border: none;
  border-radius: 1.5rem;
  background: var(--primary);
  color: var(--on-primary);
  cursor: pointer;
}

button:active {
  opacity: 0.8;
}

button.danger {
  background: var(--danger);
  color: var(--background);
}

pre {
  font: inherit;
  white-space: pre-wrap;
}

.muted {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.error {
  color: var(--danger);
}
