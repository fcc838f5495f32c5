// Reanimated skips these by itself when the system asks for reduced motion.
export const motion = {
    ease: { duration: 220 },
    ripple: { duration: 1200 },
    beat: { duration: 110 },
    press: { damping: 22, stiffness: 420, mass: 1 },
    bounce: { damping: 11, stiffness: 190, mass: 1 },
} as const;
