import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useScoreLabels } from "@/hooks/editor/useScoreLabels";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useLocale } from "@/hooks/useLocale";
import { ENTRY_VALUES } from "@/music/editing/editorSession";
import { type EditorState, findSelectedEvent } from "@/music/editing/editorState";
import { formatPitchName } from "@/music/theory/noteNames";

type SelectionAnnouncerProps = { state: EditorState };

/** Stands for the score in a screen reader, and speaks the selected note whenever it changes. */
export default function SelectionAnnouncer({ state }: SelectionAnnouncerProps): ReactNode {
  const { t } = useTranslation("editor");
  const { noteNaming } = useLocale();
  const { formatTime, formatVoice } = useScoreLabels(state.score);
  const position = state.selection ?? state.caret;
  const event = findSelectedEvent(state);
  const value = ENTRY_VALUES.find((candidate) => candidate === event?.duration.value);
  const description = [
    event?.notes.map(({ pitch }) => formatPitchName(pitch, noteNaming)).join(" ") ?? t("keys.rest"),
    value && t(`values.${value}`),
    event?.duration.dotCount && t(event.duration.dotCount > 1 ? "keys.doubleDot" : "keys.dot"),
    formatVoice(position),
    formatTime(position),
  ]
    .filter(Boolean)
    .join(", ");
  useAnnouncement(description);
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      testID="selection"
      style={StyleSheet.absoluteFill}
    />
  );
}
