import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import AppBar from "@/components/common/AppBar";
import IconButton from "@/components/common/IconButton";
import { SPACING } from "@/constants/theme";
import type { SaveStatus } from "@/hooks/editor/useAutosave";
import type { EditorPlayback } from "@/hooks/editor/useEditorPlayback";
import type { ScoreEditor } from "@/hooks/editor/useScoreEditor";
import { getBarAndBeat } from "@/hooks/editor/useScoreLabels";
import { redoEdit, undoEdit } from "@/music/editing/editorSession";

/** Below this window width the subtitle has room for the save status only. */
const MIN_LOCATION_WIDTH = 360;

type EditorBarProps = {
  editor: ScoreEditor;
  playback: EditorPlayback;
  saveStatus: SaveStatus;
  onOpenMenu: () => void;
};

export default function EditorBar({
  editor,
  playback,
  saveStatus,
  onOpenMenu,
}: EditorBarProps): ReactNode {
  const { t } = useTranslation(["editor", "notation"]);
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { session, state, runCommand } = editor;
  const status = t(`saveStatus.${saveStatus}`);
  const location = t("location", getBarAndBeat(state.score, state.caret));
  return (
    <AppBar
      title={state.score.title}
      subtitle={width < MIN_LOCATION_WIDTH ? status : `${location} · ${status}`}
      onBack={navigation.goBack}
    >
      <View style={styles.actions}>
        <IconButton
          icon="arrow-undo-outline"
          label={t("notation:undo")}
          isDisabled={session.history.past.length === 0}
          onPress={() => runCommand(undoEdit)}
        />
        <IconButton
          icon="arrow-redo-outline"
          label={t("notation:redo")}
          isDisabled={session.history.future.length === 0}
          onPress={() => runCommand(redoEdit)}
        />
        <IconButton
          icon={playback.isPlaying ? "stop" : "play"}
          label={t(playback.isPlaying ? "stop" : "play")}
          variant="tonal"
          onPress={() => playback.togglePlayback(state)}
        />
        <IconButton icon="ellipsis-vertical" label={t("sheets.menu")} onPress={onOpenMenu} />
      </View>
    </AppBar>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: "row", marginRight: -SPACING.md } });
