import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmailField } from '@/components/checkout/EmailField';
import { ActionBar, Button, ErrorNotice, ScreenScroll } from '@/components/ui';
import { requestCode } from '@/lib/account/authentication';
import { createEmailSchema } from '@/lib/addresses/schema';

import { StepHeading } from './StepHeading';

type EmailStepProps = { initialEmail: string; onCodeSent: (email: string) => void };

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation('account');
  const { mutate, isPending, error } = useMutation({
    mutationFn: requestCode,
    onSuccess: (_, email) => onCodeSent(email),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema() })),
    defaultValues: { email: initialEmail },
  });
  const submitEmail = handleSubmit(({ email }) => {
    // A second request would invalidate the first code.
    if (!isPending) mutate(email);
  });

  return (
    <>
      <ScreenScroll>
        <StepHeading
          icon="mail-outline"
          title={t('signIn.emailTitle')}
          message={t('signIn.emailMessage')}
        />
        <EmailField
          autoFocus
          control={control}
          name="email"
          label={t('signIn.email')}
          enterKeyHint="send"
          onSubmitEditing={() => submitEmail()}
        />
        <Button
          variant="link"
          size="small"
          label={t('signIn.privacy')}
          onPress={() => router.push('/legal/privacy')}
        />
      </ScreenScroll>
      <ActionBar isStacked>
        <ErrorNotice error={error} />
        <Button label={t('signIn.sendCode')} isLoading={isPending} onPress={() => submitEmail()} />
      </ActionBar>
    </>
  );
}
