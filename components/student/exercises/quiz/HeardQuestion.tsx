import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";

import ScoreThumbnail from "@/components/score/ScoreThumbnail";
import { SPACING } from "@/constants/theme";
import { useQuizText } from "@/hooks/exercises/useQuizText";
import { useRunnerLayout } from "@/hooks/exercises/useRunnerLayout";
import { useNotePlayer } from "@/hooks/playback/useNotePlayer";
import { createChordScore, listMidiChords } from "@/music/exercises/quiz/notation";
import {
  type ChordSequence,
  isPlayed,
  type Question,
  type QuizResponse,
} from "@/music/exercises/quiz/question";
import { findResponseSound } from "@/music/exercises/quiz/responses";

import PlayButton from "../PlayButton";
import TaskPrompt from "../TaskPrompt";

const STAFF_SCALE = 1.3;
/** Both in staff spaces. */
const STAFF_WIDTH = 20;
const STAFF_BOX_HEIGHT = 11;

type HeardQuestionProps = {
  question: Question;
  sound: ChordSequence;
  response: QuizResponse;
  instructions: string;
};

/** Plays an ear-training question, and shows its first note or the notes played in answer. */
export default function HeardQuestion({
  question,
  sound,
  response,
  instructions,
}: HeardQuestionProps): ReactNode {
  const { t } = useTranslation("quiz");
  const text = useQuizText();
  const { isShort, staffSpace: baseStaffSpace } = useRunnerLayout();
  const player = useNotePlayer();
  const staffSpace = isShort ? baseStaffSpace : baseStaffSpace * STAFF_SCALE;
  // A chosen name is not drawn: only played notes need to be checked by eye.
  const playedSound = isPlayed(response) && findResponseSound(question, response);

  const playSound = (): void => void player.playChords(listMidiChords(sound));
  const playOnArrival = useEffectEvent(playSound);
  useEffect(() => playOnArrival(), [sound]);

  const replayButton = (
    <PlayButton label={t("replay")} player={player} isIconOnly={isShort} onPlay={playSound} />
  );
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <TaskPrompt
        task={text.formatQuestion(question)}
        instructions={isShort ? undefined : instructions}
        action={isShort && replayButton}
      />
      <View style={styles.stage}>
        <View style={{ width: STAFF_WIDTH * staffSpace }}>
          <ScoreThumbnail
            score={playedSound ? createChordScore(playedSound) : question.score}
            height={STAFF_BOX_HEIGHT * staffSpace}
            staffSpace={staffSpace}
          />
        </View>
        {!isShort && replayButton}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.md },
  stage: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.md },
});
