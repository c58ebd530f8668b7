import type { User } from '@cranny/api-client';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Chevron,
  ErrorNotice,
  Icon,
  LoadingRegion,
  MediaRow,
  Notice,
  Skeleton,
  Text,
  Touchable,
} from '@/components/ui';
import { useAccountQuery } from '@/lib/account/queries';
import { useIsOnline } from '@/lib/query/connectivity';
import { createThemedStyles, radius, spacing } from '@/lib/theme';

/** The signed-in user, or the offer to sign in. Its failure leaves the rest of Account usable. */
export function ProfileCard() {
  const { t } = useTranslation();
  const { data: user, error, isFetching, refetch } = useAccountQuery();
  const isOnline = useIsOnline();
  if (user) return user.isGuest ? <GuestCard /> : <MemberCard user={user} />;
  if (!isOnline) {
    return (
      <Notice icon="cloud-offline" title={t('offline.title')} message={t('offline.message')} />
    );
  }
  if (error && !isFetching) {
    return <ErrorNotice error={error} onRetry={refetch} />;
  }
  return (
    <LoadingRegion>
      <Skeleton height={180} borderRadius={radius.hero} />
    </LoadingRegion>
  );
}

function GuestCard() {
  const { t } = useTranslation('account');
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.guestTexts}>
        <Text variant="title" role="heading" color="onHero">
          {t('guest.title')}
        </Text>
        <Text color="onHeroMuted">{t('guest.message')}</Text>
      </View>
      <Button variant="accent" label={t('guest.action')} onPress={() => router.push('/sign-in')} />
    </View>
  );
}

function MemberCard({ user }: { user: User }) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  return (
    <Touchable onPress={() => router.push('/account/profile')} style={styles.card}>
      <MediaRow
        leading={
          <View style={styles.avatar}>
            <Icon name="person" size={26} color="onAccent" />
          </View>
        }
        trailing={<Chevron color="onHeroMuted" />}
      >
        <Text variant="heading" color="onHero" numberOfLines={2}>
          {user.displayName ?? t('profile.unnamed')}
        </Text>
        <Text color="onHeroMuted" numberOfLines={1} ellipsizeMode="middle">
          {user.email}
        </Text>
      </MediaRow>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.lg,
    padding: spacing.screen,
    borderRadius: radius.hero,
    backgroundColor: colors.hero,
  },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
  guestTexts: { gap: spacing.sm },
}));
