import { useImperativeHandle, useRef, type ReactElement, type ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StyleProp, View, ViewStyle } from 'react-native';

import { ScrollToFieldContext } from '@/components/forms/ScrollToFieldContext';
import { Field } from '@/components/ui/Field';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { MessageKey } from '@/lib/i18n';

export interface FormFieldProps<Input extends FieldValues, Name extends FieldPath<Input>, Values> {
  control: Control<Input, unknown, Values>;
  name: Name;
  label: string;
  style?: StyleProp<ViewStyle>;
}

interface FieldState<Value> {
  value: Value;
  onChange: (value: Value) => void;
  isInvalid: boolean;
}

/** Binds any control inside a `FormScreen` to a form value, with its label and translated error. */
export function FormField<Input extends FieldValues, Name extends FieldPath<Input>, Values>({
  control,
  name,
  label,
  style,
  children,
}: FormFieldProps<Input, Name, Values> & {
  children: (state: FieldState<FieldPathValue<Input, Name>>) => ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const scrollToField = useRequiredContext(ScrollToFieldContext, 'ScrollToFieldContext');
  const viewRef = useRef<View>(null);
  const {
    field: { value, onChange, ref: registerHandle },
    fieldState: { error },
  } = useController({ control, name });

  // React Hook Form calls `focus` on the first invalid field after a submit.
  useImperativeHandle(registerHandle, () => ({
    focus: () => viewRef.current && scrollToField(viewRef.current),
  }));

  // Schemas build their messages with `checkKey`.
  const errorKey = error?.message as MessageKey | undefined;
  return (
    <Field ref={viewRef} label={label} errorText={errorKey && t(errorKey)} style={style}>
      {children({ value, onChange, isInvalid: error !== undefined })}
    </Field>
  );
}
