import "@expo/metro-runtime";
import { registerApp } from "@/registerApp";
import { createDevServices } from "./createDevServices";
import { connectPhone } from "./phone/connectPhone";
import { Preview } from "./preview/Preview";

const phone = connectPhone(
  process.env.EXPO_PUBLIC_GATEWAY_URL ?? "",
  process.env.EXPO_PUBLIC_CONTROL_URL ?? "",
);
const services = createDevServices(phone);

registerApp(services, ({ children }) => (
  <Preview environment={{ phone, services }}>{children}</Preview>
));
