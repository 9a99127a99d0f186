import { getEndSec } from "@/music/playback/soundingNote";

/** A silent `Synth` on the test's clock. `playedNotes` has one list for each playback. */
export class FakeSynth {
  playedNotes = [];
  currentPlayback = undefined;

  playNotes(notes) {
    this.currentPlayback?.stop();
    this.playedNotes.push(notes);
    const startMs = Date.now();
    const playback = { getPositionSec: () => (Date.now() - startMs) / 1000 };
    playback.ended = new Promise((resolve) => {
      playback.stop = () => {
        if (this.currentPlayback === playback) {
          this.currentPlayback = undefined;
        }
        resolve();
      };
    });
    setTimeout(playback.stop, getEndSec(notes) * 1000);
    this.currentPlayback = playback;
    return playback;
  }

  isSounding() {
    return this.currentPlayback !== undefined;
  }
}
