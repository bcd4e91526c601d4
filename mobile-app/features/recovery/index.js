export {
  AccountErrorBoundary,
  MinimalErrorBoundary,
  ScreenErrorBoundary,
} from './components/ErrorBoundaries.jsx';
