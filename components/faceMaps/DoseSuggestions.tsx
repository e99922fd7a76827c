import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useProductUses } from '@/hooks/useFaceMaps';
import type { DraftMark } from '@/lib/faceMaps/drafts';
import type { MarkChanges } from '@/lib/faceMaps/editorState';
import { findProductUse, suggestProducts } from '@/lib/faceMaps/productSuggestions';

interface DoseSuggestionsProps {
  mark: DraftMark;
  /** The marks of both drafts. Their products are suggested before the saved ones. */
  draftMarks: DraftMark[];
  onApply: (changes: MarkChanges) => void;
}

const useStyles = createThemedStyles((colors) => ({
  suggestion: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.surfaceVariant,
    borderRadius: RADII.control,
  },
}));

/** Earlier products, and then the product's last lot. A lot takes its own tap: vials change. */
export function DoseSuggestions({
  mark,
  draftMarks,
  onApply,
}: DoseSuggestionsProps): ReactElement | null {
  const styles = useStyles();
  const { t } = useTranslation();
  const savedUses = useProductUses().data ?? [];
  const draftUses = draftMarks
    .filter((draft) => draft.id !== mark.id && draft.product.trim() !== '')
    .reverse();
  const uses = [...draftUses, ...savedUses];

  const suggestions: { text: string; changes: MarkChanges }[] = suggestProducts(
    uses,
    mark.product,
  ).map(({ product, amountUnit }) => ({
    text: product,
    // A typed amount keeps its unit.
    changes: mark.amount === '' && amountUnit ? { product, amountUnit } : { product },
  }));
  const lotNumber = findProductUse(uses, mark.product)?.lotNumber;
  if (lotNumber && mark.lotNumber === '') {
    suggestions.unshift({ text: t('faceMaps.lot', { lotNumber }), changes: { lotNumber } });
  }

  if (suggestions.length === 0) return null;
  return (
    <View style={layoutStyles.row}>
      <Icon name="history" size={20} color="textSecondary" />
      {suggestions.map(({ text, changes }) => (
        <Touchable
          key={text}
          aria-label={t('faceMaps.applySuggestion', { text })}
          onPress={() => onApply(changes)}
          style={styles.suggestion}
        >
          <Text variant="secondaryStrong" color="primary" numberOfLines={1}>
            {text}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
