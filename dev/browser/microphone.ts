import type { CaptureListener, Microphone } from "@/services/device/audio/types";

// Speech processing would remove held notes.
const CONSTRAINTS = {
  audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false },
};
const WORKLET_SOURCE = `
  registerProcessor("capture", class extends AudioWorkletProcessor {
    samples = [];
    process([[channel = []]]) {
      if (this.samples.push(...channel) >= 2048) {
        this.port.postMessage(Float32Array.from(this.samples.splice(0)));
      }
      return true;
    }
  });`;

let captureCount = 0;

function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach((track) => track.stop());
}

async function connectMicrophone(
  context: AudioContext,
  stream: Promise<MediaStream>,
  listener: CaptureListener,
): Promise<void> {
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(WORKLET_SOURCE)}`,
  );
  const mediaStream = await stream;
  if (context.state !== "closed") {
    const worklet = new AudioWorkletNode(context, "capture", { numberOfOutputs: 0 });
    worklet.port.onmessage = ({ data }: MessageEvent<Float32Array>) =>
      listener.onSamples(data, context.sampleRate);
    context.createMediaStreamSource(mediaStream).connect(worklet);
  }
}

export const browserMicrophone: Microphone = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: "microphone" });
    return state === "prompt" ? "undetermined" : state;
  },

  async requestPermission() {
    try {
      stopStream(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
      return "granted";
    } catch {
      return "denied";
    }
  },

  startCapture(listener) {
    const context = new AudioContext();
    const stream = navigator.mediaDevices.getUserMedia(CONSTRAINTS);
    const connection = connectMicrophone(context, stream, listener).catch(listener.onInterrupted);
    captureCount++;
    return () => {
      captureCount--;
      void Promise.allSettled([stream.then(stopStream), connection.then(() => context.close())]);
    };
  },

  openSettings: () => window.alert("Allow the microphone in the browser's site settings."),

  isCapturing: () => captureCount > 0,
};
