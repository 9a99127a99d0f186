import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon, { type IconName } from "@/components/common/Icon";
import Touchable from "@/components/common/Touchable";
import GlyphIcon from "@/components/score/GlyphIcon";
import ShapeIcon from "@/components/score/ShapeIcon";
import { MIN_TARGET_SIZE, RADII } from "@/constants/theme";
import { createStyleHook } from "@/context/ThemeContext";
import type { Glyph } from "@/music/engraving/glyphs";

import type { KeyDrawing } from "./keyDrawings";

type PanelKeyProps = {
  label: string;
  symbol: IconName | readonly Glyph[] | KeyDrawing;
  /** A short word under the symbol. */
  caption?: string;
  /** Makes the key a switch. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
};

export default function PanelKey({
  label,
  symbol,
  caption,
  isSelected,
  isDisabled,
  onPress,
}: PanelKeyProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? "onPrimary" : "textPrimary";

  function renderSymbol(): ReactNode {
    if (typeof symbol === "string") {
      return <Icon name={symbol} color={color} />;
    }
    return "shapes" in symbol ? (
      <ShapeIcon {...symbol} color={color} />
    ) : (
      <GlyphIcon glyphs={symbol} color={color} />
    );
  }

  return (
    <Touchable
      role={isSelected === undefined ? "button" : "switch"}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.key, isSelected && styles.selected]}
    >
      <View style={caption !== undefined && styles.captionedSymbol}>{renderSymbol()}</View>
      {caption !== undefined && (
        <AppText variant="micro" color={isSelected ? "onPrimary" : "textSecondary"} isCompact>
          {caption}
        </AppText>
      )}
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
    selected: { backgroundColor: colors.primary },
    captionedSymbol: { height: 22, justifyContent: "center" },
  }),
);
