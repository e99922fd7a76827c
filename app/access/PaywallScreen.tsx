import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ModalScreenProps } from '@/app/navigation/routes';
import { PaywallOffer } from '@/components/access/PaywallOffer';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ModalFooter } from '@/components/ui/ModalFooter';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { useAccess } from '@/hooks/useAccess';

/** Opens above the current screen, so a form below it keeps its text. */
export function PaywallScreen({ navigation, route }: ModalScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  // The mode decides, so a purchase also shows when a late reply or a check reports it.
  const isSubscribed = useAccess()?.mode === 'full';
  useEffect(() => Keyboard.dismiss(), []);

  function closePaywall(): void {
    // The second tap of a double tap would close the screen below.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ModalScreen onClose={closePaywall}>
      {isSubscribed ? (
        <>
          <EmptyState
            icon="check-decagram"
            tone="success"
            title={t('access.subscribedTitle')}
            text={t('access.subscribedText')}
          />
          <ModalFooter>
            <Button label={t('access.continue')} onPress={closePaywall} />
          </ModalFooter>
        </>
      ) : (
        <PaywallOffer reason={route.params.reason} />
      )}
    </ModalScreen>
  );
}
