import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { VisitFaceMaps } from '@/components/faceMaps/VisitFaceMaps';
import { VisitPhotoStrip } from '@/components/photos/VisitPhotoStrip';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { BookAgainButton } from '@/components/visits/BookAgainButton';
import { VisitFacts } from '@/components/visits/VisitFacts';
import { VisitHeader } from '@/components/visits/VisitHeader';
import { VisitNoteCard } from '@/components/visits/VisitNoteCard';
import { VisitSummary } from '@/components/visits/VisitSummary';
import { SPACING } from '@/constants/tokens';
import { useVisitNotes } from '@/hooks/useVisitNotes';
import { useWriteGuard } from '@/hooks/useWrite';
import type { VisitDetails } from '@/lib/visits/visitDetails';

const TWO_COLUMN_MIN_WIDTH = 600;
/** Space between the note being typed and the keyboard, for its error. */
const KEYBOARD_CLEARANCE = 72;

const styles = StyleSheet.create({
  factsRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  // The facts take the spare width of a shared line. On a line of its own the button fills it.
  facts: { flexGrow: 1000, flexShrink: 1 },
  bookAgain: { flexGrow: 1 },
});

export function VisitCard({
  details,
  paneWidth,
}: {
  details: VisitDetails;
  paneWidth: number;
}): ReactElement {
  const { visit, client } = details;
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

  // The keys keep both mounted when a rotation changes their order.
  const noteCards = (
    <View key="notes" style={isWide ? layoutStyles.columns : layoutStyles.stack}>
      {(['noteBefore', 'noteAfter'] as const).map((field) => (
        <View key={field} style={isWide && layoutStyles.fill}>
          <VisitNoteCard label={t(`visits.${field}`)} draft={notes[field]} />
        </View>
      ))}
    </View>
  );
  // Android may end the app while the camera is open, so the notes are saved first.
  const photoStrip = (
    <View key="photos" onTouchStart={notes.autosave}>
      <VisitPhotoStrip clientId={client.id} visitId={visit.id} />
    </View>
  );

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={layoutStyles.screenContent}
      style={layoutStyles.fill}
    >
      <VisitHeader details={details} isWide={isWide} onEdit={openForm} />
      <VisitSummary details={details} columnWidth={columnWidth} />
      <View style={styles.factsRow}>
        <View style={styles.facts}>
          <VisitFacts details={details} />
        </View>
        <View style={styles.bookAgain}>
          <BookAgainButton details={details} />
        </View>
      </View>
      <VisitFaceMaps visitId={visit.id} />
      {isWide ? [noteCards, photoStrip] : [photoStrip, noteCards]}
    </KeyboardAwareScrollView>
  );
}
