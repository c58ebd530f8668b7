import type { Alternative, Identification } from '@cranny/api-client';
import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPlateProps } from '@/components/pests/plateProps';
import { CorrectionSheet } from '@/components/plan/CorrectionSheet';
import {
  Badge,
  Button,
  Card,
  Chevron,
  ConfidenceBadge,
  Divider,
  ListRow,
  Text,
  Thumbnail,
  Touchable,
} from '@/components/ui';
import { formatPercent } from '@/lib/format';
import { hyphenateName } from '@/lib/pests/hyphenation';
import { spacing, useIsLargeText } from '@/lib/theme';

import { IdentificationPictures } from './IdentificationPictures';

// Less likely alternatives are listed on the result screen only, which keeps the plan in view.
const MIN_ALTERNATIVE_CONFIDENCE = 0.05;

type IdentificationCardProps = { identification: Identification; text: string };

export function IdentificationCard({ identification, text }: IdentificationCardProps) {
  const { t } = useTranslation(['chat', 'common', 'plan']);
  const { pest, status, confidence, confidenceBand, matchedTraits, alternatives } = identification;
  const [isCorrecting, setIsCorrecting] = useState(false);
  const plausibleAlternatives = alternatives.filter(
    (alternative, index) =>
      index === 0 ||
      identification.isMostLikely ||
      alternative.confidence >= MIN_ALTERNATIVE_CONFIDENCE,
  );
  const photoUrl = identification.imageUrls.at(-1);
  const hasRoomOnPlate = !useIsLargeText() && !photoUrl;
  const openSheet = () => router.push(`/pest/${pest.id}`);

  if (status !== 'current') {
    return (
      <Card>
        <ListRow
          title={pest.name}
          subtitle={t(`identification.${status}`)}
          leading={<Thumbnail {...getPlateProps(pest)} size={44} />}
          onPress={openSheet}
        />
      </Card>
    );
  }

  return (
    <Card testID="identification">
      <IdentificationPictures pest={pest} photoUrl={photoUrl} />
      <View style={[styles.badges, hasRoomOnPlate && styles.overlay]}>
        <ConfidenceBadge band={confidenceBand} confidence={confidence} />
        {identification.isMostLikely && <Badge tone="neutral" label={t('common:mostLikely')} />}
      </View>
      <View style={styles.body}>
        <Touchable
          aria-label={t('identification.openSheet', { name: pest.name })}
          onPress={openSheet}
          style={styles.nameRow}
        >
          <View style={styles.names}>
            <Text variant="title">{hyphenateName(pest.name)}</Text>
            <Text variant="scientific" color="textMuted">
              {pest.scientificName}
            </Text>
          </View>
          <Chevron />
        </Touchable>
        <Text>{pest.summary}</Text>
        <Text variant="caption" color="textMuted">
          {text}
        </Text>
        {matchedTraits.length > 0 && (
          <View style={styles.traits}>
            {matchedTraits.map((trait) => (
              <Badge
                key={trait}
                icon="checkmark"
                label={trait}
                accessibilityLabel={t('identification.matches', { trait })}
              />
            ))}
          </View>
        )}
      </View>
      {plausibleAlternatives.map((alternative) => (
        <Fragment key={alternative.pestId}>
          <Divider />
          <AlternativeRow alternative={alternative} />
        </Fragment>
      ))}
      <Divider />
      <View style={styles.actions}>
        <Button
          variant="link"
          size="small"
          label={t('plan:correction.open')}
          onPress={() => setIsCorrecting(true)}
        />
        <Button
          variant="secondary"
          size="small"
          label={t('identification.showPlan')}
          onPress={() => router.push(`/result/${identification.id}`)}
        />
      </View>
      {isCorrecting && (
        <CorrectionSheet identification={identification} onClose={() => setIsCorrecting(false)} />
      )}
    </Card>
  );
}

function AlternativeRow({ alternative }: { alternative: Alternative }) {
  const { t } = useTranslation('chat');
  const { pest, difference, confidence } = alternative;
  return (
    <ListRow
      title={t('identification.alternative', { name: pest.name })}
      subtitle={difference}
      leading={<Thumbnail {...getPlateProps(pest)} size={44} />}
      trailing={
        <Text variant="bodyStrong" color="textMuted">
          {confidence < 0.01 ? `<${formatPercent(0.01)}` : formatPercent(confidence)}
        </Text>
      }
      onPress={() => router.push(`/pest/${pest.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
  },
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  body: { gap: 10, padding: spacing.lg, paddingTop: spacing.md },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  names: { flex: 1 },
  traits: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
