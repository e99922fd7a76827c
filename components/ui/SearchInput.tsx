import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { TextInput } from '@/components/ui/TextInput';

interface SearchInputProps {
  /** Also the accessible name. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput({ placeholder, value, onChangeText }: SearchInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextInput
      role="searchbox"
      accessibilityLabel={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      leadingIcon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value === '' ? null : (
          <IconButton
            icon="close"
            color="textSecondary"
            accessibilityLabel={t('common.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
