import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import { TONES } from "@/constants/colors";
import { useTheme } from "@/context/ThemeContext";

import type { ScoreMark } from "./scoreMark";

type MarkNumberProps = { mark: Pick<ScoreMark, "number" | "tone"> };

export default function MarkNumber({ mark }: MarkNumberProps): ReactNode {
  const backgroundColor = useTheme().colors[TONES[mark.tone].foreground];
  return (
    <View style={[styles.disc, { backgroundColor }]}>
      <AppText variant="pill" color="surface" isCompact>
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
    alignItems: "center",
    justifyContent: "center",
  },
});
