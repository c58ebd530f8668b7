import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';

export function AiNotice() {
  const { t } = useTranslation('chat');
  return (
    <Text variant="caption" color="textMuted" align="center">
      {t('aiNotice')}
    </Text>
  );
}
