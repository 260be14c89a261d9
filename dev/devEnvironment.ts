import type { DevServices } from "./createDevServices";
import type { SimulatedPhone } from "./phone/simulatedPhone";

/** The simulated phone and the stand-ins, with the switches that they expose. */
export interface DevEnvironment {
  phone: SimulatedPhone;
  services: DevServices;
}

export interface DevEnvironmentProps {
  environment: DevEnvironment;
}
