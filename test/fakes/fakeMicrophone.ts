export class FakeMicrophone {
  permission = "undetermined";
  /** What the user answers when asked. */
  answer = "granted";
  listener = undefined;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    this.permission = this.answer;
    return this.permission;
  }

  startCapture(listener) {
    this.listener = listener;
    return () => (this.listener = undefined);
  }

  isCapturing() {
    return this.listener !== undefined;
  }
}
