import type { ReactElement } from 'react';

import { t } from '../../i18n';
import { STATE_CODES, STATE_RULES, type StateCode } from '../../lib/boatingRules/book';
import { Pill, PillGroup } from '../../ui/Pill';
import { Sheet } from '../../ui/Sheet';

type Props = { current?: StateCode; onPick: (code: StateCode) => void; onClose: () => void };

export function StatePicker({ current, onPick, onClose }: Props): ReactElement {
  return (
    <Sheet title={t('rules.choose')} onClose={onClose} testID="rules.picker">
      <PillGroup label={t('rules.state')}>
        {STATE_CODES.map((code) => (
          <Pill
            key={code}
            label={STATE_RULES[code].name}
            chosen={code === current}
            onPress={() => {
              onPick(code);
              onClose();
            }}
          />
        ))}
      </PillGroup>
    </Sheet>
  );
}
