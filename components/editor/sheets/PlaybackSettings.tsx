import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "@/components/common/Button";
import Card from "@/components/common/Card";
import CardList from "@/components/common/CardList";
import ListRow from "@/components/common/ListRow";
import ValueStepper from "@/components/scores/ValueStepper";
import { SPACING } from "@/constants/theme";
import { type EditorPlayback, hasVoice } from "@/hooks/editor/useEditorPlayback";
import { useScoreLabels } from "@/hooks/editor/useScoreLabels";
import type { EditorState } from "@/music/editing/editorState";
import { listWrittenVoices } from "@/music/harmony/scoreChords";
import { compareVoices } from "@/music/score/choralVoices";
import type { VoiceAddress } from "@/music/score/model";

import PanelKey from "../PanelKey";

const TEMPO_PERCENT = { min: 30, max: 200, step: 10 };
const SWITCH_ICONS = { mute: "volume-mute-outline", solo: "headset-outline" } as const;

type PlaybackSettingsProps = { state: EditorState; playback: EditorPlayback };

export default function PlaybackSettings({ state, playback }: PlaybackSettingsProps): ReactNode {
  const { t } = useTranslation("editor");
  const { formatVoice } = useScoreLabels(state.score);
  const { mixer, isPlaying, updateMixer, togglePlayback } = playback;
  const voices = listWrittenVoices(state.score);

  function renderSwitch(kind: "mute" | "solo", voice: VoiceAddress): ReactNode {
    const isSelected = hasVoice(mixer[kind], voice);
    const others = mixer[kind].filter((other) => compareVoices(other, voice) !== 0);
    return (
      <PanelKey
        label={`${t(`playback.${kind}`)}, ${formatVoice(voice)}`}
        caption={t(`playback.${kind}`)}
        symbol={SWITCH_ICONS[kind]}
        isSelected={isSelected}
        onPress={() => updateMixer(state, { [kind]: isSelected ? others : [...others, voice] })}
      />
    );
  }

  return (
    <>
      <Card>
        <ValueStepper
          {...TEMPO_PERCENT}
          title={t("percent", { value: mixer.tempoPercent })}
          subtitle={t("playback.tempo")}
          decrementLabel={t("playback.slower")}
          incrementLabel={t("playback.faster")}
          value={mixer.tempoPercent}
          onChange={(tempoPercent) => updateMixer(state, { tempoPercent })}
        />
      </Card>
      {voices.length > 0 && (
        <CardList>
          {voices.map((voice) => (
            <ListRow
              key={formatVoice(voice)}
              title={formatVoice(voice)}
              trailing={
                <View style={styles.switches}>
                  {renderSwitch("mute", voice)}
                  {renderSwitch("solo", voice)}
                </View>
              }
            />
          ))}
        </CardList>
      )}
      <Button
        label={t(isPlaying ? "stop" : "play")}
        icon={isPlaying ? "stop" : "play"}
        onPress={() => togglePlayback(state)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  switches: { flexDirection: "row", gap: SPACING.sm, marginVertical: -SPACING.xs },
});
