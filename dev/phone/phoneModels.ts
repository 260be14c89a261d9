export interface PhoneModel {
  id: string;
  label: string;
  width: number;
  height: number;
  topInset: number;
  hasIsland: boolean;
}

export const DEFAULT_PHONE_MODEL: PhoneModel = {
  id: "iPhone17,3",
  label: "iPhone 16",
  width: 393,
  height: 852,
  topInset: 59,
  hasIsland: true,
};

export const PHONE_MODELS: PhoneModel[] = [
  { id: "iPhone14,4", label: "13 mini", width: 375, height: 812, topInset: 50, hasIsland: false },
  DEFAULT_PHONE_MODEL,
  { id: "iPhone17,2", label: "16 Pro Max", width: 440, height: 956, topInset: 62, hasIsland: true },
];

export function getPhoneModel(modelId: string): PhoneModel {
  return PHONE_MODELS.find((model) => model.id === modelId) ?? DEFAULT_PHONE_MODEL;
}
