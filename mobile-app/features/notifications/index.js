export { ActivityBell } from './components/ActivityBell.jsx';
export { NotificationLink } from './components/NotificationLink.jsx';
export { NudgeButton } from './components/NudgeButton.jsx';
export { RecentActivity } from './components/RecentActivity.jsx';
export { useEnableNotifications } from './hooks/useEnableNotifications.js';
export { useNudge } from './hooks/useNudge.js';
export { useMarkNotificationsRead } from './hooks/useMarkNotificationsRead.js';
export { ActivityScreen } from './screens/ActivityScreen.jsx';
