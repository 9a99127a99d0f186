import { useIsFocused } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import AppText from "@/components/common/AppText";
import { RADII, SPACING } from "@/constants/theme";
import { useDevice } from "@/context/DeviceContext";
import { useAccount } from "@/context/SessionContext";
import { createStyleHook, useTheme } from "@/context/ThemeContext";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { fetchVideoUrl } from "@/services/book.service";
import type { VideoStatus } from "@/services/device/types";
import { selectIsOnline } from "@/store/connectivity";
import { useAppSelector } from "@/store/hooks";

import VideoPoster from "./VideoPoster";

type ChapterVideoProps = { chapterId: string };

/** Downloads nothing until it is started. After a failure it resumes with a new link. */
export default function ChapterVideo({ chapterId }: ChapterVideoProps): ReactNode {
  const { t } = useTranslation(["book", "common"]);
  const styles = useStyles();
  const { colors } = useTheme();
  const { VideoSurface } = useDevice();
  const { session } = useAccount();
  const isFocused = useIsFocused();
  const isOnline = useAppSelector(selectIsOnline);
  const [stream, setStream] = useState<{ status: VideoStatus; url?: string }>();
  const [resumeSec, setResumeSec] = useState(0);
  useAnnouncement(stream?.status === "failed" ? t("video.failed") : undefined);

  function startVideo(): void {
    setStream({ status: "buffering" });
    fetchVideoUrl(session, chapterId).then(
      (url) => setStream({ status: "buffering", url }),
      () => setStream({ status: "failed" }),
    );
  }

  function updateStatus(status: VideoStatus, positionSec: number): void {
    // Only `startVideo` clears a failure; a failed player can still report another status.
    setStream((current) => (current?.status === "failed" ? current : { ...current, status }));
    // A player that has failed can report positionSec=0.
    if (positionSec > 0) {
      setResumeSec(positionSec);
    }
  }

  if (stream && stream.status !== "failed") {
    return (
      <View style={styles.frame}>
        {stream.url && (
          <VideoSurface
            url={stream.url}
            startSec={resumeSec}
            isActive={isFocused}
            onStatusChange={updateStatus}
          />
        )}
        {stream.status === "buffering" && (
          <View role="status" style={styles.status}>
            <ActivityIndicator aria-hidden color={colors.onHero} />
            <AppText variant="label" color="onHero">
              {t(isOnline ? "video.buffering" : "common:offline")}
            </AppText>
          </View>
        )}
      </View>
    );
  }
  if (!isOnline) {
    return (
      <VideoPoster
        icon="cloud-offline-outline"
        title={t("common:offline")}
        hint={t("video.offlineHint")}
      />
    );
  }
  return stream ? (
    <VideoPoster
      icon="refresh"
      title={t("video.failed")}
      hint={t("video.failedHint")}
      onPress={startVideo}
    />
  ) : (
    <VideoPoster
      icon="play"
      title={t("video.play")}
      hint={t("video.playHint")}
      onPress={startVideo}
    />
  );
}

const useStyles = createStyleHook(({ colors }) =>
  StyleSheet.create({
    frame: {
      aspectRatio: 16 / 9,
      overflow: "hidden",
      borderRadius: RADII.card,
      backgroundColor: colors.heroStart,
    },
    status: {
      position: "absolute",
      top: SPACING.md,
      left: SPACING.md,
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.sm,
      padding: SPACING.sm,
      borderRadius: RADII.control,
      backgroundColor: colors.heroEnd,
      pointerEvents: "none",
    },
  }),
);
