import { expo } from './expo';

if (!process.env.EXPO_PUBLIC_SERVER_URL) {
  console.error(
    'Say where the phone can reach the server: EXPO_PUBLIC_SERVER_URL=https://workplace.example.com npm run phone',
  );
  process.exit(1);
}
expo(['start', ...process.argv.slice(2)]);
