import { ActivityIndicator } from 'react-native';
import { MAX_UPLOAD_BYTES, MAX_VIDEO_SECONDS, MB } from '#common/limits.js';
import { Button } from '../../components/Button';
import { Group, ListRow } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useTheme } from '../../contexts/PreferencesContext';
import { useFilePicker } from '../../hooks/useFilePicker';
import { useText } from '../../hooks/useText';
import { modalGone } from '../../services/device/modals';

const LIMITS = { minutes: MAX_VIDEO_SECONDS / 60, megabytes: MAX_UPLOAD_BYTES.document / MB };

/** Offers the camera, the gallery and files. Once something is accepted it calls `onClose`, then `onFiles`. */
export function AttachSheet({ onFiles, onClose }) {
  const { t } = useText();
  const { colors } = useTheme();
  const { takePhoto, pickMedia, pickDocuments, denied, openSettings, busy } = useFilePicker();

  const source = (name, icon, tone, pick) => (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`files.sources.${name}`)}
      subtitle={t(`files.sourceHints.${name}`, LIMITS)}
      disabled={busy}
      testID={`attach-${name}`}
      onPress={async () => {
        const files = await pick();
        if (files.length === 0) return;
        onClose();
        await modalGone();
        onFiles(files);
      }}
    />
  );

  return (
    <Sheet title={t('files.attach')} onClose={onClose} testID="attach-sheet">
      <Group>
        {!denied.camera && source('camera', 'camera-outline', 'green', takePhoto)}
        {!denied.library && source('gallery', 'image-multiple-outline', 'blue', pickMedia)}
        {source('files', 'file-document-outline', 'amber', () => pickDocuments({ multiple: true }))}
      </Group>
      {busy && <ActivityIndicator aria-label={t('app.loading')} color={colors.brandText} />}
      {(denied.camera || denied.library) && (
        <Notice
          tone="grey"
          message={[denied.camera && t('files.cameraDenied'), denied.library && t('files.libraryDenied')]
            .filter(Boolean)
            .join('\n')}
        >
          <Button
            variant="secondary"
            label={t('files.openSettings')}
            onPress={openSettings}
            testID="open-settings"
          />
        </Notice>
      )}
    </Sheet>
  );
}
