export { NextEventCard } from './components/NextEventCard.jsx';
export { useEvents } from './hooks/useEvents.js';
export { CalendarScreen } from './screens/CalendarScreen.jsx';
export { EventFormScreen } from './screens/EventFormScreen.jsx';
export { EventScreen } from './screens/EventScreen.jsx';
export { formatDaysUntil } from './services/countdownText.js';
