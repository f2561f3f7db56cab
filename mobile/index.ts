import '@expo/metro-runtime';
import './utils/no-eval';
import { registerRootComponent } from 'expo';
import RootLayout from './app/_layout';
import './global.css';
import './locales';
import { keepAppOnDevice } from './services/app-shell';

registerRootComponent(RootLayout);
keepAppOnDevice();
