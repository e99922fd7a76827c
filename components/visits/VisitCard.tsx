import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { VisitFaceMaps } from '@/components/faceMaps/VisitFaceMaps';
import { VisitPhotoStrip } from '@/components/photos/VisitPhotoStrip';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Notice } from '@/components/ui/Notice';
import { BookAgainButton } from '@/components/visits/BookAgainButton';
import { VisitHeader } from '@/components/visits/VisitHeader';
import { VisitNoteCard } from '@/components/visits/VisitNoteCard';
import { VisitSummary } from '@/components/visits/VisitSummary';
import { BORDER_WIDTHS, SPACING } from '@/constants/tokens';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { useVisitNotes } from '@/hooks/useVisitNotes';
import { useWriteGuard } from '@/hooks/useWrite';
import type { VisitDetails } from '@/lib/visits/visitDetails';
import { isOnBirthday } from '@/lib/visits/visitTimes';

const TWO_COLUMN_MIN_WIDTH = 600;
/** Space between the note being typed and the keyboard, for its error. */
const KEYBOARD_CLEARANCE = 72;

const useStyles = createThemedStyles((colors) => ({
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: BORDER_WIDTHS.regular,
    borderTopColor: colors.outlineVariant,
  },
}));

export function VisitCard({
  details,
  paneWidth,
}: {
  details: VisitDetails;
  paneWidth: number;
}): ReactElement {
  const { visit, client } = details;
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const guardWrite = useWriteGuard();
  const notes = useVisitNotes(visit);
  const isWide = paneWidth >= TWO_COLUMN_MIN_WIDTH;
  const columnWidth = isWide ? (paneWidth - 2 * SPACING.lg - SPACING.md) / 2 : null;

  function openForm(): void {
    // Queued before the form's read, so the form opens with the notes as they were typed.
    notes.finishEditing();
    guardWrite(() => navigation.navigate('VisitEdit', { visitId: visit.id }));
  }

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layoutStyles.screenContent}
        style={layoutStyles.fill}
      >
        <VisitHeader details={details} isWide={isWide} onEdit={openForm} />
        <VisitSummary details={details} columnWidth={columnWidth} />
        {isOnBirthday(visit.startAt, client.birthDate) && (
          <Notice tone="primary" icon="cake-variant" text={t('visits.birthday')} />
        )}
        <VisitFaceMaps visitId={visit.id} />
        <View style={isWide ? layoutStyles.columns : layoutStyles.stack}>
          {(['noteBefore', 'noteAfter'] as const).map((field) => (
            <View key={field} style={isWide && layoutStyles.fill}>
              <VisitNoteCard label={t(`visits.${field}`)} draft={notes[field]} />
            </View>
          ))}
        </View>
        {/* Android may end the app while the camera is open, so the notes are saved first. */}
        <View onTouchStart={notes.autosave}>
          <VisitPhotoStrip clientId={client.id} visitId={visit.id} />
        </View>
      </KeyboardAwareScrollView>
      <View style={styles.footer}>
        <BookAgainButton details={details} />
      </View>
    </>
  );
}
