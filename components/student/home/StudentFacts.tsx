import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Avatar from "@/components/common/Avatar";
import { GRADES } from "@/constants/exercises";
import { RADII } from "@/constants/theme";
import { useAccount } from "@/context/SessionContext";
import { createStyleHook } from "@/context/ThemeContext";
import { useOpenSchoolScreen } from "@/hooks/useOpenSchoolScreen";
import type { Progress } from "@/types/resources";

import GradeRing from "./GradeRing";
import HeroFact from "./HeroFact";

type StudentFactsProps = { progress: Progress | undefined; isLoading: boolean };

/** The student's grade and teacher, in Home's hero. */
export default function StudentFacts({ progress, isLoading }: StudentFactsProps): ReactNode {
  const { t } = useTranslation(["home", "progress"]);
  const styles = useStyles();
  const openSchoolScreen = useOpenSchoolScreen();
  const { teacher } = useAccount().user;
  const grade = progress?.yearGrade?.grade;
  const gradeText = grade
    ? `${grade} ${t("progress:outOf", { total: GRADES.length })}`
    : t("progress:notRankedShort");
  const placeholder = isLoading ? "…" : t("gradeUnavailable");
  return (
    <>
      <HeroFact
        label={t("currentGrade")}
        value={progress ? gradeText : placeholder}
        leading={<GradeRing grade={grade} />}
        onPress={() => openSchoolScreen({ screen: "Progress" })}
      />
      {teacher && (
        <HeroFact
          label={t("yourTeacher")}
          value={teacher.displayName}
          leading={
            <View style={styles.avatar}>
              <Avatar name={teacher.displayName} size={34} />
            </View>
          }
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({ avatar: { borderRadius: RADII.hero, backgroundColor: colors.surface } }),
);
