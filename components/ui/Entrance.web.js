import { useState } from 'react';
import { View } from 'react-native';

let LoadedEntrance = View;

// Reanimated would be over a quarter of the first screen's script, so only the door and bar load it.
export async function loadAnimations() {
  LoadedEntrance = (await import('./ReanimatedEntrance')).ReanimatedEntrance;
}

export function Entrance(props) {
  const [Component] = useState(() => LoadedEntrance);
  return <Component {...props} />;
}
