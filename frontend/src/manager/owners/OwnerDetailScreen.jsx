import { useState } from 'react';
import { Button } from '../../components/Button';
import { Group, ListRow, Section } from '../../components/Card';
import { Column } from '../../components/Layout';
import { NameSheet } from '../../components/NameSheet';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { PropertyCard } from '../../features/properties/PropertyCard';
import { useRefresh } from '../../hooks/useAction';
import { useLayout } from '../../hooks/useLayout';
import { useOwner } from '../../hooks/useOwners';
import { useProperties } from '../../hooks/useProperties';
import { useText } from '../../hooks/useText';
import { useThreadOf } from '../../hooks/useThreads';
import { renameOwner } from '../../services/owners';
import { PANEL_WIDTH, SideBySide } from '../parts/SideBySide';
import { InvitationCard } from './InvitationCard';
import { OwnerAccess } from './OwnerAccess';

function Shortcuts({ ownerId, navigation }) {
  const { t } = useText();
  const { data: thread } = useThreadOf(ownerId);
  const open = (name) => () => navigation.navigate(name, { ownerId });
  return (
    <Group>
      <ListRow
        icon="forum-outline"
        tone="blue"
        title={t('app.tabs.chat')}
        onPress={() => thread && navigation.navigate('Thread', { threadId: thread.id })}
        disabled={!thread}
        testID="owner-chat"
      />
      <ListRow
        icon="clipboard-plus-outline"
        tone="amber"
        title={t('owners.sendRequest')}
        onPress={open('RequestComposer')}
        testID="owner-request"
      />
      <ListRow
        icon="chart-bar"
        title={t('owners.reports')}
        onPress={open('OwnerReports')}
        testID="owner-reports"
      />
      <ListRow
        icon="folder-outline"
        tone="purple"
        title={t('app.tabs.documents')}
        onPress={open('OwnerDocuments')}
        testID="owner-documents"
      />
    </Group>
  );
}

function Properties({ ownerId, navigation }) {
  const { t } = useText();
  return (
    <Section title={t('properties.title')}>
      <Loaded query={useProperties({ ownerId })} rows={1}>
        {(items) =>
          items.length === 0 ? (
            <Text color="secondary">{t('owners.addFirstProperty')}</Text>
          ) : (
            items.map((property) => <PropertyCard key={property.id} property={property} />)
          )
        }
      </Loaded>
      <Button
        icon="plus"
        label={t('properties.addProperty')}
        onPress={() => navigation.navigate('PropertyForm', { ownerId })}
        testID="add-property"
      />
    </Section>
  );
}

export function OwnerDetailScreen({ route, navigation }) {
  const { t } = useText();
  const { ownerId } = route.params;
  const query = useOwner(ownerId);
  const { desk } = useLayout();
  const refresh = useRefresh();
  const [renaming, setRenaming] = useState(false);
  const rename = (values) => renameOwner(ownerId, values).then(() => refresh('owners'));

  return (
    <Screen
      wide={desk}
      title={query.data?.displayName ?? t('owners.owner')}
      actions={[
        query.data && {
          icon: 'pencil-outline',
          label: t('settings.changeName'),
          onPress: () => setRenaming(true),
          testID: 'rename',
        },
      ]}
    >
      <Loaded query={query}>
        {(owner) => (
          <>
            <SideBySide width={PANEL_WIDTH}>
              <Column gap="lg">
                {owner.invitation && <InvitationCard owner={owner} />}
                <Shortcuts {...{ ownerId, navigation }} />
                {desk && <OwnerAccess owner={owner} />}
              </Column>
              <Properties {...{ ownerId, navigation }} />
            </SideBySide>
            {!desk && <OwnerAccess owner={owner} />}
            {renaming && <NameSheet person={owner} onSave={rename} onClose={() => setRenaming(false)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
