import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LoadingRegion } from '@/components/ui';
import { openLink } from '@/lib/guides/links';
import { buildReaderDocument } from '@/lib/guides/readerDocument';
import { embedFigures, loadFontRules } from '@/lib/guides/readerResources';
import { getServices } from '@/lib/services';
import { useTheme } from '@/lib/theme';

import { ReaderSkeleton } from './ReaderSkeleton';

type HtmlReaderProps = {
  /** A sanitised fragment. */
  html: string;
  /** The accessible name. */
  label: string;
};

/** Fills the rest of a screen with typeset HTML. */
export function HtmlReader({ html, label }: HtmlReaderProps) {
  const { i18n } = useTranslation();
  const { HtmlView, apiUrl } = getServices();
  const theme = useTheme();
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { data: resources } = useQuery({
    queryKey: ['readerResources', html],
    queryFn: async () => ({ fontRules: await loadFontRules(), bodyHtml: await embedFigures(html) }),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  });
  if (!resources) {
    return (
      <LoadingRegion>
        <ReaderSkeleton />
      </LoadingRegion>
    );
  }
  const documentHtml = buildReaderDocument({
    ...resources,
    apiUrl,
    theme,
    fontScale,
    language: i18n.language,
    bottomInset: insets.bottom,
  });
  return <HtmlView html={documentHtml} label={label} onLinkPress={openLink} />;
}
