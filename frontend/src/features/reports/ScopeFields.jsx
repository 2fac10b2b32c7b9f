import { memo, useRef } from 'react';
import { View } from 'react-native';
import { Segmented } from '../../components/fields/Segmented';
import { SelectField } from '../../components/fields/SelectField';
import { Row } from '../../components/Layout';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { useStyles } from './reports.styles';

const current = (records) => records.find(({ archivedAt }) => !archivedAt) ?? records[0];

/** Gives the style of a field that wants `width` at the usual text size. */
function useSized() {
  const styles = useStyles();
  const { scale } = useLayout();
  return (width) => [styles.field, { flexBasis: width * scale }];
}

const Pickers = memo(function Pickers({ properties, property, room, onChange }) {
  const { t } = useText();
  const sized = useSized();
  // Going out to All properties and back returns to the same property and room.
  const last = useRef({});
  if (property) last.current = { property, room: room ?? last.current.room };

  const withRooms = properties.filter(({ rooms }) => rooms.length > 0);
  const choices = { all: [], property: properties, room: withRooms };
  const level = room ? 'room' : property ? 'property' : 'all';

  function choose(newLevel, propertyId = last.current.property?.id) {
    const chosen = choices[newLevel].find(({ id }) => id === propertyId) ?? current(choices[newLevel]);
    const rooms = newLevel === 'room' ? chosen.rooms : [];
    const chosenRoom = rooms.find(({ id }) => id === last.current.room?.id) ?? current(rooms);
    onChange({ propertyId: chosen?.id, roomId: chosenRoom?.id });
  }

  const optionOf = ({ id, name, label = name, archivedAt }) => ({
    value: id,
    label: archivedAt ? t('reports.archived', { name: label }) : label,
  });
  return (
    <>
      <Segmented
        bare
        label={t('reports.scope')}
        options={['all', 'property', ...(withRooms.length > 0 ? ['room'] : [])].map((value) => ({
          value,
          label: t(`reports.scopes.${value}`),
        }))}
        value={level}
        onChange={(newLevel) => choose(newLevel)}
        style={sized(300)}
        testID="scope"
      />
      {property && (
        <SelectField
          bare
          label={t('reports.scopes.property')}
          options={choices[level].map(optionOf)}
          value={property.id}
          onChange={(propertyId) => choose(level, propertyId)}
          style={sized(170)}
          testID="scope-property-picker"
        />
      )}
      {room && (
        <SelectField
          bare
          label={t('reports.scopes.room')}
          options={property.rooms.map(optionOf)}
          value={room.id}
          onChange={(roomId) => onChange({ propertyId: property.id, roomId })}
          style={sized(100)}
          testID="scope-room-picker"
        />
      )}
    </>
  );
});

/** All properties, Property or Room, with the pickers that the choice needs. `children` is the period's field. */
export function ScopeFields({ properties, scope: { property, room }, onChange, children }) {
  const sized = useSized();
  return (
    <Row wrap>
      <Pickers {...{ properties, property, room, onChange }} />
      <View style={sized(280)}>{children}</View>
    </Row>
  );
}
