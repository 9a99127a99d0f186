import type { AxiosInstance } from "axios";

import type { Schemas } from "@/types/resources";

export type TokenResponse = Schemas["TokenResponse"];

export async function postLogin(
  http: AxiosInstance,
  body: Schemas["LoginRequest"],
): Promise<TokenResponse> {
  return (await http.post<TokenResponse>("/auth/login", body)).data;
}

export async function postRefresh(
  http: AxiosInstance,
  body: Schemas["RefreshRequest"],
): Promise<TokenResponse> {
  return (await http.post<TokenResponse>("/auth/refresh", body)).data;
}

export async function postLogout(
  http: AxiosInstance,
  body: Schemas["RefreshRequest"],
): Promise<void> {
  await http.post("/auth/logout", body);
}

export async function postForgotPassword(
  http: AxiosInstance,
  body: Schemas["ForgotPasswordRequest"],
): Promise<void> {
  await http.post("/auth/forgot", body);
}

export async function postResetPassword(
  http: AxiosInstance,
  body: Schemas["ResetPasswordRequest"],
): Promise<TokenResponse> {
  return (await http.post<TokenResponse>("/auth/reset", body)).data;
}

export async function postPasswordChange(
  http: AxiosInstance,
  body: Schemas["ChangePasswordRequest"],
): Promise<void> {
  await http.post("/auth/password", body);
}
