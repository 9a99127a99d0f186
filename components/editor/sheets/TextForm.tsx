import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import TextField from "@/components/common/TextField";
import { findAnnotation, setAnnotation } from "@/music/editing/annotations";

import type { SheetProps } from "../types";

const MAX_TEXT_LENGTH = 120;

export default function TextForm({ editor, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation(["editor", "scores"]);
  const [text, setText] = useState(findAnnotation(editor.state, "text")?.text ?? "");

  function saveText(): void {
    editor.applyEdit((state) => setAnnotation(state, "text", { text: text.trim() }));
    onClose();
  }

  return (
    <>
      <TextField
        label={t("keys.text")}
        hint={t("analysis.textHint")}
        maxLength={MAX_TEXT_LENGTH}
        autoFocus
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveText}
      />
      <Button label={t("scores:save")} onPress={saveText} />
    </>
  );
}
