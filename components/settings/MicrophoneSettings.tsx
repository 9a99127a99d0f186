import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import BottomSheet from "@/components/common/BottomSheet";
import CardList from "@/components/common/CardList";
import IconTile from "@/components/common/IconTile";
import ListRow from "@/components/common/ListRow";
import SectionHeader from "@/components/common/SectionHeader";
import StatusPill from "@/components/common/StatusPill";
import { useDevice } from "@/context/DeviceContext";
import { useMicrophonePermission } from "@/hooks/input/useMicrophonePermission";
import { useAppSelector } from "@/store/hooks";

import ReferencePitchForm from "./ReferencePitchForm";

const PERMISSION_TONES = {
  undetermined: "neutral",
  granted: "primary",
  denied: "warning",
} as const;

export default function MicrophoneSettings(): ReactNode {
  const { t } = useTranslation("input");
  const { microphone } = useDevice();
  const { permission, requestPermission } = useMicrophonePermission();
  const referenceHz = useAppSelector((state) => state.preferences.referenceHz);
  const [isTuning, setIsTuning] = useState(false);
  return (
    <>
      <SectionHeader title={t("microphone.title")} />
      <CardList>
        <ListRow
          title={t("microphone.access")}
          subtitle={t(permission === "denied" ? "microphone.denied" : "microphone.privacy")}
          leading={<IconTile icon="mic-outline" />}
          trailing={
            permission && (
              <StatusPill
                label={t(`microphone.permissions.${permission}`)}
                tone={PERMISSION_TONES[permission]}
              />
            )
          }
          onPress={
            permission === "undetermined" ? requestPermission : () => microphone.openSettings()
          }
        />
        <ListRow
          title={t("reference.title")}
          value={t("hertz", { frequency: referenceHz })}
          leading={<IconTile icon="pulse-outline" />}
          onPress={() => setIsTuning(true)}
        />
      </CardList>
      <BottomSheet
        isVisible={isTuning}
        title={t("reference.title")}
        onClose={() => setIsTuning(false)}
      >
        <ReferencePitchForm />
      </BottomSheet>
    </>
  );
}
