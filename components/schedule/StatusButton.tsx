import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { StatusChip } from '@/components/visits/StatusChip';
import { VISIT_STATUSES, type VisitStatus } from '@/constants/enums';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import { getNextStatus } from '@/lib/schedule/agenda';

interface StatusButtonProps {
  status: VisitStatus;
  clientName: string;
  onPress: () => void;
}

/** Upper bounds, in dp, of one letter of a chip and of its icon, padding and border. */
const LETTER_WIDTH = 8.6;
const CHIP_FRAME_WIDTH = 34;

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginLeft: 'auto',
    // The target extends beyond the chip without making the row taller.
    marginVertical: -SPACING.md,
  },
});

/** A status chip that is as wide as the longest status, so a tap never moves it to another line. */
export function StatusButton({ status, clientName, onPress }: StatusButtonProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const letterCount = Math.max(...VISIT_STATUSES.map((key) => t(`common.status.${key}`).length));
  const minWidth = letterCount * LETTER_WIDTH * fontScale + CHIP_FRAME_WIDTH;
  return (
    <Touchable
      aria-label={`${t(`common.status.${status}`)}: ${clientName}`}
      accessibilityHint={t('schedule.statusHint', {
        status: t(`common.status.${getNextStatus(status)}`),
      })}
      onPress={onPress}
      style={[styles.button, { minWidth }]}
    >
      <StatusChip status={status} />
    </Touchable>
  );
}
