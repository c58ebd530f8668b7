import type { SavedAddress, ShippingCountry } from '@cranny/api-client';
import { useTranslation } from 'react-i18next';

import { CheckRow, RadioGroup, Section } from '@/components/ui';
import { formatAddress } from '@/lib/addresses/format';

type SavedAddressesProps = {
  addresses: SavedAddress[];
  countries: ShippingCountry[];
  selectedId: string | undefined;
  onSelect: (address: SavedAddress) => void;
};

export function SavedAddresses({
  addresses,
  countries,
  selectedId,
  onSelect,
}: SavedAddressesProps) {
  const { t } = useTranslation('checkout');
  if (addresses.length === 0) return null;
  return (
    <Section title={t('savedAddresses')}>
      <RadioGroup label={t('savedAddresses')}>
        {addresses.map((address) => (
          <CheckRow
            key={address.id}
            kind="option"
            title={address.name}
            detail={formatAddress(address, countries)}
            isChecked={address.id === selectedId}
            onPress={() => onSelect(address)}
          />
        ))}
      </RadioGroup>
    </Section>
  );
}
