import Toast from "react-native-toast-message";

export type ToastType = "success" | "error";

export function showToast(type: ToastType, message: string): void {
  // At the bottom an error would cover the piano, or be hidden by Android's keyboard or a sheet.
  Toast.show({ type, text1: message, position: type === "error" ? "top" : "bottom" });
}
