import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, StackHeader } from '@/components/ui';
import { useAccountQuery } from '@/lib/account/queries';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const { t } = useTranslation('account');
  const isSignedIn = useAccountQuery().data?.isGuest === false;
  const [{ email, isCodeSent }, setProgress] = useState({ email: '', isCodeSent: false });

  // This covers a completed sign-in, and a link that a signed-in user opens.
  useEffect(() => {
    if (isSignedIn) router.dismissTo('/account');
  }, [isSignedIn]);

  return (
    <Screen>
      <StackHeader title={t('signIn.title')} />
      {isCodeSent ? (
        <CodeStep email={email} onChangeEmail={() => setProgress({ email, isCodeSent: false })} />
      ) : (
        <EmailStep
          initialEmail={email}
          onCodeSent={(recipient) => setProgress({ email: recipient, isCodeSent: true })}
        />
      )}
    </Screen>
  );
}
