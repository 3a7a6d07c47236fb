import { Easing } from 'react-native-reanimated';

const settle = Easing.bezier(0.2, 0.7, 0.2, 1);

/**
 * Configs for Reanimated's `withTiming`, which jumps to the end state by itself
 * when the phone asks for reduced motion.
 */
export const timings = {
  press: { duration: 120 },
  select: { duration: 200, easing: settle },
  sheetIn: { duration: 340, easing: Easing.out(Easing.cubic) },
  sheetOut: { duration: 200, easing: Easing.bezier(0.4, 0, 0.2, 1) },
  toast: { duration: 320, easing: settle },
  miniPlayer: { duration: 380, easing: settle },
  row: { duration: 380, easing: settle },
  pulse: { duration: 900 },
};

/** Configs for Reanimated's `withSpring`. */
export const springs = {
  press: { stiffness: 300, damping: 26, mass: 1 },
  // The draggable list's own spring is slow to rest in this Reanimated.
  drop: { stiffness: 400, damping: 40, mass: 1, energyThreshold: 1e-4 },
  layer: { stiffness: 260, damping: 30, mass: 1 },
};

export const pressScale = { control: 0.94, card: 0.98 };

export const stagger = { stepMs: 70, maxSteps: 6 };
