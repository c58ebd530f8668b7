import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Card, Icon, Text, Touchable } from '@/components/ui';
import { getServices } from '@/lib/services';
import { createThemedStyles, spacing } from '@/lib/theme';

const ACTION_WIDTH = 96;

type DeletableRowProps = {
  /** Identifies the item, since the list recycles rows. */
  id: string;
  /** The accessible name of the delete button. */
  deleteLabel: string;
  /** Shows the delete button, the alternative to the swipe. */
  isEditing: boolean;
  onDelete: () => void;
  /** The content must ignore presses while `isSwiping` is true. */
  children: (isSwiping: boolean) => ReactNode;
};

/** A card that calls `onDelete` when it is swiped to the left. */
export function DeletableRow({
  id,
  deleteLabel,
  isEditing,
  onDelete,
  children,
}: DeletableRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [swipedId, setSwipedId] = useState<string>();
  useEffect(() => swipeableRef.current?.reset(), [id]);

  function completeSwipe() {
    getServices().haptics.playTap();
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Card>
      <Swipeable
        ref={swipeableRef}
        enabled={!isEditing}
        overshootRight={false}
        rightThreshold={ACTION_WIDTH * 0.75}
        onSwipeableOpenStartDrag={() => setSwipedId(id)}
        onSwipeableOpen={completeSwipe}
        onSwipeableClose={() => setSwipedId(undefined)}
        childrenContainerStyle={styles.row}
        renderRightActions={() => (
          <View aria-hidden style={styles.action}>
            <Icon name="trash-outline" color="onDanger" />
            <Text variant="captionStrong" color="onDanger" maxFontSizeMultiplier={1.3}>
              {t('delete')}
            </Text>
          </View>
        )}
      >
        <View style={styles.content}>{children(swipedId === id)}</View>
        {isEditing && (
          <Touchable aria-label={deleteLabel} onPress={onDelete} style={styles.button}>
            <Icon name="trash-outline" color="danger" />
          </Touchable>
        )}
      </Swipeable>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', backgroundColor: colors.surface },
  content: { flex: 1 },
  action: {
    width: ACTION_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    backgroundColor: colors.danger,
  },
  button: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.dangerFill },
}));
