import type { guides as english } from '../en/guides';

export const guides: typeof english = {
  kindLabel: 'Art des Ratgebers',
  tabs: { article: 'Artikel', ebook: 'E-Books' },
  kinds: { article: 'Artikel', ebook: 'E-Book' },
  featured: 'Lesenswert',
  readingTime: '{{minutes}} Min. Lesezeit',
  relatedPests: 'In diesem Ratgeber',
  authorship: 'Von einem KI-Modell geschrieben und nicht fachlich geprüft.',
  linkFailed: 'Keine App auf diesem Handy kann den Link öffnen.',
  empty: {
    title: 'Noch nichts zu lesen',
    message: 'In jedem Steckbrief steht, was zu tun ist.',
    action: 'Zum Lexikon',
  },
  notFound: {
    title: 'Dieser Ratgeber fehlt',
    message: 'Der Link ist vielleicht veraltet.',
    action: 'Alle Ratgeber',
  },
  ebook: {
    free: 'Kostenloses PDF',
    stored: 'Auf Ihrem Handy',
    download: 'Herunterladen',
    update: 'Neue Fassung laden',
    starting: 'Download startet',
    downloading: 'Wird geladen, {{percent}}',
    cancel: 'Download abbrechen',
    open: 'PDF öffnen',
    remove: 'Vom Handy entfernen',
    removed: 'Entfernt. Sie können es jederzeit wieder laden.',
    downloadFailed: 'Download fehlgeschlagen',
    openFailed: 'Das PDF ließ sich nicht öffnen. Entfernen Sie es und laden Sie es neu.',
    removeFailed: 'Das PDF ließ sich nicht entfernen. Bitte versuchen Sie es erneut.',
  },
};
