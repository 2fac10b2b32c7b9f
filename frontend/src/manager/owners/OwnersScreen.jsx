import { useState } from 'react';
import { Button } from '../../components/Button';
import { Segmented } from '../../components/fields/Segmented';
import { SearchField } from '../../components/fields/TextField';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { useUser } from '../../contexts/SessionContext';
import { useLayout } from '../../hooks/useLayout';
import { useSearch } from '../../hooks/useSearch';
import { useText } from '../../hooks/useText';
import { toolbar } from '../parts/toolbar';
import { useSpace } from '../parts/useSpace';
import { OwnerList, PropertyList } from './Directory';
import { InviteSheet } from './InviteSheet';
import { isUnnamed, NamePrompt } from './NamePrompt';

const LISTS = { owners: OwnerList, properties: PropertyList };

export function OwnersScreen({ navigation }) {
  const { t } = useText();
  const user = useUser();
  const { desk } = useLayout();
  const { tight } = useSpace();
  const [view, setView] = useState('owners');
  const { q, field } = useSearch();
  const [inviting, setInviting] = useState(false);
  const Directory = LISTS[view];

  const invite = (
    <Button
      icon="account-plus-outline"
      label={t('owners.invite')}
      onPress={() => setInviting(true)}
      testID="invite"
    />
  );
  const filters = (
    <Row wrap={!desk}>
      <Segmented
        bare
        label={t('owners.view')}
        options={[
          { value: 'owners', label: t('app.tabs.owners') },
          { value: 'properties', label: t('properties.title') },
        ]}
        value={view}
        onChange={setView}
        style={toolbar.choice}
        testID="view"
      />
      <SearchField label={t(`owners.search.${view}`)} {...field} style={toolbar.search} />
      {desk && invite}
    </Row>
  );
  const header = (!desk || isUnnamed(user)) && (
    <>
      {tight && filters}
      {!desk && view === 'owners' && invite}
      {isUnnamed(user) && <NamePrompt />}
    </>
  );

  return (
    <Screen
      wide={desk}
      title={t('app.tabs.owners')}
      subtitle={user.companyName}
      scroll={false}
      actions={[
        {
          icon: 'cog-outline',
          label: t('settings.title'),
          onPress: () => navigation.navigate('Settings'),
          testID: 'open-settings',
        },
      ]}
      toolbar={!tight && filters}
    >
      <Directory {...{ q, header }} />
      {inviting && (
        <InviteSheet
          onInvited={(ownerId) => navigation.navigate('OwnerDetail', { ownerId })}
          onClose={() => setInviting(false)}
        />
      )}
    </Screen>
  );
}
