import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { showSuccess, useAction } from '../../hooks/useAction';
import { useText } from '../../hooks/useText';
import { api, ApiError } from '../../services/api';
import { CAN_SHARE, saveDownload, shareDownload } from '../../services/device/saveFile';

/**
 * Save and Share for a file called `name`: the reply to a GET of `path` with `params`, or a `file` on the device.
 * With `signed`, the reply is the `{url, name?}` of the file.
 */
export function ExportButtons({ path, params, signed, file, name, saveLabel, disabled, testID = 'export' }) {
  const { t } = useText();
  const deliverBy = (deliver) => async () => {
    const source = signed ? await api.get(path, { params }) : { path, params, file };
    return deliver({ name, ...source }).catch((error) =>
      Promise.reject(error instanceof ApiError ? error : new Error(t('files.saveFailed'))),
    );
  };
  const save = useAction(deliverBy(saveDownload), {
    onSuccess: (saved) => saved && showSuccess(t('app.saved')),
  });
  const share = useAction(deliverBy(shareDownload));

  const button = (action, icon, { mutate, isPending }, label = t(`files.${action}`)) => (
    <Button
      grow
      variant="secondary"
      icon={icon}
      label={label}
      busy={isPending}
      disabled={disabled || save.isPending || share.isPending}
      onPress={() => mutate()}
      testID={`${testID}-${action}`}
    />
  );
  return (
    <Row wrap>
      {button('save', 'tray-arrow-down', save, saveLabel)}
      {CAN_SHARE && button('share', 'share-variant-outline', share)}
    </Row>
  );
}
