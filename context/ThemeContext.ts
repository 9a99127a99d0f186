import { createContext, use } from "react";

import { DARK_THEME, LIGHT_THEME, type Theme } from "@/constants/theme";

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet once for each theme, and returns the hook that picks the current one. */
export function createStyleHook<Styles>(createStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = createStyles(LIGHT_THEME);
  const darkStyles = createStyles(DARK_THEME);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
