import { useEffect, useEffectEvent, useState } from "react";

import { useDevice } from "@/context/DeviceContext";
import { ChordCollector } from "@/music/detection/midi/chordCollector";
import type { MidiDevice } from "@/services/device/midi/types";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { postNotice } from "@/store/notices.slice";

import { useIsScreenActive } from "../useIsScreenActive";

interface MidiKeyboard {
  readonly devices: readonly MidiDevice[];
  /** The preferred device if it is connected, or else the first one. */
  readonly activeDevice: MidiDevice | undefined;
}

/** Lists the MIDI devices and, while enabled, reports the chords played on the active one. */
export function useMidiKeyboard(
  onChord: (midiNumbers: number[]) => void,
  isEnabled = true,
): MidiKeyboard {
  const { midiInput } = useDevice();
  const dispatch = useAppDispatch();
  const [devices, setDevices] = useState(() => midiInput.listDevices());
  useEffect(
    () => midiInput.subscribeToDevices(() => setDevices(midiInput.listDevices())),
    [midiInput],
  );

  const preferredName = useAppSelector((state) => state.preferences.midiDeviceName);
  const activeDevice = devices.find(({ name }) => name === preferredName) ?? devices[0];
  const openDeviceId = useIsScreenActive() && isEnabled ? activeDevice?.id : undefined;
  const reportChord = useEffectEvent(onChord);
  useEffect(() => {
    if (openDeviceId === undefined) {
      return undefined;
    }
    const collector = new ChordCollector((midiNumbers) => reportChord(midiNumbers));
    const closeDevice = midiInput.openDevice(openDeviceId, {
      onPacket: ({ bytes, timestampMs }) => collector.processPacket(bytes, timestampMs),
      onError: () => dispatch(postNotice({ messageKey: "midiFailed" })),
    });
    return () => {
      closeDevice();
      collector.discardChord();
    };
  }, [midiInput, dispatch, openDeviceId]);

  return { devices, activeDevice };
}
