/* Cranny's colours on Flask-Admin's Bootstrap 4 theme. */
:root {
  --forest: #14382c;
  --link: #1f6b4a;
  --border: #e3e7dd;
  --muted-surface: #f0f2ea;
}

html {
  /* Keeps a focused field clear of the sticky buttons. */
  scroll-padding-bottom: 6rem;
}

body {
  padding-bottom: 3rem;
  background: #f6f7f2;
  color: #15211b;
}

h1 {
  margin: 0;
  font-size: 1.75rem;
  font-weight: 700;
}

h2 {
  margin-top: 1rem;
  font-size: 1.25rem;
  font-weight: 700;
}

.card > h2:first-child {
  margin-top: 0;
}

a,
.btn-link,
.page-link {
  color: var(--link);
}

.text-muted {
  color: #58655d !important;
}

.navbar.bg-dark {
  margin-top: 0.75rem;
  border-radius: 1rem;
  background: var(--forest) !important;
}

.navbar-dark .navbar-brand {
  color: #cdee6e;
  font-weight: 700;
}

.navbar-dark .navbar-nav .nav-link,
.navbar-dark .navbar-text {
  color: #edf2ec;
}

.btn {
  padding-inline: 1.25rem;
  border-radius: 2rem;
}

.btn.btn-primary,
.dropdown-item.active,
.page-item.active .page-link {
  border-color: var(--forest);
  background: var(--forest);
}

.card {
  margin-bottom: 1rem;
  border-color: var(--border);
  border-radius: 1rem;
}

.task {
  color: inherit;
}

.task strong {
  font-size: 2.25rem;
}

.task.is-due {
  background: #e3f1cf;
}

.table {
  background: #ffffff;
}

.table td {
  overflow-wrap: anywhere;
  vertical-align: middle;
}

.table-bordered td,
.table-bordered th {
  border-inline: none;
}

.table .col-action,
.table .col-created_at,
.table .col-editor_email,
.table .col-starts_at {
  white-space: nowrap;
}

.table .col-conversation_id,
.table .col-record {
  min-width: 13rem;
}

.table-striped tbody tr:nth-of-type(odd) {
  background: none;
}

.thumbnail {
  width: 3.5rem;
  height: 3.5rem;
  border-radius: 0.75rem;
  background: var(--muted-surface);
  object-fit: contain;
}

label,
legend {
  margin-bottom: 0.25rem;
  font-size: 1rem;
  font-weight: 600;
}

.languages label {
  color: #58655d;
  font-size: 0.8125rem;
  font-weight: 400;
}

.entry {
  margin-bottom: 1rem;
  padding: 1rem 1rem 0;
  border-radius: 0.75rem;
  background: var(--muted-surface);
}

.form-actions {
  position: sticky;
  bottom: 0;
  z-index: 1;
  padding-block: 0.75rem;
  border-top: 1px solid var(--border);
  background: #ffffff;
}
