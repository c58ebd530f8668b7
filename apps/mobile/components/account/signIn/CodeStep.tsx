import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { ActionBar, Button, FormTextField, ScreenScroll } from '@/components/ui';
import { requestCode, signIn } from '@/lib/account/authentication';
import { CODE_LENGTH, createCodeSchema, extractCode } from '@/lib/account/schemas';
import { getErrorMessage } from '@/lib/api/errorMessage';
import { spacing, typography } from '@/lib/theme';

import { StepHeading } from './StepHeading';

type CodeStepProps = { email: string; onChangeEmail: () => void };

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation('account');
  const { control, handleSubmit, setValue, setError, clearErrors, reset } = useForm({
    resolver: zodResolver(createCodeSchema()),
    defaultValues: { code: '' },
  });
  const showError = (error: Error) => setError('code', { message: getErrorMessage(error) });
  const verification = useMutation({
    mutationFn: signIn,
    onSuccess: () => AccessibilityInfo.announceForAccessibility(t('signIn.done')),
    onError: showError,
  });
  const resend = useMutation({
    mutationFn: requestCode,
    onSuccess: () => reset(),
    onError: showError,
  });
  const submitCode = handleSubmit(({ code }) => {
    if (!verification.isPending) verification.mutate({ email, code });
  });

  function changeCode(text: string) {
    const code = extractCode(text);
    setValue('code', code);
    clearErrors();
    if (code.length === CODE_LENGTH) void submitCode();
  }

  return (
    <>
      <ScreenScroll>
        <StepHeading
          icon="mail-open-outline"
          title={t('signIn.codeTitle')}
          message={t('signIn.codeMessage', { email })}
        />
        <FormTextField
          autoFocus
          control={control}
          name="code"
          label={t('signIn.code')}
          hint={resend.isSuccess ? t('signIn.resent') : undefined}
          autoComplete="one-time-code"
          inputMode="numeric"
          onChangeText={changeCode}
          onSubmitEditing={() => submitCode()}
          style={styles.code}
        />
        <View>
          <Button
            variant="link"
            size="small"
            label={t('signIn.resend')}
            isLoading={resend.isPending}
            onPress={() => resend.mutate(email)}
          />
          <Button
            variant="link"
            size="small"
            label={t('signIn.changeEmail')}
            onPress={onChangeEmail}
          />
        </View>
      </ScreenScroll>
      <ActionBar isStacked>
        <Button
          label={t('signIn.title')}
          isLoading={verification.isPending}
          onPress={() => submitCode()}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  code: { ...typography.title, minHeight: 64, letterSpacing: spacing.sm, textAlign: 'center' },
});
