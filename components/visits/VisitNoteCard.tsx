import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { SPACING } from '@/constants/tokens';
import type { NoteDraft } from '@/hooks/useVisitNotes';

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.xs },
  editor: { gap: SPACING.sm },
});

/** Shows a note, and becomes its editor on a tap. */
export function VisitNoteCard({ label, draft }: { label: string; draft: NoteDraft }): ReactElement {
  const { t } = useTranslation();
  const { storedNote, text, errorKey } = draft;
  const title = (
    <Text variant="label" color="textSecondary" style={layoutStyles.fill}>
      {label}
    </Text>
  );

  if (text === null) {
    const shownText = storedNote ?? t('visits.addNote');
    return (
      <TouchableCard
        aria-label={`${label}: ${shownText}`}
        onPress={draft.startEditing}
        style={styles.card}
      >
        <View style={layoutStyles.row}>
          {title}
          <Icon name="pencil-outline" size={18} />
        </View>
        <Text color={storedNote === null ? 'textSecondary' : 'text'}>{shownText}</Text>
      </TouchableCard>
    );
  }

  return (
    <Card style={styles.editor}>
      <View style={layoutStyles.row}>
        {title}
        <Button
          variant="outlined"
          size="compact"
          label={t(errorKey === null ? 'common.done' : 'common.save')}
          onPress={() => void draft.finishEditing()}
        />
      </View>
      <TextInput
        accessibilityLabel={label}
        multiline
        autoFocus
        value={text}
        isInvalid={errorKey !== null}
        onChangeText={draft.changeText}
        onBlur={() => errorKey === null && void draft.finishEditing()}
      />
      {errorKey !== null && <Notice tone="error" icon="alert-circle" text={t(errorKey)} />}
    </Card>
  );
}
