import { useFonts } from "expo-font";
import { fontFiles } from "./font-files.ts";

const faces = Object.fromEntries(Object.entries(fontFiles).map(([name, file]) => [`${name}Face`, file]));

export function useFontsReady(): boolean {
  const [loaded, error] = useFonts(faces);
  return loaded || error !== null;
}
