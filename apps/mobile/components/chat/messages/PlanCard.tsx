import type { Plan } from '@cranny/api-client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LegalNotice } from '@/components/plan/LegalNotice';
import { BiocideNotice } from '@/components/shop/BiocideNotice';
import {
  Button,
  Card,
  Chevron,
  FirstLineIcon,
  MediaRow,
  Text,
  Thumbnail,
  Touchable,
  type IconName,
} from '@/components/ui';
import { hyphenateName } from '@/lib/pests/hyphenation';
import { useProductsByIdQuery } from '@/lib/shop/queries';
import { spacing, useIsLargeText } from '@/lib/theme';

export function PlanCard({ plan }: { plan: Plan }) {
  const { t } = useTranslation('chat');
  return (
    <Card isPadded testID="plan">
      <Text variant="heading" role="heading">
        {t('plan.title')}
      </Text>
      <LegalNotice plan={plan} />
      <StepSummary icon="flash-outline" plan={plan} section="now" />
      <StepSummary icon="shield-checkmark-outline" plan={plan} section="prevent" />
      <ProductSummary productIds={plan.productIds} />
      <Button
        label={t('plan.open')}
        onPress={() => router.push(`/result/${plan.identificationId}`)}
      />
    </Card>
  );
}

type StepSummaryProps = { icon: IconName; plan: Plan; section: 'now' | 'prevent' };

function StepSummary({ icon, plan, section }: StepSummaryProps) {
  const { t } = useTranslation('chat');
  const titles = plan.steps.filter((step) => step.section === section).map(({ title }) => title);
  const count = titles.length;
  return (
    <SectionSummary
      icon={icon}
      title={t(`plan.${section}`)}
      detail={count === 0 ? t('plan.noSteps') : t('plan.steps', { count })}
    >
      {count > 0 && (
        <Text variant="caption" color="textMuted">
          {titles.join(' · ')}
        </Text>
      )}
    </SectionSummary>
  );
}

/** Names the products. Each opens its own screen, which has the price. */
function ProductSummary({ productIds }: { productIds: string[] }) {
  const { t } = useTranslation('chat');
  const { data: products = [] } = useProductsByIdQuery(productIds);
  const isLargeText = useIsLargeText();
  const count = productIds.length;
  return (
    <>
      <SectionSummary
        icon="bag-outline"
        title={t('plan.products')}
        detail={count === 0 ? t('plan.noProducts') : t('plan.optionalProducts', { count })}
      >
        {products.map(({ id, name, images }) => (
          <Touchable key={id} onPress={() => router.push(`/product/${id}`)} style={styles.product}>
            <MediaRow
              leading={!isLargeText && <Thumbnail url={images[0]} size={40} />}
              trailing={<Chevron />}
            >
              <Text variant="captionStrong">{hyphenateName(name)}</Text>
            </MediaRow>
          </Touchable>
        ))}
      </SectionSummary>
      {products.map(({ id, name, biocideNotice }) => (
        <BiocideNotice key={id} productName={name} text={biocideNotice} />
      ))}
    </>
  );
}

type SectionSummaryProps = { icon: IconName; title: string; detail: string; children: ReactNode };

function SectionSummary({ icon, title, detail, children }: SectionSummaryProps) {
  return (
    <View style={styles.section}>
      <FirstLineIcon name={icon} size={20} color="link" />
      <View style={styles.content}>
        <View accessible style={styles.titleLine}>
          <Text variant="bodyStrong">{title}</Text>
          <Text color="textMuted">{detail}</Text>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flexDirection: 'row', gap: 10 },
  content: { flex: 1, gap: spacing.xs },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  product: { justifyContent: 'center' },
});
