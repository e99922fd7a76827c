import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DoseSuggestions } from '@/components/faceMaps/DoseSuggestions';
import { MarkField } from '@/components/faceMaps/MarkField';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { AMOUNT_UNITS } from '@/constants/enums';
import { SPACING } from '@/constants/tokens';
import type { DraftMark } from '@/lib/faceMaps/drafts';
import type { EditAction, MarkChanges } from '@/lib/faceMaps/editorState';

interface DoseFieldsProps {
  mark: DraftMark;
  draftMarks: DraftMark[];
  onEdit: (action: EditAction) => void;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  wideColumn: { flex: 5 },
  narrowColumn: { flex: 4 },
});

/** The suggestions are above the inputs, which therefore stay still above the keyboard. */
export function DoseFields({ mark, draftMarks, onEdit }: DoseFieldsProps): ReactElement {
  const { t } = useTranslation();
  const updateMark = (changes: MarkChanges): void =>
    onEdit({ type: 'update', markId: mark.id, changes });
  return (
    <>
      <DoseSuggestions mark={mark} draftMarks={draftMarks} onApply={updateMark} />
      <View style={styles.row}>
        <MarkField
          mark={mark}
          field="product"
          autoCapitalize="words"
          autoCorrect={false}
          onEdit={onEdit}
          style={styles.wideColumn}
        />
        <MarkField
          mark={mark}
          field="lotNumber"
          autoCapitalize="characters"
          autoCorrect={false}
          onEdit={onEdit}
          style={styles.narrowColumn}
        />
      </View>
      <View style={styles.row}>
        <MarkField
          mark={mark}
          field="amount"
          inputMode="decimal"
          onEdit={onEdit}
          style={styles.wideColumn}
        />
        <Field label={t('faceMaps.unit')} style={styles.narrowColumn}>
          <SegmentedControl
            accessibilityLabel={t('faceMaps.unit')}
            options={AMOUNT_UNITS.map((unit) => ({
              value: unit,
              label: t(`faceMaps.unitName.${unit}`),
            }))}
            value={mark.amountUnit}
            onChange={(amountUnit) => updateMark({ amountUnit })}
          />
        </Field>
      </View>
    </>
  );
}
