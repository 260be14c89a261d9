import "@expo/metro-runtime";
import { registerApp } from "./registerApp";
import { createIosServices } from "./services/ios/createIosServices";

registerApp(createIosServices());
