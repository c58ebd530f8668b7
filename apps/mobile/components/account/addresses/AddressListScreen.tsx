import type { SavedAddress } from '@cranny/api-client';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  ActionBar,
  Button,
  Card,
  ConfirmDialog,
  EmptyState,
  IconButton,
  ListRow,
  ListSkeleton,
  QueryState,
  Screen,
  ScreenScroll,
  StackHeader,
} from '@/components/ui';
import { formatAddress } from '@/lib/addresses/format';
import { useAddressesQuery, useDeleteAddressMutation } from '@/lib/addresses/queries';
import { usePullToRefresh } from '@/lib/query/usePullToRefresh';
import { useShippingQuery } from '@/lib/shop/queries';
import { spacing } from '@/lib/theme';

function openAddress(id: string) {
  router.push(`/account/addresses/${id}`);
}

export function AddressListScreen() {
  const { t } = useTranslation('account');
  const addressesQuery = useAddressesQuery();
  const refresh = usePullToRefresh(addressesQuery.refetch);
  return (
    <Screen>
      <StackHeader title={t('addresses.title')} />
      <ScreenScroll refresh={refresh}>
        <QueryState query={addressesQuery} skeleton={<ListSkeleton rowCount={2} />}>
          {(addresses) =>
            addresses.length > 0 ? (
              addresses.map((address) => <AddressRow key={address.id} address={address} />)
            ) : (
              <EmptyState
                illustration="parcel"
                title={t('addresses.empty.title')}
                message={t('addresses.empty.message')}
              />
            )
          }
        </QueryState>
      </ScreenScroll>
      <ActionBar isStacked>
        <Button icon="add" label={t('addresses.add')} onPress={() => openAddress(randomUUID())} />
      </ActionBar>
    </Screen>
  );
}

function AddressRow({ address }: { address: SavedAddress }) {
  const { t } = useTranslation(['account', 'common']);
  const addressLine = formatAddress(address, useShippingQuery().data?.countries);
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: deleteAddress, isPending, error, reset } = useDeleteAddressMutation();

  function closeDialog() {
    reset();
    setIsConfirming(false);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.address}>
        <ListRow
          icon="location-outline"
          title={address.name}
          subtitle={addressLine}
          trailing={false}
          onPress={() => openAddress(address.id)}
        />
      </View>
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={t('addresses.delete', { street: address.street })}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title={t('addresses.deleteTitle')}
          message={`${address.name}, ${addressLine}`}
          confirmLabel={t('common:delete')}
          isLoading={isPending}
          error={error}
          onConfirm={() => deleteAddress(address.id, { onSuccess: closeDialog })}
          onCancel={closeDialog}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  address: { flex: 1 },
});
