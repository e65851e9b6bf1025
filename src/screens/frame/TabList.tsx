import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '@/language';
import { Icon, makeStyles, radius, space, Text, TOUCH_TARGET, Touchable, useLayout } from '@/ui';
import { TABS, useTabs } from './tabs';

/** The three tabs, along the bottom of a phone or down the rail. */
export function TabList(): ReactNode {
  const styles = useStyles();
  const layout = useLayout();
  const { current, open } = useTabs();
  const inPanes = layout === 'panes';
  const idle = inPanes ? 'text' : 'muted';
  return (
    <View role="tablist" style={layout === 'tabs' && styles.across}>
      {TABS.map(({ name, href, icon }) => {
        const selected = href === current;
        const color = selected ? 'accent' : idle;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            onPress={() => open(href)}
            style={[styles.tab, styles[layout], selected && styles.selected]}
          >
            <Icon icon={icon} size={inPanes ? 20 : 24} color={color} />
            <Text
              variant={inPanes ? 'body' : 'label'}
              weight={selected ? 'semibold' : 'regular'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
            >
              {t(`home.tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  across: { flexDirection: 'row' },
  tab: { minHeight: TOUCH_TARGET, alignItems: 'center', borderRadius: radius.search },
  tabs: { flex: 1, gap: 2, paddingTop: space.s, paddingBottom: 6 },
  rail: { gap: space.xs, paddingVertical: space.m },
  panes: { flexDirection: 'row', gap: space.m, paddingHorizontal: space.m },
  selected: { backgroundColor: colors.surface },
}));
