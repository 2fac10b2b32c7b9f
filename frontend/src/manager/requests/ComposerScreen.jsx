import { useCallback } from 'react';
import { REQUEST_TYPES } from '#common/enums.js';
import { Button } from '../../components/Button';
import { DateField } from '../../components/fields/DateField';
import { Field } from '../../components/fields/Field';
import { Segmented } from '../../components/fields/Segmented';
import { SelectField } from '../../components/fields/SelectField';
import { TextField, YenField } from '../../components/fields/TextField';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { WithRequest } from '../../features/requests/WithRequest';
import { useLayout } from '../../hooks/useLayout';
import { useText } from '../../hooks/useText';
import { PropertyFields, roomOptions } from '../parts/PropertyFields';
import { PANEL_WIDTH, SideBySide } from '../parts/SideBySide';
import { ComposerAttachments } from './ComposerAttachments';
import { useComposer } from './useComposer';

function PlaceFields({ form, rooms, ownerFixed }) {
  const { t } = useText();
  const { setValue } = form;
  const [ownerId, propertyId] = form.watch(['ownerId', 'propertyId']);
  const choose = useCallback(
    (place) => {
      setValue('ownerId', place.ownerId);
      setValue('roomId', null);
      setValue('propertyId', place.propertyId, { shouldValidate: Boolean(place.propertyId) });
    },
    [setValue],
  );
  return (
    <>
      <PropertyFields
        {...{ ownerId, propertyId, ownerFixed }}
        onChange={choose}
        error={form.formState.errors.propertyId && t('requests.composer.chooseProperty')}
      />
      {rooms.length > 0 && (
        <Field
          form={form}
          name="roomId"
          as={SelectField}
          label={t('requests.room')}
          options={roomOptions(t, rooms)}
        />
      )}
    </>
  );
}

function Composer({ earlier, ...start }) {
  const { t } = useText();
  const { form, rooms, send, progress } = useComposer({ ...start, earlier });
  const { desk } = useLayout();
  const type = form.watch('type');
  const footer = (
    <>
      <Notice tone="red" message={form.failure} />
      <Row style={desk && { justifyContent: 'flex-end' }}>
        <Button
          grow={!desk}
          icon="send-outline"
          label={
            progress === null
              ? t('requests.composer.send')
              : t('requests.composer.uploading', { percent: progress })
          }
          busy={form.busy}
          onPress={send}
          testID="request-send"
        />
      </Row>
    </>
  );
  return (
    <Screen wide={desk} title={t(earlier ? 'requests.reissue' : 'requests.new')} footer={footer}>
      {earlier?.decisionComment && (
        <Notice
          tone="grey"
          icon="comment-text-outline"
          title={t('requests.composer.whyRejected')}
          message={earlier.decisionComment}
        />
      )}
      <SideBySide width={PANEL_WIDTH}>
        <Column gap="lg">
          <Field
            form={form}
            name="type"
            as={Segmented}
            label={t('requests.type')}
            options={REQUEST_TYPES.map((value) => ({ value, label: t(`terms.requestType.${value}`) }))}
          />
          <PlaceFields form={form} rooms={rooms} ownerFixed={Boolean(earlier)} />
          <Field
            form={form}
            name="title"
            as={TextField}
            label={t('requests.title')}
            placeholder={t(`requests.composer.examples.${type}`)}
          />
          <Field
            form={form}
            name="body"
            as={TextField}
            multiline
            optional
            label={t('requests.description')}
          />
        </Column>
        <Column gap="lg">
          <SideBySide>
            <Field
              form={form}
              name="amount"
              as={YenField}
              optional
              label={t(`terms.requestAmount.${type}`)}
            />
            <Field form={form} name="dueDate" as={DateField} optional label={t('requests.dueDate')} />
          </SideBySide>
          <ComposerAttachments {...{ form, earlier }} />
        </Column>
      </SideBySide>
    </Screen>
  );
}

export function ComposerScreen({ route }) {
  const { replacesId, ownerId, propertyId } = route.params ?? {};
  if (!replacesId) return <Composer ownerId={ownerId} propertyId={propertyId} />;
  return <WithRequest id={replacesId}>{(earlier) => <Composer earlier={earlier} />}</WithRequest>;
}
