import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, View, ViewStyle } from 'react-native';

import { TrackFieldContext } from '@/components/faceMaps/ChooserScrollView';
import { Field } from '@/components/ui/Field';
import { TextInput, type TextInputProps } from '@/components/ui/TextInput';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import { getMarkErrors, type DraftMark, type MarkTextField } from '@/lib/faceMaps/drafts';
import type { EditAction } from '@/lib/faceMaps/editorState';

interface MarkFieldProps extends Pick<
  TextInputProps,
  'inputMode' | 'autoCapitalize' | 'autoCorrect' | 'leadingIcon'
> {
  mark: DraftMark;
  field: MarkTextField;
  /** Shows the label as the placeholder, to leave more height to the chart. */
  isLabelInline?: boolean;
  onEdit: (action: EditAction) => void;
  style?: StyleProp<ViewStyle>;
}

/** One text of a mark. Its error waits for blur, because "0," is a valid start of "0,5". */
export function MarkField({
  mark,
  field,
  isLabelInline = false,
  onEdit,
  style,
  ...inputProps
}: MarkFieldProps): ReactElement {
  const { t } = useTranslation();
  const trackField = useRequiredContext(TrackFieldContext, 'TrackFieldContext');
  const viewRef = useRef<View>(null);
  const [isFocused, setIsFocused] = useState(false);
  const label = t(`faceMaps.${field}`);
  const errorKey = isFocused ? undefined : getMarkErrors(mark)[field];
  const mustStayVisible = isFocused || errorKey !== undefined;

  useEffect(() => {
    if (!mustStayVisible) return;
    trackField(viewRef.current);
    return () => trackField(null);
  }, [mustStayVisible, trackField]);

  return (
    <Field
      ref={viewRef}
      label={isLabelInline ? undefined : label}
      errorText={errorKey && t(errorKey)}
      style={style}
    >
      <TextInput
        {...inputProps}
        accessibilityLabel={label}
        placeholder={isLabelInline ? label : undefined}
        value={mark[field]}
        isInvalid={errorKey !== undefined}
        // The decimal keypad on iOS has no return key without this.
        returnKeyType="done"
        // Android would replace the screen with the input in landscape, hiding the chart.
        disableFullscreenUI
        onChangeText={(text) => onEdit({ type: 'setText', markId: mark.id, field, text })}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </Field>
  );
}
