import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ClientFormControl } from '@/components/clients/clientFormControl';
import { FormTextField } from '@/components/forms/FormTextField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { layoutStyles } from '@/components/ui/layoutStyles';

export function AllergyFields({ control }: { control: ClientFormControl }): ReactElement {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'allergies' });
  return (
    <Field label={t('common.clientField.allergies')}>
      <View style={layoutStyles.stack}>
        {fields.map((allergy, index) => (
          <Card key={allergy.id} style={layoutStyles.stack}>
            <FormTextField
              control={control}
              name={`allergies.${index}.substance`}
              label={t('clients.form.allergy', { number: index + 1 })}
              // A stored allergy always has a substance, so only a new row takes the focus.
              autoFocus={allergy.substance === ''}
              autoCorrect={false}
              trailing={
                <IconButton
                  icon="delete"
                  color="error"
                  accessibilityLabel={t('clients.form.removeAllergy', { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              }
            />
            <FormTextField
              control={control}
              name={`allergies.${index}.details`}
              label={t('clients.form.allergyDetails')}
              multiline
            />
          </Card>
        ))}
        <Button
          variant="outlined"
          size="compact"
          icon="plus"
          label={t('clients.form.addAllergy')}
          onPress={() => append({ substance: '', details: '' }, { shouldFocus: false })}
        />
      </View>
    </Field>
  );
}
