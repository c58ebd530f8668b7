import type { Pest } from '@cranny/api-client';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { RelatedGuides } from '@/components/guides/RelatedGuides';
import { ProductRows } from '@/components/shop/ProductRows';
import { ActionBar, Button, HeroHeader, Notice, Screen, Section, Text } from '@/components/ui';
import { openNewChat } from '@/lib/navigation';
import { hyphenateName } from '@/lib/pests/hyphenation';
import { spacing } from '@/lib/theme';

import { FactList } from './FactList';
import { LifeStageLinks } from './LifeStageLinks';
import { LookAlikes } from './LookAlikes';
import { PestGallery } from './PestGallery';
import { SizeScale } from './SizeScale';
import { VerdictBadge } from './VerdictBadge';

/** The scroll offset at which the pictures have passed the header. */
const OPAQUE_HEADER_OFFSET = 220;

export function PestSheet({ pest }: { pest: Pest }) {
  const { t } = useTranslation(['pests', 'guides']);
  const [isHeaderOpaque, setIsHeaderOpaque] = useState(false);
  return (
    <Screen>
      <HeroHeader title={pest.name} isOpaque={isHeaderOpaque} />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsHeaderOpaque(nativeEvent.contentOffset.y > OPAQUE_HEADER_OFFSET)
        }
      >
        <PestGallery pest={pest} />
        <View style={styles.content}>
          <View style={styles.introduction}>
            <View style={styles.titleRow}>
              <View style={styles.names}>
                <Text variant="title" role="heading">
                  {hyphenateName(pest.name)}
                </Text>
                <Text variant="scientific" color="textMuted">
                  {pest.scientificName}
                </Text>
              </View>
              <VerdictBadge pest={pest} />
            </View>
            <Text variant="bodyLarge">{pest.summary}</Text>
          </View>
          {pest.legalText ? (
            <Notice tone="legal" title={pest.legalTitle ?? undefined} message={pest.legalText} />
          ) : null}
          <Section title={t('sections.appearance')}>
            <Text>{pest.appearance}</Text>
            <SizeScale pest={pest} />
          </Section>
          <Section title={t('sections.signs')}>
            <Text>{pest.signs}</Text>
          </Section>
          <LookAlikes pest={pest} />
          <Section title={t('sections.risks')}>
            <FactList
              facts={[
                {
                  icon: 'body-outline',
                  title: t('sections.riskToPeople'),
                  text: pest.riskToPeople,
                },
                { icon: 'paw-outline', title: t('sections.riskToPets'), text: pest.riskToPets },
              ]}
            />
          </Section>
          <Section title={t('sections.control')}>
            <Text>{pest.control}</Text>
            <FactList
              facts={[
                { icon: 'search-outline', title: t('sections.cause'), text: pest.cause },
                { icon: 'time-outline', title: t('sections.duration'), text: pest.duration },
                {
                  icon: 'call-outline',
                  title: t('sections.professionalHelp'),
                  text: pest.professionalHelp,
                },
              ]}
            />
          </Section>
          <Section title={t('sections.lifeCycle')}>
            <Text>{pest.lifeCycle}</Text>
            <LifeStageLinks pest={pest} />
          </Section>
          <Text variant="caption" color="textMuted">
            {t('guides:authorship')}
          </Text>
          <RelatedGuides pestId={pest.id} />
          {pest.productIds.length > 0 && (
            <Section title={t('sections.products')}>
              <ProductRows productIds={pest.productIds} />
            </Section>
          )}
        </View>
      </ScrollView>
      <ActionBar isStacked>
        <Button label={t('askAdvisor')} onPress={() => openNewChat()} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.screen },
  introduction: { gap: spacing.md },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  names: { gap: spacing.xxs, maxWidth: '100%' },
});
