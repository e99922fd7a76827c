import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ProcedureList } from '@/components/procedures/ProcedureList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchInput } from '@/components/ui/SearchInput';
import { SPACING } from '@/constants/tokens';
import type { Procedure } from '@/lib/database/schema';
import { filterProcedures } from '@/lib/procedures/procedures';
import { cleanLine } from '@/utils/text';

interface ProcedureSearchProps extends Omit<ComponentProps<typeof ProcedureList>, 'ref'> {
  onAdd: (initialName?: string) => void;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});

/** A search field above the matching procedures, with the empty and no-results states. */
export function ProcedureSearch({
  procedures,
  onAdd,
  ...listProps
}: ProcedureSearchProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = filterProcedures(procedures, query);
  const listRef = useRef<FlashListRef<Procedure>>(null);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  if (procedures.length === 0) {
    return (
      <EmptyState icon="spa" title={t('procedures.emptyTitle')} text={t('procedures.emptyText')}>
        <Button icon="plus" label={t('procedures.add')} onPress={() => onAdd()} />
      </EmptyState>
    );
  }
  return (
    <>
      <View style={styles.search}>
        <SearchInput
          placeholder={t('procedures.search')}
          value={query}
          onChangeText={changeQuery}
        />
      </View>
      {matches.length > 0 ? (
        <ProcedureList {...listProps} ref={listRef} procedures={matches} />
      ) : (
        // Inline at the top, so that the keyboard does not cover the button.
        <ScrollView keyboardShouldPersistTaps="handled">
          <EmptyState
            isInline
            icon="magnify"
            title={t('procedures.noResultsTitle')}
            text={t('procedures.noResultsText')}
          >
            <Button
              icon="plus"
              label={t('procedures.addSearched')}
              onPress={() => onAdd(cleanLine(query))}
            />
          </EmptyState>
        </ScrollView>
      )}
    </>
  );
}
