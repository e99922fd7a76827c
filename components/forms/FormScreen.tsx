import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { ScrollToFieldContext } from '@/components/forms/ScrollToFieldContext';
import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ModalFooter } from '@/components/ui/ModalFooter';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { SPACING } from '@/constants/tokens';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { WriteResult } from '@/hooks/useWrite';

interface FormScreenProps<Input extends FieldValues, Values, Saved> {
  form: UseFormReturn<Input, unknown, Values>;
  title: string;
  saveLabel: string;
  /** Usually a function from `useWrite`. After a failure the form keeps its text. */
  onSave: (values: Values) => Promise<WriteResult<Saved>>;
  /** Must navigate away from the form. */
  onSaved: (saved: Saved) => void;
  headerAction?: ReactNode;
  children: ReactNode;
}

/** Space between the focused input and the keyboard, for the footer and an error line. */
const KEYBOARD_CLEARANCE = 124;

/** A modal form that saves once, scrolls to its first error and asks before discarding changes. */
export function FormScreen<Input extends FieldValues, Values, Saved>({
  form,
  title,
  saveLabel,
  onSave,
  onSaved,
  headerAction,
  children,
}: FormScreenProps<Input, Values, Saved>): ReactElement {
  const navigation = useNavigation();
  const { isDirty } = useFormState({ control: form.control });
  const releaseDiscardGuard = useDiscardGuard(isDirty);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  // A ref, because a second tap can arrive before the state that disables the button renders.
  const isLockedRef = useRef(false);
  const [isSaving, setIsSaving] = useState(false);

  function unlockForm(): void {
    isLockedRef.current = false;
    setIsSaving(false);
  }

  async function saveValues(values: Values): Promise<void> {
    setIsSaving(true);
    const result = await onSave(values);
    if (!result.isSaved) return unlockForm();
    releaseDiscardGuard();
    onSaved(result.value);
  }

  function submitForm(): void {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    void form.handleSubmit(saveValues, unlockForm)();
  }

  function scrollToField(field: View): void {
    if (!contentRef.current) return;
    field.measureLayout(contentRef.current, (_x, y) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, y - SPACING.lg) });
    });
  }

  return (
    <ModalScreen title={title} onClose={() => navigation.goBack()} headerAction={headerAction}>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        style={layoutStyles.fill}
      >
        <View ref={contentRef} collapsable={false} style={layoutStyles.formContent}>
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </KeyboardAwareScrollView>
      <ModalFooter>
        <Button label={saveLabel} isBusy={isSaving} onPress={submitForm} />
      </ModalFooter>
    </ModalScreen>
  );
}
