import { createElement } from 'react';
import { Text } from 'react-native';

/** Shows the address that a real web view would load. */
export const WebView = ({ source }) => createElement(Text, null, source.uri);
