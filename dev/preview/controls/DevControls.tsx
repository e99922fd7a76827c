import { useEffect, useState, type ReactElement } from 'react';

import { ClockControls } from '@/dev/preview/controls/ClockControls';
import { SettingSelect } from '@/dev/preview/controls/SettingSelect';
import { PERMISSION_SETTINGS, STORE_SETTINGS } from '@/dev/preview/controls/standInSettings';
import type { PreviewServices } from '@/dev/preview/previewServices';
import { SCENARIOS } from '@/dev/scenarios/seedScenario';

/** A strip below the app. Its panel takes height from the app, so it never covers a control. */
export function DevControls({ services }: { services: PreviewServices }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => services.device.settingsRequests.subscribe(() => setIsOpen(true)), [services]);

  return (
    <aside className="dev-controls" aria-label="Dev controls">
      <button className="dev-toggle" aria-expanded={isOpen} onClick={() => setIsOpen(!isOpen)}>
        Dev controls <span aria-hidden>{isOpen ? '▾' : '▴'}</span>
      </button>
      {isOpen && (
        <div className="dev-panel">
          <fieldset>
            <legend>Permissions</legend>
            {PERMISSION_SETTINGS.map((setting) => (
              <SettingSelect key={setting.label} services={services} setting={setting} />
            ))}
          </fieldset>
          <fieldset>
            <legend>Store</legend>
            {STORE_SETTINGS.map((setting) => (
              <SettingSelect key={setting.label} services={services} setting={setting} />
            ))}
            <button onClick={() => services.device.resume()}>
              Resume the app (checks the account)
            </button>
          </fieldset>
          <ClockControls services={services} />
          <fieldset>
            <legend>Scenarios</legend>
            <div className="dev-row">
              <a href="?">your own data</a>
              {Object.keys(SCENARIOS).map((name) => (
                <a key={name} href={`?scenario=${name}`}>
                  {name}
                </a>
              ))}
            </div>
          </fieldset>
        </div>
      )}
    </aside>
  );
}
