import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewStyle } from "react-native";

import AppText from "@/components/common/AppText";
import Touchable from "@/components/common/Touchable";
import { RADII } from "@/constants/theme";
import { useTheme } from "@/context/ThemeContext";
import { useDayFormat } from "@/hooks/useDayFormat";
import type { ClassSession } from "@/types/resources";
import { abbreviateRoom, getSessionColor, isWebLink } from "@/utils/timetable";

/** A hexadecimal alpha of 12%, which keeps the title at a contrast of 4.5. */
const TINT_ALPHA = "1F";

type SessionBlockProps = { session: ClassSession; style: ViewStyle };

export default function SessionBlock({ session, style }: SessionBlockProps): ReactNode {
  const { t } = useTranslation("timetable");
  const navigation = useNavigation();
  const { colors } = useTheme();
  const formatDay = useDayFormat();
  const { title, day, startTime, location, isCancelled } = session;
  const color = getSessionColor(session);
  const label = `${title}, ${formatDay(day)}, ${startTime}`;
  return (
    <Touchable
      aria-label={isCancelled ? `${label}, ${t("status.cancelled")}` : label}
      onPress={() => navigation.navigate("SessionDetail", { session })}
      style={[styles.block, { backgroundColor: colors.surface }, style]}
    >
      <View style={[styles.tint, { backgroundColor: colors[color] + TINT_ALPHA }]}>
        {/* A line for each word, because a narrow column would otherwise wrap inside words. */}
        {title.split(/\s+/).map((word, index) => (
          <AppText
            key={index}
            variant="micro"
            color={color}
            isCompact
            isCentered
            style={[styles.word, isCancelled && styles.cancelled]}
          >
            {word}
          </AppText>
        ))}
        <AppText variant="caption" color={color} isCompact isCentered style={styles.word}>
          {isWebLink(location) ? t("online") : abbreviateRoom(location)}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: { position: "absolute", minHeight: 20, padding: 1 },
  tint: { flex: 1, paddingTop: 3, borderRadius: RADII.pill, overflow: "hidden" },
  word: { flexShrink: 0, fontSize: 10, lineHeight: 12, letterSpacing: -0.3 },
  cancelled: { textDecorationLine: "line-through" },
});
