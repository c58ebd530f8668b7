// The server sanitises and serialises each fragment, so attributes always have this form.
const FIGURE_SOURCE_PATTERN = /(<img[^>]*? src=")(\/assets\/[\w-]+)"/g;

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function listFigurePaths(html: string): string[] {
  return [...html.matchAll(FIGURE_SOURCE_PATTERN)].flatMap(([, , path]) => path ?? []);
}

export function replaceFigurePaths(html: string, getSource: (path: string) => string): string {
  return html.replace(
    FIGURE_SOURCE_PATTERN,
    (_match, tagStart: string, path: string) => `${tagStart}${getSource(path)}"`,
  );
}
