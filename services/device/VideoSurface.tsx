import { useEventListener } from "expo";
import { useVideoPlayer, type VideoPlayerStatus, VideoView } from "expo-video";
import { type ReactNode, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";

import type { VideoStatus, VideoSurfaceProps } from "./types";

const STATUSES: Record<VideoPlayerStatus, VideoStatus> = {
  // Android reports "idle" at the end of the video.
  idle: "ready",
  loading: "buffering",
  readyToPlay: "ready",
  error: "failed",
};

export default function VideoSurface({
  url,
  startSec,
  isActive,
  onStatusChange,
}: VideoSurfaceProps): ReactNode {
  const player = useVideoPlayer(url);
  const hasStarted = useRef(false);

  useEventListener(player, "statusChange", ({ status }) => {
    onStatusChange(STATUSES[status], player.currentTime);
    if (status === "readyToPlay" && !hasStarted.current) {
      hasStarted.current = true;
      player.seekBy(startSec);
      if (isActive) {
        player.play();
      }
    }
  });
  useEffect(() => {
    if (!isActive) {
      player.pause();
    }
  }, [isActive, player]);

  return <VideoView player={player} fullscreenOptions={{ enable: true }} style={styles.video} />;
}

const styles = StyleSheet.create({ video: { width: "100%", aspectRatio: 16 / 9 } });
