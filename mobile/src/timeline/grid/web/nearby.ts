import { rightOf, type Stretch } from '../scale';
import type { Scene } from '../scroller-props';
import { mayShowIn, type Shape, type Strip, type Stripe } from '../shapes';

/** The part of a scene within a screenful of the view, so that a frame need not look through all the years. */
interface Nearby {
  stretch: Stretch;
  stripes: Stripe[];
  shapesOf: (strip: Strip) => Shape[];
}

const latest = new WeakMap<Scene, Nearby>();

export function nearbyOf(scene: Scene, view: Stretch): Nearby {
  const known = latest.get(scene);
  if (known && known.stretch.left <= view.left && rightOf(view) <= rightOf(known.stretch)) return known;
  const stretch = { left: view.left - view.width, width: 3 * view.width };
  const shapes = new Map<Strip, Shape[]>();
  const nearby: Nearby = {
    stretch,
    stripes: scene.backdrop(stretch),
    shapesOf(strip) {
      if (!shapes.has(strip))
        shapes.set(
          strip,
          strip.days(stretch).filter((shape) => mayShowIn(shape, stretch)),
        );
      return shapes.get(strip)!;
    },
  };
  latest.set(scene, nearby);
  return nearby;
}
