import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import CardList from "@/components/common/CardList";
import InlineNotice from "@/components/common/InlineNotice";
import ListRow from "@/components/common/ListRow";
import SectionHeader from "@/components/common/SectionHeader";
import ScorePicker from "@/components/scores/ScorePicker";
import { extractMelody, listSingableVoices } from "@/music/pitchCheck/melody";
import type { Score } from "@/music/score/model";

type OwnVoiceChoicesProps = { onSelect: (melody: Score) => void };

/** Chooses one of the student's scores, then one of its voices. */
export default function OwnVoiceChoices({ onSelect }: OwnVoiceChoicesProps): ReactNode {
  const { t } = useTranslation(["pitchCheck", "common"]);
  const [score, setScore] = useState<Score>();
  if (!score) {
    return (
      <>
        <SectionHeader title={t("ownScores")} />
        <ScorePicker onSelect={setScore} />
      </>
    );
  }

  const voices = listSingableVoices(score);
  return (
    <>
      <SectionHeader
        title={score.title}
        trailing={
          <Button
            label={t("common:back")}
            variant="plain"
            isCompact
            onPress={() => setScore(undefined)}
          />
        }
      />
      {voices.length === 0 ? (
        <InlineNotice message={t("noNotes")} tone="warning" />
      ) : (
        <CardList>
          {voices.map((voice) => (
            <ListRow
              key={`${voice.staffIndex} ${voice.voiceIndex}`}
              title={t("staffVoice", { staff: voice.staffIndex + 1, voice: voice.voiceIndex + 1 })}
              onPress={() => onSelect(extractMelody(score, voice))}
            />
          ))}
        </CardList>
      )}
    </>
  );
}
