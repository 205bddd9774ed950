import type { Root } from '../common/dom';
import { PRESS_ANIMATION } from '../common/marks';

const NOT_PROPERTIES = /^(offset|computedOffset|easing|composite)$/;

const dashed = (name: string): string =>
  name.startsWith('--') ? name : name.replace(/[A-Z]/g, '-$&').toLowerCase();

/** The properties that scripts are animating, or holding where an animation left them. No attribute shows these. */
export function animatedIn(roots: Iterable<Root>): Map<Element, string[]> {
  const animated = new Map<Element, string[]>();
  for (const animation of [...roots].flatMap(root => root.getAnimations())) {
    const effect = animation.effect as KeyframeEffect | null;
    // A mirror plays the CSS's own by itself.
    const isCss =
      'animationName' in animation || 'transitionProperty' in animation;
    if (
      effect?.target &&
      !effect.pseudoElement &&
      !isCss &&
      animation.id !== PRESS_ANIMATION
    ) {
      const names = effect
        .getKeyframes()
        .flatMap(Object.keys)
        .filter(name => !NOT_PROPERTIES.test(name));
      animated.set(effect.target, [
        ...new Set([
          ...(animated.get(effect.target) ?? []),
          ...names.map(dashed),
        ]),
      ]);
    }
  }
  return animated;
}
