import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppBar from "@/components/common/AppBar";
import Avatar from "@/components/common/Avatar";
import Screen from "@/components/common/Screen";
import SegmentedControl from "@/components/common/SegmentedControl";
import StudentProgress from "@/components/teacher/students/StudentProgress";
import StudentScores from "@/components/teacher/students/StudentScores";
import StudentSubmissions from "@/components/teacher/students/StudentSubmissions";
import { MAX_CONTENT_WIDTH, SPACING } from "@/constants/theme";
import type { RootScreenProps } from "@/types/navigation";

const SECTIONS = ["progress", "submissions", "scores"] as const;

export default function StudentScreen({
  navigation,
  route,
}: RootScreenProps<"Student">): ReactNode {
  const { t } = useTranslation("students");
  const { student } = route.params;
  const [section, setSection] = useState<(typeof SECTIONS)[number]>("progress");
  return (
    <Screen>
      <AppBar
        title={student.displayName}
        subtitle={student.schoolClass?.name ?? t("noClass")}
        onBack={navigation.goBack}
      >
        <Avatar name={student.displayName} />
      </AppBar>
      <View style={styles.sections}>
        <SegmentedControl
          label={student.displayName}
          options={SECTIONS.map((value) => ({ value, label: t(`sections.${value}`) }))}
          value={section}
          onChange={setSection}
        />
      </View>
      {section === "progress" && <StudentProgress student={student} />}
      {section === "submissions" && <StudentSubmissions student={student} />}
      {section === "scores" && <StudentScores student={student} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {
    width: "100%",
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: "center",
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
});
