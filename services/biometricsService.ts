export type AuthenticationMethod = "faceId" | "touchId" | "passcode";

export type AuthenticationResult = "succeeded" | "cancelled" | "failed" | "passcodeNotSet";

export interface BiometricsService {
  /** Returns what the system prompt asks for first. */
  getMethod(): Promise<AuthenticationMethod>;
  /** Presents the system prompt, which falls back to the phone's passcode. */
  authenticate(reason: string): Promise<AuthenticationResult>;
}
