import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import Icon from "@/components/common/Icon";
import ProgressBar from "@/components/common/ProgressBar";
import Touchable from "@/components/common/Touchable";
import { SPACING } from "@/constants/theme";
import type { Homework, SchoolClass } from "@/types/resources";

type ClassCardProps = { schoolClass: SchoolClass; homework: Homework | undefined };

/** A class, and how much of `homework` it has handed in. */
export default function ClassCard({ schoolClass, homework }: ClassCardProps): ReactNode {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const counts = homework?.counts;
  const submittedRatio = counts?.studentCount ? counts.submittedCount / counts.studentCount : 0;
  return (
    <Touchable
      onPress={() => navigation.navigate("SchoolClass", { schoolClass })}
      style={styles.cell}
    >
      <Card style={styles.card}>
        <View>
          <View style={styles.header}>
            <AppText variant="label" style={styles.name}>
              {schoolClass.name}
            </AppText>
            <Icon name="chevron-forward" size={16} color="textMuted" />
          </View>
          <AppText variant="footnote" color="textMuted">
            {counts ? t("classes.handedIn", counts) : t("classes.noHomework")}
          </AppText>
        </View>
        {homework && <ProgressBar label={homework.title} ratio={submittedRatio} />}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: "40%" },
  card: { flexGrow: 1, justifyContent: "space-between" },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  name: { flex: 1 },
});
