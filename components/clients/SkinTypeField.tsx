import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientFormControl } from '@/components/clients/clientFormControl';
import { FormField } from '@/components/forms/FormField';
import { Menu } from '@/components/ui/Menu';
import { SelectBox } from '@/components/ui/SelectBox';
import { SKIN_TYPES, type SkinType } from '@/constants/enums';

const OPTIONS = ['', ...SKIN_TYPES] as const;

export function SkinTypeField({ control }: { control: ClientFormControl }): ReactElement {
  const { t } = useTranslation();
  const label = t('common.clientField.skinType');

  function getOptionTitle(skinType: SkinType | ''): string {
    return skinType === '' ? t('clients.form.notSet') : t(`common.skinType.${skinType}`);
  }

  return (
    <FormField control={control} name="skinType" label={label}>
      {({ value, onChange }) => (
        <Menu
          accessibilityLabel={`${label}: ${getOptionTitle(value)}`}
          actions={OPTIONS.map((skinType) => ({
            title: getOptionTitle(skinType),
            isSelected: skinType === value,
            onSelect: () => onChange(skinType),
          }))}
        >
          <SelectBox
            valueText={value === '' ? null : getOptionTitle(value)}
            placeholder={t('clients.form.notSet')}
          />
        </Menu>
      )}
    </FormField>
  );
}
