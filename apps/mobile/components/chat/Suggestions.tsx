import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, type IconName } from '@/components/ui';

const SUGGESTIONS = [
  { key: 'bathroom', icon: 'water-outline' },
  { key: 'wardrobe', icon: 'shirt-outline' },
  { key: 'pantry', icon: 'restaurant-outline' },
  { key: 'bed', icon: 'bed-outline' },
] as const satisfies { key: string; icon: IconName }[];

/** Common first messages. */
export function Suggestions({ onSelect }: { onSelect: (text: string) => void }) {
  const { t } = useTranslation('chat');
  return (
    <ChipGroup>
      {SUGGESTIONS.map(({ key, icon }) => {
        const text = t(`suggestions.${key}`);
        return <Chip key={key} icon={icon} label={text} onPress={() => onSelect(text)} />;
      })}
    </ChipGroup>
  );
}
