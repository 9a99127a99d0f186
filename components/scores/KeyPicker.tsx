import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import Card from "@/components/common/Card";
import SegmentedControl from "@/components/common/SegmentedControl";
import { useLocale } from "@/hooks/useLocale";
import { createKey, getKeyFifths, type Key } from "@/music/theory/key";
import { formatNoteName } from "@/music/theory/noteNames";

import ValueStepper from "./ValueStepper";

const MAX_FIFTHS = 7;
const MODES = ["major", "minor"] as const;

type KeyPickerProps = { value: Key; onChange: (key: Key) => void };

/** Steps around the circle of fifths. A change of mode keeps the signature. */
export default function KeyPicker({ value, onChange }: KeyPickerProps): ReactNode {
  const { t } = useTranslation("scores");
  const tonic = formatNoteName(value.tonic, useLocale().noteNaming);
  const fifths = getKeyFifths(value);
  const signature = t(fifths > 0 ? "key.sharps" : "key.flats", { count: Math.abs(fifths) });
  return (
    <Card>
      <ValueStepper
        title={t(`key.names.${value.mode}`, { tonic })}
        subtitle={fifths === 0 ? t("key.noAccidentals") : signature}
        decrementLabel={t("key.flatten")}
        incrementLabel={t("key.sharpen")}
        value={fifths}
        min={-MAX_FIFTHS}
        max={MAX_FIFTHS}
        onChange={(newFifths) => onChange(createKey(newFifths, value.mode))}
      />
      <SegmentedControl
        label={t("key.mode")}
        options={MODES.map((mode) => ({ value: mode, label: t(`key.modes.${mode}`) }))}
        value={value.mode}
        onChange={(mode) => onChange(createKey(fifths, mode))}
      />
    </Card>
  );
}
