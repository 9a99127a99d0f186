import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import CardList from "@/components/common/CardList";
import RadioRow from "@/components/common/RadioRow";
import type { SeriesScope } from "@/types/resources";

const SCOPES: readonly SeriesScope[] = ["single", "following"];

type ScopePickerProps = { value: SeriesScope; onChange: (scope: SeriesScope) => void };

/** Chooses which sessions of a weekly series a change applies to. */
export default function ScopePicker({ value, onChange }: ScopePickerProps): ReactNode {
  const { t } = useTranslation("timetable");
  return (
    <CardList>
      {SCOPES.map((scope) => (
        <RadioRow
          key={scope}
          title={t(`scopes.${scope}`)}
          isSelected={scope === value}
          onSelect={() => onChange(scope)}
        />
      ))}
    </CardList>
  );
}
