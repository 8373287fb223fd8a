import { MAX_MIN_VISITS, MAX_WINDOW_DAYS } from '@floorcall/domain/campaigns/rules';
import type { CampaignRule } from '@floorcall/domain/campaigns/types';
import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import { ListGroup } from '../../components/ListGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { StepperRow } from '../../components/StepperRow';

import { EligibilityCard } from './EligibilityCard';

const COMMON_WINDOWS = [
  { windowDays: 7, label: '7 days' },
  { windowDays: 30, label: '30 days' },
  { windowDays: 90, label: '90 days' },
  { windowDays: 365, label: '1 year' },
];

interface CampaignRuleFieldsProps {
  rule: CampaignRule;
  onChange: (rule: CampaignRule) => void;
}

export function CampaignRuleFields({ rule, onChange }: CampaignRuleFieldsProps): ReactNode {
  return (
    <>
      <SectionLabel label="Who sees it" />
      <ListGroup>
        <StepperRow
          title="Visits, at least"
          min={1}
          max={MAX_MIN_VISITS}
          value={rule.minVisits}
          onChange={(minVisits) => onChange({ ...rule, minVisits })}
        />
        <StepperRow
          title="Within days"
          min={1}
          max={MAX_WINDOW_DAYS}
          value={rule.windowDays}
          onChange={(windowDays) => onChange({ ...rule, windowDays })}
        />
      </ListGroup>
      <ChipRow>
        {COMMON_WINDOWS.map(({ windowDays, label }) => (
          <Chip
            key={windowDays}
            label={label}
            isSelected={windowDays === rule.windowDays}
            onPress={() => onChange({ ...rule, windowDays })}
          />
        ))}
      </ChipRow>
      <EligibilityCard rule={rule} />
    </>
  );
}
