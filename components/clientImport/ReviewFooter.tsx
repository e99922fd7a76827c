import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ModalFooter } from '@/components/ui/ModalFooter';
import { Text } from '@/components/ui/Text';

interface ReviewFooterProps {
  selectedCount: number;
  /** The selection, or every new row of a full trial, needs a subscription. */
  isOverLimit: boolean;
  hasOpenQuestion: boolean;
  isUpdating: boolean;
  onImport: () => void;
}

/** Offers the import, or says what stands in its way. */
export function ReviewFooter({
  selectedCount,
  isOverLimit,
  hasOpenQuestion,
  isUpdating,
  onImport,
}: ReviewFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (isOverLimit) {
    return (
      <ModalFooter>
        {selectedCount > 0 && (
          <Text variant="secondaryStrong" color="warning" isCentered aria-live="polite">
            {t('clientImport.overTrialLimit')}
          </Text>
        )}
        <Button
          label={t('access.subscribe')}
          onPress={() => navigation.navigate('Paywall', { reason: 'clientLimit' })}
        />
      </ModalFooter>
    );
  }
  return (
    <ModalFooter>
      {hasOpenQuestion && (
        <Text variant="secondaryStrong" color="warning" isCentered>
          {t('clientImport.dateAnswerMissing')}
        </Text>
      )}
      <Button
        label={
          selectedCount === 0
            ? t('clientImport.nothingSelected')
            : t('clientImport.importCount', { count: selectedCount })
        }
        isDisabled={selectedCount === 0 || hasOpenQuestion}
        isBusy={isUpdating}
        onPress={onImport}
      />
    </ModalFooter>
  );
}
