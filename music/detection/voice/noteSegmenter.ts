import {
  findAttackEnd,
  findLevelDip,
  findPitchStep,
  MIN_NOTE_FRAME_COUNT,
  type VoicedFrame,
} from "./noteBoundaries";
import type { PitchFrame } from "./pitchTracker";
import { computeMedian, getItem } from "../../arrays";

/** Bounds the work per frame during a very long note. */
const MAX_OPEN_FRAME_COUNT = 300;

interface SungNote {
  readonly onsetSec: number;
  /** A MIDI number with a fraction. */
  readonly pitch: number;
}

/** Splits a pitch track into notes at silences, steps in pitch and dips in level. */
export class NoteSegmenter {
  /** The frames of the note being sung. */
  openFrames: VoicedFrame[] = [];
  /** Increases whenever the open note ends. */
  noteIndex = 0;

  /** Returns the note that `frame` ends, if any. */
  processFrame({ timeSec, pitch, levelDb }: PitchFrame): SungNote | undefined {
    const { openFrames } = this;
    if (pitch === undefined) {
      return this.closeNote(openFrames.length);
    }
    openFrames.push({ timeSec, pitch, levelDb });
    if (openFrames.length > MAX_OPEN_FRAME_COUNT) {
      openFrames.splice(MAX_OPEN_FRAME_COUNT / 2, 1);
    }
    const boundaryIndex = findLevelDip(openFrames) ?? findPitchStep(openFrames);
    return boundaryIndex === undefined ? undefined : this.closeNote(boundaryIndex);
  }

  private closeNote(frameCount: number): SungNote | undefined {
    const frames = this.openFrames.splice(0, frameCount);
    this.noteIndex++;
    if (frames.length < MIN_NOTE_FRAME_COUNT) {
      return undefined;
    }
    const sustainedFrames = frames.slice(findAttackEnd(frames));
    return {
      onsetSec: getItem(sustainedFrames, 0).timeSec,
      pitch: computeMedian(sustainedFrames.map((frame) => frame.pitch)),
    };
  }
}
