import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { openEmergencySheet } from '@/components/emergency';
import { HouseholdRow } from '@/components/household/HouseholdRow';
import { LegalRows } from '@/components/legal/LegalRows';
import { ListCard, ListRow, Screen, ScreenScroll, Section, StackHeader } from '@/components/ui';
import { getCountryName } from '@/lib/account/countries';
import { useAccountQuery } from '@/lib/account/queries';
import { useCapabilitiesQuery } from '@/lib/advisor/capabilities';
import { useSettings } from '@/lib/settings';

import { ConsentRow } from './ConsentRow';
import { ExportRow } from './ExportRow';
import { LanguageRow } from './LanguageRow';
import { NotificationSettings } from './NotificationSettings';
import { ProfileCard } from './ProfileCard';
import { SignOutButton } from './SignOutButton';

export function AccountScreen() {
  const { t } = useTranslation(['account', 'appointments', 'emergency', 'common']);
  const { language, country } = useSettings();
  const { data: user } = useAccountQuery();
  const hasHostedModel = useCapabilitiesQuery().data?.hasHostedModel;

  return (
    <Screen>
      <StackHeader title={t('common:account')} />
      <ScreenScroll>
        <ProfileCard />
        <ListCard>
          <HouseholdRow />
          <ListRow
            icon="location-outline"
            title={t('addresses.title')}
            onPress={() => router.push('/account/addresses')}
          />
          <ListRow
            icon="calendar-outline"
            title={t('appointments:title')}
            onPress={() => router.push('/appointments')}
          />
          <ListRow icon="call-outline" title={t('emergency:title')} onPress={openEmergencySheet} />
        </ListCard>
        <NotificationSettings />
        <Section title={t('sections.preferences')}>
          <ListCard>
            <LanguageRow />
            <ListRow
              icon="earth-outline"
              title={t('country.title')}
              subtitle={getCountryName(country, language)}
              onPress={() => router.push('/account/country')}
            />
          </ListCard>
        </Section>
        <Section title={t('sections.privacy')}>
          <ListCard>
            {user && (hasHostedModel || user.hasHostedConsent) && (
              <ConsentRow hasConsent={user.hasHostedConsent} />
            )}
            <ExportRow />
            <ListRow
              isDestructive
              icon="trash-outline"
              title={t('deletion.action')}
              onPress={() => router.push('/account/delete')}
            />
          </ListCard>
        </Section>
        <Section title={t('sections.legal')}>
          <LegalRows />
        </Section>
        {user?.isGuest === false && <SignOutButton />}
      </ScreenScroll>
    </Screen>
  );
}
