import { useNavigation, useRoute } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentWidth } from '../styles/theme';
import { Header } from './Header';
import { OfflineBanner } from './OfflineBanner';
import { useStyles } from './Screen.styles';

/**
 * Every screen's frame. `actions` are the header's `{icon, label, onPress}`. `toolbar` and `footer` stay in
 * place while the page scrolls. Pass `scroll={false}` for a List, and `wide` to use a desk's width.
 */
export function Screen({ title, subtitle, actions = [], toolbar, footer, scroll = true, wide, children }) {
  const styles = useStyles();
  const { name } = useRoute();
  const inTabs = useNavigation().getState().type === 'tab';
  const { bottom, left, right } = useSafeAreaInsets();
  const width = [styles.width, { maxWidth: wide ? contentWidth.wide : contentWidth.normal }];
  const clearance = { paddingBottom: inTabs ? 0 : bottom };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
      testID={`screen-${name}`}
    >
      <Header title={title} subtitle={subtitle} back={!inTabs} actions={actions.filter(Boolean)} />
      <OfflineBanner />
      {toolbar && (
        <View style={styles.toolbar}>
          <View style={[width, styles.bar]}>{toolbar}</View>
        </View>
      )}
      <View role="main" style={[styles.body, !footer && clearance]}>
        {scroll ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[width, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[width, styles.body]}>{children}</View>
        )}
      </View>
      {footer && (
        <View style={[styles.footer, clearance, inTabs && styles.aboveTabs]}>
          <View style={[width, styles.bar]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
