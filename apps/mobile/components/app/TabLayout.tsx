import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui';
import { typography, useTheme } from '@/lib/theme';

const TAB_BAR_HEIGHT = 58;

const TABS = [
  { route: 'index', label: 'home', icon: 'home' },
  { route: 'pests', label: 'pests', icon: 'bug' },
  { route: 'guides', label: 'guides', icon: 'book' },
  { route: 'shop', label: 'shop', icon: 'storefront' },
  { route: 'history', label: 'history', icon: 'time' },
] as const;

export function TabLayout() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { ...typography.tab, fontWeight: 'normal' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      }}
    >
      {TABS.map(({ route, label, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`tabs.${label}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'primary' : 'textMuted'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
