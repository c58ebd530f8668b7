import { radius, spacing, typography, type Theme } from '@/lib/theme';

const MAX_FONT_SCALE = 2;

type ReaderAppearance = { theme: Theme; fontScale: number; bottomInset: number };

type ReaderDocumentOptions = ReaderAppearance & {
  bodyHtml: string;
  fontRules: string;
  language: string;
  /** The only origin that pictures may load from. */
  apiUrl: string;
};

function buildStyleSheet({ theme, fontScale, bottomInset }: ReaderAppearance): string {
  const { colors, tints, scheme } = theme;
  const fontSize = typography.bodyLarge.fontSize * Math.min(fontScale, MAX_FONT_SCALE);
  return `
    html {
      color-scheme: ${scheme}; background: ${colors.background}; color: ${colors.text};
      font: ${fontSize}px/1.55 Body, system-ui, sans-serif; -webkit-text-size-adjust: none;
    }
    body {
      max-width: 38rem; margin: 0 auto; overflow-wrap: break-word;
      padding: ${spacing.xs}px ${spacing.screen}px ${spacing.xxl + bottomInset}px;
    }
    h1, h2, h3 { font-family: Title, system-ui, sans-serif; line-height: 1.15; }
    h1 { margin: 0.3em 0; font-size: min(1.76rem, 12vw); }
    h2 { margin: 1.5em 0 0.45em; font-size: 1.3rem; }
    h3 { margin: 1.4em 0 0.35em; font-size: 1.06rem; }
    :lang(de) :is(h1, h2, td, figcaption) { -webkit-hyphens: auto; hyphens: auto; }
    p, ul, ol { margin: 0 0 0.9em; }
    ul, ol { padding-left: 1.4em; }
    li { margin-bottom: 0.45em; padding-left: 0.2em; }
    li::marker { color: ${colors.link}; font-weight: bold; }
    a { color: ${colors.link}; text-underline-offset: 0.18em; text-decoration-thickness: 1px; }
    hr { margin: 1.5em 0; border: 0; border-top: 1px solid ${colors.border}; }
    blockquote {
      margin: 1.2em 0; padding: ${spacing.lg}px; font-size: 0.94rem;
      border-radius: ${radius.card}px; background: ${colors.warningFill};
    }
    blockquote > :last-child { margin-bottom: 0; }
    table {
      display: block; overflow-x: auto; margin: 1.2em 0; border-collapse: collapse;
      font-size: 0.88rem; line-height: 1.4;
    }
    th, td {
      padding: 10px ${spacing.md}px 10px 0; text-align: left; vertical-align: top;
      border-bottom: 1px solid ${colors.border};
    }
    th { border-bottom: 2px solid ${colors.borderStrong}; }
    img {
      display: block; width: 100%; object-fit: contain;
      border-radius: ${radius.card}px; background: ${tints.plain};
    }
    .figures { display: flex; flex-wrap: wrap; gap: ${spacing.md}px; margin: 1.2em 0; }
    figure { flex: 1 1 4.8rem; min-width: 0; margin: 0; }
    figure img { aspect-ratio: 1; max-height: 220px; padding: 6%; box-sizing: border-box; }
    figcaption, footer, .byline { color: ${colors.textMuted}; font-size: 0.78rem; line-height: 1.35; }
    figcaption { margin-top: ${spacing.sm}px; }
    .cover { aspect-ratio: 3 / 2; object-fit: cover; }
    .cover.portrait { aspect-ratio: 148 / 210; width: 44%; border-radius: ${spacing.sm}px; }
    .byline { margin: ${spacing.screen}px 0 0; font-weight: bold; }
    .summary { color: ${colors.textMuted}; font-size: 1.06rem; line-height: 1.45; }
    header { margin-bottom: 1.2em; border-bottom: 1px solid ${colors.border}; }
    footer { margin-top: ${spacing.xl}px; }
    nav { display: flex; flex-wrap: wrap; gap: ${spacing.sm}px; }
    nav a {
      display: flex; align-items: center; gap: ${spacing.sm}px;
      padding: ${spacing.xs}px ${spacing.lg}px ${spacing.xs}px ${spacing.xs}px;
      border: 1px solid ${colors.border}; border-radius: ${radius.hero}px;
      background: ${colors.surface}; color: ${colors.text};
      font-size: 0.88rem; font-weight: bold; text-decoration: none;
    }
    nav img { flex: none; width: 40px; height: 40px; }
  `;
}

/** Wraps a sanitised fragment in a document with the app's look. */
export function buildReaderDocument({
  bodyHtml,
  fontRules,
  language,
  apiUrl,
  ...appearance
}: ReaderDocumentOptions): string {
  const imageSources = `data: ${apiUrl}/assets/`;
  const policy = `default-src 'none'; style-src 'unsafe-inline'; font-src data:; img-src ${imageSources}`;
  return `<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta http-equiv="Content-Security-Policy" content="${policy}">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <style>${fontRules}${buildStyleSheet(appearance)}</style>
      </head>
      <body>${bodyHtml}</body>
    </html>`;
}
