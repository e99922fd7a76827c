import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Menu } from '@/components/ui/Menu';
import { ENCODINGS, type Encoding } from '@/lib/clientImport/decodeText';

interface EncodingMenuProps {
  encoding: Encoding;
  onChange: (encoding: Encoding) => void;
  children: ReactElement;
}

export function EncodingMenu({ encoding, onChange, children }: EncodingMenuProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Menu
      accessibilityLabel={`${t('clientImport.encoding')}: ${encoding}`}
      actions={ENCODINGS.map((option) => ({
        title: `${option} (${t(`clientImport.encodingHint.${option}`)})`,
        isSelected: option === encoding,
        onSelect: () => onChange(option),
      }))}
    >
      {children}
    </Menu>
  );
}
