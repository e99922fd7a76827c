import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { useFormats } from '@/contexts/LocaleContext';
import type { Client } from '@/lib/database/schema';
import { toLocalDate } from '@/utils/localDate';

/** The fields that the allergy panel does not show. Values are selectable, for copying. */
export function ClientDetails({ client }: { client: Client }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const { birthDate, skinType, createdAt } = client;
  const fields = [
    { label: t('common.clientField.phone'), value: client.phone },
    { label: t('common.clientField.email'), value: client.email },
    { label: t('common.clientField.birthDate'), value: birthDate && formatDate(birthDate, 'long') },
    {
      label: t('common.clientField.skinType'),
      value: skinType && t(`common.skinType.${skinType}`),
    },
    { label: t('common.clientField.skinCondition'), value: client.skinCondition },
    { label: t('common.clientField.notes'), value: client.notes },
    {
      label: t('clients.detail.addedOn'),
      value: formatDate(toLocalDate(new Date(createdAt)), 'long'),
    },
  ];
  return (
    <Card style={layoutStyles.stack}>
      {fields.map(({ label, value }) => (
        <View key={label}>
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
          <Text selectable color={value === null ? 'textSecondary' : 'text'}>
            {value ?? t('clients.form.notSet')}
          </Text>
        </View>
      ))}
    </Card>
  );
}
