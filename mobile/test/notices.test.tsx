import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { person, startApp, startSignedIn, tap } from './app';
import { phone } from './phone';

const scheduled = jest.mocked(Notifications.scheduleNotificationAsync);
const raisedFor = (id: string) =>
  scheduled.mock.calls.map(([request]) => request).filter(({ content }) => content.data?.subjectId === id);

test('a High result raises one nameless notification, whose tap opens the follow-up', async () => {
  const [admin, worker] = [await startSignedIn({ roles: ['admin'] }), await person()];
  const { id } = await worker.post('/fatigue', { answers: [3, 3, 3, 3, 2] });
  await waitFor(() => expect(raisedFor(id)).toHaveLength(1));
  const [request] = raisedFor(id);
  expect(request.content).toMatchObject({ title: 'High fatigue result', body: 'Open the app to see it.' });
  expect(request.trigger).toEqual(Platform.OS === 'android' ? { channelId: 'notices' } : null);
  expect((await admin.get('/me')).pushToken).toMatch(/^local:/);

  await screen.unmountAsync();
  startApp();
  await screen.findByRole('button', { name: /^Notices, \d+ unread/ });
  expect(raisedFor(id)).toHaveLength(1);

  const [onTap] = jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall!;
  act(() => onTap({ notification: { request } } as never));
  expect(await screen.findByRole('button', { name: 'Acknowledge' })).toBeOnTheScreen();
});

test('with permission denied, the notice still reaches the inbox', async () => {
  phone.noticesAllowed = false;
  await startSignedIn({ roles: ['admin'] });
  await screen.findByText('Notices are off');
  const worker = await person();
  await worker.post('/fatigue', { answers: [4, 4, 4, 4, 4] });
  await tap(/^Notices, \d+ unread/);
  expect(
    await screen.findByRole('button', { name: new RegExp(`${worker.fullName}, New`) }),
  ).toBeOnTheScreen();
  expect(scheduled).not.toHaveBeenCalled();
});

test('a worker answers five questions, and sees the result and its chart', async () => {
  await startSignedIn();
  await tap(/^Fatigue/);
  await tap('Start assessment');
  for (const answer of ['Under 4 h', '20 h or more', 'Might yawn', 'Throughout', 'Easy'])
    await tap(answer, 'radio');
  await tap('See my result');
  await screen.findByLabelText('Score 9 out of 20');
  await tap('Done');
  const plot = await screen.findByTestId('score-plot');
  // gifted-charts starts timers that it never clears.
  jest.useFakeTimers();
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 240 } } });
  fireEvent.press(screen.getByRole('button', { name: 'Earlier result' }));
  jest.useRealTimers();
  expect(screen.getByText('Might yawn')).toBeOnTheScreen();
});
