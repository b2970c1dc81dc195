import { createContext, useContext } from 'react';

import { lightTheme } from './theme';

/** Provide `lightTheme` or `darkTheme` to render a subtree in that theme. */
export const ThemeContext = createContext(lightTheme);

/** @returns {import('./theme').Theme} */
export function useTheme() {
  return useContext(ThemeContext);
}
