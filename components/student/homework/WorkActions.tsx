import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import BottomSheet from "@/components/common/BottomSheet";
import Button from "@/components/common/Button";
import WorkPicker from "@/components/homework/WorkPicker";
import NewScoreForm from "@/components/scores/NewScoreForm";
import { SPACING } from "@/constants/theme";
import { useDraftScoreId } from "@/hooks/homework/useDraftScoreId";
import { useScoreTask } from "@/hooks/scores/useScoreTask";
import type { Work } from "@/store/homework/submitWork";
import { copyAttachedScore, createWorkingScore } from "@/store/homework/workingScore";
import type { AppThunk } from "@/store/types";
import type { Homework } from "@/types/resources";

import DraftActions from "./DraftActions";
import SubmitPanel from "./SubmitPanel";

type WorkActionsProps = { homework: Homework };

/** The ways to start, continue and hand in homework that is not corrected yet. */
export default function WorkActions({ homework }: WorkActionsProps): ReactNode {
  const { t } = useTranslation("homework");
  const navigation = useNavigation();
  const runTask = useScoreTask();
  const draftScoreId = useDraftScoreId(homework);
  const [sheet, setSheet] = useState<"newScore" | "submit">();
  const [work, setWork] = useState<Work>();
  const [isStarting, setIsStarting] = useState(false);
  const hasScore = homework.scoreTitle !== null;
  const startKey = homework.submission ? "work.restart" : "work.start";

  function closeSheet(): void {
    setSheet(undefined);
    setWork(undefined);
  }

  async function startScore(task: AppThunk<Promise<string>>): Promise<void> {
    closeSheet();
    setIsStarting(true);
    const scoreId = await runTask(task);
    setIsStarting(false);
    if (scoreId) {
      navigation.navigate("ScoreEditor", { scoreId });
    }
  }

  return (
    <View style={styles.actions}>
      {draftScoreId ? (
        <DraftActions homework={homework} scoreId={draftScoreId} />
      ) : (
        <Button
          label={t(hasScore ? startKey : "work.newScore")}
          icon="create-outline"
          variant={homework.submission ? "outline" : "filled"}
          isLoading={isStarting}
          onPress={() =>
            hasScore ? void startScore(copyAttachedScore(homework)) : setSheet("newScore")
          }
        />
      )}
      <Button
        label={t(homework.submission ? "work.replace" : "work.attach")}
        icon="attach"
        variant="plain"
        isCompact
        onPress={() => setSheet("submit")}
      />
      {sheet && (
        <BottomSheet
          isVisible
          title={t(sheet === "submit" ? "submit.title" : "work.newScore")}
          onClose={closeSheet}
        >
          {sheet === "newScore" && (
            <NewScoreForm
              defaultTitle={homework.title}
              onCreate={(score) =>
                void startScore(
                  createWorkingScore(homework.id, {
                    ...score,
                    title: score.title.trim() || homework.title,
                  }),
                )
              }
            />
          )}
          {sheet === "submit" && !work && <WorkPicker onSelect={setWork} />}
          {work && <SubmitPanel homework={homework} work={work} onSubmitted={closeSheet} />}
        </BottomSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: SPACING.xs } });
