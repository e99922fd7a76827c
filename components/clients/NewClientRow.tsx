import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRowStyles } from '@/components/clients/rowStyles';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/contexts/ThemeContext';

const useStyles = createThemedStyles((colors) => ({
  card: { borderStyle: 'dashed', borderColor: colors.outline },
}));

/** The picker's first row. It shows the text that the new client's form starts with. */
export function NewClientRow({
  searchText,
  onPress,
}: {
  searchText: string;
  onPress: () => void;
}): ReactElement {
  const styles = useStyles();
  const rowStyles = useRowStyles();
  const { t } = useTranslation();
  const label = t('clients.form.newTitle');
  const prefill = searchText.trim();
  return (
    <TouchableCard
      aria-label={prefill === '' ? label : `${label}: ${prefill}`}
      onPress={onPress}
      style={[rowStyles.row, rowStyles.spaced, styles.card]}
    >
      <View style={rowStyles.tile}>
        <Icon name="account-plus" />
      </View>
      <View style={layoutStyles.fill}>
        <Text variant="button" color="primary">
          {label}
        </Text>
        {prefill !== '' && (
          <Text variant="secondary" color="textSecondary">
            {prefill}
          </Text>
        )}
      </View>
    </TouchableCard>
  );
}
