import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { IconTile } from '../components/Icon';
import { Column } from '../components/Layout';
import { Text } from '../components/Text';
import { usePreferences } from '../contexts/PreferencesContext';
import { useLayout } from '../hooks/useLayout';
import { useText } from '../hooks/useText';
import { space } from '../styles/theme';
import { useStyles } from './EntryPage.styles';

/** The frame of the screens before the tabs. Only a `welcome` has the large banner, so that fields stay above the keyboard. */
export function EntryPage({ welcome, title, email, hint, children, below }) {
  const styles = useStyles();
  const { t } = useText();
  const { language, changePreferences } = usePreferences();
  const { top, bottom } = useSafeAreaInsets();
  const { cramped } = useLayout();
  const grand = welcome && !cramped;
  const other = language === 'ja' ? 'en' : 'ja';
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={styles.page}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + space.xl }}
      >
        <View style={[styles.banner, { paddingTop: top + (grand ? space.xxl : space.lg) }]}>
          {grand && <IconTile name="home-city" size={72} />}
          <Text heading aria-level={1} size={grand ? 'figure' : 'heading'} color="onBrand" align="center">
            {t('terms.appName')}
          </Text>
          {grand && (
            <Text color="onBrand" align="center">
              {t('entry.tagline')}
            </Text>
          )}
        </View>
        <Column style={styles.body}>
          <Card style={[styles.card, !cramped && styles.roomy]}>
            <Text heading size={cramped ? 'heading' : 'title'}>
              {title}
            </Text>
            <Column gap="xs">
              {Boolean(email) && <Text bold>{email}</Text>}
              <Text color="secondary">{hint}</Text>
            </Column>
            {children}
          </Card>
          {below}
          <Button
            variant="plain"
            icon="translate"
            label={t(`app.languages.${other}`)}
            onPress={() => changePreferences({ language: other })}
          />
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
