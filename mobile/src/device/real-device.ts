import { Platform } from 'react-native';
import { browser } from './browser';
import type { Device } from './device';

// `require` inside this check keeps the phone's libraries out of the web bundle.
export const realDevice: Device = Platform.OS === 'web' ? browser() : require('./phone').phone;
