import { screen } from '@testing-library/react-native';

import { loadVisit } from '@/lib/visits/visitDetails';
import { launchApp, press } from '@/tests/support/app';
import {
  addRemindedVisit,
  createNotifyingWorkspace,
  listPendingReminders,
} from '@/tests/support/reminders';

test('one tap on the chip completes a planned visit and cancels its reminder', async () => {
  const preparedWorkspace = await createNotifyingWorkspace({ now: '2027-01-12T08:00' });
  const visitId = await addRemindedVisit(preparedWorkspace, { startAt: '2027-01-12T10:00' });
  const workspace = await launchApp(preparedWorkspace);
  expect(listPendingReminders(workspace)).toHaveLength(1);

  await press('Planned: Marta Nowak');

  expect(screen.getByRole('button', { name: 'Completed: Marta Nowak' })).toBeOnTheScreen();
  expect((await loadVisit(workspace, visitId)).status).toBe('completed');
  expect(listPendingReminders(workspace)).toEqual([]);
});
