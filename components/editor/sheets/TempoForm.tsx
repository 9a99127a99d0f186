import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import Button from "@/components/common/Button";
import FormTextField from "@/components/common/FormTextField";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import { findAnnotation, setAnnotation } from "@/music/editing/annotations";

import type { SheetProps } from "../types";

const TEMPO_RANGE = { min: 20, max: 400 };
const MAX_WORDS_LENGTH = 60;

function isValidTempo(text: string): boolean {
  return text.trim() === "" || (Number(text) >= TEMPO_RANGE.min && Number(text) <= TEMPO_RANGE.max);
}

export default function TempoForm({ editor, onClose }: SheetProps): ReactNode {
  const { t } = useTranslation(["editor", "scores"]);
  const mark = findAnnotation(editor.state, "tempo");
  const form = useForm({
    defaultValues: { words: mark?.text ?? "", tempo: String(mark?.quartersPerMinute ?? "") },
  });
  const { submitForm } = useFormSubmit(form, async ({ words, tempo }) => {
    const content = { text: words.trim(), quartersPerMinute: Number(tempo) || undefined };
    editor.applyEdit((state) => setAnnotation(state, "tempo", content));
    onClose();
  });

  return (
    <>
      <FormTextField
        control={form.control}
        name="words"
        label={t("tempo.words")}
        placeholder="Andante"
        maxLength={MAX_WORDS_LENGTH}
      />
      <FormTextField
        control={form.control}
        name="tempo"
        rules={{ validate: (text) => isValidTempo(text) || t("tempo.invalid", TEMPO_RANGE) }}
        label={t("tempo.metronome")}
        hint={t("tempo.hint")}
        inputMode="numeric"
        onSubmitEditing={submitForm}
      />
      <Button label={t("scores:save")} onPress={submitForm} />
    </>
  );
}
