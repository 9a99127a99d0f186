import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import AppText from "@/components/common/AppText";
import Button from "@/components/common/Button";
import Card from "@/components/common/Card";
import IconButton from "@/components/common/IconButton";
import InlineNotice from "@/components/common/InlineNotice";
import { usePitchDetection } from "@/hooks/input/usePitchDetection";
import {
  calibrateReference,
  MAX_REFERENCE_HZ,
  MIN_REFERENCE_HZ,
} from "@/music/detection/calibration";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { updatePreferences } from "@/store/preferences.slice";

export default function ReferencePitchForm(): ReactNode {
  const { t } = useTranslation(["input", "common"]);
  const dispatch = useAppDispatch();
  const referenceHz = useAppSelector((state) => state.preferences.referenceHz);
  const [step, setStep] = useState<"idle" | "listening" | "notAnA">("idle");
  const setReferenceHz = (value: number): unknown =>
    dispatch(updatePreferences({ referenceHz: value }));

  const { status } = usePitchDetection((pitch) => {
    const calibratedHz = calibrateReference(pitch, referenceHz);
    setReferenceHz(calibratedHz ?? referenceHz);
    setStep(calibratedHz ? "idle" : "notAnA");
  }, step !== "idle");

  return (
    <>
      <Card style={styles.stepper}>
        <IconButton
          icon="remove"
          label={t("reference.lower")}
          variant="outline"
          isDisabled={referenceHz <= MIN_REFERENCE_HZ}
          onPress={() => setReferenceHz(referenceHz - 1)}
        />
        <AppText variant="title1">{t("hertz", { frequency: referenceHz })}</AppText>
        <IconButton
          icon="add"
          label={t("reference.raise")}
          variant="outline"
          isDisabled={referenceHz >= MAX_REFERENCE_HZ}
          onPress={() => setReferenceHz(referenceHz + 1)}
        />
      </Card>
      {step === "idle" ? (
        <Button
          label={t("reference.calibrate")}
          icon="mic-outline"
          variant="tonal"
          onPress={() => setStep("listening")}
        />
      ) : (
        <>
          {status === "denied" ? (
            <InlineNotice message={t("microphone.denied")} tone="warning" icon="mic-off-outline" />
          ) : (
            <InlineNotice message={t(`reference.${step}`)} tone="info" icon="mic" />
          )}
          <Button label={t("common:cancel")} variant="outline" onPress={() => setStep("idle")} />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
