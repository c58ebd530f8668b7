import type { Pest } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Thumbnail } from '@/components/ui';
import { usePestsQuery } from '@/lib/pests/queries';

import { getPlateProps } from './plateProps';

/** Links a larva's sheet to its adult's, and the other way round. */
export function LifeStageLinks({ pest }: { pest: Pest }) {
  const { t } = useTranslation('pests');
  const { data: pests = [] } = usePestsQuery();
  const stages = pests.filter(({ id, adultId }) => id === pest.adultId || adultId === pest.id);
  if (stages.length === 0) return null;
  return (
    <ListCard>
      {stages.map((stage) => (
        <ListRow
          key={stage.id}
          title={stage.name}
          subtitle={t(stage.id === pest.adultId ? 'stages.adult' : 'stages.larva')}
          leading={<Thumbnail {...getPlateProps(stage)} />}
          onPress={() => router.push(`/pest/${stage.id}`)}
        />
      ))}
    </ListCard>
  );
}
