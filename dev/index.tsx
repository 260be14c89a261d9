import "@expo/metro-runtime";
import Constants from "expo-constants";
import { registerApp } from "@/registerApp";
import { createDevServices } from "./createDevServices";
import { connectPhone } from "./phone/connectPhone";
import { Preview } from "./preview/Preview";
import { getServerPorts } from "./protocol";

// Expo tells a development build where Metro is, and a browser has loaded the page from it.
const { hostname, port } = new URL(`http://${Constants.expoConfig?.hostUri ?? location.host}`);
const { gatewayPort, controlPort } = getServerPorts(Number(port));
const phone = connectPhone(
  `http://${hostname}:${gatewayPort}`,
  `http://${hostname}:${controlPort}`,
);
const services = createDevServices(phone);

registerApp(services, ({ children }) => (
  <Preview environment={{ phone, services }}>{children}</Preview>
));
