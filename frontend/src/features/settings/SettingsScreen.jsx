import { useState } from 'react';
import { Card, Group, ListRow, Section } from '../../components/Card';
import { Toggle } from '../../components/fields/Toggle';
import { NameSheet } from '../../components/NameSheet';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { useAction } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { changeMe } from '../../services/accounts';
import { DisplaySettings } from './DisplaySettings';
import { LeaveButtons } from './LeaveButtons';

function Notifications() {
  const { t } = useText();
  const { user, setUser } = useSession();
  const change = useAction(changeMe, { onSuccess: setUser });
  const shown = { ...user, ...(change.isPending && change.variables) };
  return (
    <Section title={t('settings.notifications')}>
      <Card>
        {['notifyMessages', 'notifyRequests', 'notifyReports'].map((name) => (
          <Toggle
            key={name}
            label={t(`settings.${name}`)}
            value={shown[name]}
            onChange={(value) => change.mutate({ [name]: value })}
            testID={name}
          />
        ))}
        <Text size="small" color="secondary">
          {t('settings.notificationsHint')}
        </Text>
      </Card>
    </Section>
  );
}

export function SettingsScreen({ navigation }) {
  const { t } = useText();
  const { user, setUser } = useSession();
  const [renaming, setRenaming] = useState(false);
  return (
    <Screen title={t('settings.title')}>
      <Group>
        <ListRow
          icon="account-outline"
          title={user.displayName}
          subtitle={`${user.email}\n${user.companyName}`}
          onPress={() => setRenaming(true)}
          testID="profile"
        />
        {user.role === 'manager' && (
          <ListRow
            icon="account-tie-outline"
            tone="blue"
            title={t('owners.colleagues')}
            onPress={() => navigation.navigate('Colleagues')}
            testID="colleagues"
          />
        )}
      </Group>
      <Notifications />
      <DisplaySettings />
      <LeaveButtons />
      {renaming && (
        <NameSheet
          person={user}
          onSave={(values) => changeMe(values).then(setUser)}
          onClose={() => setRenaming(false)}
        />
      )}
    </Screen>
  );
}
