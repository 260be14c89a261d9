import NetInfo from "@react-native-community/netinfo";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import { modelId } from "expo-device";
import { openSettings, openURL } from "expo-linking";
import { getLocales } from "expo-localization";
import { Share } from "react-native";
import { distinctUntilChanged, Observable } from "rxjs";
import { selectNumberLocale } from "@/core/format/decimalSeparator";
import type { DeviceService } from "../deviceService";
import { observeAppState } from "./observeAppState";

/**
 * Combines the language with the Region setting. The Number Format setting can override the
 * region's decimal separator, and it decides the decimal key of the number pad.
 */
function getFormatLocale(): string {
  const [{ languageCode, regionCode, languageTag, decimalSeparator }] = getLocales();
  const locale = languageCode && regionCode ? `${languageCode}-${regionCode}` : languageTag;
  return selectNumberLocale(locale, decimalSeparator === "," ? "," : ".");
}

export function createIosDeviceService(): DeviceService {
  // NetInfo's reachability probe would contact a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isConnected$ = new Observable<boolean>((subscriber) =>
    NetInfo.addEventListener(({ isConnected }) => subscriber.next(isConnected !== false)),
  );

  return {
    appVersion: Constants.expoConfig?.version ?? "",
    locale: getFormatLocale(),
    isActive$: observeAppState((state) => state !== "background"),
    isObscured$: observeAppState((state) => state !== "active"),
    isOnline$: isConnected$.pipe(distinctUntilChanged()),
    getModelId: () => modelId,
    getTzOffsetMin: (timeMs) => 0 - new Date(timeMs).getTimezoneOffset(),
    createUuid: randomUUID,
    openSystemSettings: openSettings,
    async openUrl(url) {
      await openURL(url);
    },
    async shareUrl(url) {
      await Share.share({ url });
    },
  };
}
