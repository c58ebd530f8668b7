import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, IconButton, Notice, ProgressBar, Text } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { formatPercent } from '@/lib/format';
import {
  cancelEbookDownload,
  downloadEbook,
  getStoredVersion,
  openEbook,
  removeEbook,
  useEbookStore,
  type Ebook,
} from '@/lib/guides/ebooks';
import { spacing } from '@/lib/theme';
import { showToast } from '@/lib/toast';

type EbookActionsProps = { ebook: Ebook; downloadVariant?: 'primary' | 'secondary' };

/** Download, progress, Open and Remove. An older version stays readable while a new one loads. */
export function EbookActions({ ebook, downloadVariant = 'secondary' }: EbookActionsProps) {
  const { t } = useTranslation(['guides', 'common']);
  const storedVersion = useEbookStore((state) => getStoredVersion(state, ebook));
  const download = useEbookStore((state) => state.downloadsById[ebook.id]);
  const hasFailed = download?.status === 'failed';
  const downloadLabel = t(storedVersion === 'other' ? 'ebook.update' : 'ebook.download');
  return (
    <View style={styles.actions}>
      {storedVersion !== 'none' && <StoredEbookActions ebook={ebook} />}
      {hasFailed && (
        <Notice
          tone="danger"
          title={t('ebook.downloadFailed')}
          message={getErrorMessage(download.error)}
        />
      )}
      {download?.status === 'running' ? (
        <DownloadProgress ebook={ebook} fraction={download.fraction} />
      ) : (
        storedVersion !== 'current' && (
          <Button
            variant={downloadVariant}
            size="small"
            icon={hasFailed ? 'refresh' : 'download-outline'}
            label={hasFailed ? t('common:retry') : downloadLabel}
            onPress={() => downloadEbook(ebook)}
          />
        )
      )}
    </View>
  );
}

function StoredEbookActions({ ebook }: { ebook: Ebook }) {
  const { t } = useTranslation('guides');

  function openStoredEbook() {
    openEbook(ebook).catch(() => showToast(t('ebook.openFailed')));
  }

  function removeStoredEbook() {
    removeEbook(ebook).then(
      () => showToast(t('ebook.removed')),
      () => showToast(t('ebook.removeFailed')),
    );
  }

  return (
    <>
      <Badge
        tone="success"
        icon="checkmark-circle"
        label={t('ebook.stored')}
        style={styles.badge}
      />
      <View style={styles.row}>
        <Button
          size="small"
          icon="book-outline"
          label={t('ebook.open')}
          onPress={openStoredEbook}
          style={styles.fill}
        />
        <IconButton icon="trash-outline" label={t('ebook.remove')} onPress={removeStoredEbook} />
      </View>
    </>
  );
}

function DownloadProgress({ ebook, fraction }: { ebook: Ebook; fraction: number }) {
  const { t } = useTranslation('guides');
  const label =
    fraction > 0
      ? t('ebook.downloading', { percent: formatPercent(fraction) })
      : t('ebook.starting');
  return (
    <View style={styles.row}>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.floor(fraction * 100)}
        style={[styles.fill, styles.actions]}
      >
        <Text variant="captionStrong">{label}</Text>
        <ProgressBar fraction={fraction} />
      </View>
      <IconButton
        icon="close"
        label={t('ebook.cancel')}
        onPress={() => cancelEbookDownload(ebook)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  badge: { alignSelf: 'flex-start' },
});
