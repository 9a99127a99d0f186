import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import AppText from "@/components/common/AppText";
import Button from "@/components/common/Button";
import KeyPicker from "@/components/scores/KeyPicker";
import { findAnnotation, getAnalysisKey, setAnnotation } from "@/music/editing/annotations";
import { setNumeralKey } from "@/music/editing/labelTyping";
import { formatKey } from "@/music/theory/key";

import type { SheetProps } from "../types";

export default function AnalysisKeyForm({ editor, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation("editor");
  const [key, setKey] = useState(() => getAnalysisKey(editor.state));
  const label = findAnnotation(editor.state, "romanNumeral")?.text ?? "";

  function writeKey(isPivot: boolean): void {
    const text = setNumeralKey(label, formatKey(key), isPivot);
    editor.applyEdit((state) => setAnnotation(state, "romanNumeral", { text }));
    onClose();
  }

  return (
    <>
      <KeyPicker value={key} onChange={setKey} />
      <AppText variant="footnote" color="textMuted">
        {t("analysis.pivotHint")}
      </AppText>
      <Button label={t("analysis.setKey")} onPress={() => writeKey(false)} />
      <Button
        label={t("analysis.setPivot")}
        variant="tonal"
        isDisabled={label === ""}
        onPress={() => writeKey(true)}
      />
    </>
  );
}
