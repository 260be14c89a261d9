import { ZodArray, ZodObject, ZodOptional } from "zod";
import { registrationSchema } from "@/core/island/registration";
import { RELAY_ITEMS } from "../privacyDisclosure";

function listFieldPaths(schema: unknown, path: string[] = []): string[] {
  if (schema instanceof ZodOptional || schema instanceof ZodArray) {
    return listFieldPaths(schema.unwrap(), path);
  }
  if (!(schema instanceof ZodObject)) return [path.join(".")];
  return Object.entries(schema.shape).flatMap(([key, field]) =>
    listFieldPaths(field, [...path, key]),
  );
}

it("discloses every field of the registration, and no other", () => {
  const disclosedPaths = RELAY_ITEMS.flatMap((item) => item.fields);
  expect(disclosedPaths.sort()).toEqual(listFieldPaths(registrationSchema).sort());
});
