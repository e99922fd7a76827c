import type { ReactElement } from 'react';
import type { FieldPathByValue, FieldPathValue, FieldValues } from 'react-hook-form';

import { FormField, type FormFieldProps } from '@/components/forms/FormField';
import { TextInput, type TextInputProps } from '@/components/ui/TextInput';

export function FormTextField<
  Input extends FieldValues,
  Name extends FieldPathByValue<Input, string>,
  Values,
>({
  control,
  name,
  label,
  style,
  ...inputProps
}: FormFieldProps<Input, Name, Values> &
  Omit<TextInputProps, 'accessibilityLabel' | 'value' | 'onChangeText'>): ReactElement {
  return (
    <FormField control={control} name={name} label={label} style={style}>
      {({ value, onChange, isInvalid }) => (
        <TextInput
          {...inputProps}
          accessibilityLabel={label}
          value={value}
          onChangeText={(text) => onChange(text as FieldPathValue<Input, Name>)}
          isInvalid={isInvalid}
        />
      )}
    </FormField>
  );
}
