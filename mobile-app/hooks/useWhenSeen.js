import { useIsFocused } from '@react-navigation/native';
import { useWhenPresent } from './useWhenPresent.js';

/** Calls `onSeen` when `subject` is set and its screen is in front of the person. */
export function useWhenSeen(subject, onSeen) {
  useWhenPresent(useIsFocused() && subject, onSeen);
}
