/** Press props for a switch, radio or tab. In a browser, Pressable reacts to Space only on a button. */
export function createPressProps(onPress) {
  return {
    onPress,
    onKeyDown(event) {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
