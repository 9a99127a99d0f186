import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import EmptyRow from "@/components/common/EmptyRow";
import { SPACING } from "@/constants/theme";
import { useAccount } from "@/context/SessionContext";
import type { Homework } from "@/types/resources";
import { findCurrentHomework } from "@/utils/homeworkDigest";

import ClassCard from "./ClassCard";

type ClassCardsProps = { homeworkList: readonly Homework[]; now: Date };

export default function ClassCards({ homeworkList, now }: ClassCardsProps): ReactNode {
  const { t } = useTranslation("home");
  const { classes } = useAccount().user;
  if (classes.length === 0) {
    return (
      <EmptyRow icon="people-outline" title={t("classes.empty")} hint={t("classes.emptyHint")} />
    );
  }
  return (
    <View style={styles.cards}>
      {classes.map((schoolClass) => (
        <ClassCard
          key={schoolClass.id}
          schoolClass={schoolClass}
          homework={findCurrentHomework(homeworkList, schoolClass.id, now)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
