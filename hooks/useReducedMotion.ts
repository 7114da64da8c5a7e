import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** True until the system has answered, so that nothing moves by mistake. */
export const useReducedMotion = create<boolean>(() => true);

const set = (reduced: boolean): void => useReducedMotion.setState(reduced, true);

void AccessibilityInfo.isReduceMotionEnabled().then(set);
AccessibilityInfo.addEventListener('reduceMotionChanged', set);
