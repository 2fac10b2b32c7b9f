import { Text as NativeText, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Count } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useText } from '../hooks/useText';
import { useStyles } from './TabBar.styles';
import { useTabs } from './tabs';

export function TabBar({ state, navigation }) {
  const styles = useStyles();
  const tabs = useTabs(state.routes[state.index].name, navigation.navigate);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      {tabs.map(({ id, icon, label, count, active, raised, button }) => (
        <Touchable key={id} style={styles.tab} {...button}>
          <View style={raised && styles.raised}>
            <Icon
              name={icon}
              size={raised ? 30 : 26}
              color={raised ? 'onBrand' : active ? 'brandText' : 'muted'}
            />
          </View>
          {/* Five labels share the width, so, like the system's tab bars, they keep one size. */}
          <NativeText
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.label, active && styles.activeLabel]}
          >
            {label}
          </NativeText>
          <Count
            fixedSize
            value={count}
            style={[styles.count, raised && styles.raisedCount]}
            testID={`badge-${id}`}
          />
        </Touchable>
      ))}
    </View>
  );
}

/** At a desk the tabs stand beside the stack, so they stay in reach on every screen. */
export function SideRail({ state, navigation }) {
  const styles = useStyles();
  const { t } = useText();
  const { state: tabState, params } = state.routes[0];
  const open = (screen) => navigation.popTo('Tabs', { screen });
  const tabs = useTabs(tabState?.routes[tabState.index ?? 0].name ?? params?.screen, open);
  return (
    <View role="navigation" style={styles.rail}>
      <View style={styles.brand}>
        <Icon name="home-city" color="onBrand" />
        <Text bold color="onBrand">
          {t('terms.appName')}
        </Text>
      </View>
      <View role="tablist" aria-orientation="vertical" style={styles.railTabs}>
        {tabs.map(({ id, icon, label, count, active, button }) => (
          <Touchable key={id} style={[styles.railTab, active && styles.activeRailTab]} {...button}>
            <Icon name={icon} color={active ? 'brandText' : 'secondary'} />
            <Text bold={active} color={active ? 'brandText' : 'secondary'} style={styles.fill}>
              {label}
            </Text>
            <Count value={count} testID={`badge-${id}`} />
          </Touchable>
        ))}
      </View>
    </View>
  );
}
