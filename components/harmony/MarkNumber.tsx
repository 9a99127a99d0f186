import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import { TONES } from "@/constants/colors";
import { useTheme } from "@/context/ThemeContext";

import type { ScoreMark } from "./scoreMark";

type MarkNumberProps = { mark: Pick<ScoreMark, "number" | "tone"> };

/** A suggestion or advice is outlined, so that it differs from an error by more than colour. */
export default function MarkNumber({ mark }: MarkNumberProps): ReactNode {
  const color = useTheme().colors[TONES[mark.tone].foreground];
  const isOutlined = mark.tone === "warning";
  return (
    <View style={[styles.disc, { borderColor: color }, !isOutlined && { backgroundColor: color }]}>
      <AppText variant="pill" color={isOutlined ? "warning" : "surface"} isCompact>
        {mark.number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    alignItems: "center",
    justifyContent: "center",
  },
});
