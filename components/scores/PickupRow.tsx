import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import OptionRow from "@/components/common/OptionRow";
import { getValueTicks, type Ticks } from "@/music/score/duration";
import { getFullMeasureTicks, type TimeSignature } from "@/music/score/timeSignature";

const UNITS = ["quarter", "eighth", "16th"] as const;
const PICKUP_TICKS = [1, 2, 4, 6, 8, 10, 12].map((count) => count * getValueTicks("16th"));

type PickupRowProps = {
  timeSignature: TimeSignature;
  /** 0 for no pickup. */
  value: Ticks;
  onChange: (ticks: Ticks) => void;
};

export default function PickupRow({ timeSignature, value, onChange }: PickupRowProps): ReactNode {
  const { t } = useTranslation("scores");
  const lengths = PICKUP_TICKS.filter((ticks) => ticks < getFullMeasureTicks(timeSignature));

  function formatLength(ticks: Ticks): string {
    const unit = UNITS.find((candidate) => ticks % getValueTicks(candidate) === 0) ?? "16th";
    return ticks === 0
      ? t("pickup.none")
      : t(`pickup.${unit}`, { count: ticks / getValueTicks(unit) });
  }

  return (
    <OptionRow
      title={t("pickup.title")}
      icon="play-skip-forward-outline"
      options={[...new Set([0, ...lengths, value])].map((ticks) => ({
        value: ticks,
        label: formatLength(ticks),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
