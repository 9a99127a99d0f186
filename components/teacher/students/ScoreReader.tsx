import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import ActionBar from "@/components/common/ActionBar";
import Button from "@/components/common/Button";
import ColumnHighlight from "@/components/editor/canvas/ColumnHighlight";
import ScoreView from "@/components/score/ScoreView";
import { useScorePlayback } from "@/hooks/playback/useScorePlayback";
import type { Score } from "@/music/score/model";

const STAFF_SPACE = 9;

type ScoreReaderProps = { score: Score };

/** A score to read and play, without editing. */
export default function ScoreReader({ score }: ScoreReaderProps): ReactNode {
  const { t } = useTranslation("editor");
  const { isPlaying, cursor, playScore, stopPlayback } = useScorePlayback();
  return (
    <>
      <ScoreView
        score={score}
        staffSpace={STAFF_SPACE}
        focus={cursor && { measureIndex: cursor.measureIndex, staffIndex: 0 }}
        renderUnderlay={(system) => cursor && <ColumnHighlight system={system} time={cursor} />}
      />
      <ActionBar>
        {isPlaying ? (
          <Button label={t("stop")} icon="stop" variant="tonal" onPress={stopPlayback} />
        ) : (
          <Button label={t("play")} icon="play" variant="tonal" onPress={() => playScore(score)} />
        )}
      </ActionBar>
    </>
  );
}
