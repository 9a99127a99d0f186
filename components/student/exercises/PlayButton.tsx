import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";

import Button from "@/components/common/Button";
import IconButton from "@/components/common/IconButton";

type PlayButtonProps = {
  label: string;
  player: { isPlaying: boolean; stopPlayback: () => void };
  onPlay: () => void;
  isIconOnly?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Starts a sound and, while `player` plays, stops it. */
export default function PlayButton({
  label,
  player,
  onPlay,
  isIconOnly,
  style,
}: PlayButtonProps): ReactNode {
  const { t } = useTranslation("exercises");
  const icon = player.isPlaying ? "stop" : "volume-medium";
  const onPress = player.isPlaying ? player.stopPlayback : onPlay;
  const name = player.isPlaying ? t("stop") : label;
  if (isIconOnly) {
    return <IconButton label={name} icon={icon} variant="tonal" onPress={onPress} />;
  }
  return (
    <Button label={name} icon={icon} variant="tonal" isCompact style={style} onPress={onPress} />
  );
}
