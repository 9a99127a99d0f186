import { Linking } from "react-native";
import {
  AudioManager,
  AudioRecorder,
  type PermissionStatus,
  type SessionOptions,
} from "react-native-audio-api";

import type { CaptureListener, Microphone, MicrophonePermission } from "./types";

const REQUESTED_FORMAT = { sampleRate: 22_050, bufferLength: 1_024, channelCount: 1 };
const PERMISSIONS: Record<PermissionStatus, MicrophonePermission> = {
  Undetermined: "undetermined",
  Granted: "granted",
  Denied: "denied",
};
// Without "defaultToSpeaker", iOS plays through the earpiece while it records.
const CAPTURE_SESSION: SessionOptions = {
  iosCategory: "playAndRecord",
  iosMode: "default",
  iosOptions: ["defaultToSpeaker", "allowBluetoothA2DP"],
};
const PLAYBACK_SESSION: SessionOptions = { iosCategory: "playback", iosMode: "default" };

export class PhoneMicrophone implements Microphone {
  private recorder: AudioRecorder | undefined;
  private listener: CaptureListener | undefined;
  /** Starting and stopping are asynchronous; this chain keeps them in order. */
  private lastUpdate: Promise<void> = Promise.resolve();

  async getPermission(): Promise<MicrophonePermission> {
    return PERMISSIONS[await AudioManager.checkRecordingPermissions()];
  }

  async requestPermission(): Promise<MicrophonePermission> {
    return PERMISSIONS[await AudioManager.requestRecordingPermissions()];
  }

  openSettings(): void {
    void Linking.openSettings();
  }

  isCapturing(): boolean {
    return this.listener !== undefined;
  }

  startCapture(listener: CaptureListener): () => void {
    this.setListener(listener);
    return () => {
      if (this.listener === listener) {
        this.setListener(undefined);
      }
    };
  }

  private setListener(listener: CaptureListener | undefined): void {
    this.listener = listener;
    this.lastUpdate = this.lastUpdate
      .then(() => (listener ? this.startRecorder() : this.stopRecorder()))
      .catch(() => listener?.onInterrupted());
  }

  private async startRecorder(): Promise<void> {
    const recorder = (this.recorder ??= this.createRecorder());
    if (recorder.isRecording()) {
      return;
    }
    AudioManager.setAudioSessionOptions(CAPTURE_SESSION);
    AudioManager.observeAudioInterruptions(true);
    await AudioManager.setAudioSessionActivity(true);
    recorder.onAudioReady(REQUESTED_FORMAT, ({ buffer, numFrames }) => {
      this.listener?.onSamples(buffer.getChannelData(0).subarray(0, numFrames), buffer.sampleRate);
    });
    const result = await recorder.start();
    if (result.status === "error") {
      throw new Error(`AudioRecorder.start failed: ${result.message}`);
    }
  }

  private async stopRecorder(): Promise<void> {
    await this.recorder?.stop();
    this.recorder?.clearOnAudioReady();
    AudioManager.observeAudioInterruptions(false);
    AudioManager.setAudioSessionOptions(PLAYBACK_SESSION);
  }

  private createRecorder(): AudioRecorder {
    const recorder = new AudioRecorder();
    recorder.onError(() => this.listener?.onInterrupted());
    AudioManager.addSystemEventListener("interruption", ({ type }) => {
      if (type === "began") {
        this.listener?.onInterrupted();
      }
    });
    return recorder;
  }
}
