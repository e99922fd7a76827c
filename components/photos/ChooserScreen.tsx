import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { ModalScreen } from '@/components/ui/ModalScreen';

interface ChooserScreenProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A step inside a modal. Android's back button closes the step and leaves the modal open. */
export function ChooserScreen({ title, onClose, children }: ChooserScreenProps): ReactElement {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') onClose();
    else navigation.dispatch(action);
  });
  return (
    <ModalScreen title={title} onClose={onClose}>
      {children}
    </ModalScreen>
  );
}
