import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListRow } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { shareApiDocument } from '@/lib/documents/exports';
import { useTheme } from '@/lib/theme';
import { showToast } from '@/lib/toast';

const DATA_EXPORT = {
  path: '/account/export',
  name: 'cranny-data.zip',
  mimeType: 'application/zip',
};

export function ExportRow() {
  const { t } = useTranslation(['account', 'common']);
  const { colors } = useTheme();
  const { mutate: shareDocument, isPending } = useMutation({
    mutationFn: shareApiDocument,
    onError: (error) => showToast(getErrorMessage(error)),
  });
  return (
    <ListRow
      icon="download-outline"
      title={t('export.title')}
      subtitle={t('export.detail')}
      trailing={
        isPending ? (
          <ActivityIndicator aria-label={t('common:loading')} color={colors.primary} />
        ) : undefined
      }
      disabled={isPending}
      onPress={() => shareDocument(DATA_EXPORT)}
    />
  );
}
