import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 600;

/** Takes no taps just after it appears or `stage` changes: a new button may lie under the finger. */
export function DoubleTapGuard({ stage, style, children }) {
  const [settledStage, setSettledStage] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettledStage(stage), DOUBLE_TAP_MS);
    return () => {
      clearTimeout(timer);
      // Otherwise a quick return to the settled stage would be unguarded.
      setSettledStage(null);
    };
  }, [stage]);
  return (
    <View style={style}>
      {children}
      {stage !== settledStage && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
