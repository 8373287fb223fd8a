import { MAX_MIN_VISITS, MAX_WINDOW_DAYS } from '@floorcall/domain/campaigns/rules';
import type { CampaignRule } from '@floorcall/domain/campaigns/types';
import type { ReactNode } from 'react';

import { Chip, ChipRow } from '../../components/Chip';
import { ListGroup } from '../../components/ListGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { StepperRow } from '../../components/StepperRow';

import { EligibilityCard } from './EligibilityCard';

const COMMON_WINDOW_DAYS = [7, 30, 90, 365];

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
        {COMMON_WINDOW_DAYS.map((windowDays) => (
          <Chip
            key={windowDays}
            label={`${windowDays} days`}
            isSelected={windowDays === rule.windowDays}
            onPress={() => onChange({ ...rule, windowDays })}
          />
        ))}
      </ChipRow>
      <EligibilityCard rule={rule} />
    </>
  );
}
