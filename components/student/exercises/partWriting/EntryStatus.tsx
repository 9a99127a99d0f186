import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import type { PartWritingEntry } from "@/hooks/exercises/usePartWritingEntry";
import { useRunnerLayout } from "@/hooks/exercises/useRunnerLayout";
import type { ScorePlayback } from "@/hooks/playback/useScorePlayback";
import { useLocale } from "@/hooks/useLocale";
import { findCaretPitch } from "@/music/exercises/partWriting/entry";
import { formatPitchName } from "@/music/theory/noteNames";

import PlayButton from "../PlayButton";
import RunnerStatus from "../RunnerStatus";

type EntryStatusProps = { entry: PartWritingEntry; playback: ScorePlayback };

/** Says where the caret is, chooses where it goes next, and plays the answer. */
export default function EntryStatus({ entry, playback }: EntryStatusProps): ReactNode {
  const { t } = useTranslation(["exercises", "notation"]);
  const { noteNaming } = useLocale();
  const { isShort } = useRunnerLayout();
  const { task, score, caret } = entry.state;
  const pitch = findCaretPitch(entry.state);
  const voiceName = t(`notation:voices.${caret.voice}`);
  const isByChord = entry.order === "byChord";

  return (
    <RunnerStatus
      position={t("runner.chordPosition", { number: caret.position + 1, total: task.slots.length })}
      detail={pitch ? `${voiceName} · ${formatPitchName(pitch, noteNaming)}` : voiceName}
    >
      <Button
        label={t(`runner.${entry.order}`)}
        icon={isByChord ? "swap-vertical" : "swap-horizontal"}
        variant="outline"
        isCompact
        onPress={() => entry.setOrder(isByChord ? "byVoice" : "byChord")}
      />
      <PlayButton
        label={t("play")}
        player={playback}
        isIconOnly={isShort}
        onPlay={() => playback.playScore(score)}
      />
    </RunnerStatus>
  );
}
