// react-native-web reports a `fontScale` of 1 and scales no text. This applies the text size that
// is chosen beside the phone, as React Native does.
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';
import { phone } from './desk.js';

const DEFAULT_FONT_SIZE = 14;

function getScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }) {
  if (!allowFontScaling) return style;
  const { fontSize = DEFAULT_FONT_SIZE, lineHeight } = StyleSheet.flatten(style);
  const multiplier = `min(var(--font-scale), ${maxFontSizeMultiplier || 'infinity'})`;
  const scaleLength = (length) => length && `calc(${length}px * ${multiplier})`;
  return [style, { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) }];
}

for (const Component of [Text, TextInput]) {
  const { render } = Component;
  Component.render = (props, ref) => render({ ...props, style: getScaledStyle(props) }, ref);
}

function applyFontScale() {
  Dimensions.get('window').fontScale = phone.state.fontScale;
  document.documentElement.style.setProperty('--font-scale', phone.state.fontScale);
}

applyFontScale();
// Each resize replaces the dimensions. This listener is added first, so the app's get the scale.
Dimensions.addEventListener('change', applyFontScale);
const unsubscribe = phone.onChange(({ fontScale }) => {
  if (fontScale) window.visualViewport.dispatchEvent(new Event('resize'));
});
window.addEventListener('pagehide', unsubscribe);
