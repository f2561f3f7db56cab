import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import RootLayout from './app/_layout';
import './global.css';
import './locales';

registerRootComponent(RootLayout);
