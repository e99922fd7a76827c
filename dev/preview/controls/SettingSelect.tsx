import type { ReactElement } from 'react';

import type { StandInSetting } from '@/dev/preview/controls/standInSettings';
import { useStandInValue } from '@/dev/preview/controls/useStandInValue';
import type { PreviewServices } from '@/dev/preview/previewServices';

interface SettingSelectProps {
  services: PreviewServices;
  setting: StandInSetting;
}

export function SettingSelect({ services, setting }: SettingSelectProps): ReactElement {
  const selectedValue = useStandInValue(() => setting.getValue(services));
  return (
    <label>
      {setting.label}
      <select
        aria-label={setting.label}
        value={selectedValue}
        onChange={(event) => setting.setValue(services, event.target.value)}
      >
        {Object.entries(setting.options).map(([value, label]) => (
          <option key={value} value={value}>
            {label}
          </option>
        ))}
      </select>
    </label>
  );
}
