import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/constants/theme";
import { useDraftScoreId } from "@/hooks/homework/useDraftScoreId";
import type { Homework } from "@/types/resources";

import DraftActions from "./DraftActions";
import HomeworkRow from "./HomeworkRow";

type HomeworkListItemProps = { homework: Homework };

export default function HomeworkListItem({ homework }: HomeworkListItemProps): ReactNode {
  const scoreId = useDraftScoreId(homework);
  return (
    <>
      <HomeworkRow homework={homework} />
      {scoreId !== undefined && !homework.submission && (
        <View style={styles.actions}>
          <DraftActions key={homework.id} homework={homework} scoreId={scoreId} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ actions: { padding: SPACING.md, paddingTop: 0 } });
