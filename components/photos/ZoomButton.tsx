import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import type { PhotoZoom } from '@/hooks/usePhotoZoom';

/** Does what a double tap does, for those who cannot use the gestures. */
export function ZoomButton({ photoZoom }: { photoZoom: PhotoZoom }): ReactElement {
  const { t } = useTranslation();
  const { isZoomed, toggleZoom } = photoZoom;
  return (
    <IconButton
      isOutlined
      icon={isZoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
      accessibilityLabel={t(isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
      onPress={toggleZoom}
    />
  );
}
