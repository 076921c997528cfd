import type { ReactElement } from 'react';
import { haptic } from '@/device/haptics';
import { RowGroup, showToast, SwitchRow } from '@/kit';
import { EQUIPMENT, type Equipment } from '@/training/equipment';
import { t } from '@/wording';
import { EQUIPMENT_ICONS } from './equipmentIcons';

type EquipmentTogglesProps = { owned: readonly Equipment[]; onChange: (owned: Equipment[]) => void };

/** The seven toggles. The last one that is on cannot be turned off. */
export function EquipmentToggles({ owned, onChange }: EquipmentTogglesProps): ReactElement {
  const toggle = (toggled: Equipment, isOn: boolean): void => {
    const next = EQUIPMENT.filter(kind => (kind === toggled ? isOn : owned.includes(kind)));
    haptic(next.length > 0 ? 'select' : 'error');
    if (next.length > 0) onChange(next);
    else showToast(t('exercise.lastEquipment'), { isError: true });
  };
  return (
    <RowGroup>
      {EQUIPMENT.map(kind => (
        <SwitchRow
          key={kind}
          icon={EQUIPMENT_ICONS[kind]}
          label={t(`exercise.equipment.${kind}`)}
          caption={t(`exercise.equipmentHint.${kind}`)}
          value={owned.includes(kind)}
          onChange={isOn => toggle(kind, isOn)}
        />
      ))}
    </RowGroup>
  );
}
