import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Notice } from '@/components/ui/Notice';
import { StatCard } from '@/components/ui/StatCard';
import { useFormats } from '@/contexts/LocaleContext';
import { COUNT_NAMES, type RecordCounts } from '@/lib/backup/inventory';

interface SuccessViewProps {
  title: string;
  text: string;
  counts: RecordCounts;
  missingPhotoCount: number;
  children?: ReactNode;
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });

export function SuccessView({
  title,
  text,
  counts,
  missingPhotoCount,
  children,
}: SuccessViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();
  const stats = COUNT_NAMES.map((name) => ({
    label: t(`backup.count.${name}`),
    value: formatNumber(counts[name]),
  }));
  return (
    <ScrollView contentContainerStyle={[layoutStyles.formContent, styles.content]}>
      <View>
        <EmptyState isInline icon="shield-check" tone="success" title={title} text={text} />
      </View>
      {missingPhotoCount > 0 && (
        <Notice
          tone="warning"
          icon="image-off"
          text={t('backup.missingPhotos', { count: missingPhotoCount })}
        />
      )}
      <StatCard stats={stats} />
      {children}
    </ScrollView>
  );
}
