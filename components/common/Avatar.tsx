import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/constants/colors";
import { useTheme } from "@/context/ThemeContext";
import { getItem, sumBy } from "@/music/arrays";

import AppText from "./AppText";

const AVATAR_COLORS: readonly ColorName[] = [
  "modulation",
  "borrowedChords",
  "augmentedSixth",
  "voiceLeading",
  "earTraining",
];
/** A hexadecimal alpha of 7%, which keeps the initials at a contrast of 4.5 on the grey canvas. */
const BACKGROUND_ALPHA = "11";
const INITIALS_SIZE_RATIO = 0.36;

type AvatarProps = { name: string; size?: number };

export default function Avatar({ name, size = 36 }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  const color = getItem(
    AVATAR_COLORS,
    sumBy([...name], (letter) => letter.charCodeAt(0)) % AVATAR_COLORS.length,
  );
  const initials = name.split(/\s+/, 2).map(([initial]) => initial);
  const backgroundColor = colors[color] + BACKGROUND_ALPHA;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      <AppText
        variant="label"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: size * INITIALS_SIZE_RATIO }}
      >
        {initials.join("").toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: "center", justifyContent: "center" } });
