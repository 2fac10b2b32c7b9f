import { useState } from 'react';
import { Screen } from '../../components/Screen';
import { Loaded, Skeleton } from '../../components/States';
import { useWorksheet } from '../../hooks/useBoard';
import { useText } from '../../hooks/useText';
import { PlaceSheet } from './PlaceSheet';
import { PublishedReport } from './PublishedReport';
import { ReportForm } from './ReportForm';
import { useTyping } from './useTyping';

/** A published report is read-only until a correction is begun. */
function Editor({ sheet, navigation }) {
  const { t, month } = useText();
  const typing = useTyping(sheet);
  const [choosing, setChoosing] = useState(false);
  const { property } = sheet;
  const frame = {
    title: property.name,
    subtitle: `${month(sheet.month)} · ${property.ownerName}`,
    actions: [
      {
        icon: 'swap-horizontal',
        label: t('board.choosePlace'),
        onPress: () => setChoosing(true),
        testID: 'change-place',
      },
    ],
  };

  if (!typing.loaded)
    return (
      <Screen {...frame}>
        <Skeleton />
      </Screen>
    );

  return (
    <>
      {sheet.report?.status === 'published' && !typing.dirty ? (
        <PublishedReport {...{ sheet, frame }} onCorrect={typing.keep} />
      ) : (
        <ReportForm {...{ sheet, frame, typing }} />
      )}
      {choosing && (
        <PlaceSheet
          initial={{ ownerId: property.ownerId, propertyId: property.id, month: sheet.month }}
          onChoose={navigation.setParams}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

export function ReportEditorScreen({ navigation, route }) {
  const { t } = useText();
  const { propertyId, month } = route.params;
  const query = useWorksheet(propertyId, month);
  return query.data ? (
    <Editor key={`${propertyId} ${month}`} sheet={query.data} navigation={navigation} />
  ) : (
    <Screen title={t('board.title')}>
      <Loaded query={query} />
    </Screen>
  );
}
