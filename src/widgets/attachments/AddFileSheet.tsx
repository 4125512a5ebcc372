import { ATTACHMENT_KINDS_BY_PARENT } from '@senda/domain';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AttachmentDraft } from '../../features/attachments/useAttachmentDraft';
import { useServices, type PermissionStatus } from '../../shared/services';
import type { PickedFile } from '../../shared/services/fileServices';
import { Banner, Button, ListRow, Sheet, useToast } from '../../shared/ui';

export function AddFileSheet({ draft }: { draft: AttachmentDraft }): ReactElement {
  const { t } = useTranslation(['attachments', 'common']);
  const { filePicker, permissions } = useServices();
  const { showErrorToast } = useToast();
  const [cameraStatus, setCameraStatus] = useState<PermissionStatus>('granted');
  const allowsPdf = ATTACHMENT_KINDS_BY_PARENT[draft.parentType].includes('pdf');

  async function addPickedFiles(selection: Promise<PickedFile[]>): Promise<void> {
    draft.closePicker();
    await draft.addFiles(await selection);
  }

  async function captureWithCamera(kind: 'image' | 'video'): Promise<void> {
    // Without the permission, iOS would open a black viewfinder and report nothing.
    const status = await permissions.requestPermission('camera');
    setCameraStatus(status);
    if (status === 'granted') {
      await addPickedFiles(filePicker.captureWithCamera(kind));
    }
  }

  function reportFailure(action: Promise<void>): void {
    action.catch(() => showErrorToast('picker_failed'));
  }

  return (
    <Sheet
      isOpen={draft.isPickerOpen}
      onClose={draft.closePicker}
      title={t(allowsPdf ? 'sheet.fileTitle' : 'sheet.mediaTitle')}
    >
      {cameraStatus === 'unavailable' && (
        <Banner tone="warning" icon={CameraOff} message={t('camera.unavailable')} />
      )}
      {(cameraStatus === 'denied' || cameraStatus === 'requestable') && (
        <Banner
          tone="warning"
          icon={CameraOff}
          title={t('camera.deniedTitle')}
          message={t('camera.deniedMessage')}
          action={{
            label: t('common:actions.openSettings'),
            onPress: () => permissions.openSettings(),
          }}
        />
      )}
      <View>
        <ListRow
          icon={Camera}
          tone="primary"
          title={t('sheet.takePhoto')}
          onPress={() => reportFailure(captureWithCamera('image'))}
        />
        <ListRow
          icon={Video}
          tone="accent"
          title={t('sheet.recordVideo')}
          onPress={() => reportFailure(captureWithCamera('video'))}
        />
        <ListRow
          icon={Images}
          tone="success"
          title={t('sheet.gallery')}
          onPress={() =>
            reportFailure(addPickedFiles(filePicker.pickFromGallery(draft.remainingCount)))
          }
        />
        {allowsPdf && (
          <ListRow
            icon={FileText}
            tone="warning"
            title={t('sheet.pdf')}
            onPress={() => reportFailure(addPickedFiles(filePicker.pickPdf()))}
          />
        )}
      </View>
      <Button label={t('common:actions.cancel')} variant="secondary" onPress={draft.closePicker} />
    </Sheet>
  );
}
