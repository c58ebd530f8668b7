import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EmailField } from '@/components/checkout/EmailField';
import { ActionBar, Button, FormTextField, Notice, ScreenScroll, Text } from '@/components/ui';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { hasErrorCode } from '@/lib/api/errors';
import { createLookupSchema, useOrderLookupMutation } from '@/lib/orders/withdrawal';

import { WithdrawalForm } from './WithdrawalForm';

/** Finds an order by number and e-mail address, which also works after a reinstall. */
export function LookupForm() {
  const { t } = useTranslation('orders');
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(createLookupSchema()),
    mode: 'onTouched',
    defaultValues: { orderNumber: '', orderEmail: '' },
  });
  const lookup = useOrderLookupMutation();
  const submitLookup = handleSubmit((values) => lookup.mutate(values));

  if (lookup.isSuccess) {
    const { data: order, variables } = lookup;
    return (
      <WithdrawalForm order={order} reference={variables} name="" email={variables.orderEmail} />
    );
  }
  const errorMessage = hasErrorCode(lookup.error, 'not_found')
    ? t('withdrawal.noMatch')
    : getErrorMessage(lookup.error);
  return (
    <>
      <ScreenScroll>
        <Text color="textMuted">{t('withdrawal.lookupMessage')}</Text>
        <FormTextField
          control={control}
          name="orderNumber"
          label={t('withdrawal.orderNumber')}
          placeholder="CR-XXXXX-XXXXX"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          maxLength={40}
          onSubmitEditing={() => setFocus('orderEmail')}
        />
        <EmailField
          control={control}
          name="orderEmail"
          label={t('withdrawal.orderEmail')}
          onSubmitEditing={() => submitLookup()}
        />
      </ScreenScroll>
      <ActionBar isStacked>
        {lookup.isError && <Notice tone="danger" message={errorMessage} />}
        <Button
          label={t('withdrawal.find')}
          isLoading={lookup.isPending}
          onPress={() => submitLookup()}
        />
      </ActionBar>
    </>
  );
}
