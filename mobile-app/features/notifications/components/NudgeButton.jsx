import { Button } from '../../../components/index.js';
import { useNudge } from '../hooks/useNudge.js';
import { NOTIFICATION_STYLES } from './notificationStyles.js';

export function NudgeButton({ kind, taskId, style }) {
  const nudge = useNudge(kind, taskId);
  return (
    <Button
      small
      variant="soft"
      icon={NOTIFICATION_STYLES[kind].icon}
      title={nudge.label}
      busy={nudge.isPending}
      onPress={nudge.send}
      style={style}
    />
  );
}
