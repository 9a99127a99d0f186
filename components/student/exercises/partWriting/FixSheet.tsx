import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "@/components/common/AppText";
import BottomSheet from "@/components/common/BottomSheet";
import Card from "@/components/common/Card";
import CardList from "@/components/common/CardList";
import ListRow from "@/components/common/ListRow";
import MarkUnderlay from "@/components/harmony/MarkUnderlay";
import { findMarkColor, type ScoreMark } from "@/components/harmony/scoreMark";
import StaticScore from "@/components/score/StaticScore";
import { useScorePlayback } from "@/hooks/playback/useScorePlayback";
import { useLocale } from "@/hooks/useLocale";
import { listChangedNotes } from "@/music/exercises/partWriting/findings";
import { createTaskScore, getScorePosition } from "@/music/exercises/partWriting/taskScore";
import { findClosestRealisation } from "@/music/harmony/solver/closestRealisation";
import type { PartWritingTask } from "@/music/harmony/task";
import type { Voicing } from "@/music/harmony/voices";
import { formatPitchName } from "@/music/theory/noteNames";

import PassageHighlight from "../PassageHighlight";
import PlayButton from "../PlayButton";
import TaskPrompt from "../TaskPrompt";

const STAFF_SPACE = 8;

type FixSheetProps = { task: PartWritingTask; answer: readonly Voicing[]; onClose: () => void };

/** The error-free realisation closest to `answer`, with its changed notes marked and listed. */
export default function FixSheet({ task, answer, onClose }: FixSheetProps): ReactNode {
  const { t } = useTranslation(["exercises", "notation"]);
  const { figureConvention, noteNaming } = useLocale();
  const playback = useScorePlayback();
  const [fix] = useState(() => findClosestRealisation(task, answer));
  if (!fix) {
    return (
      <BottomSheet isVisible title={t("fix.title")} onClose={onClose}>
        <AppText>{t("fix.notFound")}</AppText>
      </BottomSheet>
    );
  }

  const score = createTaskScore(task, fix, figureConvention);
  const changedNotes = listChangedNotes(answer, fix);
  const marks = changedNotes.map((note, index): ScoreMark => ({
    number: index + 1,
    tone: "primary",
    positions: [getScorePosition(task, note)],
  }));
  const replacementRows = changedNotes.flatMap(({ position, voice, pitch }) => {
    const writtenPitch = answer[position]?.[voice];
    return writtenPitch ? (
      <ListRow
        key={`${position} ${voice}`}
        title={t("fix.note", { number: position + 1, voice: t(`notation:voices.${voice}`) })}
        value={`${formatPitchName(writtenPitch, noteNaming)} → ${formatPitchName(pitch, noteNaming)}`}
      />
    ) : (
      []
    );
  });

  return (
    <BottomSheet isVisible title={t("fix.title")} onClose={onClose}>
      <TaskPrompt
        task={t("fix.changedNotes", { count: changedNotes.length })}
        instructions={t("fix.hint")}
        action={
          <PlayButton
            label={t("play")}
            player={playback}
            onPlay={() => playback.playScore(score)}
          />
        }
      />
      <Card>
        <StaticScore
          score={score}
          staffSpace={STAFF_SPACE}
          getEventColor={(position) => findMarkColor(marks, position)}
          renderUnderlay={(system) => (
            <>
              <MarkUnderlay system={system} marks={marks} />
              <PassageHighlight system={system} start={playback.cursor} color="info" />
            </>
          )}
        />
      </Card>
      {replacementRows.length > 0 && <CardList>{replacementRows}</CardList>}
    </BottomSheet>
  );
}
