import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/palettes';
import { SPACING } from '@/constants/tokens';
import type { VisitDetails } from '@/lib/visits/visitDetails';
import { isOnBirthday } from '@/lib/visits/visitTimes';

const styles = StyleSheet.create({
  facts: { gap: SPACING.xs },
  fact: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flexShrink: 1 },
});

function Fact(props: { icon: IconName; color: ColorName; text: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={props.icon} size={18} color={props.color} />
      <Text variant="secondary" color="textSecondary" style={styles.text}>
        {props.text}
      </Text>
    </View>
  );
}

/** The visit's reminder, and whether it falls on the client's birthday. */
export function VisitFacts({ details }: { details: VisitDetails }): ReactElement {
  const { visit, client } = details;
  const { t } = useTranslation();
  // A completed or cancelled visit keeps its offset, but has no reminder.
  const offsetMin = visit.status === 'planned' ? visit.reminderOffsetMin : null;
  return (
    <View style={styles.facts}>
      {offsetMin === null ? (
        <Fact icon="bell-off-outline" color="textSecondary" text={t('visits.noReminder')} />
      ) : (
        <Fact
          icon="bell"
          color="primary"
          text={t('visits.reminderSet', { offset: t(`common.reminderLong.${offsetMin}`) })}
        />
      )}
      {isOnBirthday(visit.startAt, client.birthDate) && (
        <Fact icon="cake-variant" color="secondary" text={t('schedule.birthday')} />
      )}
    </View>
  );
}
