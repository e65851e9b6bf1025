import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Vault from 'lucide-react-native/icons/vault';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { categoryName, formatNumber, t } from '@/language';
import { Icon, makeStyles, radius, space, Text, TOUCH_TARGET, Touchable, useLayout } from '@/ui';
import { healthOf } from '@/vault/reminders/health';
import { LockNowButton } from '../gate/LockNowButton';
import { useChangeHome, useHome, useVaultIsEmpty } from '../home/homeState';
import { healthLook } from '../reminders/healthLook';
import { categoryIcon } from '../shared/categoryIcon';
import { useCategoryCounts } from '../shared/useCategoryCounts';
import { useReminderStatus } from '../shared/useReminders';
import { TabList } from './TabList';
import { useTabs } from './tabs';

export function Rail(): ReactNode {
  const styles = useStyles();
  const { top, bottom, left } = useSafeAreaInsets();
  const broad = useLayout() === 'panes';
  // An empty Home has the add button in its middle.
  const filled = !useVaultIsEmpty();
  return (
    <View
      role="navigation"
      style={[styles.rail, { paddingTop: top, paddingBottom: bottom, paddingLeft: left }]}
    >
      <ScrollView
        style={broad ? styles.broad : styles.narrow}
        contentContainerStyle={{ flexGrow: 1, padding: broad ? space.m : space.s }}
      >
        <View style={[styles.row, styles.brand, !broad && styles.centred]}>
          <Icon icon={Vault} size={24} color="accent" />
          {broad && (
            <Text variant="row" style={styles.name}>
              {t('home.brand')}
            </Text>
          )}
          {broad && <LockNowButton />}
        </View>
        {filled && (
          <Touchable
            aria-label={t('home.add')}
            onPress={() => router.navigate('/add')}
            style={[styles.row, styles.add, !broad && styles.centred]}
          >
            <Icon icon={Plus} color="accent" />
            {broad && (
              <Text weight="semibold" color="accent" style={styles.name}>
                {t('home.add')}
              </Text>
            )}
          </Touchable>
        )}
        <TabList />
        {broad && filled && (
          <>
            <CategoryFilter />
            <HealthLine />
          </>
        )}
      </ScrollView>
    </View>
  );
}

function CategoryFilter(): ReactNode {
  const styles = useStyles();
  const { current, open } = useTabs();
  const chosenId = useHome((home) => home.categoryId);
  const changeHome = useChangeHome();
  return (
    <View role="group" aria-label={t('home.filter.byCategory')}>
      <View style={styles.rule} />
      {useCategoryCounts().map(({ category, count }) => {
        const chosen = current === '/' && category.id === chosenId;
        return (
          <Touchable
            key={category.id}
            aria-pressed={chosen}
            accessibilityState={{ selected: chosen }}
            onPress={() => {
              changeHome({ categoryId: chosen ? undefined : category.id });
              open('/');
            }}
            style={[styles.row, chosen && styles.chosen]}
          >
            <Icon icon={categoryIcon(category)} color={chosen ? 'canvas' : 'muted'} />
            <Text numberOfLines={1} color={chosen ? 'canvas' : 'text'} style={styles.name}>
              {categoryName(category)}
            </Text>
            <Text color={chosen ? 'canvas' : 'muted'}>{formatNumber(count)}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

function HealthLine(): ReactNode {
  const styles = useStyles();
  const health = healthOf(useReminderStatus());
  const { icon, tone } = healthLook(health);
  // Home has its own line for a problem.
  if (health !== 'working' && health !== 'only-while-open') return null;
  return (
    <Touchable onPress={() => router.navigate('/reminders')} style={[styles.row, styles.last]}>
      <Icon icon={icon} color={tone} />
      <Text variant="label" color="muted" style={styles.name}>
        {t(`home.health.${health}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  rail: { backgroundColor: colors.fill },
  broad: { width: 232 },
  narrow: { width: 104 },
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.m,
    borderRadius: radius.search,
  },
  brand: { marginTop: 2, marginBottom: space.m, paddingRight: 0 },
  centred: { justifyContent: 'center', paddingLeft: 0, paddingRight: 0 },
  name: { flex: 1 },
  last: { marginTop: 'auto' },
  add: {
    marginBottom: space.l,
    borderWidth: 1.5,
    borderColor: colors.accent,
    borderRadius: radius.button,
  },
  rule: { height: 1, margin: space.m, backgroundColor: colors.text, opacity: 0.08 },
  chosen: { backgroundColor: colors.text },
}));
