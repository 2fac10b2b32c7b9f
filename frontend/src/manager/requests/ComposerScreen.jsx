import { useEffect } from 'react';
import { REQUEST_TYPES } from '#common/enums.js';
import { Button } from '../../components/Button';
import { DateField } from '../../components/fields/DateField';
import { Field } from '../../components/fields/Field';
import { Segmented } from '../../components/fields/Segmented';
import { SelectField } from '../../components/fields/SelectField';
import { TextField, YenField } from '../../components/fields/TextField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { WithRequest } from '../../features/requests/WithRequest';
import { useOwners } from '../../hooks/useOwners';
import { useProperties } from '../../hooks/useProperties';
import { useText } from '../../hooks/useText';
import { ComposerAttachments } from './ComposerAttachments';
import { useComposer } from './useComposer';

function PlaceFields({ form, rooms, ownerFixed }) {
  const { t } = useText();
  const { setValue } = form;
  const [ownerId, propertyId] = form.watch(['ownerId', 'propertyId']);
  const { data: owners = [] } = useOwners();
  const { data } = useProperties({ ownerId, enabled: Boolean(ownerId) });
  const properties = ownerId ? data : undefined;
  const onlyPropertyId = properties?.length === 1 && properties[0].id;

  useEffect(() => {
    if (onlyPropertyId && !propertyId) setValue('propertyId', onlyPropertyId, { shouldValidate: true });
  }, [onlyPropertyId, propertyId, setValue]);

  const clear =
    (...names) =>
    () =>
      names.forEach((name) => setValue(name, null));
  return (
    <>
      <Field
        form={form}
        name="ownerId"
        as={SelectField}
        label={t('requests.owner')}
        options={owners.map(({ id, displayName }) => ({ value: id, label: displayName }))}
        disabled={ownerFixed}
        onChange={clear('propertyId', 'roomId')}
      />
      <Field
        form={form}
        name="propertyId"
        as={SelectField}
        label={t('requests.property')}
        options={(properties ?? []).map(({ id, name }) => ({ value: id, label: name }))}
        hint={properties?.length === 0 && t('requests.composer.noProperties')}
        disabled={!properties?.length}
        onChange={clear('roomId')}
      />
      {rooms.length > 0 && (
        <Field
          form={form}
          name="roomId"
          as={SelectField}
          label={t('requests.room')}
          options={[
            { value: null, label: t('terms.wholeBuilding') },
            ...rooms.map(({ id, label }) => ({ value: id, label })),
          ]}
        />
      )}
    </>
  );
}

function Composer({ earlier, ...start }) {
  const { t } = useText();
  const { form, rooms, send, progress } = useComposer({ ...start, earlier });
  const type = form.watch('type');
  const footer = (
    <>
      <Notice tone="red" message={form.failure} />
      <Button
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
    </>
  );
  return (
    <Screen title={t(earlier ? 'requests.reissue' : 'requests.new')} footer={footer}>
      {earlier?.decisionComment && (
        <Notice
          tone="grey"
          icon="comment-text-outline"
          title={t('requests.composer.whyRejected')}
          message={earlier.decisionComment}
        />
      )}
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
      <Field form={form} name="body" as={TextField} multiline optional label={t('requests.description')} />
      <Field form={form} name="amount" as={YenField} optional label={t(`terms.requestAmount.${type}`)} />
      <Field form={form} name="dueDate" as={DateField} optional label={t('requests.dueDate')} />
      <ComposerAttachments
        form={form}
        hint={earlier?.documents.length > 0 && t('requests.composer.attachAgain')}
      />
    </Screen>
  );
}

export function ComposerScreen({ route }) {
  const { replacesId, ownerId, propertyId } = route.params ?? {};
  if (!replacesId) return <Composer ownerId={ownerId} propertyId={propertyId} />;
  return <WithRequest id={replacesId}>{(earlier) => <Composer earlier={earlier} />}</WithRequest>;
}
