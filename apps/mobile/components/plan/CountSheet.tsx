import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Sheet, Text, Touchable } from '@/components/ui';
import { deleteCount, logCount } from '@/lib/plans/changeQueue';
import { getServices } from '@/lib/services';
import { createThemedStyles, radius, spacing } from '@/lib/theme';
import { showToast } from '@/lib/toast';

const KEY_ROWS = [
  [0, 1, 2, 3, 4],
  [5, 6, 7, 8, 9],
];
const MIN_LARGE_COUNT = 10;
const MAX_COUNT = 9999;

type CountSheetProps = { planId: string; instruction: string; onClose: () => void };

/** Logs a count below 10 with one tap, and a larger one with a stepper. */
export function CountSheet({ planId, instruction, onClose }: CountSheetProps) {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const [isLarge, setIsLarge] = useState(false);

  function submitCount(findCount: number) {
    const { id } = logCount(planId, findCount);
    getServices().haptics.playSuccess();
    showToast(t('count.logged', { count: findCount }), {
      label: t('followUp.undo'),
      onPress: () => deleteCount(planId, id),
    });
    onClose();
  }

  return (
    <Sheet title={t('count.title')} onClose={onClose}>
      <Text color="textMuted">{`${instruction} ${t('count.hint')}`}</Text>
      <View style={styles.keys}>
        {KEY_ROWS.map((row) => (
          <View key={row[0]} style={styles.row}>
            {row.map((count) => (
              <CountKey key={count} text={String(count)} onPress={() => submitCount(count)} />
            ))}
          </View>
        ))}
      </View>
      {isLarge ? (
        <CountStepper onSubmit={submitCount} />
      ) : (
        <Button variant="outline" label={t('count.more')} onPress={() => setIsLarge(true)} />
      )}
    </Sheet>
  );
}

function CountStepper({ onSubmit }: { onSubmit: (findCount: number) => void }) {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const [findCount, setFindCount] = useState(MIN_LARGE_COUNT);

  function renderKey(change: number) {
    const amount = Math.abs(change);
    const nextCount = findCount + change;
    return (
      <CountKey
        text={`${change < 0 ? '−' : '+'}${amount}`}
        label={t(change < 0 ? 'count.decrease' : 'count.increase', { amount })}
        disabled={nextCount < MIN_LARGE_COUNT || nextCount > MAX_COUNT}
        onPress={() => setFindCount(nextCount)}
      />
    );
  }

  return (
    <>
      <View style={styles.row}>
        {renderKey(-10)}
        {renderKey(-1)}
        <Text variant="title" align="center" aria-live="polite" style={styles.value}>
          {findCount}
        </Text>
        {renderKey(1)}
        {renderKey(10)}
      </View>
      <Button label={t('count.submit', { findCount })} onPress={() => onSubmit(findCount)} />
    </>
  );
}

type CountKeyProps = { text: string; label?: string; disabled?: boolean; onPress: () => void };

function CountKey({ text, label, ...props }: CountKeyProps) {
  return (
    <Touchable aria-label={label} style={useStyles().key} {...props}>
      <Text variant="heading">{text}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keys: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    borderRadius: radius.thumbnail,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  value: { flexGrow: 1 },
}));
