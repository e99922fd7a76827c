import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { Menu } from '@/platform/native/Menu';

jest.mock('@react-native-menu/menu', () => ({ MenuView: 'MenuView' }));

function renderMenu(items, onSelect = jest.fn()) {
  render(
    <Menu accessibilityLabel="Language" items={items} isDark onSelect={onSelect}>
      <View />
    </Menu>,
  );
  return screen.UNSAFE_getByType('MenuView');
}

test('gives a state to choices and none to actions', () => {
  const menuView = renderMenu([
    { id: '0', title: 'English', isSelected: true },
    { id: '1', title: 'Delete', isDestructive: true },
  ]);

  expect(menuView.props.actions).toStrictEqual([
    { id: '0', title: 'English', attributes: { destructive: false }, state: 'on' },
    { id: '1', title: 'Delete', attributes: { destructive: true } },
  ]);
});

test('reports the id of the pressed item', () => {
  const onSelect = jest.fn();

  fireEvent(renderMenu([{ id: '0', title: 'English' }], onSelect), 'pressAction', {
    nativeEvent: { event: '0' },
  });

  expect(onSelect).toHaveBeenCalledWith('0');
});
