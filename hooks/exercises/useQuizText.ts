import { useTranslation } from "react-i18next";

import { createQuizText, type QuizText } from "@/utils/quizText";

import { useLocale } from "../useLocale";

export function useQuizText(): QuizText {
  const { t } = useTranslation("quiz");
  return createQuizText(t, useLocale().noteNaming);
}
