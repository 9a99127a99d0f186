import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import OptionRow from "@/components/common/OptionRow";
import { parseTimeSignature, type TimeSignature } from "@/music/score/timeSignature";

const METRES = "2/4 3/4 4/4 5/4 6/4 2/2 3/2 4/2 3/8 5/8 6/8 7/8 9/8 12/8".split(" ");

type MetreRowProps = { value: TimeSignature; onChange: (timeSignature: TimeSignature) => void };

export default function MetreRow({ value, onChange }: MetreRowProps): ReactNode {
  const { t } = useTranslation("scores");
  const currentMetre = `${value.numerator}/${value.denominator}`;
  return (
    <OptionRow
      title={t("metre")}
      icon="time-outline"
      options={[...new Set([...METRES, currentMetre])].map((metre) => ({
        value: metre,
        label: metre,
      }))}
      value={currentMetre}
      onChange={(metre) => onChange(parseTimeSignature(metre))}
    />
  );
}
