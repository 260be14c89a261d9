export const MANAGE_SUBSCRIPTION_URL = "https://apps.apple.com/account/subscriptions";

/** Apple's standard license agreement for apps. */
export const TERMS_OF_USE_URL = "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/";
