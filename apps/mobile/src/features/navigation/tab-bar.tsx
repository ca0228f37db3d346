import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumns from 'lucide-react-native/icons/chart-no-axes-column';
import Clock from 'lucide-react-native/icons/clock';
import Sun from 'lucide-react-native/icons/sun';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '../../ui/controls/touchable';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout/stacks';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme/theme';
import { MAX_BAR_FONT_SCALE, TOUCH_TARGET } from '../../ui/theme/tokens';
import { IsBannerDockedContext } from '../timers/timer-banner';
import { LiveBanners } from '../today/live-banners';

const TODAY_ROUTE_NAME = 'index';

const TABS = [
  { routeName: TODAY_ROUTE_NAME, label: 'Today', icon: Sun },
  { routeName: 'history', label: 'History', icon: Clock },
  { routeName: 'trends', label: 'Trends', icon: ChartColumns },
  { routeName: 'articles', label: 'Articles', icon: BookOpen },
  { routeName: 'helpline', label: 'Helpline', icon: Video },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const colors = useColors();
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <>
      {activeRouteName !== TODAY_ROUTE_NAME && (
        <IsBannerDockedContext value>
          <LiveBanners />
        </IsBannerDockedContext>
      )}
      <Row
        role="tablist"
        gap={0}
        style={[
          styles.bar,
          {
            backgroundColor: colors.surface,
            borderColor: colors.border,
            paddingBottom: Math.max(insets.bottom, 4),
          },
        ]}
      >
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = routeName === activeRouteName;
          const color = isSelected ? 'feed' : 'textMuted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon glyph={icon} size={24} color={color} />
              <Text variant="micro" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 10, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 3, minHeight: TOUCH_TARGET.minimum, paddingTop: 8 },
});
