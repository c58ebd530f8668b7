import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme';

import { StackHeader } from './Header';

type HeroHeaderProps = { title: string; isOpaque: boolean; action?: ReactNode };

/** Floats over the hero, and turns opaque so that scrolled text stays clear of the status bar. */
export function HeroHeader({ title, isOpaque, action }: HeroHeaderProps) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.header, isOpaque && styles.opaque]}>
      {/* The hero's tint is light in both themes. */}
      {isFocused && !isOpaque && <StatusBar style="dark" />}
      <StackHeader title={isOpaque ? title : undefined} action={action} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  opaque: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
}));
