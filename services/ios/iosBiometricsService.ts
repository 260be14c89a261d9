import {
  AuthenticationType,
  authenticateAsync,
  isEnrolledAsync,
  type LocalAuthenticationError,
  supportedAuthenticationTypesAsync,
} from "expo-local-authentication";
import type { AuthenticationResult, BiometricsService } from "../biometricsService";

const RESULT_BY_ERROR: Partial<Record<LocalAuthenticationError, AuthenticationResult>> = {
  user_cancel: "cancelled",
  system_cancel: "cancelled",
  app_cancel: "cancelled",
  passcode_not_set: "passcodeNotSet",
};

export const iosBiometricsService: BiometricsService = {
  async getMethod() {
    if (!(await isEnrolledAsync())) return "passcode";
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? "faceId" : "touchId";
  },

  async authenticate(reason) {
    const result = await authenticateAsync({ promptMessage: reason });
    return result.success ? "succeeded" : (RESULT_BY_ERROR[result.error] ?? "failed");
  },
};
