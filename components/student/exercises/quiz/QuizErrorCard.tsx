import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import FindingCard from "@/components/harmony/FindingCard";
import { SPACING } from "@/constants/theme";
import { useQuizText } from "@/hooks/exercises/useQuizText";
import { useNotePlayer } from "@/hooks/playback/useNotePlayer";
import type { QuizError } from "@/music/exercises/quiz/grading";
import { listMidiChords } from "@/music/exercises/quiz/notation";
import type { Question, QuizResponse } from "@/music/exercises/quiz/question";
import { findResponseSound } from "@/music/exercises/quiz/responses";
import { createExcerpt } from "@/music/playback/excerpt";

import PlayButton from "../PlayButton";
import AnswerTile from "./AnswerTile";
import QuestionExcerpt from "./QuestionExcerpt";

type QuizErrorCardProps = { error: QuizError; question: Question; response: QuizResponse };

/** Sets the expected answer beside the given one, in words, on a staff and in sound. */
export default function QuizErrorCard({
  error,
  question,
  response,
}: QuizErrorCardProps): ReactNode {
  const { t } = useTranslation(["quiz", "exercises"]);
  const text = useQuizText();
  const player = useNotePlayer();
  const { sound, score, passage } = question;
  const responseSound = sound && findResponseSound(question, response);
  const explanation =
    error.rule === "outOfTune" ? t("outOfTuneHint") : text.findExplanation(question);

  function playAnswers(): void {
    if (sound) {
      player.playChords(listMidiChords([...sound, [], ...(responseSound ?? [])]));
    } else {
      player.playNotes(createExcerpt(score, passage).notes);
    }
  }

  return (
    <FindingCard
      title={text.formatQuestion(question)}
      mark={{ number: error.position + 1, tone: "danger" }}
    >
      {!sound && <QuestionExcerpt question={question} />}
      <View style={styles.answers}>
        <AnswerTile
          caption={t("expected")}
          answer={text.formatExpected(question)}
          sound={sound}
          tone="primary"
        />
        <AnswerTile
          caption={t("answered")}
          answer={text.formatResponse(question, response)}
          sound={responseSound}
          tone="danger"
        />
      </View>
      {explanation ? <AppText color="textSecondary">{explanation}</AppText> : null}
      <PlayButton
        label={responseSound ? t("hearBoth") : t("exercises:result.hear")}
        player={player}
        onPlay={playAnswers}
      />
    </FindingCard>
  );
}

const styles = StyleSheet.create({ answers: { flexDirection: "row", gap: SPACING.sm } });
