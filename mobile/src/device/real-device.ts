import { Platform } from 'react-native';
import { browser } from './browser';
import { phone } from './phone';

export const realDevice = Platform.OS === 'web' ? browser() : phone;
