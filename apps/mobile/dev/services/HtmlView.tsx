import type { SyntheticEvent } from 'react';

import type { HtmlViewProps } from '@/lib/services/types';

export function HtmlView({ html, label, onLinkPress }: HtmlViewProps) {
  function interceptLinks({ currentTarget }: SyntheticEvent<HTMLIFrameElement>) {
    currentTarget.contentDocument?.addEventListener('click', (event) => {
      const href = (event.target as Element).closest('a')?.getAttribute('href');
      if (!href) return;
      event.preventDefault();
      onLinkPress(href);
    });
  }

  return (
    <iframe title={label} srcDoc={html} onLoad={interceptLinks} style={{ flex: 1, border: 0 }} />
  );
}
