import { type Colors, DARK_COLORS, LIGHT_COLORS } from "./colors";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADII = { pill: 6, key: 8, control: 10, card: 12, message: 16, hero: 24 } as const;
export const MIN_TARGET_SIZE = 44;
export const APP_BAR_HEIGHT = 60;
export const TAB_BAR_HEIGHT = 64;
/** On a tablet, forms and lists stay this wide and are centred. */
export const MAX_CONTENT_WIDTH = 720;

export interface Theme {
  readonly isDark: boolean;
  readonly colors: Colors;
  /** `boxShadow` values. The dark theme relies on borders instead. */
  readonly shadows: Partial<Record<"card" | "tabBar" | "toast", string>>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  shadows: {
    card: "0 1px 3px rgba(17, 24, 39, 0.05)",
    tabBar: "0 6px 16px rgba(17, 24, 39, 0.11)",
    toast: "0 6px 16px rgba(17, 24, 39, 0.2)",
  },
};

export const DARK_THEME: Theme = { isDark: true, colors: DARK_COLORS, shadows: {} };
