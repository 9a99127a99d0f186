import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import Icon, { type IconName } from "@/components/common/Icon";
import Touchable from "@/components/common/Touchable";
import GlyphIcon from "@/components/score/GlyphIcon";
import { MIN_TARGET_SIZE, RADII } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import type { Glyph } from "@/music/engraving/glyphs";

type PanelKeyProps = {
  label: string;
  symbol: IconName | readonly Glyph[];
  onPress: () => void;
  isDisabled?: boolean;
};

export default function PanelKey({ label, symbol, onPress, isDisabled }: PanelKeyProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.key}
    >
      {typeof symbol === "string" ? <Icon name={symbol} /> : <GlyphIcon glyphs={symbol} />}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    key: {
      flexGrow: 1,
      width: MIN_TARGET_SIZE,
      height: MIN_TARGET_SIZE,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.key,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.key,
    },
  }),
);
