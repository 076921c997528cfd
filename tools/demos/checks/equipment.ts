import { EXTRAS, type Implement } from '@/catalog/tags';
import type { Demo } from '../demo';
import type { Prop } from '../props/prop';
import type { Findings } from './findings';

type Kind = Prop['kind'];
const IMPLEMENT_PROPS: Record<Exclude<Implement, 'none'>, Kind[]> = {
  dumbbell: ['dumbbell', 'oneDumbbell'],
  barbell: ['barbell', 'ezBar', 'trapBar', 'landmine'],
  kettlebell: ['kettlebell', 'oneKettlebell'],
  plate: ['plate'],
  smith: ['smith'],
  band: ['band', 'loopBand'],
  roller: ['roller'],
  strap: ['strap'],
};
const EXTRA_PROPS = EXTRAS.filter(extra => extra !== 'plyoBox');

/** A demo shows all that its tags call for, and no hardware that they leave out. */
export function checkEquipment({ motion, implement, equipment, alsoNeeds }: Demo, findings: Findings): void {
  const shows = (kind: Kind) => motion.props?.some(prop => prop.kind === kind) ?? false;
  const compare = (name: string, isTagged: boolean, isShown: boolean) => {
    if (isTagged !== isShown)
      findings.add('equipment', `${name} is ${isTagged ? 'tagged but not shown' : 'shown but not tagged'}`);
  };
  for (const [name, kinds] of Object.entries(IMPLEMENT_PROPS))
    compare(name, implement === name, kinds.some(shows));
  for (const extra of EXTRA_PROPS) compare(extra, alsoNeeds.includes(extra), shows(extra));
  compare('bench', equipment.includes('bench'), shows('bench'));
  if (alsoNeeds.includes('plyoBox')) compare('plyoBox', true, shows('box'));
}
