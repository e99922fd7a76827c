import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { ENTITLEMENT_GRACE_DAYS, TRIAL_CLIENT_LIMIT } from '@/constants/limits';
import type { ColorName } from '@/constants/palettes';
import { SPACING } from '@/constants/tokens';
import { useFormats } from '@/contexts/LocaleContext';
import { useAccess } from '@/hooks/useAccess';
import { useToday } from '@/hooks/useClock';
import type { Access } from '@/lib/access/access';
import { addLocalDays, toLocalDate } from '@/utils/localDate';

interface StatusCardProps {
  icon: IconName;
  iconColor: ColorName;
  title: string;
  lines: string[];
  children?: ReactNode;
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
});

function StatusCard({ icon, iconColor, title, lines, children }: StatusCardProps): ReactElement {
  return (
    <Card style={layoutStyles.stack}>
      <View style={styles.status}>
        <Icon name={icon} color={iconColor} />
        <View style={layoutStyles.fill}>
          <Text variant="bodyStrong">{title}</Text>
          {lines.map((line) => (
            <Text key={line} variant="secondary" color="textSecondary">
              {line}
            </Text>
          ))}
        </View>
      </View>
      {children}
    </Card>
  );
}

function ActiveSubscriptionCard({
  access: { plan, expiresAt },
}: {
  access: Extract<Access, { mode: 'full' }>;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const today = useToday();

  function describeExpiry(expiryInstant: string): string {
    const expiryDate = toLocalDate(new Date(expiryInstant));
    if (today <= expiryDate) return t('access.paidUntil', { date: formatDate(expiryDate, 'long') });
    const graceEndDate = addLocalDays(expiryDate, ENTITLEMENT_GRACE_DAYS);
    return t('access.awaitingRenewal', { date: formatDate(graceEndDate, 'dayMonthLong') });
  }

  const heading = t('access.subscription');
  return (
    <StatusCard
      icon="check-decagram"
      iconColor="success"
      title={plan === null ? heading : `${heading}: ${t(`access.plan.${plan}`)}`}
      lines={[
        ...(expiresAt === null ? [] : [describeExpiry(expiresAt)]),
        t('access.manageInStore'),
      ]}
    />
  );
}

/** For Settings: the subscription status and the Subscribe button. */
export function SubscriptionCard(): ReactElement | null {
  const navigation = useNavigation();
  const { t } = useTranslation();
  const access = useAccess();

  if (access === undefined) return null;
  if (access.mode === 'full') return <ActiveSubscriptionCard access={access} />;

  const reason = access.mode === 'readOnly' ? 'readOnly' : 'userRequest';
  const status: StatusCardProps =
    access.mode === 'readOnly'
      ? {
          icon: 'lock',
          iconColor: 'warning',
          title: t('access.readOnly'),
          lines: [t('access.readOnlyText')],
        }
      : {
          icon: 'timer-sand',
          iconColor: 'primary',
          title: t('access.trialDaysLeft', { count: access.remainingDays }),
          lines: [t('access.trialText', { limit: TRIAL_CLIENT_LIMIT })],
        };
  return (
    <StatusCard {...status}>
      <Button
        label={t('access.subscribe')}
        variant="outlined"
        onPress={() => navigation.navigate('Paywall', { reason })}
      />
    </StatusCard>
  );
}
