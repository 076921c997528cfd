import type { Muscle } from '@/catalog/tags';
import type { Demo } from '../demo';
import { Renderer } from '../draw/renderer';
import { stage } from '../draw/scene';
import { once } from '../once';
import type { Animation } from '../pose/animation';
import type { Findings } from './findings';

const BACK_MUSCLES: Muscle[] = [
  'upperBack',
  'lowerBack',
  'traps',
  'rearDelts',
  'rotatorCuff',
  'lats',
  'glutes',
];
const smallRenderer = once(() => new Renderer(96));

export function checkTint(demo: Demo, animation: Animation, findings: Findings): void {
  // No camera sees the back of someone who lies or leans on it.
  const isBackCovered =
    ['supine', 'benchSupine', 'reclined'].includes(demo.position) ||
    demo.motion.props?.some(prop => prop.kind === 'wall');
  if (isBackCovered && demo.primaryMuscles.every(muscle => BACK_MUSCLES.includes(muscle))) return;
  const { meshesAt, cameraAt } = stage(demo, animation);
  const camera = cameraAt(demo.motion.view);
  const isSeen = [animation.peakPhase, 0].some(
    phase => smallRenderer().render(meshesAt(phase), camera).primaryShare > 0.005,
  );
  if (!isSeen) findings.add('muscle-hidden', `${demo.primaryMuscles.join(', ')} cannot be seen`);
}
