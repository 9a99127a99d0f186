import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import ListRow from "@/components/common/ListRow";
import Touchable from "@/components/common/Touchable";
import { SPACING } from "@/constants/theme";
import { useAccount } from "@/context/SessionContext";
import { useTheme } from "@/context/ThemeContext";
import type { ClassSession } from "@/types/resources";
import { getSessionColor, isWebLink } from "@/utils/timetable";

import SessionStatus from "./SessionStatus";

type SessionRowProps = { session: ClassSession };

export default function SessionRow({ session }: SessionRowProps): ReactNode {
  const { t } = useTranslation("timetable");
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isOwn = useAccount().user.id === session.teacherId;
  const location = isWebLink(session.location) ? t("online") : session.location;
  return (
    <Touchable onPress={() => navigation.navigate("SessionDetail", { session })}>
      <ListRow
        title={session.title}
        subtitle={`${location} · ${isOwn ? session.className : session.teacherName}`}
        leading={
          <View style={styles.period}>
            <View>
              <AppText variant="label" style={styles.time}>
                {session.startTime}
              </AppText>
              <AppText color="textMuted" style={styles.time}>
                {session.endTime}
              </AppText>
            </View>
            <View style={[styles.bar, { backgroundColor: colors[getSessionColor(session)] }]} />
          </View>
        }
        trailing={<SessionStatus session={session} />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  period: { flexDirection: "row", gap: SPACING.sm },
  time: { fontSize: 13, fontVariant: ["tabular-nums"] },
  bar: { width: 3, marginVertical: 2, borderRadius: 2 },
});
