import { TextInput as NativeTextInput } from 'react-native';
import { useCappedFont } from './useCappedFont.js';

/** An unframed input that follows the phone's text size as `Text` does. `style` needs a `fontSize`. */
export function TextInput({ style, maxFontScale, ...props }) {
  return <NativeTextInput {...useCappedFont(style, maxFontScale)} {...props} />;
}
