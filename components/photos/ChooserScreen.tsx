import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModalScreen } from '@/components/ui/ModalScreen';
import { MAX_FORM_WIDTH } from '@/constants/tokens';

interface ChooserScreenProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center' },
});

/** A step inside a modal. Android's back button closes the step and leaves the modal open. */
export function ChooserScreen({ title, onClose, children }: ChooserScreenProps): ReactElement {
  const navigation = useNavigation();
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') onClose();
    else navigation.dispatch(action);
  });
  return (
    <ModalScreen title={title} onClose={onClose}>
      <View style={styles.column}>{children}</View>
    </ModalScreen>
  );
}
