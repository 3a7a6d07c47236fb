const STEPS = [{ name: 'increment' }, { name: 'decrement' }];

/** Makes a view a slider, which a screen reader moves with `onStep(1 or -1)`. */
export const adjustableProps = onStep => ({
  accessible: true,
  // With `role="slider"`, iOS would not let VoiceOver move it.
  accessibilityRole: 'adjustable',
  accessibilityActions: STEPS,
  onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
    onStep(actionName === 'increment' ? 1 : -1),
});
