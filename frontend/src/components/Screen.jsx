import { useNavigation, useRoute } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useText } from '../hooks/useText';
import { contentWidth } from '../styles/theme';
import { IconButton } from './Button';
import { OfflineBanner } from './OfflineBanner';
import { useStyles } from './Screen.styles';
import { Text } from './Text';

function Header({ title, subtitle, back, actions }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useText();
  const goBack = () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'));
  return (
    <View role="banner" style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.side}>
        {back && (
          <IconButton
            icon="arrow-left"
            label={t('app.back')}
            color="onBrand"
            onPress={goBack}
            testID="back"
          />
        )}
      </View>
      <View style={styles.titles}>
        <Text heading aria-level={1} size="heading" color="onBrand" align="center" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text size="caption" color="onBrand" align="center" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.side}>
        {actions.filter(Boolean).map((action) => (
          <IconButton key={action.icon} color="onBrand" {...action} />
        ))}
      </View>
    </View>
  );
}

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
      <Header title={title} subtitle={subtitle} back={!inTabs} actions={actions} />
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
