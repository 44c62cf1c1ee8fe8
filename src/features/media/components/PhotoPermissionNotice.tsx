import type { ReactElement } from 'react';
import type { PhotoSource } from '../../../core/device/services';
import { useServices } from '../../../core/device/ServicesContext';
import { Button } from '../../../ui/components/Button';
import { Row } from '../../../ui/components/Layout';
import { Notice } from '../../../ui/components/Notice';

const TITLES: Record<PhotoSource, string> = {
  camera: 'Crosslace can’t use your camera',
  library: 'Crosslace can’t see your photos',
};

export function PhotoPermissionNotice({
  source,
  message = 'Allow access in Settings to add a photo.',
}: {
  source: PhotoSource;
  message?: string;
}): ReactElement {
  const { openSettings } = useServices();
  return (
    <Notice tone="accent" icon="camera-off-outline" title={TITLES[source]} message={message}>
      <Row>
        <Button label="Open Settings" isCompact onPress={openSettings} />
      </Row>
    </Notice>
  );
}
