import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import BottomSheet from "@/components/common/BottomSheet";
import Button from "@/components/common/Button";
import ButtonRow from "@/components/common/ButtonRow";
import { useScoreTask } from "@/hooks/scores/useScoreTask";
import type { Score } from "@/music/score/model";
import { openScore } from "@/store/scores/scores";
import type { Homework } from "@/types/resources";

import SubmitPanel from "./SubmitPanel";

type DraftActionsProps = { homework: Homework; scoreId: string };

/** Open score and Submit, for the working score `scoreId`. */
export default function DraftActions({ homework, scoreId }: DraftActionsProps): ReactNode {
  const { t } = useTranslation("homework");
  const navigation = useNavigation();
  const runTask = useScoreTask();
  const [score, setScore] = useState<Score>();
  const closeSheet = (): void => setScore(undefined);

  async function openSheet(): Promise<void> {
    setScore((await runTask(openScore(scoreId)))?.score);
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={t("work.open")}
          variant="outline"
          isCompact
          onPress={() => navigation.navigate("ScoreEditor", { scoreId })}
        />
        <Button
          label={t(homework.submission ? "submit.again" : "submit.action")}
          isCompact
          onPress={() => void openSheet()}
        />
      </ButtonRow>
      {score && (
        <BottomSheet isVisible title={t("submit.title")} onClose={closeSheet}>
          <SubmitPanel
            homework={homework}
            work={{ kind: "score", score, scoreId }}
            onSubmitted={closeSheet}
          />
        </BottomSheet>
      )}
    </>
  );
}
