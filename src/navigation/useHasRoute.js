import { useNavigationState } from '@react-navigation/native';

/**
 * @param {string} name
 * @returns {boolean} Whether the current navigator has a screen called `name`.
 */
export function useHasRoute(name) {
  return useNavigationState((state) => state.routeNames.includes(name));
}
