import { useTranslation } from 'react-i18next';

import { useFormats } from '@/contexts/LocaleContext';
import type { PhotoItem } from '@/lib/photos/photoQueries';

type PhotoOrigin = Pick<PhotoItem, 'dateTime' | 'procedureName'>;

interface PhotoLabels {
  getDateLabel: (origin: PhotoOrigin) => string;
  getProcedureLabel: (origin: PhotoOrigin) => string;
  /** The accessible name of a photo: its tag, date and procedure. */
  describePhoto: (photo: PhotoItem) => string;
}

export function usePhotoLabels(): PhotoLabels {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const getDateLabel = (origin: PhotoOrigin): string => formatDate(origin.dateTime, 'medium');
  const getProcedureLabel = (origin: PhotoOrigin): string =>
    origin.procedureName ?? t('photos.noVisit');
  return {
    getDateLabel,
    getProcedureLabel,
    describePhoto: (photo) =>
      [t(`photos.taggedPhoto.${photo.phase}`), getDateLabel(photo), getProcedureLabel(photo)].join(
        ', ',
      ),
  };
}
