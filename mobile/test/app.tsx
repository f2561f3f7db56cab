import { fireEvent, render, screen, within } from '@testing-library/react-native';
import type { UserInput } from '@workplace/domain/person';
import axios from 'axios';
import QRCode from 'react-native-qrcode-svg';
import RootLayout from '@/app/_layout';

const baseURL = process.env.EXPO_PUBLIC_SERVER_URL;

/** Makes someone on the server, with a way to call it as them. */
export async function person(fields: Partial<UserInput> = {}) {
  const { data } = await axios.post('/stand-in/people', fields, { baseURL });
  const options = { baseURL, headers: { authorization: `Bearer ${data.token}` } };
  return {
    ...(data as Record<'id' | 'email' | 'employeeNo' | 'fullName', string>),
    get: async (url: string) => (await axios.get(url, options)).data,
    post: async (url: string, body: object = {}) => (await axios.post(url, body, options)).data,
  };
}

export const startApp = () => render(<RootLayout />);
export const tap = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
export const openTab = (name: string) => tap(name, 'tab');

export async function signIn(email: string) {
  fireEvent.changeText(await screen.findByLabelText('Work e-mail'), email);
  await tap('Send me a code');
  const field = await screen.findByLabelText('Code');
  const { data } = await axios.get('/stand-in/mail', { baseURL, params: { to: email } });
  fireEvent.changeText(field, /code is (\d{6})/.exec(data.items[0].text)![1]);
  await tap('Sign in');
  await screen.findByRole('tab', { name: 'Profile' });
}

export async function startSignedIn(fields: Partial<UserInput> = {}) {
  const who = await person(fields);
  startApp();
  await signIn(who.email);
  return who;
}

/** From Home: all well, but for a Yes to the question that matches `yesTo`. */
export async function declare(yesTo?: RegExp) {
  await tap(/^Pre-access/);
  for (const question of await screen.findAllByLabelText(/^(In the past|Thinking of)/)) {
    const text = question.props['aria-label'] ?? question.props.accessibilityLabel;
    fireEvent.press(
      within(question).getByRole('radio', {
        name: /fit to work/.test(text) || yesTo?.test(text) ? 'Yes' : 'No',
      }),
    );
  }
  await tap('Submit');
}

export async function codeOnScreen(): Promise<string> {
  await screen.findByLabelText('Your QR code for the gate');
  return screen.UNSAFE_getByType(QRCode).props.value;
}
