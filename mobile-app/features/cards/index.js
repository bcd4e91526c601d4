export { SayThanksButton } from './components/SayThanksButton.jsx';
export { useUnreadCardCount } from './hooks/useCards.js';
export { CardFormScreen } from './screens/CardFormScreen.jsx';
export { CardScreen } from './screens/CardScreen.jsx';
export { MailboxScreen } from './screens/MailboxScreen.jsx';
