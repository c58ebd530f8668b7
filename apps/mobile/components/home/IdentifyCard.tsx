import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton, Text } from '@/components/ui';
import { openNewChat } from '@/lib/navigation';
import { createThemedStyles, radius, spacing, useIsLargeText, useScaledWidth } from '@/lib/theme';

const BUTTON_SIZE = 52;
const LENS = { size: 184, overhang: 34 };
const COMPACT_LENS = { size: 124, overhang: 18 };
// Below this scaled width, the three buttons do not fit on one line.
const MIN_ROW_WIDTH = 370;

export function IdentifyCard() {
  const { t } = useTranslation('home');
  const styles = useStyles();
  const isCompact = useScaledWidth() < MIN_ROW_WIDTH;
  const isLargeText = useIsLargeText();
  const { size, overhang } = isCompact ? COMPACT_LENS : LENS;
  const lensStyle = { width: size, height: size, top: -overhang, right: -overhang };
  const textMargin = isLargeText ? 0 : size - overhang - spacing.screen;
  return (
    <View style={styles.card}>
      {!isLargeText && (
        <View aria-hidden style={[styles.lens, lensStyle]}>
          <Image source={require('../../assets/hero-beetle.webp')} style={styles.beetle} />
        </View>
      )}
      <View style={[styles.texts, { marginRight: textMargin }]}>
        <Text variant={isCompact ? 'title' : 'display'} color="onHero" role="heading">
          {t('identify.title')}
        </Text>
        <Text color="onHeroMuted">{t('identify.subtitle')}</Text>
      </View>
      <View style={styles.actions}>
        <Button
          variant="accent"
          icon="camera"
          label={t('identify.camera')}
          onPress={() => openNewChat({ input: 'camera' })}
          style={isCompact ? styles.fullLine : styles.grow}
        />
        <IconButton
          variant="hero"
          icon="chatbubble-outline"
          size={BUTTON_SIZE}
          label={t('identify.text')}
          onPress={() => openNewChat({ input: 'text' })}
          style={isCompact && styles.grow}
        />
        <IconButton
          variant="hero"
          icon="mic-outline"
          size={BUTTON_SIZE}
          label={t('identify.voice')}
          onPress={() => openNewChat({ input: 'voice' })}
          style={isCompact && styles.grow}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  card: {
    gap: spacing.screen,
    padding: spacing.screen,
    overflow: 'hidden',
    borderRadius: radius.hero,
    backgroundColor: colors.hero,
  },
  lens: {
    position: 'absolute',

    borderRadius: radius.full,
    borderWidth: 10,
    borderColor: colors.heroRaised,
    backgroundColor: tints.protected,
  },
  beetle: {
    position: 'absolute',
    left: '4%',
    bottom: '4%',
    width: '80%',
    height: '80%',
    transform: [{ rotate: '-28deg' }],
  },
  texts: { gap: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  grow: { flex: 1 },
  fullLine: { width: '100%' },
}));
