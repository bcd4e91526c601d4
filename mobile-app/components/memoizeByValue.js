import isDeepEqual from 'fast-deep-equal';
import { memo } from 'react';

/**
 * Like `memo`, for props that are plain data in new objects: a refetch that shifts a list replaces
 * every row after the change. Functions are compared by identity. No prop may be a React element.
 */
export const memoizeByValue = (Component) => memo(Component, isDeepEqual);
