import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { declare, startSignedIn, tap } from './app';

// Notifications go by the phone's clock, and the test server's stands still.
const serverAhead = () => Date.parse('2027-01-06T12:00:00Z') - Date.now();

test('the reminder is scheduled day by day at the chosen site time, and today’s goes once declared', async () => {
  let planned: string[] = [];
  jest
    .mocked(Notifications.cancelAllScheduledNotificationsAsync)
    .mockImplementation(async () => void (planned = []));
  jest.mocked(Notifications.scheduleNotificationAsync).mockImplementation(async ({ trigger }) => {
    return String(
      planned.push(
        new Date((trigger as { date: number }).date + serverAhead() + 45_000).toISOString().slice(0, 16),
      ),
    );
  });
  await startSignedIn();

  await tap(/^Pre-access/);
  await tap('Remind me to declare', 'switch');
  await tap('Time at the site: 05:00');
  act(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, new Date(2001, 0, 15, 23, 59)));
  if (Platform.OS === 'ios') await tap('Done');
  await waitFor(() => expect([planned.length, planned[0]]).toEqual([21, '2027-01-06T23:59']));

  await tap('Back');
  await declare();
  await waitFor(() => expect(planned).toHaveLength(20));
  expect(planned[0]).toBe('2027-01-07T23:59');
});
