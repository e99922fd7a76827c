import { act } from '@testing-library/react-native';

import { launchApp, press, typeText } from '@/tests/support/app';
import { addClient } from '@/tests/support/records';
import { createNotifyingWorkspace } from '@/tests/support/reminders';
import { toInstant } from '@/utils/localDate';

function deliverAt({ services }, now) {
  act(() => services.clock.setNow(toInstant(now)));
  return services.notifications.deliverDue().map(({ text }) => text);
}

test('a visit booked 2 hours ahead with a 1-hour reminder notifies 1 hour before', async () => {
  const preparedWorkspace = await createNotifyingWorkspace({ now: '2027-01-12T07:00' });
  await addClient(preparedWorkspace, { fullName: 'Marta Nowak' });
  const workspace = await launchApp(preparedWorkspace);

  await press('Add visit');
  await press(/^Client:/);
  await press(/^Marta Nowak/);
  await press(/^Procedure:/);
  await press(/^Chemical peel/);
  await press(/^Start:/);
  await typeText('HH:MM', '09:00');
  await press('Done');
  await press('1 h', 'radio');
  await press('Save visit');

  expect(deliverAt(workspace, '2027-01-12T07:59')).toEqual([]);
  expect(deliverAt(workspace, '2027-01-12T08:00')).toEqual([
    'Visit: Marta Nowak – Chemical peel at 09:00',
  ]);
});
