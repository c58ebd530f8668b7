import type { User } from '@cranny/api-client';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Card,
  FormSkeleton,
  FormTextField,
  ListRow,
  QueryState,
  Screen,
  ScreenScroll,
  StackHeader,
} from '@/components/ui';
import { useAccountQuery, useUpdateAccountMutation } from '@/lib/account/queries';
import { createProfileSchema } from '@/lib/account/schemas';

import { SaveBar } from './SaveBar';

export function ProfileScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen>
      <StackHeader title={t('profile.title')} />
      <QueryState query={useAccountQuery()} skeleton={<FormSkeleton fieldCount={2} />}>
        {(user) => <ProfileForm user={user} />}
      </QueryState>
    </Screen>
  );
}

function ProfileForm({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const mutation = useUpdateAccountMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createProfileSchema()),
    defaultValues: { displayName: user.displayName ?? '' },
  });
  const saveProfile = handleSubmit((profile) => mutation.mutate(profile));
  return (
    <>
      <ScreenScroll>
        <FormTextField
          control={control}
          name="displayName"
          label={t('profile.name')}
          hint={t('profile.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={() => saveProfile()}
        />
        {user.email && (
          <Card>
            <ListRow icon="mail-outline" title={t('profile.email')} subtitle={user.email} />
          </Card>
        )}
      </ScreenScroll>
      <SaveBar isDirty={formState.isDirty} mutation={mutation} onSave={saveProfile} />
    </>
  );
}
