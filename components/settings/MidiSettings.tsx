import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import CardList from "@/components/common/CardList";
import IconTile from "@/components/common/IconTile";
import ListRow from "@/components/common/ListRow";
import RadioRow from "@/components/common/RadioRow";
import SectionHeader from "@/components/common/SectionHeader";
import StatusPill from "@/components/common/StatusPill";
import { useMidiKeyboard } from "@/hooks/input/useMidiKeyboard";
import { useNoteName } from "@/hooks/input/useNoteName";
import { useAppDispatch } from "@/store/hooks";
import { updatePreferences } from "@/store/preferences.slice";

export default function MidiSettings(): ReactNode {
  const { t } = useTranslation("input");
  const dispatch = useAppDispatch();
  const getNoteName = useNoteName();
  const [lastChord, setLastChord] = useState<number[]>();
  const { devices, activeDevice } = useMidiKeyboard(setLastChord);
  const activity = lastChord
    ? t("midi.lastPlayed", { notes: lastChord.map(getNoteName).join(" ") })
    : t("midi.test");

  return (
    <>
      <SectionHeader title={t("midi.title")} />
      <CardList>
        {devices.length === 0 && (
          <ListRow
            title={t("midi.connect")}
            subtitle={t("midi.connectHint")}
            leading={<IconTile icon="musical-notes-outline" tone="neutral" />}
          />
        )}
        {devices.map((device) => {
          const isActive = device === activeDevice;
          return (
            <RadioRow
              key={device.id}
              title={device.name}
              subtitle={isActive ? activity : undefined}
              trailing={isActive && <StatusPill label={t("midi.connected")} tone="primary" />}
              isSelected={isActive}
              onSelect={() => dispatch(updatePreferences({ midiDeviceName: device.name }))}
            />
          );
        })}
      </CardList>
    </>
  );
}
