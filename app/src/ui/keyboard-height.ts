import { useEffect, useState } from "react";
import { Keyboard, Platform } from "react-native";

// Android tells only afterwards.
const WHEN = Platform.OS === "ios" ? "Will" : "Did";

/** The height of a phone's keyboard. It is 0 while that is closed, and always in a browser. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const shown = Keyboard.addListener(`keyboard${WHEN}Show`, (event) =>
      setHeight(event.endCoordinates.height),
    );
    const hidden = Keyboard.addListener(`keyboard${WHEN}Hide`, () => setHeight(0));
    return () => {
      shown.remove();
      hidden.remove();
    };
  }, []);
  return height;
}
