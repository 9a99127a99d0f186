import key102 from "@/assets/piano/key102.mp3";
import key105 from "@/assets/piano/key105.mp3";
import key108 from "@/assets/piano/key108.mp3";
import key21 from "@/assets/piano/key21.mp3";
import key24 from "@/assets/piano/key24.mp3";
import key27 from "@/assets/piano/key27.mp3";
import key30 from "@/assets/piano/key30.mp3";
import key33 from "@/assets/piano/key33.mp3";
import key36 from "@/assets/piano/key36.mp3";
import key39 from "@/assets/piano/key39.mp3";
import key42 from "@/assets/piano/key42.mp3";
import key45 from "@/assets/piano/key45.mp3";
import key48 from "@/assets/piano/key48.mp3";
import key51 from "@/assets/piano/key51.mp3";
import key54 from "@/assets/piano/key54.mp3";
import key57 from "@/assets/piano/key57.mp3";
import key60 from "@/assets/piano/key60.mp3";
import key63 from "@/assets/piano/key63.mp3";
import key66 from "@/assets/piano/key66.mp3";
import key69 from "@/assets/piano/key69.mp3";
import key72 from "@/assets/piano/key72.mp3";
import key75 from "@/assets/piano/key75.mp3";
import key78 from "@/assets/piano/key78.mp3";
import key81 from "@/assets/piano/key81.mp3";
import key84 from "@/assets/piano/key84.mp3";
import key87 from "@/assets/piano/key87.mp3";
import key90 from "@/assets/piano/key90.mp3";
import key93 from "@/assets/piano/key93.mp3";
import key96 from "@/assets/piano/key96.mp3";
import key99 from "@/assets/piano/key99.mp3";

export const LOWEST_SAMPLE_MIDI_NUMBER = 21;
export const SAMPLE_SPACING_SEMITONES = 3;

/** Asset ids, from the lowest key upward. */
export const PIANO_SAMPLES = [
  key21,
  key24,
  key27,
  key30,
  key33,
  key36,
  key39,
  key42,
  key45,
  key48,
  key51,
  key54,
  key57,
  key60,
  key63,
  key66,
  key69,
  key72,
  key75,
  key78,
  key81,
  key84,
  key87,
  key90,
  key93,
  key96,
  key99,
  key102,
  key105,
  key108,
];
