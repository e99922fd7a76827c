import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/tokens';
import type { DateTimePickerProps, MenuProps, NativeControls } from '@/platform/controls';
import { isLocalDate } from '@/utils/localDate';

function Menu({ accessibilityLabel, items, onSelect, children }: MenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable aria-label={accessibilityLabel} onPress={() => setIsOpen(true)}>
        {children}
      </Touchable>
      {isOpen && (
        <Dialog title={accessibilityLabel} onDismiss={() => setIsOpen(false)}>
          <View role="menu">
            {items.map((item) => (
              <Touchable
                key={item.id}
                role="menuitem"
                aria-label={item.title}
                style={[layoutStyles.row, { minHeight: MIN_TOUCH_SIZE }]}
                onPress={() => {
                  setIsOpen(false);
                  onSelect(item.id);
                }}
              >
                <Text
                  variant="bodyStrong"
                  color={item.isDestructive ? 'error' : 'text'}
                  style={layoutStyles.fill}
                >
                  {item.title}
                </Text>
                {item.isSelected && <Icon name="check" />}
              </Touchable>
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

/** Takes the value as ISO text. Like a native picker, it never returns an invalid value. */
function DateTimePicker({
  mode,
  value,
  maximumDate,
  title,
  onConfirm,
  onCancel,
  DialogFrame,
}: DateTimePickerProps): ReactElement {
  const [text, setText] = useState(value);
  const isValid =
    mode === 'time'
      ? /^([01]\d|2[0-3]):[0-5]\d$/.test(text)
      : isLocalDate(text) && text <= (maximumDate ?? text);
  return (
    <DialogFrame title={title} onCancel={onCancel} onConfirm={() => isValid && onConfirm(text)}>
      <View style={{ paddingHorizontal: SPACING.sm }}>
        <TextInput
          accessibilityLabel={mode === 'time' ? 'HH:MM' : 'YYYY-MM-DD'}
          suffix={mode === 'time' ? 'HH:MM' : 'YYYY-MM-DD'}
          value={text}
          onChangeText={setText}
          isInvalid={!isValid}
        />
      </View>
    </DialogFrame>
  );
}

export const standInControls: NativeControls = { Menu, DateTimePicker };
