import { Button } from '../../../components/index.js';
import { useNudge } from '../hooks/useNudge.js';
import { NEWS_LOOKS } from './newsLooks.js';

export function NudgeButton({ kind, taskId, style }) {
  const nudge = useNudge(kind, taskId);
  return (
    <Button
      small
      variant="soft"
      icon={NEWS_LOOKS[kind].icon}
      title={nudge.label}
      busy={nudge.isPending}
      onPress={nudge.send}
      style={style}
    />
  );
}
