import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { type Tone, TONES } from "@/constants/colors";
import { RADII } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";

import Icon, { type IconName } from "./Icon";

type IconTileProps = { icon: IconName; tone?: Tone };

export default function IconTile({ icon, tone = "primary" }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 38,
    height: 38,
    borderRadius: RADII.control,
    alignItems: "center",
    justifyContent: "center",
  },
});
