export { AppLockBoundary } from './components/AppLockBoundary.jsx';
export { AppLockSwitch } from './components/AppLockSwitch.jsx';
